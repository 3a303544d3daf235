import { apiClient, withIdempotencyKey } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['WantedPostPage']>} */
export function listOwnWantedPosts(cursor) {
  return apiClient.get('/wanted-posts', { params: { cursor } });
}

/**
 * @param {string} id
 * @param {{ zip?: string }} [params] The center that the distance is measured from.
 * @returns {Promise<Schemas['WantedPost']>}
 */
export function getWantedPost(id, params) {
  return apiClient.get(`/wanted-posts/${id}`, { params });
}

/**
 * @param {Schemas['NewWantedPost']} fields
 * @returns {Promise<Schemas['WantedPost']>}
 */
export function createWantedPost(fields, idempotencyKey) {
  return apiClient.post('/wanted-posts', fields, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {string} id
 * @param {Schemas['WantedPostChanges']} changes
 * @returns {Promise<Schemas['WantedPost']>}
 */
export function updateWantedPost(id, changes) {
  return apiClient.patch(`/wanted-posts/${id}`, changes);
}

/** @returns {Promise<Schemas['WantedPost']>} */
export function confirmWantedPost(id) {
  return apiClient.post(`/wanted-posts/${id}/confirmation`);
}

export function deleteWantedPost(id) {
  return apiClient.delete(`/wanted-posts/${id}`);
}
