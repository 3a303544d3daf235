import { useListingAction } from '../../hooks/useListingAction';
import { useUpdateListing } from '../../hooks/useListingMutations';
import { LISTING_TYPES } from '../../utils/listings';
import Switch from '../Switch';
import Text from '../Text';

/** Moves at once, and moves back if the request fails. */
export default function ShowSwitch({ listingType, listing, name }) {
  const update = useUpdateListing(listingType);
  const runUpdate = useListingAction(update);
  const { audience } = LISTING_TYPES[listingType];
  const { hidden } = update.isPending ? update.variables.changes : listing;

  const handleValueChange = (isShown) =>
    runUpdate(
      { id: listing.id, changes: { hidden: !isShown } },
      isShown ? 'No longer hidden' : `Hidden from ${audience}. Your chats go on.`,
    );

  return (
    <Switch
      label={`Show ${name}`}
      value={!hidden}
      disabled={update.isPending}
      onValueChange={handleValueChange}
    >
      <Text variant="caption">Show</Text>
    </Switch>
  );
}
