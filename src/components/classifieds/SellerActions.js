import { useRouter } from 'expo-router';
import { useActionGate } from '../../hooks/useActionGate';
import { useUpdateClassified } from '../../hooks/useClassifieds';
import { useListingAction } from '../../hooks/useListingAction';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

const STATUS_CHANGES = {
  active: { label: 'Mark sold', status: 'sold', successMessage: 'Marked sold' },
  sold: { label: 'Relist', status: 'active', successMessage: 'Back on the market' },
};

export default function SellerActions({ classified }) {
  const router = useRouter();
  const { gateAction } = useActionGate();
  const updateMutation = useUpdateClassified(classified.id);
  const runUpdate = useListingAction(updateMutation);
  const { label, status, successMessage } = STATUS_CHANGES[classified.status];

  return (
    <ButtonRow>
      <Button
        variant="neutral"
        label={label}
        loading={updateMutation.isPending}
        onPress={() => runUpdate({ status }, successMessage)}
      />
      <Button
        icon="pencil-outline"
        label="Edit"
        onPress={gateAction(() => router.push(`/classifieds/${classified.id}/edit`))}
      />
    </ButtonRow>
  );
}
