import { randomUUID } from 'node:crypto';
import times from 'lodash-es/times.js';
import { describe, expect, it } from 'vitest';
import { advanceDeal, startConversation } from '../support/conversations.js';
import { createFacility } from '../support/factories.js';
import {
  createEnvironment,
  FUTURE_DATE,
  seedUser,
  startServerProcess,
  withFileContext,
} from '../support/server-process.js';
import { connectSocket } from '../support/socket-client.js';

const KILL_COUNT = 20;
const WRITER_COUNT = 4;
const TEST_TIMEOUT_MS = 300_000;

/** Lists a facility, chats about it and takes its deal to the end, reporting each stored id. */
async function writeDeal({ owner, producer, client }, recordId) {
  const facility = await createFacility(owner, { availableFrom: FUTURE_DATE });
  recordId(facility.id);
  const conversation = await startConversation(producer, 'facility', facility);
  recordId(conversation.id);
  for (const status of ['reserved', 'under_contract', 'closed']) {
    // A packet for a closed socket would be buffered, and never acknowledged.
    if (client.socket.disconnected) throw new Error('The socket is disconnected');
    recordId((await client.sendMessage(conversation, randomUUID())).message.id);
    recordId((await advanceDeal(owner, conversation, status)).lastMessage.id);
  }
}

/** Writes concurrently, sends SIGKILL at the `killAtCount`th acknowledgement, and returns the ids. */
async function writeUntilKilled(environment, users, killAtCount) {
  const server = await startServerProcess(environment);
  const [owner, producer] = users.map(server.connectUser);
  const client = await connectSocket(server, producer);
  const acknowledgedIds = [];
  let exit;

  function recordId(id) {
    if (acknowledgedIds.push(id) === killAtCount) exit = server.signal('SIGKILL');
  }
  async function runWriter() {
    try {
      while (!exit) await writeDeal({ owner, producer, client }, recordId);
    } catch (error) {
      if (!exit) throw error;
    }
  }

  await Promise.all(times(WRITER_COUNT, runWriter));
  await exit;
  return acknowledgedIds;
}

const STORED_IDS_SQL = `
  SELECT id FROM facilities UNION ALL SELECT id FROM conversations UNION ALL SELECT id FROM messages`;

const INCONSISTENT_DEALS_SQL = `
  SELECT conversations.id FROM conversations JOIN facilities ON facilities.id = listing_id
  WHERE status != iif(deal_status IN ('open', 'closed'), 'available', deal_status)
     OR last_sequence != (SELECT count(*) FROM messages WHERE conversation_id = conversations.id)
     OR deal_status != coalesce((
       SELECT deal_status FROM messages
       WHERE conversation_id = conversations.id AND kind = 'status' ORDER BY sequence DESC
     ), 'open')`;

function findDamage({ database }, acknowledgedIds) {
  const storedIds = new Set(database.all(STORED_IDS_SQL).map(({ id }) => id));
  return {
    lostIds: acknowledgedIds.filter((id) => !storedIds.has(id)),
    inconsistentDeals: database.all(INCONSISTENT_DEALS_SQL),
    foreignKeyFaults: database.connection.pragma('foreign_key_check'),
    integrity: database.connection.pragma('integrity_check', { simple: true }),
  };
}

describe('SIGKILL during mixed writes', () => {
  it('loses and corrupts nothing in 20 crashes', { timeout: TEST_TIMEOUT_MS }, async () => {
    const environment = await createEnvironment({ RATE_LIMIT_MULTIPLIER: '100' });
    const users = times(2, () => seedUser(environment));

    const acknowledgedIds = [];
    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
      // A different count each time puts the kill at a different step of the deals.
      acknowledgedIds.push(...(await writeUntilKilled(environment, users, 10 + 2 * killIndex)));
    }

    expect(withFileContext(environment, (context) => findDamage(context, acknowledgedIds))).toEqual(
      { lostIds: [], inconsistentDeals: [], foreignKeyFaults: [], integrity: 'ok' },
    );
  });
});
