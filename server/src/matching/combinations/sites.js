/**
 * A site is a candidate facility reduced to the numbers that the combination search compares. Its
 * position is a point on a sphere. The straight line between two such points (the chord) orders
 * pairs as the haversine distance does, and needs no trigonometry. Every number is an integer,
 * which V8 stores inside the object.
 *
 * @typedef {object} Site
 * @property {import('../replica/neighbors.js').Neighbor} candidate
 * @property {number} capacity
 * @property {number} x
 * @property {number} y
 * @property {number} z
 * @property {number} firstDay Days since 1970-01-01.
 * @property {number} lastDay
 */
import maxBy from 'lodash-es/maxBy.js';
import { DAY_MS } from '../../time.js';
import { compareNeighbors } from '../replica/neighbors.js';

/** The largest small integer. One unit is 3 mm on the ground. */
const SPHERE_RADIUS = 2 ** 31 - 1;
const RADIANS_PER_DEGREE = Math.PI / 180;
const OPEN_ENDED_DATE = '9999-12-31';

/** Day numbers are only compared with each other, so the time zone is irrelevant. */
function getDayNumber(date) {
  return Math.round(Date.parse(date) / DAY_MS);
}

/** The fields that `createSite` needs on a facility. They are computed once, when it is stored. */
export function getSiteFields({ latPublic, lngPublic, availableFrom, availableUntil }) {
  const lat = latPublic * RADIANS_PER_DEGREE;
  const lng = lngPublic * RADIANS_PER_DEGREE;
  return {
    x: Math.round(SPHERE_RADIUS * Math.cos(lat) * Math.cos(lng)),
    y: Math.round(SPHERE_RADIUS * Math.cos(lat) * Math.sin(lng)),
    z: Math.round(SPHERE_RADIUS * Math.sin(lat)),
    firstDay: getDayNumber(availableFrom),
    lastDay: getDayNumber(availableUntil ?? OPEN_ENDED_DATE),
  };
}

/** @returns {Site} */
export function createSite(candidate) {
  const { capacityHead: capacity, x, y, z, firstDay, lastDay } = candidate.listing;
  return { capacity, x, y, z, firstDay, lastDay, candidate };
}

/** Nearest to the search's center first. */
export function compareSites(first, second) {
  return compareNeighbors(first.candidate, second.candidate);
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

/**
 * The plane through the middle of the axis along which the sites extend furthest: that extent, and
 * a function that gives a site's signed distance from the plane.
 */
export function getDividingPlane(sites) {
  let { x: minX, y: minY, z: minZ } = sites[0];
  let { x: maxX, y: maxY, z: maxZ } = sites[0];
  for (const { x, y, z } of sites) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    minZ = Math.min(minZ, z);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
    maxZ = Math.max(maxZ, z);
  }
  const planes = [
    { getOffset: (site) => site.x - (minX + maxX) / 2, extent: maxX - minX },
    { getOffset: (site) => site.y - (minY + maxY) / 2, extent: maxY - minY },
    { getOffset: (site) => site.z - (minZ + maxZ) / 2, extent: maxZ - minZ },
  ];
  return maxBy(planes, (plane) => plane.extent);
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
