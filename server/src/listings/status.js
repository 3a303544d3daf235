import maxBy from 'lodash-es/maxBy.js';
import { enqueueAlertJob } from '../alerts/job-queries.js';
import { listHeldDealStatuses } from '../conversations/queries.js';
import { LISTING_TYPES } from './listing-types.js';
import { updateListingStatus } from './queries.js';

/** Stores the strongest of `listing.manualStatus` and its threads' reservations and contracts. */
export function syncListingStatus(database, listingType, listing) {
  const { statusesByStrength } = LISTING_TYPES[listingType];
  const status = maxBy(
    [listing.manualStatus, ...listHeldDealStatuses(database, listing.id)],
    (candidate) => statusesByStrength.indexOf(candidate),
  );
  updateListingStatus(database, listingType, { ...listing, status });

  const hasReopened = status === statusesByStrength[0] && status !== listing.status;
  if (hasReopened) enqueueAlertJob(database, listingType, listing.id);
}
