import { createId, createToken, hashToken } from '../crypto.js';
import { ApiError } from '../errors.js';
import { findOrInsertUser, findUser, updateUser } from '../profiles/queries.js';
import { disconnectSession } from '../realtime/rooms.js';
import { DAY_MS, HOUR_MS } from '../time.js';
import {
  deleteSession,
  extendSession,
  findAccessTokenUser,
  insertAccessToken,
  insertSession,
} from './queries.js';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
const SESSION_IDLE_LIFETIME_MS = 180 * DAY_MS;

function issueTokens({ database, clock }, session, refreshToken) {
  const accessToken = createToken();
  insertAccessToken(database, {
    tokenHash: hashToken(accessToken),
    sessionId: session.id,
    expiresAt: clock.now() + ACCESS_TOKEN_LIFETIME_MS,
  });
  return { accessToken, refreshToken, userId: session.userId };
}

/** Creates the account on its first session. */
export function createSession(context, email) {
  const { database, clock } = context;
  return database.transaction(() => {
    const user = findOrInsertUser(database, { id: createId(), email, createdAt: clock.now() });
    const refreshToken = createToken();
    const session = {
      id: createId(),
      userId: user.id,
      refreshTokenHash: hashToken(refreshToken),
      expiresAt: clock.now() + SESSION_IDLE_LIFETIME_MS,
    };
    insertSession(database, session);
    return issueTokens(context, session, refreshToken);
  });
}

/** Keeps the refresh token, so that a refresh whose response was lost can be repeated. */
export function refreshSession(context, refreshToken) {
  const { database, clock } = context;
  return database.transaction(() => {
    const session = extendSession(database, {
      refreshTokenHash: hashToken(refreshToken),
      now: clock.now(),
      expiresAt: clock.now() + SESSION_IDLE_LIFETIME_MS,
    });
    if (!session) throw new ApiError('unauthenticated', 'refreshToken is revoked or expired');
    return issueTokens(context, session, refreshToken);
  });
}

export function revokeSession(context, user, sessionId) {
  const { database } = context;
  database.transaction(() => {
    deleteSession(database, sessionId);
    updateUser(database, { ...findUser(database, user.id), pushToken: null });
    disconnectSession(context, sessionId);
  });
}

/** Reads the account afresh on every call, so that permission changes apply at once. */
export function authenticate({ database, clock }, accessToken) {
  const row = findAccessTokenUser(database, hashToken(accessToken), clock.now());
  if (!row) throw new ApiError('unauthenticated', 'Access token is unknown, revoked or expired');
  const { sessionId, expiresAt, ...user } = row;
  return { user, sessionId, expiresAt };
}
