import upperFirst from 'lodash/upperFirst';
import { requestConfirmation } from '../store/confirmationStore';
import { LISTING_TYPES } from '../utils/listings';
import { useActionGate } from './useActionGate';
import { useListingAction } from './useListingAction';
import { useDeleteListing } from './useListingMutations';

const CONSEQUENCES = [
  'Any deal on it is cancelled.',
  'Its chats keep their history but become read-only.',
  "This can't be undone. To take it down for a while, turn off Show instead.",
];

/** `requestDeletion` names the consequences and deletes the own `listing` once confirmed. */
export function useListingDeletion({ listingType, listing, name }) {
  const { gateAction } = useActionGate();
  const deletion = useDeleteListing(listingType);
  const runDeletion = useListingAction(deletion);
  const { noun } = LISTING_TYPES[listingType];

  const confirmAndDelete = async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: `Delete this ${noun}?`,
      message: name,
      // A moderator's removal has already ended the listing's deals and chats.
      details: listing.isRemoved ? ['It leaves your listings for good.'] : CONSEQUENCES,
      confirmLabel: `Delete ${noun}`,
      destructive: true,
    });
    if (isConfirmed) runDeletion(listing.id, `${upperFirst(noun)} deleted`);
  };

  return { requestDeletion: gateAction(confirmAndDelete), isDeleting: deletion.isPending };
}
