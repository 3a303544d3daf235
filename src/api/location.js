import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['ZipCode']>} */
export function getNearestZipCode({ lat, lng }) {
  return apiClient.get('/nearest-zip-code', { params: { lat, lng } });
}
