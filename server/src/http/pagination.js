import attempt from 'lodash-es/attempt.js';
import { createValidationError } from '../errors.js';

export const PAGE_SIZE = 30;

/**
 * Decodes a keyset cursor into the sort key of the last row returned.
 *
 * @param {Array<number | string>} firstKey The key that precedes every row. It is returned when
 *   there is no cursor, and gives the types that a cursor must hold.
 */
export function decodeCursor(cursor, firstKey) {
  if (cursor === undefined) return firstKey;
  const key = attempt(JSON.parse, Buffer.from(cursor, 'base64url').toString());
  const hasExpectedTypes =
    Array.isArray(key) && firstKey.every((value, index) => typeof key[index] === typeof value);
  if (!hasExpectedTypes) {
    throw createValidationError('cursor', 'cursor is not a nextCursor of this list');
  }
  return key;
}

/** Builds `{ items, nextCursor }` from up to `pageSize + 1` rows; the extra one shows there is more. */
export function createPage(rows, { getKey, serialize, pageSize = PAGE_SIZE }) {
  const pageRows = rows.slice(0, pageSize);
  const nextCursor =
    rows.length > pageSize
      ? Buffer.from(JSON.stringify(getKey(pageRows.at(-1)))).toString('base64url')
      : null;
  return { items: pageRows.map((row) => serialize(row)), nextCursor };
}

/** Pages a table from its highest `row_id` down. `listRows` takes `{ beforeRowId, limit }`. */
export function listNewestFirst(cursor, listRows, serialize) {
  const [beforeRowId] = decodeCursor(cursor, [Number.MAX_SAFE_INTEGER]);
  const rows = listRows({ beforeRowId, limit: PAGE_SIZE + 1 });
  return createPage(rows, { getKey: (row) => [row.rowId], serialize });
}
