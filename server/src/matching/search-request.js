/** Turns a validated query string into the parameters of the search worker's queries. */
import pick from 'lodash-es/pick.js';
import { assertAccess } from '../auth/access.js';
import { createValidationError } from '../errors.js';
import { decodeCursor, PAGE_SIZE } from '../http/pagination.js';
import { LISTING_TYPES } from '../listings/listing-types.js';
import { assertDateOrder } from '../time.js';

const BOUND_NAMES = ['west', 'south', 'east', 'north'];
const FILTER_NAMES = ['startDate', 'endDate', 'biosecurity', 'barnTypes'];

export function readFilters(query) {
  assertDateOrder(query, 'startDate', 'endDate');
  return pick(query, FILTER_NAMES);
}

/** @returns {import('./fit.js').SearchCriteria} */
export function readCriteria(query, { lat, lng }) {
  const { radiusMiles, headCount, tolerancePercent } = query;
  return { lat, lng, radiusMiles, headCount, tolerancePercent, ...readFilters(query) };
}

/** Returns null when the query has no bounds. */
export function readBounds(query) {
  const missingNames = BOUND_NAMES.filter((name) => query[name] === undefined);
  if (missingNames.length === BOUND_NAMES.length) return null;
  if (missingNames.length > 0) {
    throw createValidationError(
      missingNames[0],
      `${missingNames[0]} is required with other bounds`,
    );
  }
  return pick(query, BOUND_NAMES);
}

export function readPage(query, firstKey) {
  return { afterKey: decodeCursor(query.cursor, firstKey), limit: PAGE_SIZE + 1 };
}

/** The author to restrict a list to, or null for the market, which needs the viewer's role. */
export function readScopeAuthorId(query, user, listingType) {
  if (query.scope === 'own') return user.id;
  assertAccess(user, LISTING_TYPES[listingType].viewerAccess);
  return null;
}
