import { describe, expect, it } from 'vitest';
import {
  advanceDeal,
  getConversation,
  listMessages,
  sendMessage,
  setUpFacilityThread,
} from '../support/conversations.js';
import {
  createFacility,
  createFlag,
  createModerator,
  createUser,
  createWantedPost,
} from '../support/factories.js';
import { connectSocket } from '../support/socket-client.js';
import { startTestServer } from '../support/test-server.js';

/** The producer has flagged the facility of their thread. */
async function setUpFlag() {
  const thread = await setUpFacilityThread();
  const moderator = createModerator(thread.server);
  const flag = await createFlag(thread.producer, 'facility', thread.facility, 'Spam');
  return { ...thread, moderator, flag, facilityPath: `/facilities/${thread.facility.id}` };
}

const resolveFlag = (moderator, { id }, resolution) =>
  moderator.put(`/moderation/flags/${id}/resolution`, { resolution }).expect(204);
const listQueue = async (moderator) => (await moderator.read('/moderation/flags')).items;

describe('flagging', () => {
  it('hides nothing', async () => {
    const { server, facilityPath } = await setUpFlag();

    expect((await createUser(server).get(facilityPath)).status).toBe(200);
  });

  it('queues a target once, with one reason for each reporter', async () => {
    const { server, producer, facility, moderator } = await setUpFlag();

    await createFlag(producer, 'facility', facility, 'Repeated');
    await createFlag(createUser(server), 'facility', facility, 'Not a barn');

    expect(await listQueue(moderator)).toMatchObject([
      { facility: { id: facility.id }, reasons: ['Spam', 'Not a barn'] },
    ]);
  });

  it('queues targets oldest first', async () => {
    const { owner, producer, moderator } = await setUpFlag();

    await createFlag(owner, 'wanted', await createWantedPost(producer));

    expect(await listQueue(moderator)).toMatchObject([
      { targetType: 'facility' },
      { targetType: 'wanted' },
    ]);
  });

  it("returns 404 for a message in another pair's thread", async () => {
    const { server, conversation } = await setUpFacilityThread();

    const fields = { targetType: 'message', targetId: conversation.lastMessage.id, reason: 'Spam' };

    expect(await createUser(server).post('/flags', fields)).toBeApiError(404, 'not_found');
  });

  it("returns 409 for the caller's own listing", async () => {
    const { owner, facility } = await setUpFacilityThread();

    const fields = { targetType: 'facility', targetId: facility.id, reason: 'Spam' };

    expect(await owner.post('/flags', fields)).toBeApiError(409, 'own_listing');
  });

  it('leaves the queue when the author deletes the target', async () => {
    const { owner, moderator, facilityPath } = await setUpFlag();

    await owner.delete(facilityPath).expect(204);

    expect(await listQueue(moderator)).toEqual([]);
  });
});

describe('resolving a flag', () => {
  it.each(['dismissed', 'removed'])("clears all the target's flags when %s", async (resolution) => {
    const { server, facility, moderator, flag } = await setUpFlag();
    await createFlag(createUser(server), 'facility', facility);

    await resolveFlag(moderator, flag, resolution);

    expect(await listQueue(moderator)).toEqual([]);
  });

  it.each([
    ['dismissed', 200],
    ['removed', 404],
  ])('when %s, answers a participant who opens the listing with %i', async (resolution, status) => {
    const { producer, moderator, flag, facilityPath } = await setUpFlag();

    await resolveFlag(moderator, flag, resolution);

    expect((await producer.get(facilityPath)).status).toBe(status);
  });

  it.each([
    ['facility', createFacility, '/nearby-facilities'],
    ['wanted', createWantedPost, '/nearby-wanted-posts'],
  ])('takes a removed %s listing off the market', async (targetType, createListing, path) => {
    const server = await startTestServer();
    const moderator = createModerator(server);
    const author = createUser(server);
    const [removed, kept] = [await createListing(author), await createListing(author)];

    await resolveFlag(moderator, await createFlag(moderator, targetType, removed), 'removed');

    expect((await moderator.read(path)).items).toMatchObject([{ id: kept.id }]);
  });

  it('shows the author that the listing was removed', async () => {
    const { owner, moderator, flag, facilityPath } = await setUpFlag();

    await resolveFlag(moderator, flag, 'removed');

    expect((await owner.read(facilityPath)).isRemoved).toBe(true);
  });

  it('does not let the author restore a removed listing', async () => {
    const { owner, moderator, flag, facilityPath } = await setUpFlag();
    await resolveFlag(moderator, flag, 'removed');

    const response = await owner.patch(facilityPath, { hidden: false, status: 'available' });

    expect(response).toBeApiError(409, 'listing_removed');
  });

  it("cancels a removed listing's deals", async () => {
    const { owner, producer, conversation, moderator, flag } = await setUpFlag();
    await advanceDeal(owner, conversation, 'reserved');

    await resolveFlag(moderator, flag, 'removed');

    const expected = { dealStatus: 'cancelled', readOnlyReason: 'listing_removed' };
    expect(await getConversation(producer, conversation)).toMatchObject(expected);
  });

  it("withholds a removed message's text from the history and the chat list", async () => {
    const { server, owner, producer, conversation, moderator } = await setUpFlag();
    const message = await sendMessage(server, owner, conversation, 'Abusive text');

    await resolveFlag(moderator, await createFlag(producer, 'message', message), 'removed');

    const expected = { isRemoved: true, text: 'Removed by a moderator' };
    expect((await listMessages(producer, conversation))[0]).toMatchObject(expected);
    expect((await getConversation(producer, conversation)).lastMessage).toMatchObject(expected);
  });

  it('sends the participants a removed message without its text', async () => {
    const { server, owner, producer, conversation, moderator } = await setUpFlag();
    const message = await sendMessage(server, owner, conversation, 'Abusive text');
    const client = await connectSocket(server, producer);

    await resolveFlag(moderator, await createFlag(producer, 'message', message), 'removed');

    expect(await client.listPayloads('message:removed')).toMatchObject([
      { message: { id: message.id, text: 'Removed by a moderator' } },
    ]);
  });
});
