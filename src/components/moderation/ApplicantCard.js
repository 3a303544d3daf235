import { useState } from 'react';
import { useActionGate } from '../../hooks/useActionGate';
import { useSetVerification } from '../../hooks/useModeration';
import { showErrorToast, showToast } from '../../store/toastStore';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ReasonSheet from './ReasonSheet';
import ReviewUserCard from './ReviewUserCard';

const REJECTION_PRESETS = [
  { label: 'Full name', value: 'Please give your full first and last name.' },
  { label: 'Company', value: "We couldn't confirm your farm or company. Please check its name." },
  { label: 'Phone', value: 'Please add a phone number so that we can confirm who you are.' },
];

export default function ApplicantCard({ user }) {
  const [isRejecting, setIsRejecting] = useState(false);
  const { gateAction } = useActionGate();
  const { mutateAsync: setVerification, isPending } = useSetVerification();

  const sendDecision = (decision) =>
    setVerification({ userId: user.id, expectedAppliedAt: user.appliedAt, ...decision });

  const handleApprove = () =>
    sendDecision({ verification: 'verified' }).then(
      () => showToast(`${user.pseudonym} is approved`),
      showErrorToast,
    );

  return (
    <ReviewUserCard user={user}>
      <ButtonRow>
        <Button
          compact
          variant="neutral"
          label="Reject"
          aria-label={`Reject ${user.pseudonym}`}
          disabled={isPending}
          onPress={gateAction(() => setIsRejecting(true))}
        />
        <Button
          compact
          variant="tinted"
          icon="check"
          label="Approve"
          aria-label={`Approve ${user.pseudonym}`}
          loading={isPending && !isRejecting}
          onPress={gateAction(handleApprove)}
        />
      </ButtonRow>
      <ReasonSheet
        visible={isRejecting}
        title="Reject this applicant?"
        subtitle={user.realName}
        presets={REJECTION_PRESETS}
        hint="They read this, and can correct their details and apply again."
        submitLabel="Reject application"
        submitVariant="destructive"
        successMessage={`${user.pseudonym} is rejected`}
        onSubmit={(reason) => sendDecision({ verification: 'rejected', reason })}
        onClose={() => setIsRejecting(false)}
      />
    </ReviewUserCard>
  );
}
