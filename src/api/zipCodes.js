import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['ZipCode'] | null>} null when unknown. */
export async function getZipCode(zip) {
  try {
    return await apiClient.get(`/zip-codes/${zip}`);
  } catch (error) {
    if (error.code === 'zip_not_found') return null;
    throw error;
  }
}
