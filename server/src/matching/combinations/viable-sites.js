/**
 * A site is viable when it can be one of `siteCount` sites whose capacities total between `min`
 * and `max`. These filters look at capacities only, and never drop a viable site.
 *
 * @typedef {{ siteCount: number, min: number, max: number }} Target
 * @typedef {{ smallest: number, largest: number, step: number }} CapacityScale
 */

/** Up to this many distinct capacities, the subset-sum table is exact. */
const MAX_EXACT_CAPACITIES = 24;

/** Beyond that, capacities are rounded down into buckets, which keeps the table small. */
const BUCKET_COUNT = 48;

function getGreatestCommonDivisor(first, second) {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/**
 * Describes the capacities as `smallest + n * step`, up to `largest`.
 *
 * @returns {CapacityScale}
 */
export function getCapacityScale(sites) {
  let smallest = sites[0].capacity;
  let largest = smallest;
  let step = 0;
  for (const { capacity } of sites) {
    if (step !== 1) step = getGreatestCommonDivisor(Math.abs(capacity - smallest), step);
    if (capacity < smallest) smallest = capacity;
    if (capacity > largest) largest = capacity;
  }
  return { smallest, largest, step: step || 1 };
}

/** The capacities that leave a total which the other sites of the set could supply. */
export function getCapacityBounds({ siteCount, min, max }, { smallest, largest }) {
  return { min: min - (siteCount - 1) * largest, max: max - (siteCount - 1) * smallest };
}

/** Site counts by capacity, or null when there are too many capacities to treat one by one. */
export function countByCapacity(sites) {
  const counts = new Map();
  for (const { capacity } of sites) {
    counts.set(capacity, (counts.get(capacity) ?? 0) + 1);
    if (counts.size > MAX_EXACT_CAPACITIES) return null;
  }
  return counts;
}

/**
 * The target as a sum of buckets, counted from the smallest capacity. `bucketWidth` is a multiple
 * of `step`. The result has `min > max` when no sum of whole steps meets the target.
 */
function toBucketRange({ siteCount, min, max }, { smallest, step }, bucketWidth) {
  const maxRoundingLoss = siteCount * (bucketWidth - step);
  return {
    min: Math.ceil((min - siteCount * smallest - maxRoundingLoss) / bucketWidth),
    max: Math.floor((max - siteCount * smallest) / bucketWidth),
  };
}

/** A bit set in which bit `n` is set when the buckets of `siteCount` different sites sum to `n`. */
function getReachableSums(bucketCounts, siteCount) {
  const sumsBySize = [1n, ...Array(siteCount).fill(0n)];
  for (const [bucket, count] of bucketCounts) {
    for (let copy = 0; copy < Math.min(count, siteCount); copy += 1) {
      for (let size = siteCount; size > 0; size -= 1) {
        sumsBySize[size] |= sumsBySize[size - 1] << BigInt(bucket);
      }
    }
  }
  return sumsBySize[siteCount];
}

function hasBitBetween(bits, from, to) {
  const start = Math.max(from, 0);
  return to >= start && BigInt.asUintN(to - start + 1, bits >> BigInt(start)) !== 0n;
}

function filterBySubsetSum(sites, target, scale) {
  const stepCount = (scale.largest - scale.smallest) / scale.step;
  const stepsPerBucket = countByCapacity(sites) ? 1 : Math.ceil(stepCount / BUCKET_COUNT);
  const bucketWidth = stepsPerBucket * scale.step;
  const getBucket = (site) => Math.floor((site.capacity - scale.smallest) / bucketWidth);

  const bucketCounts = new Map();
  for (const site of sites) {
    const bucket = getBucket(site);
    bucketCounts.set(bucket, (bucketCounts.get(bucket) ?? 0) + 1);
  }

  const { min, max } = toBucketRange(target, scale, bucketWidth);
  const otherSums = getReachableSums(bucketCounts, target.siteCount - 1);
  const excludedBuckets = new Set(
    [...bucketCounts.keys()].filter(
      (bucket) => !hasBitBetween(otherSums, min - bucket, max - bucket),
    ),
  );
  return excludedBuckets.size === 0
    ? sites
    : sites.filter((site) => !excludedBuckets.has(getBucket(site)));
}

function filterByBounds(sites, target, scale) {
  const { min, max } = getCapacityBounds(target, scale);
  return scale.smallest >= min && scale.largest <= max
    ? sites
    : sites.filter(({ capacity }) => capacity >= min && capacity <= max);
}

/**
 * Drops sites by the common divisor of the capacities, their bounds and a subset-sum table.
 *
 * @param {import('./sites.js').Site[]} sites
 * @param {Target} target
 */
export function filterViableSites(sites, target) {
  if (sites.length < target.siteCount) return [];
  const scale = getCapacityScale(sites);
  const stepRange = toBucketRange(target, scale, scale.step);
  if (stepRange.min > stepRange.max) return [];

  const viableSites = filterBySubsetSum(filterByBounds(sites, target, scale), target, scale);
  // Dropping many sites can leave others without partners.
  return viableSites.length <= sites.length / 2
    ? filterViableSites(viableSites, target)
    : viableSites;
}
