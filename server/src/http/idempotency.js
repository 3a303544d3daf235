import { DAY_MS } from '../time.js';

const KEY_LIFETIME_MS = 7 * DAY_MS;

function findResourceId(database, scope) {
  return database.get(
    `SELECT resource_id FROM idempotency_keys
     WHERE user_id = @userId AND operation_id = @operationId AND key = @key`,
    scope,
  )?.resourceId;
}

function insertKey(database, record) {
  database.run(
    'INSERT INTO idempotency_keys VALUES (@userId, @operationId, @key, @resourceId, @expiresAt)',
    record,
  );
}

/**
 * Calls `create` at most once for a request's Idempotency-Key, and returns the id that it gave.
 * A repeat calls `update` with that id, because the user may have edited the form before retrying.
 */
export function createOnce({ database, clock }, request, { create, update }) {
  const key = request.get('Idempotency-Key');
  if (!key) return database.transaction(create);

  const scope = { userId: request.user.id, operationId: request.openapi.schema.operationId, key };
  return database.transaction(() => {
    const existingId = findResourceId(database, scope);
    if (existingId) {
      update?.(existingId);
      return existingId;
    }
    const resourceId = create();
    insertKey(database, { ...scope, resourceId, expiresAt: clock.now() + KEY_LIFETIME_MS });
    return resourceId;
  });
}

export function deleteExpiredIdempotencyKeys({ database, clock }) {
  database.run('DELETE FROM idempotency_keys WHERE expires_at <= @now', { now: clock.now() });
}
