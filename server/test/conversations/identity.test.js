import pick from 'lodash-es/pick.js';
import { describe, expect, it } from 'vitest';
import {
  getConversation,
  listMessages,
  setUpFacilityThread,
  startConversation,
} from '../support/conversations.js';
import { createFacility } from '../support/factories.js';
import { connectSocket } from '../support/socket-client.js';
import { dumpTables } from '../support/tables.js';

const getIdentity = (user) => pick(user, ['realName', 'company', 'phone']);
const shareIdentity = (user, { id }) => user.post(`/conversations/${id}/identity`).expect(200);

describe('identity sharing', () => {
  it("shows the initiator's identity to the author", async () => {
    const { owner, producer, conversation } = await setUpFacilityThread();

    const { otherIdentity } = await getConversation(owner, conversation);

    expect(otherIdentity).toEqual(getIdentity(producer));
  });

  it("shows only the author's pseudonym to the initiator", async () => {
    const { owner, conversation } = await setUpFacilityThread();

    expect(conversation.otherMember.pseudonym).toBe(owner.pseudonym);
    expect(conversation.otherIdentity).toBeNull();
  });

  it("emits the author's identity once they share it", async () => {
    const { server, owner, producer, conversation } = await setUpFacilityThread();
    const client = await connectSocket(server, producer);

    await shareIdentity(owner, conversation);

    expect(await client.listPayloads('identity:shared')).toMatchObject([
      { conversation: { otherIdentity: getIdentity(owner) } },
    ]);
  });

  it('posts one identity message for repeated sharing', async () => {
    const { owner, producer, conversation } = await setUpFacilityThread();

    await shareIdentity(owner, conversation);
    await shareIdentity(owner, conversation);

    expect(await listMessages(owner, conversation)).toMatchObject([
      { kind: 'identity', senderId: owner.id },
      { kind: 'identity', senderId: producer.id },
    ]);
  });

  it('shares in one thread only', async () => {
    const { owner, producer, conversation } = await setUpFacilityThread();
    const otherThread = await startConversation(producer, 'facility', await createFacility(owner));

    await shareIdentity(owner, conversation);

    expect((await getConversation(producer, otherThread)).otherIdentity).toBeNull();
  });

  it('resolves the card when it is read', async () => {
    const { owner, producer, conversation } = await setUpFacilityThread();

    await producer.patch('/profile', { phone: null }).expect(200);

    expect((await getConversation(owner, conversation)).otherIdentity.phone).toBeNull();
  });

  it('copies no name into a message', async () => {
    const { server, producer } = await setUpFacilityThread();

    const { messages } = dumpTables(server.context.database);

    expect(JSON.stringify(messages)).not.toContain(producer.realName);
  });

  it('withholds a changed name until it is verified', async () => {
    const { owner, producer, conversation } = await setUpFacilityThread();

    await producer.patch('/profile', { realName: 'Sample Impostor' }).expect(200);

    expect((await getConversation(owner, conversation)).otherIdentity).toBeNull();
  });
});
