import { describe, expect, it } from 'vitest';
import { runAlertJobs } from '../../src/alerts/jobs.js';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { advanceDeal, sendMessage, setUpFacilityThread } from '../support/conversations.js';
import { createFacility, createSavedSearch, createUser } from '../support/factories.js';
import { runMailJobs } from '../support/jobs.js';
import { connectSocket } from '../support/socket-client.js';
import { startTestServer } from '../support/test-server.js';

const UNREAD_DELAY_MS = 5 * MINUTE_MS;

async function countMailAfter(server, delayMs, user) {
  await runMailJobs(server, delayMs);
  return server.mailbox.listMail(user.email).length;
}

async function markThreadRead(server, user, { id }) {
  await (await connectSocket(server, user)).emit('read', { conversationId: id });
}

describe('mail for an unread thread', () => {
  it('is sent after 5 minutes', async () => {
    const { server, owner } = await setUpFacilityThread();

    expect(await countMailAfter(server, UNREAD_DELAY_MS - 1, owner)).toBe(0);
    expect(await countMailAfter(server, 1, owner)).toBe(1);
  });

  it('is not sent to the sender', async () => {
    const { server, producer } = await setUpFacilityThread();

    expect(await countMailAfter(server, UNREAD_DELAY_MS, producer)).toBe(0);
  });

  it('is sent for a deal change', async () => {
    const { server, owner, producer, conversation } = await setUpFacilityThread();

    await advanceDeal(owner, conversation, 'reserved');

    expect(await countMailAfter(server, UNREAD_DELAY_MS, producer)).toBe(1);
  });

  it('is not sent when the thread is read in time', async () => {
    const { server, owner, conversation } = await setUpFacilityThread();

    await markThreadRead(server, owner, conversation);

    expect(await countMailAfter(server, UNREAD_DELAY_MS, owner)).toBe(0);
  });

  it('is not repeated for further messages', async () => {
    const { server, owner, producer, conversation } = await setUpFacilityThread();
    await runMailJobs(server, UNREAD_DELAY_MS);

    await sendMessage(server, producer, conversation, 'Hello');

    expect(await countMailAfter(server, DAY_MS, owner)).toBe(1);
  });

  it('is sent again for a message that follows a read', async () => {
    const { server, owner, producer, conversation } = await setUpFacilityThread();
    await runMailJobs(server, UNREAD_DELAY_MS);
    await markThreadRead(server, owner, conversation);

    await sendMessage(server, producer, conversation, 'Hello');

    expect(await countMailAfter(server, UNREAD_DELAY_MS, owner)).toBe(2);
  });

  it('is not sent when unreadEmail is off', async () => {
    const { server, owner } = await setUpFacilityThread();

    await owner.patch('/profile', { notificationSettings: { unreadEmail: false } }).expect(200);

    expect(await countMailAfter(server, UNREAD_DELAY_MS, owner)).toBe(0);
  });
});

describe('mail for unread alerts', () => {
  async function setUpAlert(notificationSettings) {
    const server = await startTestServer();
    const producer = createUser(server, { notificationSettings });
    await createSavedSearch(producer);
    async function triggerAlert() {
      await createFacility(createUser(server));
      await runAlertJobs(server.context);
    }
    await triggerAlert();
    return { server, producer, triggerAlert };
  }

  it('is sent at most once a day', async () => {
    const { server, producer, triggerAlert } = await setUpAlert();
    await runMailJobs(server, UNREAD_DELAY_MS);

    await triggerAlert();

    expect(await countMailAfter(server, DAY_MS - 1, producer)).toBe(1);
    expect(await countMailAfter(server, 1, producer)).toBe(2);
  });

  it('is not repeated for the same alert', async () => {
    const { server, producer } = await setUpAlert();
    await runMailJobs(server, UNREAD_DELAY_MS);

    expect(await countMailAfter(server, 2 * DAY_MS, producer)).toBe(1);
  });

  it('is not sent for alerts that were read', async () => {
    const { server, producer } = await setUpAlert();

    await producer.post('/alerts/read', { createdUntil: server.clock.now() }).expect(204);

    expect(await countMailAfter(server, UNREAD_DELAY_MS, producer)).toBe(0);
  });

  it('is not sent when alertEmail is off', async () => {
    const { server, producer } = await setUpAlert({ alertEmail: false });

    expect(await countMailAfter(server, UNREAD_DELAY_MS, producer)).toBe(0);
  });
});
