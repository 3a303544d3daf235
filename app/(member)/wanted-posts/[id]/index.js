import { useLocalSearchParams } from 'expo-router';
import BackHeader from '../../../../src/components/BackHeader';
import QueryState from '../../../../src/components/QueryState';
import Screen from '../../../../src/components/Screen';
import ScrollBody from '../../../../src/components/ScrollBody';
import OwnWantedPostDetail from '../../../../src/components/wanted-posts/OwnWantedPostDetail';
import PublicWantedPostDetail from '../../../../src/components/wanted-posts/PublicWantedPostDetail';
import { useWantedPost } from '../../../../src/hooks/useWantedPost';

export default function WantedPostScreen() {
  const { id, zip } = useLocalSearchParams();
  const query = useWantedPost(id, zip);

  const renderFrame = (content) => (
    <Screen header={<BackHeader title="Wanted post" />}>
      <ScrollBody>{content}</ScrollBody>
    </Screen>
  );

  return (
    <QueryState query={query} renderFrame={renderFrame}>
      {(wantedPost) =>
        wantedPost.isOwn ? (
          <OwnWantedPostDetail wantedPost={wantedPost} onRefresh={query.refetch} />
        ) : (
          <PublicWantedPostDetail wantedPost={wantedPost} onRefresh={query.refetch} />
        )
      }
    </QueryState>
  );
}
