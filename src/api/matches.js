import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./schema').operations} Operations */

/**
 * @param {import('../utils/searchCriteria').SearchCriteria} criteria
 * @returns {Promise<Schemas['Matches']>} With a `cursor`, only `exactMatches` is filled.
 */
export function findMatches(criteria, cursor) {
  return apiClient.get('/matches', { params: { ...criteria, cursor } });
}

/**
 * @param {Operations['listNearbyFacilities']['parameters']['query']} filters
 * @returns {Promise<Schemas['PublicFacilityPage']>}
 */
export function listNearbyFacilities(filters, cursor) {
  return apiClient.get('/nearby-facilities', { params: { ...filters, cursor } });
}

/**
 * @param {Operations['listNearbyWantedPosts']['parameters']['query']} filters
 * @returns {Promise<Schemas['PublicWantedPostPage']>}
 */
export function listNearbyWantedPosts(filters, cursor) {
  return apiClient.get('/nearby-wanted-posts', { params: { ...filters, cursor } });
}

/**
 * @param {Operations['listMapPins']['parameters']['query']} params
 * @returns {Promise<Schemas['MapPins']>}
 */
export function listMapPins(params) {
  return apiClient.get('/map-pins', { params });
}
