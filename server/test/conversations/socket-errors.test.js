import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/time.js';
import { setUpFacilityThread } from '../support/conversations.js';
import { createUser } from '../support/factories.js';
import { connectSocket } from '../support/socket-client.js';
import { startTestServer } from '../support/test-server.js';

async function setUpClient() {
  const thread = await setUpFacilityThread();
  return { ...thread, client: await connectSocket(thread.server, thread.producer) };
}

describe('the handshake', () => {
  it.each([undefined, 'unknown', 42, { token: 'nested' }])(
    'refuses the token %j as unauthenticated',
    async (accessToken) => {
      const server = await startTestServer();

      await expect(connectSocket(server, { accessToken })).rejects.toMatchObject({
        data: { error: { code: 'unauthenticated' } },
      });
    },
  );

  it('closes the transport when the token expires, so that the client reconnects', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    server.clock.advance(HOUR_MS - 200);

    const client = await connectSocket(server, user);

    expect(await client.disconnection).toBe('transport close');
  });
});

describe('a refused message:send', () => {
  it.each([
    ['empty text', { text: '' }, 'text'],
    ['blank text', { text: ' \n' }, 'text'],
    ['2,001 characters', { text: 'a'.repeat(2001) }, 'text'],
    ['no text', { text: undefined }, 'text'],
    ['a clientId that is not a UUID', { clientId: '1' }, 'clientId'],
    ['an unknown field', { kind: 'status' }, 'kind'],
  ])('names the field for %s', async (_, overrides, field) => {
    const { client, conversation } = await setUpClient();
    const payload = { conversationId: conversation.id, clientId: randomUUID(), text: 'Hello' };

    const { error } = await client.emit('message:send', { ...payload, ...overrides });

    expect(error).toMatchObject({ code: 'validation_failed', field });
  });

  it('returns not_found to a non-participant', async () => {
    const { server, conversation } = await setUpFacilityThread();
    const client = await connectSocket(server, createUser(server));

    expect((await client.sendMessage(conversation, 'Hello')).error.code).toBe('not_found');
  });

  it('returns conversation_read_only after the listing is deleted', async () => {
    const { owner, facility, client, conversation } = await setUpClient();
    await owner.delete(`/facilities/${facility.id}`).expect(204);

    const { error } = await client.sendMessage(conversation, 'Hello');

    expect(error.code).toBe('conversation_read_only');
  });

  it('returns unauthenticated when the token expired after the handshake', async () => {
    const { server, client, conversation } = await setUpClient();
    server.clock.advance(HOUR_MS);

    expect((await client.sendMessage(conversation, 'Hello')).error.code).toBe('unauthenticated');
  });

  it('returns verification_required when the account became pending after it', async () => {
    const { producer, client, conversation } = await setUpClient();
    await producer.patch('/profile', { realName: 'Sample Renamed' }).expect(200);

    const { error } = await client.sendMessage(conversation, 'Hello');

    expect(error.code).toBe('verification_required');
  });

  it('does not block the next message', async () => {
    const { client, conversation } = await setUpClient();
    client.socket.emit('message:send');

    expect((await client.sendMessage(conversation, 'Hello')).message.text).toBe('Hello');
  });
});

describe('a refused read', () => {
  it('returns not_found to a non-participant', async () => {
    const { server, conversation } = await setUpFacilityThread();
    const client = await connectSocket(server, createUser(server));

    const { error } = await client.emit('read', { conversationId: conversation.id });

    expect(error.code).toBe('not_found');
  });
});
