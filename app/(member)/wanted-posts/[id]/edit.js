import { useLocalSearchParams } from 'expo-router';
import EditableListing from '../../../../src/components/listings/EditableListing';
import WantedPostEditor from '../../../../src/components/wanted-posts/WantedPostEditor';

export default function EditWantedPostScreen() {
  const { id } = useLocalSearchParams();

  return (
    <EditableListing listingType="wanted" id={id} title="Edit Wanted post">
      {(wantedPost) => <WantedPostEditor wantedPost={wantedPost} />}
    </EditableListing>
  );
}
