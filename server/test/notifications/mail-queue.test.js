import { describe, expect, it } from 'vitest';
import { deliverDueMail } from '../../src/notifications/mail-queue.js';
import { HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { createModerator, createUser } from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

async function setUpApplicant() {
  const server = await startTestServer();
  const moderator = createModerator(server);
  const { id, email } = createUser(server, { verification: 'pending' });
  return {
    mailbox: server.mailbox,
    decide: (verification) =>
      moderator.put(`/moderation/users/${id}/verification`, { verification }),
    /** Runs the delivery job after `delayMs` and returns all subjects received so far. */
    async deliverAfter(delayMs) {
      server.clock.advance(delayMs);
      await deliverDueMail(server.context);
      return server.mailbox.listMail(email).map(({ subject }) => subject);
    },
  };
}

const APPROVAL_SUBJECT = "You're approved for Headroom";

describe('the mail queue', () => {
  it.each([
    ['verified', APPROVAL_SUBJECT],
    ['rejected', 'Your Headroom application needs a change'],
  ])('mails an applicant once when set to %s', async (verification, subject) => {
    const { decide, deliverAfter } = await setUpApplicant();
    await decide(verification).expect(200);
    await deliverAfter(0);

    await decide(verification).expect(200);

    expect(await deliverAfter(HOUR_MS)).toEqual([subject]);
  });

  it('answers the request while SMTP is down', async () => {
    const { mailbox, decide } = await setUpApplicant();
    mailbox.isDown = true;

    expect((await decide('verified')).status).toBe(200);
  });

  it.each([
    ['a refused connection', { isDown: true }],
    ['a temporary refusal', { refusalCode: 451 }],
    ['a refused login', { refusalCode: 530 }],
  ])('delivers after a day of %s', async (_, fault) => {
    const { mailbox, decide, deliverAfter } = await setUpApplicant();
    Object.assign(mailbox, fault);
    await decide('verified').expect(200);
    for (let attempt = 0; attempt < 4; attempt += 1) await deliverAfter(6 * HOUR_MS);

    Object.assign(mailbox, { isDown: false, refusalCode: null });

    expect(await deliverAfter(30 * MINUTE_MS)).toEqual([APPROVAL_SUBJECT]);
  });

  it('waits a minute before the first retry', async () => {
    const { mailbox, decide, deliverAfter } = await setUpApplicant();
    await decide('verified').expect(200);
    mailbox.isDown = true;
    await deliverAfter(0);
    mailbox.isDown = false;

    expect(await deliverAfter(MINUTE_MS - 1)).toEqual([]);
    expect(await deliverAfter(1)).toEqual([APPROVAL_SUBJECT]);
  });

  it('drops a mail whose recipient does not exist', async () => {
    const { mailbox, decide, deliverAfter } = await setUpApplicant();
    await decide('verified').expect(200);
    mailbox.refusalCode = 550;
    await deliverAfter(0);
    mailbox.refusalCode = null;

    expect(await deliverAfter(HOUR_MS)).toEqual([]);
  });

  it('sends only the latest decision after an outage', async () => {
    const { mailbox, decide, deliverAfter } = await setUpApplicant();
    mailbox.isDown = true;
    await decide('rejected').expect(200);
    await deliverAfter(0);
    await decide('verified').expect(200);

    mailbox.isDown = false;

    expect(await deliverAfter(HOUR_MS)).toEqual([APPROVAL_SUBJECT]);
  });
});
