import FacilityEditor from '../../../src/components/facilities/FacilityEditor';

export default function NewFacilityScreen() {
  return <FacilityEditor />;
}
