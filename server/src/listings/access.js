import { assertAccess } from '../auth/access.js';
import { isListingParticipant } from '../conversations/queries.js';
import { ApiError, createNotFoundError } from '../errors.js';
import { LISTING_TYPES } from './listing-types.js';
import { findListing } from './queries.js';

export function getOwnListing(database, user, listingType, id) {
  const listing = findListing(database, listingType, id);
  if (listing?.authorId !== user.id) throw createNotFoundError(listingType, id);
  return listing;
}

export function getEditableListing(database, user, listingType, id) {
  const listing = getOwnListing(database, user, listingType, id);
  if (listing.isRemoved) {
    throw new ApiError('listing_removed', `${listingType} (${id}) was removed by a moderator`);
  }
  return listing;
}

function assertPublished(user, listingType, id, listing) {
  assertAccess(user, LISTING_TYPES[listingType].viewerAccess);
  const isPublished =
    listing?.authorVerification === 'verified' && !listing.hidden && !listing.isRemoved;
  if (!isPublished) throw createNotFoundError(listingType, id);
}

/** A listing that the user could come across without having a thread about it. */
export function getPublishedListing(database, user, listingType, id) {
  const listing = findListing(database, listingType, id);
  assertPublished(user, listingType, id, listing);
  return listing;
}

/** The author and a thread's participants can open a listing that is hidden from others. */
export function getViewableListing(database, user, listingType, id) {
  const listing = findListing(database, listingType, id);
  if (listing?.authorId === user.id) return listing;
  if (listing && !listing.isRemoved && isListingParticipant(database, id, user.id)) return listing;
  assertPublished(user, listingType, id, listing);
  return listing;
}
