import { useLocalSearchParams } from 'expo-router';
import FacilityEditor from '../../../../src/components/facilities/FacilityEditor';
import EditableListing from '../../../../src/components/listings/EditableListing';
import { getCopyPrefill } from '../../../../src/utils/facilityForm';

export default function CopyFacilityScreen() {
  const { id } = useLocalSearchParams();

  return (
    <EditableListing listingType="facility" id={id} title="List a barn">
      {(facility) => <FacilityEditor prefill={getCopyPrefill(facility)} />}
    </EditableListing>
  );
}
