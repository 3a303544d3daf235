import { createRequirementCheck, getMaxDistanceMiles } from './fit.js';
import { compareNeighbors, isAfterKey, toNeighbor, toPageEntry } from './replica/neighbors.js';

export function isOpenWantedPost(wantedPost, today) {
  return wantedPost.isOnMarket && wantedPost.endDate >= today;
}

/** A post that names no barn type accepts every type. */
function acceptsAnyBarnType(wantedPost, { barnTypes = [] }) {
  return (
    barnTypes.length === 0 ||
    wantedPost.barnTypes.length === 0 ||
    barnTypes.some((barnType) => wantedPost.barnTypes.includes(barnType))
  );
}

/**
 * What the map and the browse lists show. With `authorId`, that is all of the author's listings,
 * and the criteria are ignored.
 *
 * @param {{ listingType: 'facility' | 'wanted', authorId?: string, criteria: object, today: string }} selection
 */
export function selectListings(market, { listingType, authorId, criteria, today }) {
  const index = listingType === 'facility' ? market.facilities : market.wantedPosts;
  if (authorId) return { index, isIncluded: (listing) => listing.authorId === authorId };

  const meetsRequirements = createRequirementCheck(criteria, today);
  const isIncluded =
    listingType === 'facility'
      ? (facility) => facility.isOnMarket && meetsRequirements(facility)
      : (post) => isOpenWantedPost(post, today) && acceptsAnyBarnType(post, criteria);
  return { index, isIncluded };
}

/** Up to `page.limit` listings after `page.afterKey`, within `bounds` or else within the radius. */
export function browseListings(market, { bounds, page, ...selection }) {
  const { criteria } = selection;
  const { index, isIncluded } = selectListings(market, selection);
  const isOnPage = (listing) =>
    isIncluded(listing) && isAfterKey(toNeighbor(criteria, listing), page.afterKey);

  const neighbors = bounds
    ? index
        .listInBounds(bounds, isOnPage)
        .map((listing) => toNeighbor(criteria, listing))
        .sort(compareNeighbors)
        .slice(0, page.limit)
    : index.listNearest(criteria, getMaxDistanceMiles(criteria), page.limit, isOnPage);
  return neighbors.map(toPageEntry);
}
