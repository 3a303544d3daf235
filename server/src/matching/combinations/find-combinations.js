import { Ranking } from './ranking.js';
import { searchRegion } from './search-region.js';
import { createSites } from './sites.js';

const SITE_COUNTS = [2, 3, 4];
const MAX_COMBINATIONS = 10;

/**
 * The best combinations of 2 to 4 candidates that are each below `capacityRange`, total within it
 * and share a day. The result is exact: fewest sites first, then smallest spread. Among equal
 * spreads, the combination whose last site comes earliest in `candidates` is first.
 *
 * @template {object} Facility
 * @param {Facility[]} candidates
 * @param {{ min: number, max: number }} capacityRange
 * @returns {Facility[][]} The facilities of each combination, in the order of `candidates`.
 */
export function findCombinations(candidates, capacityRange) {
  const facilities = candidates.filter(({ capacityHead }) => capacityHead < capacityRange.min);
  const sites = createSites(facilities);

  const sets = [];
  for (const siteCount of SITE_COUNTS) {
    if (sets.length === MAX_COMBINATIONS) break;
    const ranking = new Ranking(MAX_COMBINATIONS - sets.length);
    searchRegion(ranking, sites, { siteCount, ...capacityRange });
    sets.push(...ranking.sets);
  }
  return sets.map((set) => set.sites.map((site) => facilities[site.index]).reverse());
}
