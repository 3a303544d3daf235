import { describe, expect, it } from 'vitest';
import {
  advanceDeal,
  getConversation,
  requestConversation,
  sendMessage,
  setUpFacilityThread,
  startConversation,
} from '../support/conversations.js';
import { createUser, createWantedPost } from '../support/factories.js';
import { connectSocket } from '../support/socket-client.js';

const blockMember = (user, { id }) => user.put(`/blocks/${id}`).expect(204);
const unblockMember = (user, { id }) => user.delete(`/blocks/${id}`).expect(204);

describe('blocking', () => {
  it("cancels the pair's deal and releases the facility", async () => {
    const { owner, producer, facility, conversation } = await setUpFacilityThread();
    await advanceDeal(owner, conversation, 'under_contract');

    await blockMember(producer, owner);

    expect((await getConversation(owner, conversation)).dealStatus).toBe('cancelled');
    expect((await owner.read(`/facilities/${facility.id}`)).status).toBe('available');
  });

  it.each(['owner', 'producer'])("refuses the %s's messages", async (sender) => {
    const thread = await setUpFacilityThread();
    await blockMember(thread.owner, thread.producer);
    const client = await connectSocket(thread.server, thread[sender]);

    const { error } = await client.sendMessage(thread.conversation, 'Hello');

    expect(error.code).toBe('conversation_read_only');
  });

  it('refuses a new thread from the blocked member', async () => {
    const { owner, producer, facility } = await setUpFacilityThread();
    await blockMember(owner, producer);

    const response = await requestConversation(producer, 'facility', facility);

    expect(response).toBeApiError(409, 'member_blocked');
  });

  it('refuses a new thread from the blocker', async () => {
    const { owner, producer } = await setUpFacilityThread();
    await blockMember(owner, producer);

    const response = await requestConversation(owner, 'wanted', await createWantedPost(producer));

    expect(response).toBeApiError(409, 'member_blocked');
  });

  it('leaves threads with other members as they are', async () => {
    const { server, owner, producer, facility } = await setUpFacilityThread();
    const otherProducer = createUser(server);
    const otherThread = await startConversation(otherProducer, 'facility', facility);

    await blockMember(owner, producer);

    expect(await getConversation(otherProducer, otherThread)).toEqual(otherThread);
  });

  it('lists the member once, for the blocker only', async () => {
    const { owner, producer } = await setUpFacilityThread();

    await blockMember(owner, producer);
    await blockMember(owner, producer);

    expect((await owner.read('/blocks')).items).toMatchObject([{ id: producer.id }]);
    expect((await producer.read('/blocks')).items).toEqual([]);
  });

  it('returns 409 for the caller', async () => {
    const { owner } = await setUpFacilityThread();

    expect(await owner.put(`/blocks/${owner.id}`)).toBeApiError(409, 'own_listing');
  });
});

describe('unblocking', () => {
  it('lets the thread take messages again', async () => {
    const { server, owner, producer, conversation } = await setUpFacilityThread();
    await blockMember(owner, producer);

    await unblockMember(owner, producer);

    expect((await sendMessage(server, producer, conversation, 'Hello')).text).toBe('Hello');
  });

  it("cannot lift the other member's block", async () => {
    const { owner, producer, conversation } = await setUpFacilityThread();
    await blockMember(owner, producer);

    await unblockMember(producer, owner);

    expect((await getConversation(producer, conversation)).readOnlyReason).toBe('blocked');
  });

  it('keeps the thread of a deleted listing read-only', async () => {
    const { owner, producer, facility, conversation } = await setUpFacilityThread();
    await blockMember(owner, producer);
    await owner.delete(`/facilities/${facility.id}`).expect(204);

    await unblockMember(owner, producer);

    expect((await getConversation(producer, conversation)).readOnlyReason).toBe('listing_deleted');
  });
});
