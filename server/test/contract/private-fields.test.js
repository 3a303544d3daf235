import escapeRegExp from 'lodash-es/escapeRegExp.js';
import { describe, expect, it } from 'vitest';
import { runAlertJobs } from '../../src/alerts/jobs.js';
import { getZipCode } from '../../src/geo/zip-codes.js';
import { MINUTE_MS } from '../../src/time.js';
import { runMailJobs } from '../support/jobs.js';
import { connectSocket } from '../support/socket-client.js';
import { startTestServer } from '../support/test-server.js';
import { callOperation, OPERATIONS } from './operations.js';
import { createScenario, getMarker, MESSAGE_TEXT, PARTIES } from './scenario.js';
import { buildValidInput } from './valid-inputs.js';

const REVIEW_QUEUE_OPERATIONS = ['listReviewUsers', 'setVerification'];

function listIdentityPatterns(party) {
  const values = [getMarker(party, 'name'), getMarker(party, 'company'), PARTIES[party].phone];
  return values.map(escapeRegExp);
}

/** What no other account receives, whatever has been shared. */
function listSecretPatterns(scenario, party) {
  const { server, [party]: user } = scenario;
  const { homeZip, zip } = PARTIES[party];
  const { lat, lng } = getZipCode(server.context.database, zip);
  return [
    ...['email', 'push-token', 'label', 'street'].map((field) => getMarker(party, field)),
    user.accessToken,
    user.refreshToken,
    `(?<![.\\w])(${homeZip}|${zip})\\b`,
    `${lat},"\\w+":${lng}\\b`,
  ];
}

function listAllPatterns(scenario, ...parties) {
  return parties.flatMap((party) => [
    ...listIdentityPatterns(party),
    ...listSecretPatterns(scenario, party),
  ]);
}

function findMatches(value, patterns) {
  return JSON.stringify(value).match(new RegExp(patterns.join('|'), 'g')) ?? [];
}

const omitIdentityCards = (value) =>
  JSON.parse(JSON.stringify(value, (key, field) => (key === 'otherIdentity' ? undefined : field)));

/** Runs the operation as the actor, and returns everything that the server then gave out. */
async function observeOperation(operation) {
  const server = await startTestServer();
  const scenario = createScenario(server);
  const { actor, counterpart } = scenario;
  const actorClient = await connectSocket(server, actor);
  const counterpartClient = await connectSocket(server, counterpart);
  await runAlertJobs(server.context);

  const input = await buildValidInput(operation, scenario);
  const body = await callOperation(server, actor, operation, input);
  await runAlertJobs(server.context);
  const counterpartReads = await Promise.all(
    ['/conversations', '/alerts'].map(async (path) => (await counterpart.get(path)).body),
  );
  return {
    scenario,
    actorView: [body, await actorClient.listEvents()],
    counterpartView: [counterpartReads, await counterpartClient.listEvents()],
  };
}

describe('planted private values', () => {
  it.each(OPERATIONS)('reach no other account and no log through $name', async (operation) => {
    const { scenario, actorView, counterpartView } = await observeOperation(operation);
    const applicantPatterns = REVIEW_QUEUE_OPERATIONS.includes(operation.name)
      ? listSecretPatterns(scenario, 'applicant')
      : listAllPatterns(scenario, 'applicant');
    const logRecords = scenario.server.logLines.map((line) => ({ ...JSON.parse(line), pid: 0 }));

    const leaks = {
      toActor: findMatches(actorView, [
        ...listAllPatterns(scenario, 'counterpart'),
        ...applicantPatterns,
      ]),
      toCounterpart: findMatches(
        omitIdentityCards(counterpartView),
        listAllPatterns(scenario, 'actor', 'applicant'),
      ),
      toLog: findMatches(logRecords, [
        ...listAllPatterns(scenario, ...Object.keys(PARTIES)),
        MESSAGE_TEXT,
        '127\\.0\\.0\\.1',
      ]),
    };

    expect(leaks).toEqual({ toActor: [], toCounterpart: [], toLog: [] });
  });

  it("are all found in their owner's view, so the search can fail", async () => {
    const scenario = createScenario(await startTestServer());
    const { actor } = scenario;
    const ownView = [
      [actor.accessToken, actor.refreshToken],
      await actor.read('/profile'),
      await actor.read('/facilities'),
    ];

    const patterns = listAllPatterns(scenario, 'actor');

    expect(patterns.filter((pattern) => findMatches(ownView, [pattern]).length === 0)).toEqual([]);
  });

  it('are in no mail', async () => {
    const server = await startTestServer();
    const scenario = createScenario(server);
    const path = `/moderation/users/${scenario.applicant.id}/verification`;
    await scenario.actor.put(path, { verification: 'rejected', reason: MESSAGE_TEXT }).expect(200);
    await server.post('/auth/codes', { email: scenario.actor.email }).expect(202);
    await runAlertJobs(server.context);

    await runMailJobs(server, 5 * MINUTE_MS);

    const contents = server.mailbox.mails.map(({ subject, text }) => [subject, text]);
    const patterns = [...listAllPatterns(scenario, ...Object.keys(PARTIES)), MESSAGE_TEXT];
    expect(new Set(contents.map(([subject]) => subject)).size).toBe(4);
    expect(findMatches(contents, patterns)).toEqual([]);
  });

  it('are not logged when the SMTP error quotes the address', async () => {
    const server = await startTestServer();
    const email = `${getMarker('actor', 'email')}@example.com`;
    server.mailbox.refusalCode = 550;

    await server.post('/auth/codes', { email }).expect(503);

    expect(server.logLines.join()).toContain('mail_unavailable');
    expect(server.logLines.join()).not.toContain(email);
  });
});
