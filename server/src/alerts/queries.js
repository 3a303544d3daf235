/** Returns the new row, or undefined when this pair has been alerted before. */
export function insertAlert(database, alert) {
  return database.get(
    `INSERT INTO alerts
       (id, user_id, listing_type, facility_id, wanted_post_id, saved_search_id, created_at)
     VALUES (@id, @userId, @listingType, @facilityId, @wantedPostId, @savedSearchId, @createdAt)
     ON CONFLICT DO NOTHING RETURNING *`,
    alert,
  );
}

export function listAlerts(database, page) {
  return database.all(
    `SELECT * FROM visible_alerts
     WHERE user_id = @userId AND row_id < @beforeRowId ORDER BY row_id DESC LIMIT @limit`,
    page,
  );
}

export function countUnreadAlerts(database, userId) {
  return database.get(
    'SELECT count(*) AS alert_count FROM visible_alerts WHERE user_id = @userId AND NOT is_read',
    { userId },
  ).alertCount;
}

export function markAlertsRead(database, userId, createdUntil) {
  database.run(
    `UPDATE alerts SET is_read = 1
     WHERE user_id = @userId AND NOT is_read AND created_at <= @createdUntil`,
    { userId, createdUntil },
  );
}
