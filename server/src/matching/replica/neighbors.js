import { getDistanceMiles, getPublicPoint } from '../../geo/distance.js';

/**
 * A listing with its distance from a query's center.
 *
 * @typedef {{ listing: object, distanceMiles: number }} Neighbor
 */

/** The cursor key, `[distanceMiles, rowId]`, that precedes every neighbor. */
export const FIRST_NEIGHBOR_KEY = [-1, 0];

/** Orders neighbors by distance. The row id keeps listings on one point in a stable order. */
export function compareNeighbors(first, second) {
  return first.distanceMiles - second.distanceMiles || first.listing.rowId - second.listing.rowId;
}

/** What the main thread needs to load a listing and to continue the page after it. */
export function toPageEntry({ listing, distanceMiles }) {
  return { id: listing.id, key: [distanceMiles, listing.rowId] };
}

export function isAfterKey({ listing, distanceMiles }, [keyDistanceMiles, keyRowId]) {
  return (distanceMiles - keyDistanceMiles || listing.rowId - keyRowId) > 0;
}

/** @returns {Neighbor} */
export function toNeighbor(center, listing) {
  return { listing, distanceMiles: getDistanceMiles(center, getPublicPoint(listing)) };
}
