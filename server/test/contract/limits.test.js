import times from 'lodash-es/times.js';
import { describe, expect, it } from 'vitest';
import { saveSearch } from '../../src/alerts/saved-searches.js';
import { createFacility as insertFacility } from '../../src/facilities/service.js';
import { requestConversation, setUpFacilityThread } from '../support/conversations.js';
import {
  buildFacilityFields,
  buildSavedSearchFields,
  createFacility,
  createUser,
} from '../support/factories.js';
import { connectSocket } from '../support/socket-client.js';
import { startTestServer } from '../support/test-server.js';

/** Sends `requestCount` requests in turn and counts those that are not rate limited. */
async function countAdmitted(requestCount, sendRequest) {
  let admittedCount = 0;
  for (let index = 0; index < requestCount; index += 1) {
    if ((await sendRequest(index)).status !== 429) admittedCount += 1;
  }
  return admittedCount;
}

function submitCode(server, forwardedFor) {
  const request = server.post('/auth/sessions', { email: 'grower@example.com', code: '000000' });
  return forwardedFor ? request.set('X-Forwarded-For', forwardedFor) : request;
}

describe('size limits', () => {
  it('returns 413 for a JSON body over 64 KB', async () => {
    const owner = createUser(await startTestServer());

    const fields = buildFacilityFields({ notes: 'a'.repeat(64 * 1024) });

    expect(await owner.post('/facilities', fields)).toBeApiError(413, 'payload_too_large');
  });

  it('disconnects a socket that sends over 256 KB', async () => {
    const server = await startTestServer();
    const client = await connectSocket(server, createUser(server));

    client.socket.emit('message:send', { text: 'a'.repeat(256 * 1024) });

    expect(await client.disconnection).toBe('transport close');
  });

  it('allows 1,000 listings of a type', async () => {
    const server = await startTestServer();
    const owner = createUser(server);
    times(999, () => insertFacility(server.context, owner, buildFacilityFields()));
    await createFacility(owner);

    const response = await owner.post('/facilities', buildFacilityFields());

    expect(response).toBeApiError(409, 'limit_reached');
  });

  it('allows 100 saved searches', async () => {
    const server = await startTestServer();
    const producer = createUser(server);
    const buildFields = (index) => buildSavedSearchFields({ headCount: index + 1 });
    times(99, (index) => saveSearch(server.context, producer, buildFields(index)));
    await producer.post('/saved-searches', buildFields(99)).expect(201);

    const response = await producer.post('/saved-searches', buildFields(100));

    expect(response).toBeApiError(409, 'limit_reached');
  });
});

describe('rate limits, at a tenth through RATE_LIMIT_MULTIPLIER', () => {
  const VIEWPORT = { west: -94, south: 41, east: -93, north: 43, zoom: 8 };
  const UNKNOWN_FLAG = { targetType: 'facility', targetId: 'unknown', reason: 'Spam' };

  it.each([
    [
      'sign-in codes for an IP address',
      3,
      (user, index) => user.post('/auth/codes', { email: `grower${index}@example.com` }),
    ],
    ['sign-in attempts for an IP address', 6, (user) => submitCode(user)],
    ['searches', 12, (user) => user.get('/matches', { headCount: 2400 })],
    ['map views', 60, (user) => user.get('/map-pins', VIEWPORT)],
    ['new conversations', 6, (user) => requestConversation(user, 'facility', { id: 'unknown' })],
    ['uploads', 12, (user) => user.post('/photos').field('photo', 'text')],
    ['flags', 6, (user) => user.post('/flags', UNKNOWN_FLAG)],
  ])('limits %s to %i', async (_, limit, sendRequest) => {
    const user = createUser(await startTestServer({ rateLimitMultiplier: 0.1 }));

    expect(await countAdmitted(limit + 1, (index) => sendRequest(user, index))).toBe(limit);
  });
});

describe('rate limits', () => {
  it('mails 5 codes to an address, however it is typed', async () => {
    const server = await startTestServer();
    const spellings = ['grower@example.com', ' Grower@Example.com'];

    await countAdmitted(6, (index) => server.post('/auth/codes', { email: spellings[index % 2] }));

    expect(server.mailbox.mails).toHaveLength(5);
  });

  it('says when to retry', async () => {
    const server = await startTestServer({ rateLimitMultiplier: 0.01 });
    await submitCode(server);

    const { body, headers } = await submitCode(server);

    expect(body.error.retryAt).toBeGreaterThan(server.clock.now());
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  });

  it('refuses the 121st message in a minute, for that sender only', async () => {
    const { server, owner, producer, conversation } = await setUpFacilityThread();
    const client = await connectSocket(server, producer);

    const results = await Promise.all(times(121, () => client.sendMessage(conversation, 'Hello')));

    expect(results.findIndex(({ error }) => error?.code === 'rate_limited')).toBe(120);
    const ownerClient = await connectSocket(server, owner);
    expect(await ownerClient.sendMessage(conversation, 'Hello')).toHaveProperty('message');
  });

  it('does not count a request that returns an active conversation', async () => {
    const { producer, facility } = await setUpFacilityThread();

    expect(await countAdmitted(61, () => requestConversation(producer, 'facility', facility))).toBe(
      61,
    );
  });
});

describe('IP limits of one request', () => {
  it.each([
    ['separates the clients of a proxy', 1, ['192.0.2.1', '192.0.2.2'], 2],
    ['limits one client of a proxy', 1, ['192.0.2.1', '192.0.2.1'], 1],
    ['ignores what a client puts first', 1, ['192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1'], 1],
    ['limits an IPv6 /64 as one client', 1, ['2001:db8::1', '2001:db8::2:2'], 1],
    ['separates two IPv6 networks', 1, ['2001:db8:0:1::1', '2001:db8:0:2::1'], 2],
    ['separates IPv4 clients in IPv6 form', 1, ['::ffff:192.0.2.1', '::ffff:192.0.2.2'], 2],
    ['looks past two proxies', 2, ['192.0.2.1, 192.0.2.7', '192.0.2.2, 192.0.2.7'], 2],
    ['ignores X-Forwarded-For without a proxy', 0, ['192.0.2.1', '192.0.2.2'], 1],
  ])('%s (TRUSTED_PROXY_COUNT %i)', async (_, trustedProxyCount, headers, expectedCount) => {
    const server = await startTestServer({ rateLimitMultiplier: 0.01, trustedProxyCount });

    const admittedCount = await countAdmitted(2, (index) => submitCode(server, headers[index]));

    expect(admittedCount).toBe(expectedCount);
  });
});
