import minBy from 'lodash-es/minBy.js';
import partition from 'lodash-es/partition.js';
import { getDividingPlane } from './sites.js';
import { countByCapacity, getCapacityScale } from './viable-sites.js';

const SCALE_SAMPLE_SIZE = 8;

function partitionByRarestCapacity(sites, capacityCounts) {
  const [rarestCapacity] = minBy([...capacityCounts], ([, count]) => count);
  return partition(sites, (site) => site.capacity === rarestCapacity);
}

/** Separates capacities that break the pattern of the first few, such as one odd among evens. */
function partitionByIrregularCapacity(sites) {
  const { smallest, step } = getCapacityScale(sites.slice(0, SCALE_SAMPLE_SIZE));
  return partition(sites, (site) => (site.capacity - smallest) % step !== 0);
}

/** Separates the sites around a dense point from those on it. */
function partitionBySparserHalf(sites) {
  const { axis, midpoint } = getDividingPlane(sites);
  const halves = partition(sites, (site) => site[axis] < midpoint);
  return halves.sort((first, second) => first.length - second.length);
}

/**
 * Chooses the sites to branch on first. The choice affects only the speed of the search.
 *
 * @returns {[import('./sites.js').Site[], import('./sites.js').Site[]]} The rare sites, of which
 *   there is at least one, and the others.
 */
export function partitionRareSites(sites) {
  const capacityCounts = countByCapacity(sites);
  if (capacityCounts) return partitionByRarestCapacity(sites, capacityCounts);

  const partitions = [partitionByIrregularCapacity(sites), partitionBySparserHalf(sites)];
  const usablePartitions = partitions.filter(([rareSites]) => rareSites.length > 0);
  return minBy(usablePartitions, ([rareSites]) => rareSites.length) ?? [sites, []];
}
