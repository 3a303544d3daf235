/**
 * A site is viable when it can be one of `siteCount` sites whose capacities total between `min`
 * and `max`. These filters look at capacities only, and never drop a viable site.
 *
 * @typedef {{ siteCount: number, min: number, max: number }} Target
 * @typedef {{ smallest: number, largest: number, step: number }} CapacityScale
 */
import range from 'lodash-es/range.js';

export const FEW_CAPACITIES_COUNT = 24;

/** The subset-sum table is exact for few capacities, and for more when each has this many sites. */
const MIN_SITES_PER_CAPACITY = 40;

/** Otherwise capacities are rounded down into buckets, which keeps the table small. */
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

/** Site counts by capacity, or null when there are more than `maxCount` capacities. */
export function countByCapacity(sites, maxCount) {
  const counts = new Map();
  for (const { capacity } of sites) {
    counts.set(capacity, (counts.get(capacity) ?? 0) + 1);
    if (counts.size > maxCount) return null;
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

/** Groups capacities into buckets of `bucketWidth` head, with the site count of each used bucket. */
function groupIntoBuckets(sites, { smallest, largest, step }) {
  const maxExactCount = Math.max(FEW_CAPACITIES_COUNT, sites.length / MIN_SITES_PER_CAPACITY);
  const capacityCounts = countByCapacity(sites, maxExactCount);
  const stepsPerBucket = capacityCounts ? 1 : Math.ceil((largest - smallest) / step / BUCKET_COUNT);
  const bucketWidth = stepsPerBucket * step;
  const getBucket = (capacity) => Math.floor((capacity - smallest) / bucketWidth);
  if (capacityCounts) {
    const bucketCounts = [...capacityCounts].map(([capacity, count]) => [
      getBucket(capacity),
      count,
    ]);
    return { bucketWidth, getBucket, bucketCounts };
  }

  const counts = new Uint32Array(BUCKET_COUNT + 1);
  for (const { capacity } of sites) counts[getBucket(capacity)] += 1;
  const bucketCounts = [...counts.entries()].filter(([, count]) => count > 0);
  return { bucketWidth, getBucket, bucketCounts };
}

function filterBySubsetSum(sites, target) {
  const scale = getCapacityScale(sites);
  const { bucketWidth, getBucket, bucketCounts } = groupIntoBuckets(sites, scale);
  const { min, max } = toBucketRange(target, scale, bucketWidth);
  const otherSums = getReachableSums(bucketCounts, target.siteCount - 1);
  const excludedBuckets = new Set(
    bucketCounts
      .map(([bucket]) => bucket)
      .filter((bucket) => !hasBitBetween(otherSums, min - bucket, max - bucket)),
  );
  return excludedBuckets.size === 0
    ? sites
    : sites.filter((site) => !excludedBuckets.has(getBucket(site.capacity)));
}

/**
 * The cheap filter: drops sites by the common divisor and the bounds of the capacities.
 *
 * @param {import('./sites.js').Site[]} sites
 * @param {Target} target
 */
export function filterByScale(sites, target) {
  if (sites.length < target.siteCount) return [];
  const scale = getCapacityScale(sites);
  const stepRange = toBucketRange(target, scale, scale.step);
  if (stepRange.min > stepRange.max) return [];

  const { min, max } = getCapacityBounds(target, scale);
  return scale.smallest >= min && scale.largest <= max
    ? sites
    : sites.filter(({ capacity }) => capacity >= min && capacity <= max);
}

/**
 * Buckets hide the last digit, and most capacities are round. One odd capacity is enough to make the
 * common divisor 1, while most last digits of the total stay out of reach.
 */
function canReachLastDigit(sites, { siteCount, min, max }) {
  if (max - min >= 9) return true;
  const digitCounts = new Uint32Array(10);
  for (const { capacity } of sites) digitCounts[capacity % 10] += 1;
  const digitSums = getReachableSums(digitCounts.entries(), siteCount);
  return range(9 * siteCount + 1).some(
    (sum) =>
      hasBitBetween(digitSums, sum, sum) &&
      range(min, max + 1).some((total) => (total - sum) % 10 === 0),
  );
}

/** The thorough filter: `filterByScale`, the last digit of the total, then a subset-sum table. */
export function filterViableSites(sites, target) {
  const boundedSites = filterByScale(sites, target);
  if (boundedSites.length === 0 || !canReachLastDigit(boundedSites, target)) return [];
  const viableSites = filterBySubsetSum(boundedSites, target);
  // Dropping many sites can leave others without partners.
  return viableSites.length <= sites.length / 2
    ? filterViableSites(viableSites, target)
    : viableSites;
}
