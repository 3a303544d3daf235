import isEqual from 'lodash-es/isEqual.js';
import { enqueueAlertJob } from '../alerts/job-queries.js';
import { assertAccess } from '../auth/access.js';
import { endListingConversations } from '../conversations/closing.js';
import { createId } from '../crypto.js';
import { ApiError } from '../errors.js';
import { locateListing } from '../geo/blur.js';
import { deleteTargetFlags } from '../moderation/flag-queries.js';
import { trimFields } from '../text.js';
import { getOwnListing } from './access.js';
import { DEAL_LISTING_TYPES, LISTING_TYPES } from './listing-types.js';
import {
  countAuthorListings,
  deleteListingRow,
  findListing,
  hideAuthorListings,
  listAuthorListingIds,
  markListingRemoved,
} from './queries.js';
import { syncListingStatus } from './status.js';

const MAX_LISTING_COUNT = 1000;

/** Returns the identifying fields of a new listing, if the user has room for one. */
export function allocateListing(database, user, listingType) {
  if (countAuthorListings(database, listingType, user.id) >= MAX_LISTING_COUNT) {
    const message = `The account already has ${MAX_LISTING_COUNT} listings of type ${listingType}`;
    throw new ApiError('limit_reached', message);
  }
  return { id: createId(), authorId: user.id };
}

/**
 * Applies `changes` to a facility or a Wanted post and stores it. Any save also confirms that the
 * listing is current.
 *
 * @param {object} rules The listing type's `validate` and `upsert` functions, and the
 *   `matchFields` whose change can make it fit new searches.
 */
export function saveListing(context, user, { listingType, rules, current, changes }) {
  const { database, clock } = context;
  const { status: manualStatus = current.manualStatus, ...fields } = trimFields(changes);
  if (current.hidden && fields.hidden === false) {
    assertAccess(user, LISTING_TYPES[listingType].authorAccess);
  }

  database.transaction(() => {
    const listing = {
      ...current,
      ...fields,
      ...locateListing(database, user.id, fields.zip ?? current.zip),
      manualStatus,
      confirmedAt: clock.now(),
      updatedAt: clock.now(),
    };
    const hasChanged = (field) => !isEqual(listing[field], current[field]);
    rules.validate(context, user, listing, hasChanged);
    rules.upsert(database, listing);
    syncListingStatus(database, listingType, listing);
    if (rules.matchFields.some(hasChanged)) enqueueAlertJob(database, listingType, listing.id);
  });
}

export function deleteListing(context, user, listingType, id) {
  const { database } = context;
  database.transaction(() => {
    const listing = getOwnListing(database, user, listingType, id);
    const summary = LISTING_TYPES[listingType].summarize(listing);
    endListingConversations(context, listing, { readOnlyReason: 'listing_deleted', summary });
    deleteTargetFlags(database, id);
    deleteListingRow(database, listingType, id);
  });
}

/** A moderator's removal: the author keeps a read-only record that they cannot restore. */
export function removeListing(context, listingType, id) {
  const listing = findListing(context.database, listingType, id);
  // A classified's title may be what was objectionable.
  const summary = { ...LISTING_TYPES[listingType].summarize(listing), title: undefined };
  endListingConversations(context, listing, { readOnlyReason: 'listing_removed', summary });
  markListingRemoved(context.database, listingType, id);
}

export function deleteAuthorListings(context, user) {
  for (const listingType of Object.keys(LISTING_TYPES)) {
    for (const id of listAuthorListingIds(context.database, listingType, user.id)) {
      deleteListing(context, user, listingType, id);
    }
  }
}

export function hideListingsOfDroppedRoles({ database }, user) {
  for (const listingType of DEAL_LISTING_TYPES) {
    if (!user.roles.includes(LISTING_TYPES[listingType].authorAccess)) {
      hideAuthorListings(database, listingType, user.id);
    }
  }
}
