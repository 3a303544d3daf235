import { useOpenEditor } from '../../hooks/useOpenEditor';
import { getToday } from '../../utils/dates';
import { formatDate } from '../../utils/formatters';
import { isOnMarket, LISTING_TYPES } from '../../utils/listings';
import Banner from '../Banner';
import Button from '../Button';
import NextOpenDatePrompt from '../facilities/NextOpenDatePrompt';
import ListingPrompt from './ListingPrompt';
import StillOpenPrompt from './StillOpenPrompt';

/** The most urgent thing that an own listing needs from its author, if any. */
export default function ListingNotice({ listingType, listing }) {
  const openEditor = useOpenEditor(listingType, listing.id);
  const { audience, endDateField } = LISTING_TYPES[listingType];
  const endDate = listing[endDateField];

  if (listing.isRemoved) {
    return (
      <Banner
        tone="red"
        icon="alert-octagon-outline"
        message="A moderator removed this. Nobody else can see it, and it can't be restored."
      />
    );
  }
  if (listing.needsNextOpenDate) return <NextOpenDatePrompt facility={listing} />;
  if (endDate && endDate < getToday() && isOnMarket(listingType, listing)) {
    return (
      <ListingPrompt
        title={`Ended ${formatDate(endDate)}`}
        message={`Give it new dates so that ${audience} can find it.`}
      >
        <Button compact variant="neutral" label="Update dates" onPress={openEditor} />
      </ListingPrompt>
    );
  }
  if (listing.needsConfirmation) {
    return <StillOpenPrompt listingType={listingType} listing={listing} />;
  }
  return null;
}
