import { apiClient, withIdempotencyKey } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {import('./schema').operations['listClassifieds']['parameters']['query']} params
 * @returns {Promise<Schemas['ClassifiedPage']>}
 */
export function listClassifieds(params) {
  return apiClient.get('/classifieds', { params });
}

/**
 * @param {string} id
 * @param {string} [zip] Where the distance is measured from; the home ZIP code by default.
 * @returns {Promise<Schemas['Classified']>}
 */
export function getClassified(id, zip) {
  return apiClient.get(`/classifieds/${id}`, { params: { zip } });
}

/**
 * @param {Schemas['NewClassified']} fields
 * @returns {Promise<Schemas['Classified']>}
 */
export function createClassified(fields, idempotencyKey) {
  return apiClient.post('/classifieds', fields, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {string} id
 * @param {Schemas['ClassifiedChanges']} changes
 * @returns {Promise<Schemas['Classified']>}
 */
export function updateClassified(id, changes) {
  return apiClient.patch(`/classifieds/${id}`, changes);
}

export function deleteClassified(id) {
  return apiClient.delete(`/classifieds/${id}`);
}
