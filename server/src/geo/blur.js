import { randomInt } from 'node:crypto';
import round from 'lodash-es/round.js';
import { BLUR_RADIUS_MILES, offsetPoint } from './distance.js';
import { findBlurredPoint, insertBlurredPoint } from './queries.js';
import { getNearestZipCode, getZipCode } from './zip-codes.js';

const COORDINATE_DECIMALS = 4;
// Rounding to COORDINATE_DECIMALS moves a point by under 0.005 miles.
const MAX_OFFSET_MILES = BLUR_RADIUS_MILES - 0.01;
const RANDOM_STEP_COUNT = 2 ** 32;

function drawRandomFraction() {
  return randomInt(RANDOM_STEP_COUNT) / RANDOM_STEP_COUNT;
}

export function blurPoint(point) {
  const bearingRadians = 2 * Math.PI * drawRandomFraction();
  const { lat, lng } = offsetPoint(point, bearingRadians, MAX_OFFSET_MILES * drawRandomFraction());
  return { lat: round(lat, COORDINATE_DECIMALS), lng: round(lng, COORDINATE_DECIMALS) };
}

function createBlurredPoint(database, userId, zipCode) {
  const point = blurPoint(zipCode);
  const { areaName, state } = getNearestZipCode(database, point);
  const blurredPoint = { latPublic: point.lat, lngPublic: point.lng, areaName, state };
  insertBlurredPoint(database, userId, zipCode.zip, blurredPoint);
  return blurredPoint;
}

/** Geocodes `zip` for a listing. A user's public point for a ZIP is drawn once and then reused. */
export function locateListing(database, userId, zip) {
  const zipCode = getZipCode(database, zip);
  const blurredPoint =
    findBlurredPoint(database, userId, zip) ?? createBlurredPoint(database, userId, zipCode);
  return { latExact: zipCode.lat, lngExact: zipCode.lng, ...blurredPoint };
}
