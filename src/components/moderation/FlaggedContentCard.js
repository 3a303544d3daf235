import countBy from 'lodash/countBy';
import { useState } from 'react';
import { useActionGate } from '../../hooks/useActionGate';
import { useResolveFlag, useSuspendUser } from '../../hooks/useModeration';
import { requestConfirmation } from '../../store/confirmationStore';
import { showErrorToast, showToast } from '../../store/toastStore';
import { formatCount, formatDaysAgo, joinDetails } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import Banner from '../Banner';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ListRow from '../ListRow';
import FlaggedContentPreview from './FlaggedContentPreview';
import ReasonSheet from './ReasonSheet';

const SUSPENSION_PRESETS = [
  { label: 'Scam', value: 'Posting scams or false listings.' },
  { label: 'Abuse', value: 'Abusive behavior toward other members.' },
  { label: 'Spam', value: 'Repeated spam.' },
];

const OUTCOME_MESSAGES = { removed: 'Removed', dismissed: 'Flag dismissed' };

function formatReasons(reasons) {
  return Object.entries(countBy(reasons))
    .map(([reason, count]) => (count > 1 ? `${reason} (${count})` : reason))
    .join('\n');
}

export default function FlaggedContentCard({ content }) {
  const { id, targetType, author, isAuthorSuspended, reasons, createdAt } = content;
  const [isSuspending, setIsSuspending] = useState(false);
  const { gateAction } = useActionGate();
  const { mutateAsync: resolveFlag, isPending, variables } = useResolveFlag();
  const { mutateAsync: suspendUser } = useSuspendUser();

  const sendResolution = (resolution) =>
    resolveFlag({ flagId: id, resolution }).then(
      () => showToast(OUTCOME_MESSAGES[resolution]),
      showErrorToast,
    );

  const handleRemove = async () => {
    const isConfirmed = await requestConfirmation({
      title: `Remove this ${targetType === 'message' ? 'message' : 'post'}?`,
      message: `Members stop seeing it. ${author.pseudonym} sees that it was removed and can't restore it.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) sendResolution('removed');
  };

  return (
    <ListRow
      tone="red"
      avatarName={author.pseudonym}
      title={author.pseudonym}
      subtitle={joinDetails(
        LABELS.FlagTargetType[targetType],
        `flagged ${formatDaysAgo(createdAt)}`,
      )}
      badges={[isAuthorSuspended && { label: 'Suspended', tone: 'red' }]}
    >
      <FlaggedContentPreview content={content} />
      <Banner
        tone="amber"
        icon="flag-outline"
        title={formatCount(reasons.length, 'flag')}
        message={formatReasons(reasons)}
      />
      <ButtonRow>
        <Button
          compact
          variant="neutral"
          label="Dismiss"
          disabled={isPending}
          loading={isPending && variables.resolution === 'dismissed'}
          onPress={gateAction(() => sendResolution('dismissed'))}
        />
        <Button
          compact
          variant="destructiveTinted"
          label="Remove"
          disabled={isPending}
          loading={isPending && variables.resolution === 'removed'}
          onPress={gateAction(handleRemove)}
        />
      </ButtonRow>
      {!isAuthorSuspended && !author.isDeleted && (
        <Button
          compact
          variant="neutral"
          icon="account-cancel-outline"
          label="Suspend author"
          onPress={gateAction(() => setIsSuspending(true))}
        />
      )}
      <ReasonSheet
        visible={isSuspending}
        title="Suspend this member?"
        subtitle={`${author.pseudonym} loses access, and their active deals are cancelled.`}
        presets={SUSPENSION_PRESETS}
        hint="They read this. You can lift the suspension later."
        submitLabel="Suspend member"
        submitVariant="destructive"
        successMessage={`${author.pseudonym} is suspended`}
        onSubmit={(reason) => suspendUser({ userId: author.id, reason })}
        onClose={() => setIsSuspending(false)}
      />
    </ListRow>
  );
}
