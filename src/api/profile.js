import { apiClient, withIdempotencyKey } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['User'] | null>} null before onboarding. */
export async function getProfile() {
  try {
    return await apiClient.get('/profile');
  } catch (error) {
    if (error.code === 'not_found') return null;
    throw error;
  }
}

/**
 * @param {Schemas['NewProfile']} profile
 * @returns {Promise<Schemas['User']>}
 */
export function createProfile(profile, idempotencyKey) {
  return apiClient.post('/profile', profile, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {Schemas['ProfileChanges']} changes
 * @returns {Promise<Schemas['User']>}
 */
export function updateProfile(changes) {
  return apiClient.patch('/profile', changes);
}

export function deleteProfile() {
  return apiClient.delete('/profile');
}
