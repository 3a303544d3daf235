import Sqlite from 'better-sqlite3';
import camelCase from 'lodash-es/camelCase.js';
import mapValues from 'lodash-es/mapValues.js';
import memoize from 'lodash-es/memoize.js';

const DECODERS_BY_COLUMN_TYPE = { BOOLEAN: Boolean, JSON_TEXT: JSON.parse };

function encodeParameter(value) {
  if (typeof value === 'boolean') return Number(value);
  if (typeof value === 'object' && value !== null) return JSON.stringify(value);
  return value;
}

function decodeRow(values, { columns, emptyRow }) {
  // V8 turns an object into a slow dictionary when many computed keys are added to it.
  const row = { ...emptyRow };
  columns.forEach(({ key, decode }, index) => {
    const value = values[index];
    row[key] = decode && value !== null ? decode(value) : value;
  });
  return row;
}

/**
 * Opens SQLite for plain SQL with `@name` parameters. Statements are prepared once, rows come back
 * with camelCase keys, and BOOLEAN and JSON_TEXT columns are converted in both directions.
 *
 * @param {string | Buffer} source A file path, `:memory:` or a serialized database.
 */
export function openDatabase(source) {
  const connection = new Sqlite(source);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Overwrites deleted rows, so that a deleted account cannot be read from free pages.
  connection.pragma('secure_delete = ON');

  const prepareWrite = memoize((sql) => connection.prepare(sql));
  const prepareRead = memoize((sql) => {
    const statement = connection.prepare(sql).raw();
    const columns = statement
      .columns()
      .map(({ name, type }) => ({ key: camelCase(name), decode: DECODERS_BY_COLUMN_TYPE[type] }));
    const emptyRow = Object.fromEntries(columns.map(({ key }) => [key, null]));
    return { statement, columns, emptyRow };
  });
  const runInTransaction = connection.transaction((work) => work());
  const commitCallbacks = [];

  return {
    connection,

    /**
     * Returns the first row, or undefined. A write with RETURNING must run in a transaction,
     * because better-sqlite3's get() does not report a failed autocommit.
     */
    get(sql, parameters) {
      const query = prepareRead(sql);
      const values = query.statement.get(mapValues(parameters, encodeParameter));
      return values && decodeRow(values, query);
    },

    all(sql, parameters) {
      const query = prepareRead(sql);
      const rows = query.statement.all(mapValues(parameters, encodeParameter));
      return rows.map((values) => decodeRow(values, query));
    },

    /** Returns the number of changed rows. */
    run(sql, parameters) {
      return prepareWrite(sql).run(mapValues(parameters, encodeParameter)).changes;
    },

    /** Runs synchronous `work` atomically and returns its result. Calls may nest. */
    transaction(work) {
      const outerCallbackCount = commitCallbacks.length;
      let result;
      try {
        result = runInTransaction.immediate(work);
      } catch (error) {
        commitCallbacks.length = outerCallbackCount;
        throw error;
      }
      if (!connection.inTransaction) commitCallbacks.splice(0).forEach((callback) => callback());
      return result;
    },

    /** Runs synchronous reads under one file lock, which each statement would otherwise take. */
    read(work) {
      return runInTransaction.deferred(work);
    },

    /** Defers `callback` until the open transaction commits, and drops it on a rollback. */
    afterCommit(callback) {
      if (connection.inTransaction) commitCallbacks.push(callback);
      else callback();
    },

    /** Empties the write-ahead log, which holds earlier versions of changed pages. */
    truncateLog() {
      connection.pragma('wal_checkpoint(TRUNCATE)');
    },

    close() {
      connection.close();
    },
  };
}
