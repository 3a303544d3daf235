import { useActionGate } from '../../hooks/useActionGate';
import { useLiftSuspension } from '../../hooks/useModeration';
import { requestConfirmation } from '../../store/confirmationStore';
import { showErrorToast, showToast } from '../../store/toastStore';
import Banner from '../Banner';
import Button from '../Button';
import ReviewUserCard from './ReviewUserCard';

export default function SuspendedMemberCard({ user }) {
  const { gateAction } = useActionGate();
  const { mutateAsync: liftSuspension, isPending } = useLiftSuspension();

  const handleLift = async () => {
    const isConfirmed = await requestConfirmation({
      title: `Let ${user.pseudonym} back in?`,
      message: 'Their account returns to how it was. Cancelled deals stay cancelled.',
      confirmLabel: 'Lift suspension',
    });
    if (!isConfirmed) return;
    liftSuspension(user.id).then(() => showToast('Suspension lifted'), showErrorToast);
  };

  return (
    <ReviewUserCard user={user}>
      <Banner tone="red" title="Suspended" message={user.rejectionReason} />
      <Button
        compact
        variant="tinted"
        label="Lift suspension"
        aria-label={`Lift suspension of ${user.pseudonym}`}
        loading={isPending}
        onPress={gateAction(handleLift)}
      />
    </ReviewUserCard>
  );
}
