/** Selects what `serializeAuthor` and the visibility rules read, from a joined `users` row. */
export const AUTHOR_COLUMNS = `
  users.pseudonym AS author_pseudonym, users.created_at AS author_created_at,
  users.closed_deal_count AS author_closed_deal_count, users.verification AS author_verification`;

export function findUser(database, id) {
  return database.get('SELECT * FROM users WHERE id = @id', { id });
}

export function findUserByEmail(database, email) {
  return database.get('SELECT * FROM users WHERE email = @email', { email });
}

export function findUserByPseudonymKey(database, pseudonymKey) {
  return database.get('SELECT * FROM users WHERE pseudonym_key = @pseudonymKey', { pseudonymKey });
}

export function findOrInsertUser(database, user) {
  database.run(
    `INSERT INTO users (id, email, created_at) VALUES (@id, @email, @createdAt)
     ON CONFLICT (email) DO NOTHING`,
    user,
  );
  return findUserByEmail(database, user.email);
}

export function updateUser(database, user) {
  database.run(
    `UPDATE users SET
       email = @email, pseudonym = @pseudonym, pseudonym_key = @pseudonymKey,
       real_name = @realName, company = @company, phone = @phone, home_zip = @homeZip,
       roles = @roles, verification = @verification, rejection_reason = @rejectionReason,
       verification_before_suspension = @verificationBeforeSuspension,
       is_moderator = @isModerator, push_token = @pushToken,
       notification_settings = @notificationSettings, applied_at = @appliedAt
     WHERE id = @id`,
    user,
  );
}

export function clearPushToken(database, pushToken) {
  database.run('UPDATE users SET push_token = NULL WHERE push_token = @pushToken', { pushToken });
}

export function incrementClosedDealCount(database, id) {
  database.run('UPDATE users SET closed_deal_count = closed_deal_count + 1 WHERE id = @id', { id });
}
