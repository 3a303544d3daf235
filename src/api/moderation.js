import { apiClient, withIdempotencyKey } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['NewFlag']} flag */
export function createFlag(flag, idempotencyKey) {
  return apiClient.post('/flags', flag, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {'pending' | 'suspended'} queue
 * @returns {Promise<Schemas['ReviewUserPage']>}
 */
export function listReviewUsers(queue, cursor) {
  return apiClient.get('/moderation/users', { params: { queue, cursor } });
}

/** @param {Schemas['VerificationChange'] & { userId: string }} change */
export function setVerification({ userId, ...change }) {
  return apiClient.put(`/moderation/users/${userId}/verification`, change);
}

export function suspendUser({ userId, reason }) {
  return apiClient.put(`/moderation/users/${userId}/suspension`, { reason });
}

export function liftSuspension(userId) {
  return apiClient.delete(`/moderation/users/${userId}/suspension`);
}

/** @returns {Promise<Schemas['FlaggedContentPage']>} */
export function listFlaggedContent(cursor) {
  return apiClient.get('/moderation/flags', { params: { cursor } });
}

/** @param {Schemas['FlagResolution'] & { flagId: string }} change */
export function resolveFlag({ flagId, resolution }) {
  return apiClient.put(`/moderation/flags/${flagId}/resolution`, { resolution });
}
