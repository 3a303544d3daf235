import { useLocalSearchParams } from 'expo-router';
import FacilityEditor from '../../../../src/components/facilities/FacilityEditor';
import EditableListing from '../../../../src/components/listings/EditableListing';

export default function EditFacilityScreen() {
  const { id } = useLocalSearchParams();

  return (
    <EditableListing listingType="facility" id={id} title="Edit barn">
      {(facility) => <FacilityEditor facility={facility} />}
    </EditableListing>
  );
}
