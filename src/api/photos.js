import { apiClient } from './client';

// Sending a photo on a weak signal takes longer than any JSON request.
const UPLOAD_TIMEOUT_MS = 60_000;

/**
 * @param {unknown} file The `file` of a PickedPhoto.
 * @param {{ signal: AbortSignal, onProgress: (fraction: number) => void }} options
 * @returns {Promise<import('./schema').components['schemas']['Photo']>}
 */
export function uploadPhoto(file, { signal, onProgress }) {
  const body = new FormData();
  body.append('photo', file);
  return apiClient.postForm('/photos', body, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
