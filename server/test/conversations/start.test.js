import { describe, expect, it } from 'vitest';
import {
  advanceDeal,
  getConversation,
  listMessages,
  requestConversation,
  sendMessage,
  setUpFacilityThread,
  setUpWantedPostThread,
  startConversation,
} from '../support/conversations.js';
import { createFacility, createUser } from '../support/factories.js';

describe('starting a conversation', () => {
  it('opens a deal between the initiator and the author', async () => {
    const { owner, producer, facility, conversation } = await setUpFacilityThread();

    expect(conversation).toMatchObject({
      listingId: facility.id,
      participantIds: [producer.id, owner.id],
      dealStatus: 'open',
      listing: { areaName: facility.areaName, headCount: 2400, isDeleted: false },
    });
  });

  it.each([false, undefined])('returns 400 when shareIdentity is %s', async (shareIdentity) => {
    const { server, facility } = await setUpFacilityThread();

    const fields = { shareIdentity };
    const response = await requestConversation(createUser(server), 'facility', facility, fields);

    expect(response).toBeApiError(400, 'validation_failed', { reason: 'consent_required' });
  });

  it('returns the active thread for a repeated request, with no new message', async () => {
    const { producer, facility, conversation } = await setUpFacilityThread();

    const { body } = await requestConversation(producer, 'facility', facility).expect(200);

    expect(body).toEqual(conversation);
  });

  it('makes one thread for simultaneous requests', async () => {
    const { server, facility } = await setUpFacilityThread();
    const producer = createUser(server);

    await Promise.all([1, 2, 3].map(() => requestConversation(producer, 'facility', facility)));

    expect((await producer.read('/conversations')).items).toHaveLength(1);
  });

  it('opens a new thread after the previous deal ended', async () => {
    const { producer, facility, conversation } = await setUpFacilityThread();
    await advanceDeal(producer, conversation, 'cancelled');

    const nextConversation = await startConversation(producer, 'facility', facility);

    expect(nextConversation.id).not.toBe(conversation.id);
  });

  it("returns 409 for the caller's own listing", async () => {
    const { owner, facility } = await setUpFacilityThread();

    expect(await requestConversation(owner, 'facility', facility)).toBeApiError(409, 'own_listing');
  });

  it('returns 404 for a hidden listing', async () => {
    const { owner, producer } = await setUpFacilityThread();
    const hiddenFacility = await createFacility(owner, { hidden: true });

    const response = await requestConversation(producer, 'facility', hiddenFacility);

    expect(response).toBeApiError(404, 'not_found');
  });

  it('returns 403 to an owner for a facility', async () => {
    const { server, facility } = await setUpFacilityThread();
    const otherOwner = createUser(server, { roles: ['owner'] });

    const response = await requestConversation(otherOwner, 'facility', facility);

    expect(response).toBeApiError(403, 'forbidden');
  });

  it('returns 409 for a closed Wanted post', async () => {
    const { server, producer, wantedPost } = await setUpWantedPostThread();
    await producer.patch(`/wanted-posts/${wantedPost.id}`, { status: 'closed' }).expect(200);

    const response = await requestConversation(createUser(server), 'wanted', wantedPost);

    expect(response).toBeApiError(409, 'listing_unavailable');
  });
});

describe('reading conversations', () => {
  it.each([
    ['get', ''],
    ['get', '/messages'],
    ['post', '/identity'],
    ['put', '/deal-status', { status: 'cancelled', expectedStatus: 'open' }],
  ])('returns 404 to a moderator outside the thread for %s %j', async (method, suffix, body) => {
    const { server, conversation } = await setUpFacilityThread();
    const moderator = createUser(server, { isModerator: true });

    const response = await moderator[method](`/conversations/${conversation.id}${suffix}`, body);

    expect(response).toBeApiError(404, 'not_found');
  });

  it('lists the thread with the latest message first', async () => {
    const { server, owner, producer, conversation } = await setUpFacilityThread();
    server.clock.advance(1);
    const newer = await startConversation(producer, 'facility', await createFacility(owner));
    server.clock.advance(1);

    const lastMessage = await sendMessage(server, owner, conversation, 'Still open');

    const { items } = await producer.read('/conversations');
    expect(items).toMatchObject([{ id: conversation.id, lastMessage }, { id: newer.id }]);
  });

  it('keeps the thread and its listing working when the listing is hidden', async () => {
    const { server, owner, producer, facility, conversation } = await setUpFacilityThread();

    await owner.patch(`/facilities/${facility.id}`, { hidden: true }).expect(200);

    expect((await sendMessage(server, producer, conversation, 'Hello')).text).toBe('Hello');
    expect((await producer.get(`/facilities/${facility.id}`)).status).toBe(200);
  });

  it('lets a participant who returned to pending read but not act', async () => {
    const { producer, conversation } = await setUpFacilityThread();

    await producer.patch('/profile', { realName: 'Sample Renamed' }).expect(200);

    expect(await listMessages(producer, conversation)).toHaveLength(1);
    expect((await getConversation(producer, conversation)).allowedDealStatuses).toEqual([]);
  });
});
