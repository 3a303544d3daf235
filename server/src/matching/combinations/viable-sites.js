/**
 * A site is viable when it can be one of `siteCount` sites whose capacities total between `min`
 * and `max`. These filters look at capacities only, and never drop a viable site.
 *
 * @typedef {{ siteCount: number, min: number, max: number }} Target
 */

/** Up to this many distinct capacities, the subset-sum table costs about one pass over the sites. */
export const FEW_CAPACITIES = 24;

function getGreatestCommonDivisor(first, second) {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/** Describes the capacities as `smallest + n * step`, up to `largest`. */
export function getCapacityScale(sites) {
  let smallest = Infinity;
  let largest = 0;
  let step = 0;
  for (const { capacity } of sites) {
    smallest = Math.min(smallest, capacity);
    largest = Math.max(largest, capacity);
    if (step !== 1) step = getGreatestCommonDivisor(Math.abs(capacity - sites[0].capacity), step);
  }
  return { smallest, largest, step: step || 1 };
}

/** The target in steps above the smallest possible total. `min > max` when it is between steps. */
function scaleTarget({ siteCount, min, max }, { smallest, step }) {
  return {
    siteCount,
    min: Math.ceil((min - siteCount * smallest) / step),
    max: Math.floor((max - siteCount * smallest) / step),
  };
}

/** The capacities that leave a total which the other sites of the set could supply. */
export function getCapacityBounds({ siteCount, min, max }, { smallest, largest }) {
  return { min: min - (siteCount - 1) * largest, max: max - (siteCount - 1) * smallest };
}

/** Site counts by capacity, or null as soon as there are more than `maxSize` capacities. */
export function countByCapacity(sites, maxSize) {
  const counts = new Map();
  for (const { capacity } of sites) {
    counts.set(capacity, (counts.get(capacity) ?? 0) + 1);
    if (counts.size > maxSize) return null;
  }
  return counts;
}

/** A bit set in which bit `n` is set when `siteCount` different sites total `n` steps. */
function getReachableTotals(counts, siteCount, toSteps) {
  const totalsBySize = [1n, ...Array(siteCount).fill(0n)];
  for (const [capacity, count] of counts) {
    const steps = BigInt(toSteps(capacity));
    for (let copy = 0; copy < Math.min(count, siteCount); copy += 1) {
      for (let size = siteCount; size > 0; size -= 1) {
        totalsBySize[size] |= totalsBySize[size - 1] << steps;
      }
    }
  }
  return totalsBySize[siteCount];
}

function hasBitBetween(bits, from, to) {
  const start = Math.max(from, 0);
  return to >= start && BigInt.asUintN(to - start + 1, bits >> BigInt(start)) !== 0n;
}

function filterBySubsetSum(sites, counts, scale, target) {
  const { siteCount, min, max } = scaleTarget(target, scale);
  const toSteps = (capacity) => (capacity - scale.smallest) / scale.step;
  const otherTotals = getReachableTotals(counts, siteCount - 1, toSteps);
  const viableCapacities = new Set(
    [...counts.keys()].filter((capacity) =>
      hasBitBetween(otherTotals, min - toSteps(capacity), max - toSteps(capacity)),
    ),
  );
  return viableCapacities.size === counts.size
    ? sites
    : sites.filter((site) => viableCapacities.has(site.capacity));
}

/**
 * Drops sites by the bounds and the common divisor of the capacities, and by a subset-sum table
 * when there are at most `maxCapacityCount` distinct ones.
 *
 * @param {import('./sites.js').Site[]} sites
 * @param {Target} target
 * @param {number} [maxCapacityCount]
 */
export function filterViableSites(sites, target, maxCapacityCount = FEW_CAPACITIES) {
  if (sites.length < target.siteCount) return [];
  const scale = getCapacityScale(sites);
  const scaledTarget = scaleTarget(target, scale);
  if (scaledTarget.min > scaledTarget.max) return [];

  const { min, max } = getCapacityBounds(target, scale);
  if (scale.smallest < min || scale.largest > max) {
    const boundedSites = sites.filter(({ capacity }) => capacity >= min && capacity <= max);
    return filterViableSites(boundedSites, target, maxCapacityCount);
  }

  const counts = countByCapacity(sites, maxCapacityCount);
  const viableSites = counts ? filterBySubsetSum(sites, counts, scale, target) : sites;
  // The table lets a site count as its own partner, which a second pass over fewer sites detects.
  return viableSites === sites ? sites : filterViableSites(viableSites, target);
}
