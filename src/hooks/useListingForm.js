import { showToast } from '../store/toastStore';
import { getChangedFields } from '../utils/listings';
import { useDraftForm } from './useDraftForm';
import { useGoBack } from './useGoBack';
import { useCreateListing, useUpdateListing } from './useListingMutations';

/**
 * A `useDraftForm` that saves changes to `listing`, or creates a listing when it is undefined and
 * passes the new record to `onCreated`.
 */
export function useListingForm({ listingType, listing, onCreated, ...formOptions }) {
  const goBack = useGoBack();
  const { mutateAsync: createListing } = useCreateListing(listingType);
  const { mutateAsync: updateListing } = useUpdateListing(listingType);

  const handleSubmit = (fields, idempotencyKey) =>
    listing
      ? updateListing({ id: listing.id, changes: getChangedFields(listing, fields) })
      : createListing({ fields, idempotencyKey });

  const handleUpdated = () => {
    showToast('Changes saved');
    goBack();
  };

  return useDraftForm({
    ...formOptions,
    onSubmit: handleSubmit,
    onSuccess: listing ? handleUpdated : onCreated,
  });
}
