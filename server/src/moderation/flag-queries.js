/** Returns the reporter's flag on the target: the new one, or the one that they filed before. */
export function findOrInsertFlag(database, flag) {
  database.run(
    `INSERT INTO flags (id, target_type, target_id, reporter_id, reason, created_at)
     VALUES (@id, @targetType, @targetId, @reporterId, @reason, @createdAt)
     ON CONFLICT (target_id, reporter_id) DO NOTHING`,
    flag,
  );
  return database.get(
    'SELECT * FROM flags WHERE target_id = @targetId AND reporter_id = @reporterId',
    flag,
  );
}

export function findFlag(database, id) {
  return database.get('SELECT * FROM flags WHERE id = @id', { id });
}

/** The oldest open flag of each target, oldest first. */
export function listOldestOpenFlags(database, page) {
  return database.all(
    `SELECT * FROM flags
     WHERE resolution IS NULL AND row_id > @afterRowId AND NOT EXISTS (
       SELECT 1 FROM flags AS older
       WHERE older.target_id = flags.target_id AND older.resolution IS NULL
         AND older.row_id < flags.row_id
     )
     ORDER BY row_id LIMIT @limit`,
    page,
  );
}

export function listOpenFlagReasons(database, targetId) {
  return database
    .all(
      'SELECT reason FROM flags WHERE target_id = @targetId AND resolution IS NULL ORDER BY row_id',
      { targetId },
    )
    .map(({ reason }) => reason);
}

export function resolveTargetFlags(database, targetId, resolution) {
  database.run(
    'UPDATE flags SET resolution = @resolution WHERE target_id = @targetId AND resolution IS NULL',
    { targetId, resolution },
  );
}

export function deleteTargetFlags(database, targetId) {
  database.run('DELETE FROM flags WHERE target_id = @targetId', { targetId });
}
