import { randomUUID } from 'node:crypto';
import range from 'lodash-es/range.js';
import { describe, expect, it, vi } from 'vitest';
import { getConversation, listMessages, setUpFacilityThread } from '../support/conversations.js';
import { createUser, signInUser } from '../support/factories.js';
import { connectSocket } from '../support/socket-client.js';

/** The thread already holds one message: the producer's identity, with sequence 1. */
async function setUpChat() {
  const thread = await setUpFacilityThread();
  const producerClient = await connectSocket(thread.server, thread.producer);
  const ownerClient = await connectSocket(thread.server, thread.owner);
  return { ...thread, producerClient, ownerClient };
}

const sendNumberedMessages = (client, conversation, count) =>
  Promise.all(range(count).map((index) => client.sendMessage(conversation, `Message ${index}`)));
const getSequences = (messages) => messages.map(({ sequence }) => sequence);

describe('message:send', () => {
  it('acknowledges with the stored message', async () => {
    const { owner, producer, producerClient, conversation } = await setUpChat();

    const { message } = await producerClient.sendMessage(conversation, 'Line 1\nLine 2 🐖');

    expect(message).toMatchObject({
      text: 'Line 1\nLine 2 🐖',
      senderId: producer.id,
      sequence: 2,
    });
    expect((await listMessages(owner, conversation))[0]).toEqual(message);
  });

  it("emits message:new to the recipient and the sender's other sessions only", async () => {
    const { server, producer, producerClient, ownerClient, conversation } = await setUpChat();
    const otherSessionClient = await connectSocket(server, signInUser(server, producer));
    const outsiderClient = await connectSocket(server, createUser(server));

    const { message } = await producerClient.sendMessage(conversation, 'Hello');

    expect(await ownerClient.listPayloads('message:new')).toMatchObject([{ message }]);
    expect(await otherSessionClient.listPayloads('message:new')).toMatchObject([{ message }]);
    expect(await outsiderClient.listPayloads('message:new')).toEqual([]);
  });

  it('numbers a burst in the order sent', async () => {
    const { producerClient, conversation } = await setUpChat();

    const acknowledgements = await sendNumberedMessages(producerClient, conversation, 20);

    expect(getSequences(acknowledgements.map(({ message }) => message))).toEqual(range(2, 22));
  });

  it('stores one message when a lost acknowledgement causes a resend', async () => {
    const { server, producer, producerClient, ownerClient, conversation } = await setUpChat();
    const payload = { conversationId: conversation.id, clientId: randomUUID(), text: 'Hello' };
    producerClient.socket.emit('message:send', payload);
    await vi.waitUntil(() => ownerClient.events.length > 0, { timeout: 30_000 });
    producerClient.socket.close();

    const { message } = await (await connectSocket(server, producer)).emit('message:send', payload);

    expect(await ownerClient.listPayloads('message:new')).toMatchObject([{ message }]);
    expect(getSequences(await listMessages(producer, conversation))).toEqual([2, 1]);
  });

  it('acknowledges a resend after the thread became read-only', async () => {
    const { owner, facility, producerClient, conversation } = await setUpChat();
    const { message } = await producerClient.sendMessage(conversation, 'Hello');
    await owner.delete(`/facilities/${facility.id}`).expect(204);

    const resend = await producerClient.sendMessage(conversation, 'Hello', message.clientId);

    expect(resend).toEqual({ message });
  });

  it('scopes a clientId to its sender', async () => {
    const { producerClient, ownerClient, conversation } = await setUpChat();
    const { message } = await producerClient.sendMessage(conversation, 'Hello');

    const reply = await ownerClient.sendMessage(conversation, 'Reply', message.clientId);

    expect(reply.message.text).toBe('Reply');
  });

  it('accepts 2,000 emoji', async () => {
    const { producerClient, conversation } = await setUpChat();

    const { message } = await producerClient.sendMessage(conversation, '🐖'.repeat(2000));

    expect(message.text).toBe('🐖'.repeat(2000));
  });
});

describe('history', () => {
  it('pages from the newest message to the first', async () => {
    const { owner, producerClient, conversation } = await setUpChat();
    await sendNumberedMessages(producerClient, conversation, 59);

    const pages = await owner.readPages(`/conversations/${conversation.id}/messages`);

    expect(pages.map(getSequences)).toEqual([range(60, 10), range(10, 0)]);
  });
});

describe('read state', () => {
  async function setUpUnreadChat() {
    const chat = await setUpChat();
    await sendNumberedMessages(chat.producerClient, chat.conversation, 3);
    const markRead = (sequence) =>
      chat.ownerClient.emit('read', { conversationId: chat.conversation.id, sequence });
    return { ...chat, markRead };
  }

  it('counts messages as unread for the recipient only', async () => {
    const { owner, producer } = await setUpUnreadChat();

    expect((await owner.read('/unread-counts')).messageCount).toBe(4);
    expect((await producer.read('/unread-counts')).messageCount).toBe(0);
  });

  it.each([
    { sequence: 3, unreadCount: 1, lastReadSequence: 3 },
    { sequence: undefined, unreadCount: 0, lastReadSequence: 4 },
    { sequence: 99, unreadCount: 0, lastReadSequence: 4 },
  ])('leaves $unreadCount unread after reading to $sequence', async (row) => {
    const { owner, markRead } = await setUpUnreadChat();

    const { conversation } = await markRead(row.sequence);

    expect(conversation.unread[owner.id]).toBe(row.unreadCount);
    expect(conversation.lastReadSequence[owner.id]).toBe(row.lastReadSequence);
  });

  it('ignores an earlier sequence', async () => {
    const { owner, conversation, markRead } = await setUpUnreadChat();
    await markRead(4);

    await markRead(1);

    expect((await getConversation(owner, conversation)).unread[owner.id]).toBe(0);
  });

  it('emits read to the sender', async () => {
    const { owner, producerClient, conversation, markRead } = await setUpUnreadChat();

    await markRead(4);

    expect(await producerClient.listPayloads('read')).toMatchObject([
      { conversationId: conversation.id, userId: owner.id, sequence: 4 },
    ]);
  });
});
