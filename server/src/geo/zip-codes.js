import minBy from 'lodash-es/minBy.js';
import { ApiError } from '../errors.js';
import { getBoundingBox, getDistanceMiles } from './distance.js';
import { findZipCode, listZipCodesInBox } from './queries.js';

const NEAREST_SEARCH_RADII_MILES = [10, 100];

export function getZipCode(database, zip, field = 'zip') {
  const zipCode = findZipCode(database, zip);
  if (!zipCode) throw new ApiError('zip_not_found', 'ZIP code not found', { field });
  return zipCode;
}

/** The ZIP code that a request measures distances from: its `zip`, or the user's home. */
export function getSearchCenter(database, user, zip) {
  return getZipCode(database, zip ?? user.homeZip);
}

export function getNearestZipCode(database, point) {
  for (const radiusMiles of NEAREST_SEARCH_RADII_MILES) {
    const zipCodes = listZipCodesInBox(database, getBoundingBox(point, radiusMiles));
    const nearest = minBy(zipCodes, (zipCode) => getDistanceMiles(point, zipCode));
    if (nearest && getDistanceMiles(point, nearest) <= radiusMiles) return nearest;
  }
  throw new ApiError(
    'zip_not_found',
    `No ZIP code lies within ${NEAREST_SEARCH_RADII_MILES.at(-1)} miles of lat and lng`,
  );
}
