const CONDITION_BY_QUEUE = {
  pending: "verification = 'pending' AND applied_at IS NOT NULL",
  suspended: 'verification_before_suspension IS NOT NULL',
};

export function listQueueUsers(database, queue, page) {
  return database.all(
    `SELECT * FROM users
     WHERE ${CONDITION_BY_QUEUE[queue]} AND (applied_at, id) > (@afterAppliedAt, @afterId)
     ORDER BY applied_at, id LIMIT @limit`,
    page,
  );
}
