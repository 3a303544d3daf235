/**
 * The rules for whether a facility fits a search or a Wanted post. The forward search, the reverse
 * search and the alerts all use them. Whether a listing is visible and available is decided by the
 * query that loads it, not here.
 *
 * @typedef {object} SearchCriteria
 * @property {number} lat
 * @property {number} lng
 * @property {number} radiusMiles
 * @property {number} [headCount]
 * @property {number} [tolerancePercent]
 * @property {string | null} [startDate]
 * @property {string | null} [endDate]
 * @property {string[]} [biosecurity]
 * @property {string[]} [barnTypes]
 */
import { BLUR_RADIUS_MILES, getDistanceMiles, getPublicPoint } from '../geo/distance.js';
import { addDaysToDate } from '../time.js';

const WANTED_POST_TOLERANCE_PERCENT = 10;

/** Multiplies integers before dividing: 2400 * 1.13 is below 2712 in floating point. */
export function getCapacityRange({ headCount, tolerancePercent }) {
  return {
    min: Math.ceil((headCount * (100 - tolerancePercent)) / 100),
    max: Math.floor((headCount * (100 + tolerancePercent)) / 100),
  };
}

export function isInRange(value, { min, max }) {
  return value >= min && value <= max;
}

/** A public point is up to 5 miles from the real one, so every radius is extended by as much. */
export function getMaxDistanceMiles({ radiusMiles }) {
  return radiusMiles + BLUR_RADIUS_MILES;
}

export function isWithinRadius(distanceMiles, criteria) {
  return distanceMiles <= getMaxDistanceMiles(criteria);
}

/** With one date, that day is the whole window. */
export function getRequestedWindow({ startDate, endDate }) {
  const firstDate = startDate ?? endDate;
  return firstDate ? { startDate: firstDate, endDate: endDate ?? firstDate } : null;
}

export function hasBarnType(facility, barnTypes) {
  return barnTypes.length === 0 || barnTypes.includes(facility.barnType);
}

/** Returns a test of a facility against every criterion except the radius and the capacity. */
export function createRequirementCheck(criteria, today) {
  const { biosecurity = [], barnTypes = [] } = criteria;
  const window = getRequestedWindow(criteria);
  const lastDate = window?.endDate ?? today;
  return (facility) =>
    (!window || facility.availableFrom <= window.startDate) &&
    (!facility.availableUntil || facility.availableUntil >= lastDate) &&
    hasBarnType(facility, barnTypes) &&
    biosecurity.every((tag) => facility.biosecurity.includes(tag));
}

function isCandidate(facility, criteria, today) {
  return (
    createRequirementCheck(criteria, today)(facility) &&
    isWithinRadius(getDistanceMiles(criteria, getPublicPoint(facility)), criteria)
  );
}

/**
 * Whether the facility alone is an exact match.
 *
 * @param {object} facility
 * @param {SearchCriteria} criteria
 * @param {string} today `YYYY-MM-DD`; a search without dates excludes windows that ended before it.
 */
export function fitsSearch(facility, criteria, today) {
  return (
    isInRange(facility.capacityHead, getCapacityRange(criteria)) &&
    isCandidate(facility, criteria, today)
  );
}

/** @returns {SearchCriteria} */
export function toSearchCriteria(wantedPost) {
  return {
    ...getPublicPoint(wantedPost),
    radiusMiles: wantedPost.radiusMiles,
    headCount: wantedPost.headCount,
    tolerancePercent: WANTED_POST_TOLERANCE_PERCENT,
    startDate: wantedPost.startDate,
    endDate: addDaysToDate(wantedPost.startDate, 7 * wantedPost.durationWeeks - 1),
    biosecurity: wantedPost.biosecurity,
    barnTypes: wantedPost.barnTypes,
  };
}

/**
 * For callers that test many facilities against one post and so convert it once.
 *
 * @param {object} facility
 * @param {SearchCriteria} criteria The result of `toSearchCriteria`.
 * @returns {'exact' | 'partial' | null}
 */
export function getCriteriaFit(facility, criteria) {
  const { min, max } = getCapacityRange(criteria);
  if (facility.capacityHead > max || !isCandidate(facility, criteria)) return null;
  return facility.capacityHead >= min ? 'exact' : 'partial';
}

/** @returns {'exact' | 'partial' | null} */
export function getWantedPostFit(facility, wantedPost) {
  return getCriteriaFit(facility, toSearchCriteria(wantedPost));
}
