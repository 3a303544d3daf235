/**
 * A site is a candidate facility reduced to the numbers that the combination search compares.
 * Its position is a point on the unit sphere. The straight line between two such points (the
 * chord) orders pairs as the haversine distance does, and needs no trigonometry.
 *
 * @typedef {object} Site
 * @property {number} index Position in the candidate list.
 * @property {number} capacity
 * @property {number} x
 * @property {number} y
 * @property {number} z
 * @property {number} firstDay Days since 1970-01-01.
 * @property {number} lastDay Infinity when the window is open-ended.
 */
import memoize from 'lodash-es/memoize.js';

const RADIANS_PER_DEGREE = Math.PI / 180;
const MILLISECONDS_PER_DAY = 86_400_000;

/** @returns {Site[]} */
export function createSites(facilities) {
  // The day numbers are only compared with each other, so the time zone is irrelevant.
  const getDayNumber = memoize((date) => Date.parse(date) / MILLISECONDS_PER_DAY);

  return facilities.map((facility, index) => {
    const lat = facility.latPublic * RADIANS_PER_DEGREE;
    const lng = facility.lngPublic * RADIANS_PER_DEGREE;
    return {
      index,
      capacity: facility.capacityHead,
      x: Math.cos(lat) * Math.cos(lng),
      y: Math.cos(lat) * Math.sin(lng),
      z: Math.sin(lat),
      firstDay: getDayNumber(facility.availableFrom),
      lastDay: facility.availableUntil ? getDayNumber(facility.availableUntil) : Infinity,
    };
  });
}

export function getChordLength(first, second) {
  return Math.sqrt(
    (first.x - second.x) ** 2 + (first.y - second.y) ** 2 + (first.z - second.z) ** 2,
  );
}

/** Intervals share a day exactly when each pair of them does, so pairs are all that is checked. */
export function haveOverlappingWindows(first, second) {
  return first.firstDay <= second.lastDay && second.firstDay <= first.lastDay;
}

/** The plane through the middle of the axis along which the sites extend furthest. */
export function getDividingPlane(sites) {
  const min = { x: Infinity, y: Infinity, z: Infinity };
  const max = { x: -Infinity, y: -Infinity, z: -Infinity };
  for (const { x, y, z } of sites) {
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    min.z = Math.min(min.z, z);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
    max.z = Math.max(max.z, z);
  }
  const getExtent = (axis) => max[axis] - min[axis];
  const [axis] = ['x', 'y', 'z'].sort((first, second) => getExtent(second) - getExtent(first));
  return { axis, extent: getExtent(axis), midpoint: (min[axis] + max[axis]) / 2 };
}

/**
 * Two smaller lists such that every set with a common day lies wholly in one of them, or null when
 * all the sites share a day. A site whose window spans the dividing day is in both.
 */
export function splitByDay(sites) {
  const earliestEnd = sites.reduce((day, site) => Math.min(day, site.lastDay), Infinity);
  const latestStart = sites.reduce((day, site) => Math.max(day, site.firstDay), -Infinity);
  if (latestStart <= earliestEnd) return null;

  const day = Math.floor((earliestEnd + latestStart) / 2);
  return [sites.filter((site) => site.firstDay <= day), sites.filter((site) => site.lastDay > day)];
}
