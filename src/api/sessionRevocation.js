import without from 'lodash/without';
import { getServices } from '../services/serviceRegistry';
import { getSession } from '../store/sessionStore';
import { apiClient, PUBLIC_REQUEST } from './client';

// The refresh tokens of sessions that ended on this phone but not yet on the server.
const STORAGE_KEY = 'headroom.pendingRevocations';
const SESSION_PATH = '/auth/sessions/current';

async function readRefreshTokens() {
  return JSON.parse(await getServices().secureStorage.getItem(STORAGE_KEY)) ?? [];
}

function writeRefreshTokens(refreshTokens) {
  const { secureStorage } = getServices();
  return refreshTokens.length > 0
    ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(refreshTokens))
    : secureStorage.removeItem(STORAGE_KEY);
}

/** The server also clears the push token. A failed request is left to `revokePendingSessions`. */
export async function revokeSession() {
  const { refreshToken } = getSession();
  try {
    await apiClient.delete(SESSION_PATH);
  } catch {
    await writeRefreshTokens([...(await readRefreshTokens()), refreshToken]);
  }
}

/** Resolves to whether the session of `refreshToken` is now gone from the server. */
async function revokeByRefreshToken(refreshToken) {
  try {
    const tokens = await apiClient.post('/auth/sessions/refresh', { refreshToken }, PUBLIC_REQUEST);
    const headers = { Authorization: `Bearer ${tokens.accessToken}` };
    await apiClient.delete(SESSION_PATH, { ...PUBLIC_REQUEST, headers });
    return true;
  } catch (error) {
    return error.status === 401;
  }
}

export async function revokePendingSessions() {
  for (const refreshToken of await readRefreshTokens()) {
    if (await revokeByRefreshToken(refreshToken)) {
      await writeRefreshTokens(without(await readRefreshTokens(), refreshToken));
    }
  }
}
