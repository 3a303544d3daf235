import { apiClient, withIdempotencyKey } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['FacilityPage']>} */
export function listOwnFacilities(cursor) {
  return apiClient.get('/facilities', { params: { cursor } });
}

/**
 * @param {string} id
 * @param {{ zip?: string, startDate?: string, endDate?: string }} [params] The search that the
 *   distance and the estimated cost refer to.
 * @returns {Promise<Schemas['Facility']>}
 */
export function getFacility(id, params) {
  return apiClient.get(`/facilities/${id}`, { params });
}

/**
 * @param {Schemas['NewFacility']} fields
 * @returns {Promise<Schemas['Facility']>}
 */
export function createFacility(fields, idempotencyKey) {
  return apiClient.post('/facilities', fields, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {string} id
 * @param {Schemas['FacilityChanges']} changes
 * @returns {Promise<Schemas['Facility']>}
 */
export function updateFacility(id, changes) {
  return apiClient.patch(`/facilities/${id}`, changes);
}

/** @returns {Promise<Schemas['Facility']>} */
export function confirmFacility(id) {
  return apiClient.post(`/facilities/${id}/confirmation`);
}

export function deleteFacility(id) {
  return apiClient.delete(`/facilities/${id}`);
}
