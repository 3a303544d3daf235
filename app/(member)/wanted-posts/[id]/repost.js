import { useLocalSearchParams } from 'expo-router';
import EditableListing from '../../../../src/components/listings/EditableListing';
import RemainderEditor from '../../../../src/components/wanted-posts/RemainderEditor';

export default function RepostRemainderScreen() {
  const { id } = useLocalSearchParams();

  return (
    <EditableListing listingType="wanted" id={id} title="Post Wanted">
      {(wantedPost) => <RemainderEditor originalPost={wantedPost} />}
    </EditableListing>
  );
}
