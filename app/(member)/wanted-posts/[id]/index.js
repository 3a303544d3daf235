import { useLocalSearchParams } from 'expo-router';
import BackHeader from '../../../../src/components/BackHeader';
import QueryState from '../../../../src/components/QueryState';
import Screen from '../../../../src/components/Screen';
import OwnWantedPostDetail from '../../../../src/components/wanted-posts/OwnWantedPostDetail';
import PublicWantedPostDetail from '../../../../src/components/wanted-posts/PublicWantedPostDetail';
import { useWantedPost } from '../../../../src/hooks/useWantedPost';

function renderFrame(content) {
  return <Screen header={<BackHeader title="Wanted post" />}>{content}</Screen>;
}

export default function WantedPostScreen() {
  const { id, distanceMiles } = useLocalSearchParams();
  const query = useWantedPost(id);
  const rowDistanceMiles = /^\d+$/.test(distanceMiles) ? Number(distanceMiles) : null;

  return (
    <QueryState query={query} renderFrame={renderFrame}>
      {(wantedPost) =>
        wantedPost.isOwn ? (
          <OwnWantedPostDetail wantedPost={wantedPost} onRefresh={query.refetch} />
        ) : (
          <PublicWantedPostDetail
            wantedPost={wantedPost}
            distanceMiles={rowDistanceMiles ?? wantedPost.distanceMiles}
            onRefresh={query.refetch}
          />
        )
      }
    </QueryState>
  );
}
