import minBy from 'lodash-es/minBy.js';
import { Ranking } from './ranking.js';
import { searchRegion } from './search-region.js';
import { createSite } from './sites.js';

const SITE_COUNTS = [2, 3, 4];
const MAX_COMBINATIONS = 10;

/** The search starts around the first site, and sets near the center win ties. */
function moveNearestToFront(sites) {
  const nearestSite = minBy(sites, (site) => site.candidate.distanceMiles);
  return nearestSite ? [nearestSite].concat(sites.filter((site) => site !== nearestSite)) : sites;
}

/**
 * The best combinations of 2 to 4 candidates that are each below `capacityRange`, total within it
 * and share a day. The result is exact: fewest sites first, then smallest spread. Among equal
 * spreads, the combination whose farthest site is nearest to the search's center is first.
 *
 * @param {import('../replica/neighbors.js').Neighbor[]} candidates In any order. Each facility has
 *   the fields of `getSiteFields`.
 * @param {{ min: number, max: number }} capacityRange
 * @returns {object[][]} The facilities of each combination, nearest first.
 */
export function findCombinations(candidates, capacityRange) {
  const smallerSites = candidates
    .filter(({ listing }) => listing.capacityHead < capacityRange.min)
    .map(createSite);
  const sites = moveNearestToFront(smallerSites);

  const sets = [];
  for (const siteCount of SITE_COUNTS) {
    if (sets.length === MAX_COMBINATIONS) break;
    const ranking = new Ranking(MAX_COMBINATIONS - sets.length);
    searchRegion(ranking, sites, { siteCount, ...capacityRange });
    sets.push(...ranking.sets);
  }
  return sets.map((set) => set.sites.map((site) => site.candidate.listing).reverse());
}
