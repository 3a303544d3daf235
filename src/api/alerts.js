import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AlertPage']>} */
export function listAlerts(cursor) {
  return apiClient.get('/alerts', { params: { cursor } });
}

/** @param {number} createdUntil Alerts created after this instant stay unread. */
export function markAlertsRead(createdUntil) {
  return apiClient.post('/alerts/read', { createdUntil });
}

/** @returns {Promise<Schemas['SavedSearchPage']>} */
export function listSavedSearches(cursor) {
  return apiClient.get('/saved-searches', { params: { cursor } });
}

/**
 * Safe to repeat: the same criteria return the same record.
 *
 * @param {Schemas['NewSavedSearch']} criteria
 * @returns {Promise<Schemas['SavedSearch']>}
 */
export function createSavedSearch(criteria) {
  return apiClient.post('/saved-searches', criteria);
}

export function deleteSavedSearch(id) {
  return apiClient.delete(`/saved-searches/${id}`);
}
