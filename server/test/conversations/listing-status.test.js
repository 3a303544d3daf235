import { describe, expect, it } from 'vitest';
import {
  advanceDeal,
  getConversation,
  listMessages,
  requestDealStatus,
  sendMessage,
  setUpFacilityThread,
  setUpWantedPostThread,
  startConversation,
} from '../support/conversations.js';
import { createUser } from '../support/factories.js';

const getFacilityStatus = async (owner, { id }) => (await owner.read(`/facilities/${id}`)).status;
const getPostStatus = async (producer, { id }) =>
  (await producer.read(`/wanted-posts/${id}`)).status;

describe("a facility's status", () => {
  it.each([
    [['reserved'], 'reserved'],
    [['under_contract'], 'under_contract'],
    [['reserved', 'cancelled'], 'available'],
    [['under_contract', 'cancelled'], 'available'],
    [['reserved', 'under_contract', 'closed'], 'available'],
  ])('after the author sets %j is %s', async (statuses, expectedStatus) => {
    const { owner, facility, conversation } = await setUpFacilityThread();

    await advanceDeal(owner, conversation, ...statuses);

    expect(await getFacilityStatus(owner, facility)).toBe(expectedStatus);
  });

  it('stays available when the non-author sets reserved', async () => {
    const { owner, producer, facility, conversation } = await setUpFacilityThread();

    await advanceDeal(producer, conversation, 'reserved');

    expect(await getFacilityStatus(owner, facility)).toBe('available');
  });

  it('is reserved when the author confirms the reservation', async () => {
    const { owner, producer, facility, conversation } = await setUpFacilityThread();
    await advanceDeal(producer, conversation, 'reserved');

    await advanceDeal(owner, conversation, 'reserved');

    expect(await getFacilityStatus(owner, facility)).toBe('reserved');
  });

  it("falls back to another thread's reservation when a contract ends", async () => {
    const { server, owner, facility, conversation } = await setUpFacilityThread();
    const otherThread = await startConversation(createUser(server), 'facility', facility);
    await advanceDeal(owner, otherThread, 'reserved');

    await advanceDeal(owner, conversation, 'under_contract', 'cancelled');

    expect(await getFacilityStatus(owner, facility)).toBe('reserved');
  });

  it('falls back to the manual status when a contract ends', async () => {
    const { owner, facility, conversation } = await setUpFacilityThread();
    await owner.patch(`/facilities/${facility.id}`, { status: 'reserved' }).expect(200);

    await advanceDeal(owner, conversation, 'under_contract', 'closed');

    expect(await getFacilityStatus(owner, facility)).toBe('reserved');
  });

  it('stays under_contract when the author sets it available by hand', async () => {
    const { owner, facility, conversation } = await setUpFacilityThread();
    await advanceDeal(owner, conversation, 'under_contract');

    const { body } = await owner.patch(`/facilities/${facility.id}`, { status: 'available' });

    expect(body.status).toBe('under_contract');
  });

  it('takes a contracted facility out of search', async () => {
    const { owner, producer, conversation } = await setUpFacilityThread();
    const countMatches = async () =>
      (await producer.read('/matches', { headCount: 2400 })).exactMatchCount;
    const countBefore = await countMatches();

    await advanceDeal(owner, conversation, 'under_contract');

    expect([countBefore, await countMatches()]).toEqual([1, 0]);
  });
});

describe("a Wanted post's status", () => {
  it('cannot be set under_contract by the facility owner', async () => {
    const { owner, conversation } = await setUpWantedPostThread();

    const response = await requestDealStatus(owner, conversation, 'under_contract', 'open');

    expect(response).toBeApiError(409, 'invalid_transition');
  });

  it.each([
    [['closed'], [], 'under_contract'],
    [['cancelled'], [], 'under_contract'],
    [['closed'], ['closed'], 'closed'],
    [['cancelled'], ['closed'], 'closed'],
    [['cancelled'], ['cancelled'], 'open'],
  ])('with two contracts that end as %j and %j is %s', async (first, second, expectedStatus) => {
    const { server, producer, wantedPost, conversation } = await setUpWantedPostThread();
    const otherThread = await startConversation(createUser(server), 'wanted', wantedPost);
    await advanceDeal(producer, conversation, 'under_contract');
    await advanceDeal(producer, otherThread, 'under_contract');

    await advanceDeal(producer, conversation, ...first);
    await advanceDeal(producer, otherThread, ...second);

    expect(await getPostStatus(producer, wantedPost)).toBe(expectedStatus);
  });
});

describe('deleting a listing', () => {
  it.each([
    [['under_contract'], 'cancelled'],
    [['under_contract', 'closed'], 'closed'],
  ])('leaves a deal that went through %j %s and read-only', async (statuses, dealStatus) => {
    const { owner, producer, facility, conversation } = await setUpFacilityThread();
    await advanceDeal(owner, conversation, ...statuses);

    await owner.delete(`/facilities/${facility.id}`).expect(204);

    const expected = { dealStatus, readOnlyReason: 'listing_deleted', allowedDealStatuses: [] };
    expect(await getConversation(producer, conversation)).toMatchObject(expected);
  });

  it('keeps the history and the listing summary', async () => {
    const { server, owner, producer, wantedPost, conversation } = await setUpWantedPostThread();
    const message = await sendMessage(server, owner, conversation, 'I have room');

    await producer.delete(`/wanted-posts/${wantedPost.id}`).expect(204);

    expect(await listMessages(owner, conversation)).toContainEqual(message);
    const { listing } = await getConversation(owner, conversation);
    expect(listing).toEqual({ ...conversation.listing, isDeleted: true });
  });

  it('refuses to share an identity in its threads', async () => {
    const { owner, facility, conversation } = await setUpFacilityThread();
    await owner.delete(`/facilities/${facility.id}`).expect(204);

    const response = await owner.post(`/conversations/${conversation.id}/identity`);

    expect(response).toBeApiError(409, 'conversation_read_only');
  });
});
