import { create } from 'zustand';
import { getServices } from '../services/serviceRegistry';

export const SESSION_STORAGE_KEY = 'headroom.session';

/**
 * @typedef {object} Session
 * @property {string} userId
 * @property {string} accessToken
 * @property {string} refreshToken
 * @property {'producer' | 'owner'} [preferredRole] The last choice of Profile's role switch.
 */

/** `session` is undefined until storage has been read, and null when signed out. */
export const useSessionStore = create(() => ({ session: undefined }));

/** @returns {Session | null | undefined} */
export function getSession() {
  return useSessionStore.getState().session;
}

export function useUserId() {
  return useSessionStore((state) => state.session?.userId);
}

export function useIsSignedOut() {
  return useSessionStore((state) => state.session === null);
}

/** @returns {Promise<Session | null>} */
export async function readStoredSession() {
  const { secureStorage, crashReporter } = getServices();
  try {
    return JSON.parse(await secureStorage.getItem(SESSION_STORAGE_KEY));
  } catch (error) {
    // Android cannot decrypt an entry that was restored from another phone's backup.
    crashReporter.captureException(error);
    return null;
  }
}

/** @param {Session | null} session */
export async function setSession(session) {
  const { secureStorage, crashReporter } = getServices();
  useSessionStore.setState({ session });
  try {
    if (session) await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    else await secureStorage.removeItem(SESSION_STORAGE_KEY);
  } catch (error) {
    // The session in memory still serves this launch.
    crashReporter.captureException(error);
  }
}

/** @param {Partial<Session>} changes */
export function updateSession(changes) {
  return setSession({ ...getSession(), ...changes });
}
