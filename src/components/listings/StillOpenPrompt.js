import { useListingAction } from '../../hooks/useListingAction';
import { useConfirmListing, useUpdateListing } from '../../hooks/useListingMutations';
import { formatDaysAgo } from '../../utils/formatters';
import { LISTING_TYPES } from '../../utils/listings';
import Button from '../Button';
import ListingPrompt from './ListingPrompt';

export default function StillOpenPrompt({ listingType, listing }) {
  const confirmation = useConfirmListing(listingType);
  const update = useUpdateListing(listingType);
  const runConfirmation = useListingAction(confirmation);
  const runUpdate = useListingAction(update);
  const { audience } = LISTING_TYPES[listingType];
  const { id, confirmedAt } = listing;

  return (
    <ListingPrompt
      title="Still open?"
      message={`You last confirmed this ${formatDaysAgo(confirmedAt)}.`}
    >
      <Button
        compact
        variant="neutral"
        label="No, hide it"
        loading={update.isPending}
        onPress={() => runUpdate({ id, changes: { hidden: true } }, `Hidden from ${audience}`)}
      />
      <Button
        compact
        variant="tinted"
        label="Yes, it is"
        loading={confirmation.isPending}
        onPress={() => runConfirmation(id, 'Confirmed today')}
      />
    </ListingPrompt>
  );
}
