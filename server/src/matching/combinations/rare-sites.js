import minBy from 'lodash-es/minBy.js';
import partition from 'lodash-es/partition.js';
import { getDividingPlane } from './sites.js';
import { countByCapacity, FEW_CAPACITIES_COUNT, getCapacityScale } from './viable-sites.js';

const SCALE_SAMPLE_SIZE = 24;

function partitionByRarestCapacity(sites, capacityCounts) {
  const [rarestCapacity] = minBy([...capacityCounts], ([, count]) => count);
  return partition(sites, (site) => site.capacity === rarestCapacity);
}

/** Separates capacities that break the pattern of `sample`, such as one odd among evens. */
function partitionByIrregularCapacity(sites, sample) {
  const { smallest, step } = getCapacityScale(sample);
  return partition(sites, (site) => (site.capacity - smallest) % step !== 0);
}

/** Separates the sites around a dense point from those on it. */
function partitionBySparserHalf(sites) {
  const { getOffset } = getDividingPlane(sites);
  const halves = partition(sites, (site) => getOffset(site) < 0);
  return halves.sort((first, second) => first.length - second.length);
}

/**
 * Chooses the sites to branch on first. The choice affects only the speed of the search.
 *
 * @returns {[import('./sites.js').Site[], import('./sites.js').Site[]]} The rare sites, of which
 *   there is at least one, and the others.
 */
export function partitionRareSites(sites) {
  const capacityCounts = countByCapacity(sites, FEW_CAPACITIES_COUNT);
  if (capacityCounts) return partitionByRarestCapacity(sites, capacityCounts);

  // Two samples, because one may contain the irregular capacity itself.
  const partitions = [
    partitionByIrregularCapacity(sites, sites.slice(0, SCALE_SAMPLE_SIZE)),
    partitionByIrregularCapacity(sites, sites.slice(-SCALE_SAMPLE_SIZE)),
    partitionBySparserHalf(sites),
  ];
  const usablePartitions = partitions.filter(([rareSites]) => rareSites.length > 0);
  return minBy(usablePartitions, ([rareSites]) => rareSites.length) ?? [sites, []];
}
