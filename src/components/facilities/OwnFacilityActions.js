import { useRouter } from 'expo-router';
import { useActionGate } from '../../hooks/useActionGate';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

export default function OwnFacilityActions({ facilityId }) {
  const router = useRouter();
  const { gateAction } = useActionGate();
  const openEditor = useOpenEditor('facility', facilityId);

  return (
    <ButtonRow>
      <Button
        variant="neutral"
        label="List a copy"
        onPress={gateAction(() => router.push(`/facilities/${facilityId}/copy`))}
      />
      <Button icon="pencil-outline" label="Edit" onPress={openEditor} />
    </ButtonRow>
  );
}
