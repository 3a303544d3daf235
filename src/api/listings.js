import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ListingSummary']>} */
export function getListingSummary() {
  return apiClient.get('/listing-summary');
}

/** @returns {Promise<Schemas['WantedFitCounts']>} */
export function getWantedFitCounts() {
  return apiClient.get('/wanted-fit-counts');
}

/** @returns {Promise<Schemas['PublicWantedPostPage']>} */
export function listWantedFits(facilityId, cursor) {
  return apiClient.get(`/facilities/${facilityId}/wanted-fits`, { params: { cursor } });
}

/** @returns {Promise<Schemas['FacilityPage']>} */
export function listFacilityFits(wantedPostId, cursor) {
  return apiClient.get(`/wanted-posts/${wantedPostId}/facility-fits`, { params: { cursor } });
}
