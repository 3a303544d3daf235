export function insertQueuedMail(database, mail) {
  database.run(
    `INSERT OR REPLACE INTO mail_queue (user_id, template, topic, due_at)
     VALUES (@userId, @template, @topic, @dueAt)`,
    mail,
  );
}

export function findDueMail(database, now) {
  return database.get(
    `SELECT mail_queue.*, users.email FROM mail_queue JOIN users ON users.id = user_id
     WHERE due_at <= @now ORDER BY due_at, row_id LIMIT 1`,
    { now },
  );
}

export function postponeMail(database, rowId, dueAt) {
  database.run(
    'UPDATE mail_queue SET attempt_count = attempt_count + 1, due_at = @dueAt WHERE row_id = @rowId',
    { rowId, dueAt },
  );
}

export function deleteQueuedMail(database, rowId) {
  database.run('DELETE FROM mail_queue WHERE row_id = @rowId', { rowId });
}

/** Marks the threads unread since `cutoff` or earlier as emailed, and returns a user id for each. */
export function claimUnreadConversations(database, cutoff) {
  return database
    .all(
      `UPDATE participants SET is_unread_emailed = 1
       WHERE unread_since <= @cutoff AND NOT is_unread_emailed RETURNING user_id`,
      { cutoff },
    )
    .map(({ userId }) => userId);
}

export function listUserIdsWithUnemailedAlerts(database, cutoffs) {
  return database
    .all(
      `SELECT DISTINCT user_id FROM visible_alerts JOIN users ON users.id = user_id
       WHERE NOT is_read AND NOT is_emailed AND visible_alerts.created_at <= @createdCutoff
         AND coalesce(alerts_emailed_at, 0) <= @emailedCutoff`,
      cutoffs,
    )
    .map(({ userId }) => userId);
}

export function markAlertsEmailed(database, userId, now) {
  database.run(
    'UPDATE alerts SET is_emailed = 1 WHERE user_id = @userId AND NOT is_read AND NOT is_emailed',
    { userId },
  );
  database.run('UPDATE users SET alerts_emailed_at = @now WHERE id = @userId', { userId, now });
}
