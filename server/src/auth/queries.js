export function replaceSignInCode(database, signInCode) {
  database.run(
    `INSERT OR REPLACE INTO sign_in_codes (email_hash, code_hash, expires_at)
     VALUES (@emailHash, @codeHash, @expiresAt)`,
    signInCode,
  );
}

/** Counts an attempt and returns the code's row, or undefined when there is none. */
export function recordSignInAttempt(database, emailHash) {
  return database.get(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = @emailHash RETURNING *`,
    { emailHash },
  );
}

export function deleteSignInCode(database, emailHash) {
  database.run('DELETE FROM sign_in_codes WHERE email_hash = @emailHash', { emailHash });
}

export function insertSession(database, session) {
  database.run(
    'INSERT INTO sessions VALUES (@id, @userId, @refreshTokenHash, @expiresAt)',
    session,
  );
}

/** Extends an unexpired session and returns it, or undefined. */
export function extendSession(database, { refreshTokenHash, now, expiresAt }) {
  return database.get(
    `UPDATE sessions SET expires_at = @expiresAt
     WHERE refresh_token_hash = @refreshTokenHash AND expires_at > @now RETURNING *`,
    { refreshTokenHash, now, expiresAt },
  );
}

export function deleteSession(database, id) {
  database.run('DELETE FROM sessions WHERE id = @id', { id });
}

export function insertAccessToken(database, accessToken) {
  database.run(
    'INSERT INTO access_tokens VALUES (@tokenHash, @sessionId, @expiresAt)',
    accessToken,
  );
}

export function findAccessTokenUser(database, tokenHash, now) {
  return database.get(
    `SELECT users.*, access_tokens.session_id, access_tokens.expires_at
     FROM access_tokens
     JOIN sessions ON sessions.id = access_tokens.session_id
     JOIN users ON users.id = sessions.user_id
     WHERE token_hash = @tokenHash AND access_tokens.expires_at > @now`,
    { tokenHash, now },
  );
}

export function deleteExpiredCredentials({ database, clock }) {
  for (const table of ['sign_in_codes', 'access_tokens', 'sessions']) {
    database.run(`DELETE FROM ${table} WHERE expires_at <= @now`, { now: clock.now() });
  }
}
