import { useState } from 'react';
import { useListingAction } from '../../hooks/useListingAction';
import { useUpdateFacility } from '../../hooks/useOwnFacilities';
import { LABELS } from '../../utils/labels';
import Button from '../Button';
import ListingPrompt from '../listings/ListingPrompt';

function getSuggestion(dealStatus, { label, status, manualStatus }) {
  if (dealStatus === 'under_contract' && status !== 'under_contract') {
    return {
      nextStatus: 'under_contract',
      title: 'Is your barn taken now?',
      message: `This deal is under contract, but ${label} still shows as ${LABELS.FacilityStatus[status]}.`,
    };
  }
  if (dealStatus === 'cancelled' && manualStatus === 'under_contract') {
    return {
      nextStatus: 'available',
      title: 'Is your barn open again?',
      message: `This deal was cancelled, but ${label} still shows as Under Contract.`,
    };
  }
  return null;
}

/** A deal on a Wanted post does not change the attached barn, so its owner is asked to. */
export default function BarnStatusPrompt({ dealStatus, facility }) {
  const update = useUpdateFacility();
  const runUpdate = useListingAction(update);
  const [dismissedDealStatus, setDismissedDealStatus] = useState(null);

  const suggestion = getSuggestion(dealStatus, facility);
  if (!suggestion || dismissedDealStatus === dealStatus) return null;

  const { nextStatus, title, message } = suggestion;
  const statusLabel = LABELS.FacilityStatus[nextStatus];
  const handleUpdate = () =>
    runUpdate(
      { id: facility.id, changes: { status: nextStatus } },
      `${facility.label} is now ${statusLabel}`,
    );

  return (
    <ListingPrompt tone="blue" title={title} message={message}>
      <Button
        compact
        variant="neutral"
        label="Not now"
        onPress={() => setDismissedDealStatus(dealStatus)}
      />
      <Button
        compact
        variant="tinted"
        label={`Mark barn ${statusLabel}`}
        loading={update.isPending}
        onPress={handleUpdate}
      />
    </ListingPrompt>
  );
}
