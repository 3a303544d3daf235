import { createId } from '../crypto.js';
import { ApiError } from '../errors.js';
import { getZipCode } from '../geo/zip-codes.js';
import { assertDateNotPast, assertDateOrder } from '../time.js';
import {
  countSavedSearches,
  findIdenticalSavedSearch,
  insertSavedSearch,
} from './saved-search-queries.js';

const MAX_SAVED_SEARCH_COUNT = 100;

/** Saving the same criteria again returns the first record. */
export function saveSearch({ database, clock }, user, criteria) {
  const { startDate = null, endDate = null, biosecurity = [], barnTypes = [] } = criteria;
  assertDateNotPast(clock, 'startDate', startDate);
  assertDateNotPast(clock, 'endDate', endDate);
  assertDateOrder(criteria, 'startDate', 'endDate');

  const { lat, lng } = getZipCode(database, criteria.zip);
  const search = {
    ...criteria,
    userId: user.id,
    lat,
    lng,
    startDate,
    endDate,
    biosecurity: biosecurity.toSorted(),
    barnTypes: barnTypes.toSorted(),
  };
  const identicalSearch = findIdenticalSavedSearch(database, search);
  if (identicalSearch) return identicalSearch;

  if (countSavedSearches(database, user.id) >= MAX_SAVED_SEARCH_COUNT) {
    const message = `The account already has ${MAX_SAVED_SEARCH_COUNT} saved searches`;
    throw new ApiError('limit_reached', message);
  }
  return insertSavedSearch(database, { ...search, id: createId(), createdAt: clock.now() });
}
