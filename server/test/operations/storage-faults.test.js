import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openDatabase } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { requestDealStatus, setUpFacilityThread } from '../support/conversations.js';
import { buildFacilityFields, buildSavedSearchFields } from '../support/factories.js';
import { connectSocket } from '../support/socket-client.js';
import { dumpTables } from '../support/tables.js';
import { createTemporaryDirectory, startTestServer } from '../support/test-server.js';

// Needs new pages, whatever room the tables have left.
const LONG_TEXT = '🐖'.repeat(1000);

function setMaxPageCount({ context }, pageCount) {
  context.database.connection.pragma(`max_page_count = ${pageCount}`);
}

/** SQLite raises a limit below the current size to that size, and then reports a full disk. */
const fillDisk = (server) => setMaxPageCount(server, 1);
const freeDisk = (server) => setMaxPageCount(server, 1_000_000);

describe('a database file', () => {
  // SIGKILL spares the operating system's cache, so only a power failure would show this missing.
  it('flushes every commit to disk', () => {
    const { connection } = openDatabase(path.join(createTemporaryDirectory(), 'test.sqlite'));
    onTestFinished(() => connection.close());
    const SYNCHRONOUS_FULL = 2;

    expect(connection.pragma('synchronous', { simple: true })).toBe(SYNCHRONOUS_FULL);
  });
});

describe('a full disk', () => {
  const postFacility = (owner) =>
    owner.post('/facilities', buildFacilityFields({ zip: '51250', notes: LONG_TEXT }));

  it('returns 503 for a listing and stores no part of it', async () => {
    const { server, owner } = await setUpFacilityThread();
    const tablesBefore = dumpTables(server.context.database);
    fillDisk(server);

    const response = await postFacility(owner);

    expect(response).toBeApiError(503, 'storage_unavailable');
    expect(dumpTables(server.context.database)).toEqual(tablesBefore);
  });

  it('accepts the listing once there is room again', async () => {
    const { server, owner } = await setUpFacilityThread();
    fillDisk(server);
    await postFacility(owner).expect(503);

    freeDisk(server);

    expect((await postFacility(owner)).status).toBe(201);
  });

  it('refuses a message and leaves no gap in the sequence', async () => {
    const { server, producer, conversation } = await setUpFacilityThread();
    const client = await connectSocket(server, producer);
    fillDisk(server);
    const { error } = await client.sendMessage(conversation, LONG_TEXT.repeat(2));
    freeDisk(server);

    const { message } = await client.sendMessage(conversation, 'Hello');

    expect(error.code).toBe('storage_unavailable');
    expect(message.sequence).toBe(2);
  });
});

describe('a commit that fails', () => {
  /** A deferred foreign key lets every statement succeed and then refuses the commit. */
  function failCommitAfterInsert({ context }, tableName) {
    context.database.connection.exec(`
      CREATE TABLE faults (user_id TEXT REFERENCES users DEFERRABLE INITIALLY DEFERRED);
      CREATE TRIGGER fault AFTER INSERT ON ${tableName} BEGIN
        INSERT INTO faults VALUES ('unknown');
      END`);
  }

  it('leaves the deal, the listing and the messages as they were, and emits nothing', async () => {
    const { server, owner, producer, conversation } = await setUpFacilityThread();
    const client = await connectSocket(server, producer);
    failCommitAfterInsert(server, 'messages');
    const tablesBefore = dumpTables(server.context.database);

    await requestDealStatus(owner, conversation, 'under_contract', 'open').expect(500);

    expect(dumpTables(server.context.database)).toEqual(tablesBefore);
    expect(await client.listEvents()).toEqual([]);
  });

  it('is reported for a write that returns its row', async () => {
    const { server, producer } = await setUpFacilityThread();
    failCommitAfterInsert(server, 'saved_searches');

    const response = await producer.post('/saved-searches', buildSavedSearchFields());

    expect(response).toBeApiError(500, 'internal_error');
  });
});

describe('a failing migration', () => {
  function createFailingMigrations() {
    const directory = createTemporaryDirectory();
    cpSync(new URL('../../migrations', import.meta.url), directory, { recursive: true });
    writeFileSync(path.join(directory, '998.do.valid.sql'), 'CREATE TABLE applied (id);');
    writeFileSync(path.join(directory, '999.do.invalid.sql'), 'DELETE FROM users; DROP TABLE x;');
    return directory;
  }

  it('names the cause and undoes the whole upgrade', async () => {
    const { database } = (await startTestServer()).context;
    const tablesBefore = dumpTables(database);

    const migration = migrateDatabase(database, createFailingMigrations());

    await expect(migration).rejects.toThrow(/to 999 was rolled back: no such table: x/);
    expect(dumpTables(database)).toEqual(tablesBefore);
  });

  it('leaves a new database empty', async () => {
    const database = openDatabase(':memory:');
    onTestFinished(() => database.close());

    await expect(migrateDatabase(database, createFailingMigrations())).rejects.toThrow();

    expect(dumpTables(database)).toEqual({});
  });
});
