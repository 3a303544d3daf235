/**
 * Divide and conquer, as for the closest pair of points. A set lies in one half of a region or
 * crosses the dividing plane, and then it lies within the worst spread kept of that plane. Tight
 * sets are found first, in small regions, and their spread bounds the rest of the search.
 */
import partition from 'lodash-es/partition.js';
import { extendSet, SMALL_POOL_SIZE } from './extend-set.js';
import { EMPTY_SET } from './ranking.js';
import { compareSites, getDividingPlane, splitByDay } from './sites.js';
import { filterByScale, filterViableSites } from './viable-sites.js';

/** A region is searched period by period only when every period is at most this share of it. */
const MAX_PERIOD_SHARE = 0.75;

/** A split by day is used when its two periods together are at most this share of the region. */
const MAX_SPLIT_SHARE = 1.25;

/** The strip around the dividing plane must be at most half the region for a split to help. */
function isSplittable(extent, ranking) {
  return extent > 4 * ranking.maxSpread;
}

/** Divides the sites into periods that hold every set between them, as long as that saves work. */
function splitIntoPeriods(sites, target) {
  const periods = splitByDay(sites)?.map((period) => filterViableSites(period, target));
  const isWorthwhile =
    periods && periods[0].length + periods[1].length <= sites.length * MAX_SPLIT_SHARE;
  return isWorthwhile ? periods.flatMap((period) => splitIntoPeriods(period, target)) : [sites];
}

function searchAcrossPlane(ranking, sites, target, { extent, getOffset }) {
  const strip = sites.filter((site) => Math.abs(getOffset(site)) <= ranking.maxSpread);
  if (isSplittable(extent, ranking)) searchRegion(ranking, strip, target);
  else extendSet(ranking, EMPTY_SET, strip, target);
}

function searchHalves(ranking, sites, target, plane) {
  const isBelow = (site) => plane.getOffset(site) < 0;
  const isFirstSiteBelow = isBelow(sites[0]);
  const [firstHalf, secondHalf] = partition(sites, (site) => isBelow(site) === isFirstSiteBelow);
  searchRegion(ranking, firstHalf, target);

  // Half of the region gave too few sets. If the windows are the cause, periods prune better.
  const periods = ranking.isFull ? [sites] : splitIntoPeriods(sites, target);
  if (periods.every((period) => period.length <= sites.length * MAX_PERIOD_SHARE)) {
    for (const period of periods) searchRegion(ranking, period, target);
  } else {
    searchRegion(ranking, secondHalf, target);
    searchAcrossPlane(ranking, sites, target, plane);
  }
}

/**
 * Offers `ranking` every set of `regionSites` that meets `target` and could enter.
 *
 * @param {import('./ranking.js').Ranking} ranking
 * @param {import('./sites.js').Site[]} regionSites The search starts around the first.
 * @param {import('./viable-sites.js').Target} target
 */
export function searchRegion(ranking, regionSites, target) {
  const contenders = ranking.filterContenders(regionSites);
  const isWorthFiltering = !ranking.isFull && contenders.length > SMALL_POOL_SIZE;
  const sites = isWorthFiltering
    ? filterViableSites(contenders, target)
    : filterByScale(contenders, target);
  const plane = sites.length > SMALL_POOL_SIZE ? getDividingPlane(sites) : null;
  // Until the ranking is full there is no bound, and splitting is the fastest way to get one.
  if (plane?.extent > 0 && (!ranking.isFull || isSplittable(plane.extent, ranking))) {
    searchHalves(ranking, sites, target, plane);
  } else {
    // Nearer sites win ties, so on a dense point trying them first tightens the bound soonest.
    extendSet(ranking, EMPTY_SET, plane ? sites.toSorted(compareSites) : sites, target);
  }
}
