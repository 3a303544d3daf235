import { apiClient, PUBLIC_REQUEST } from './client';
import { startSession } from './sessionLifecycle';

export function requestSignInCode(email) {
  return apiClient.post('/auth/codes', { email }, PUBLIC_REQUEST);
}

/** @param {import('./schema').components['schemas']['SessionRequest']} credentials */
export async function signIn(credentials) {
  await startSession(await apiClient.post('/auth/sessions', credentials, PUBLIC_REQUEST));
}
