import { getPublicPoint } from '../geo/distance.js';
import { isOpenWantedPost } from './browse.js';
import { getCriteriaFit, getMaxDistanceMiles, toSearchCriteria } from './fit.js';
import { isAfterKey, toNeighbor, toPageEntry } from './replica/neighbors.js';

const FITS_IN_ORDER = ['exact', 'partial'];
/** The maximum of `RadiusMiles` in openapi.yaml. */
const MAX_RADIUS_MILES = 300;
const MAX_POST_DISTANCE_MILES = getMaxDistanceMiles({ radiusMiles: MAX_RADIUS_MILES });

function getFit(facility, wantedPost, today) {
  return isOpenWantedPost(wantedPost, today) ? getCriteriaFit(facility, wantedPost) : null;
}

/**
 * Up to `page.limit` posts that `facility` fits: exact fits first, then nearest first. The key of
 * an entry is the position of its fit in that order, followed by its distance key.
 */
export function listWantedFits({ wantedPosts }, { facility, today, page }) {
  const center = getPublicPoint(facility);
  const [afterFitIndex, ...afterKey] = page.afterKey;
  const entries = [];

  for (const [fitIndex, fit] of FITS_IN_ORDER.entries()) {
    if (fitIndex < afterFitIndex || entries.length === page.limit) continue;
    const isOnPage = (post) =>
      getFit(facility, post, today) === fit &&
      (fitIndex > afterFitIndex || isAfterKey(toNeighbor(center, post), afterKey));
    const limit = page.limit - entries.length;
    for (const neighbor of wantedPosts.listNearest(
      center,
      MAX_POST_DISTANCE_MILES,
      limit,
      isOnPage,
    )) {
      const { id, key } = toPageEntry(neighbor);
      entries.push({ id, fit, key: [fitIndex, ...key] });
    }
  }
  return entries;
}

/**
 * The reverse of `listWantedFits`, over one owner's `facilities` in order of row id. The key of an
 * entry is the position of its fit, followed by its row id.
 */
export function listFacilityFits(facilities, wantedPost, page) {
  const criteria = toSearchCriteria(wantedPost);
  const [afterFitIndex, afterRowId] = page.afterKey;
  return FITS_IN_ORDER.flatMap((fit, fitIndex) =>
    facilities
      .filter((facility) => getCriteriaFit(facility, criteria) === fit)
      .map(({ id, rowId }) => ({ id, fit, key: [fitIndex, rowId] })),
  )
    .filter(({ key: [fitIndex, rowId] }) => (fitIndex - afterFitIndex || rowId - afterRowId) > 0)
    .slice(0, page.limit);
}

export function countWantedFits({ wantedPosts }, { facilities, today }) {
  const fittingPosts = new Set();
  const countsByFacilityId = {};
  for (const facility of facilities) {
    const neighbors = wantedPosts.listWithin(
      getPublicPoint(facility),
      MAX_POST_DISTANCE_MILES,
      (post) => getFit(facility, post, today) !== null,
    );
    countsByFacilityId[facility.id] = neighbors.length;
    for (const { listing } of neighbors) fittingPosts.add(listing);
  }
  return { wantedPostCount: fittingPosts.size, countsByFacilityId };
}
