import { Image } from 'expo-image';
import { readStoredSession, setSession } from '../store/sessionStore';
import { clearQueryCache, restoreQueryCache } from './queryPersistence';

/** @param {import('./schema').components['schemas']['Tokens']} tokens */
export async function startSession(tokens) {
  await restoreQueryCache(tokens.userId);
  await setSession(tokens);
}

/** Resumes the session of the previous launch, if there is one. */
export async function restoreSession() {
  const session = await readStoredSession();
  await (session ? startSession(session) : setSession(null));
}

/** Removes the tokens, the cached data and the cached photos from this phone. */
export async function endSession() {
  await Promise.all([
    clearQueryCache(),
    setSession(null),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}
