import { addDaysToDate, countDaysBetween } from '../time.js';
import { getCapacityRange, getRequestedWindow, hasBarnType, isWithinRadius } from './fit.js';
import { toNeighbor } from './replica/neighbors.js';

const MAX_NEAR_MATCHES = 10;
const MAX_MISSED_DAYS = 21;
const MAX_EXCESS_MILES = 25;
const MIN_CAPACITY_PERCENT = 70;
const MAX_CAPACITY_PERCENT = 200;

/** Returns a test of whether a facility meets or narrowly misses the capacity, type and dates. */
function createLimitCheck(criteria, today) {
  const { headCount, barnTypes = [] } = criteria;
  const window = getRequestedWindow(criteria);
  const latestOpening = window && addDaysToDate(window.startDate, MAX_MISSED_DAYS);
  const earliestEnd = window && addDaysToDate(window.endDate, -MAX_MISSED_DAYS);
  return (facility) =>
    100 * facility.capacityHead >= MIN_CAPACITY_PERCENT * headCount &&
    100 * facility.capacityHead <= MAX_CAPACITY_PERCENT * headCount &&
    hasBarnType(facility, barnTypes) &&
    (!window || facility.availableFrom <= latestOpening) &&
    (!facility.availableUntil ||
      (facility.availableUntil >= today && (!window || facility.availableUntil >= earliestEnd)));
}

function getMissingTags(facility, { biosecurity = [] }) {
  return biosecurity.filter((tag) => !facility.biosecurity.includes(tag));
}

/** One `NearMatchReason` for each miss, so two missing tags count as two. */
function listMissReasons(facility, criteria) {
  const window = getRequestedWindow(criteria);
  const capacityRange = getCapacityRange(criteria);
  const { capacityHead, availableFrom, availableUntil } = facility;
  const reasons = getMissingTags(facility, criteria).map(() => 'missing_tag');
  if (capacityHead < capacityRange.min) reasons.push('capacity_under');
  if (capacityHead > capacityRange.max) reasons.push('capacity_over');
  if (window && availableFrom > window.startDate) reasons.push('opens_late');
  if (window && availableUntil && availableUntil < window.endDate) reasons.push('ends_early');
  if (!isWithinRadius(toNeighbor(criteria, facility).distanceMiles, criteria)) {
    reasons.push('outside_radius');
  }
  return reasons;
}

function describeMiss({ listing: facility, distanceMiles }, criteria) {
  const [reason] = listMissReasons(facility, criteria);
  const window = getRequestedWindow(criteria);
  switch (reason) {
    case 'opens_late':
      return {
        reason,
        dayCount: countDaysBetween(window.startDate, facility.availableFrom),
      };
    case 'ends_early':
      return { reason, dayCount: countDaysBetween(facility.availableUntil, window.endDate) };
    case 'outside_radius':
      return { reason, excessMiles: distanceMiles - criteria.radiusMiles };
    case 'missing_tag':
      return { reason, tag: getMissingTags(facility, criteria)[0] };
    default:
      return { reason };
  }
}

/** The nearest facilities that miss exactly one criterion, narrowly. */
export function findNearMatches(facilities, criteria, today) {
  const isWithinLimits = createLimitCheck(criteria, today);
  const isNearMatch = (facility) =>
    facility.isOnMarket &&
    isWithinLimits(facility) &&
    listMissReasons(facility, criteria).length === 1;

  return facilities
    .listNearest(criteria, criteria.radiusMiles + MAX_EXCESS_MILES, MAX_NEAR_MATCHES, isNearMatch)
    .map((neighbor) => ({ id: neighbor.listing.id, ...describeMiss(neighbor, criteria) }));
}
