import { DAY_MS } from '../time.js';
import { LISTING_TYPES } from './listing-types.js';

const CONFIRMATION_INTERVAL_MS = 30 * DAY_MS;

/** The fields that only the author of a facility or a Wanted post receives. */
export function serializeAuthorOnlyFields(listingType, listing, now) {
  const [marketStatus] = LISTING_TYPES[listingType].statusesByStrength;
  const isOnMarket = listing.status === marketStatus && !listing.hidden && !listing.isRemoved;
  return {
    zip: listing.zip,
    latExact: listing.latExact,
    lngExact: listing.lngExact,
    manualStatus: listing.manualStatus,
    isRemoved: listing.isRemoved,
    needsConfirmation: isOnMarket && now - listing.confirmedAt >= CONFIRMATION_INTERVAL_MS,
  };
}
