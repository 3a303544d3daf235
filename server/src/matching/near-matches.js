import { addDaysToDate, countDaysBetween } from '../time.js';
import {
  getCapacityRange,
  getMissingTags,
  getRequestedWindow,
  hasBarnType,
  isWithinRadius,
} from './fit.js';
import { toNeighbor } from './replica/listing-index.js';

const MAX_NEAR_MATCHES = 10;
const MAX_MISSED_DAYS = 21;
const MAX_EXCESS_MILES = 25;
const MIN_CAPACITY_PERCENT = 70;
const MAX_CAPACITY_PERCENT = 200;

function getLimits(criteria, today) {
  const window = getRequestedWindow(criteria);
  return {
    today,
    window,
    capacityRange: getCapacityRange(criteria),
    latestOpening: window && addDaysToDate(window.startDate, MAX_MISSED_DAYS),
    earliestEnd: window && addDaysToDate(window.endDate, -MAX_MISSED_DAYS),
  };
}

/** Whether every criterion but the radius is met or missed narrowly. */
function isWithinLimits(facility, criteria, { today, window, latestOpening, earliestEnd }) {
  const { capacityHead, availableFrom, availableUntil } = facility;
  return (
    100 * capacityHead >= MIN_CAPACITY_PERCENT * criteria.headCount &&
    100 * capacityHead <= MAX_CAPACITY_PERCENT * criteria.headCount &&
    hasBarnType(facility, criteria) &&
    (!availableUntil || availableUntil >= today) &&
    (!window || availableFrom <= latestOpening) &&
    (!window || !availableUntil || availableUntil >= earliestEnd)
  );
}

/** One `NearMatchReason` for each miss, so two missing tags count as two. */
function listMissReasons(facility, criteria, { window, capacityRange }) {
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

function describeMiss({ listing: facility, distanceMiles }, criteria, limits) {
  const [reason] = listMissReasons(facility, criteria, limits);
  switch (reason) {
    case 'opens_late':
      return {
        reason,
        dayCount: countDaysBetween(limits.window.startDate, facility.availableFrom),
      };
    case 'ends_early':
      return { reason, dayCount: countDaysBetween(facility.availableUntil, limits.window.endDate) };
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
  const limits = getLimits(criteria, today);
  const isNearMatch = (facility) =>
    facility.isOnMarket &&
    isWithinLimits(facility, criteria, limits) &&
    listMissReasons(facility, criteria, limits).length === 1;

  return facilities
    .listNearest(criteria, criteria.radiusMiles + MAX_EXCESS_MILES, MAX_NEAR_MATCHES, isNearMatch)
    .map((neighbor) => ({ id: neighbor.listing.id, ...describeMiss(neighbor, criteria, limits) }));
}
