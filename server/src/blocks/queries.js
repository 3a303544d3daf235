export function insertBlock(database, blockerId, blockedId) {
  database.run(
    `INSERT INTO blocks (blocker_id, blocked_id) VALUES (@blockerId, @blockedId)
     ON CONFLICT DO NOTHING`,
    { blockerId, blockedId },
  );
}

export function deleteBlock(database, blockerId, blockedId) {
  database.run('DELETE FROM blocks WHERE blocker_id = @blockerId AND blocked_id = @blockedId', {
    blockerId,
    blockedId,
  });
}

/** True when either user has blocked the other. */
export function isPairBlocked(database, userId, otherUserId) {
  const row = database.get(
    `SELECT 1 FROM blocks
     WHERE (blocker_id = @userId AND blocked_id = @otherUserId)
        OR (blocker_id = @otherUserId AND blocked_id = @userId)`,
    { userId, otherUserId },
  );
  return row !== undefined;
}

export function listBlockedUsers(database, page) {
  return database.all(
    `SELECT row_id, users.* FROM blocks JOIN users ON users.id = blocked_id
     WHERE blocker_id = @blockerId AND row_id < @beforeRowId ORDER BY row_id DESC LIMIT @limit`,
    page,
  );
}
