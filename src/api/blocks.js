import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['MemberPage']>} */
export function listBlockedMembers(cursor) {
  return apiClient.get('/blocks', { params: { cursor } });
}

export function createBlock(userId) {
  return apiClient.put(`/blocks/${userId}`);
}

export function deleteBlock(userId) {
  return apiClient.delete(`/blocks/${userId}`);
}
