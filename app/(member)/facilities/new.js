import FacilityEditor from '../../../src/components/facilities/FacilityEditor';
import { useProfile } from '../../../src/hooks/useProfile';

export default function NewFacilityScreen() {
  const { profile } = useProfile();

  return <FacilityEditor prefill={{ zip: profile.homeZip }} />;
}
