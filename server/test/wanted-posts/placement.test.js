import { describe, expect, it } from 'vitest';
import {
  advanceDeal,
  getConversation,
  requestConversation,
  startConversation,
} from '../support/conversations.js';
import { createFacility, createUser, createWantedPost } from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

/** A post for 4,800 head, linked to a thread about a 2,400-head facility. */
async function setUpLinkedThread() {
  const server = await startTestServer();
  const [producer, owner] = [createUser(server), createUser(server)];
  const wantedPost = await createWantedPost(producer, { headCount: 4800 });
  const facility = await createFacility(owner, { capacityHead: 2400 });
  const link = { wantedPostId: wantedPost.id };
  const conversation = await startConversation(producer, 'facility', facility, link);
  const readPost = () => producer.read(`/wanted-posts/${wantedPost.id}`);
  return { server, producer, owner, wantedPost, facility, conversation, readPost };
}

describe('placement progress', () => {
  it('shows the link to the producer only', async () => {
    const { owner, wantedPost, conversation } = await setUpLinkedThread();

    expect(conversation.wantedPostId).toBe(wantedPost.id);
    expect(await getConversation(owner, conversation)).not.toHaveProperty('wantedPostId');
  });

  it("returns 404 when the owner filters threads by the producer's post", async () => {
    const { owner, wantedPost } = await setUpLinkedThread();

    const response = await owner.get('/conversations', { wantedPostId: wantedPost.id });

    expect(response).toBeApiError(404, 'not_found');
  });

  it("lists the post's own threads and the linked ones, and no others", async () => {
    const { producer, owner, wantedPost, conversation } = await setUpLinkedThread();
    const ownThread = await startConversation(owner, 'wanted', wantedPost);
    await startConversation(producer, 'facility', await createFacility(owner));

    const { items } = await producer.read('/conversations', { wantedPostId: wantedPost.id });

    expect(items.map(({ id }) => id).sort()).toEqual([conversation.id, ownThread.id].sort());
  });

  it.each([
    [['reserved'], 0],
    [['under_contract'], 2400],
    [['under_contract', 'closed'], 2400],
    [['under_contract', 'cancelled'], 0],
  ])('counts a deal that went through %j as %i head', async (statuses, expectedHeadCount) => {
    const { owner, conversation, readPost } = await setUpLinkedThread();

    await advanceDeal(owner, conversation, ...statuses);

    expect((await readPost()).contractedHeadCount).toBe(expectedHeadCount);
  });

  it('leaves the post open when a linked thread goes under contract', async () => {
    const { owner, conversation, readPost } = await setUpLinkedThread();

    await advanceDeal(owner, conversation, 'under_contract');

    expect((await readPost()).status).toBe('open');
  });

  it.each([
    { isSameFacility: false, expectedHeadCount: 3600 },
    { isSameFacility: true, expectedHeadCount: 2400 },
  ])(
    'counts $expectedHeadCount head with an attached barn when isSameFacility is $isSameFacility',
    async ({ isSameFacility, expectedHeadCount }) => {
      const { producer, owner, wantedPost, facility, conversation, readPost } =
        await setUpLinkedThread();
      await advanceDeal(owner, conversation, 'under_contract');
      const { id } = isSameFacility
        ? facility
        : await createFacility(owner, { capacityHead: 1200 });
      const ownThread = await startConversation(owner, 'wanted', wantedPost, { facilityId: id });

      await advanceDeal(producer, ownThread, 'under_contract');

      expect((await readPost()).contractedHeadCount).toBe(expectedHeadCount);
    },
  );

  it('keeps the contracted capacity when the facility is edited later', async () => {
    const { owner, facility, conversation, readPost } = await setUpLinkedThread();
    await advanceDeal(owner, conversation, 'under_contract');

    await owner.patch(`/facilities/${facility.id}`, { capacityHead: 100 }).expect(200);

    expect((await readPost()).contractedHeadCount).toBe(2400);
  });

  it('keeps a linked deal when the post is deleted', async () => {
    const { producer, owner, wantedPost, conversation } = await setUpLinkedThread();
    await advanceDeal(owner, conversation, 'under_contract');

    await producer.delete(`/wanted-posts/${wantedPost.id}`).expect(204);

    const expected = { dealStatus: 'under_contract', readOnlyReason: null };
    expect(await getConversation(producer, conversation)).toMatchObject(expected);
  });

  it("returns 404 for a link to another user's post", async () => {
    const { server, wantedPost, facility } = await setUpLinkedThread();

    const link = { wantedPostId: wantedPost.id };
    const response = await requestConversation(createUser(server), 'facility', facility, link);

    expect(response).toBeApiError(404, 'not_found');
  });

  it('lets the producer open a hidden barn that was attached', async () => {
    const { producer, owner, wantedPost } = await setUpLinkedThread();
    const { id } = await createFacility(owner, { hidden: true });

    const thread = await startConversation(owner, 'wanted', wantedPost, { facilityId: id });

    expect((await getConversation(producer, thread)).attachedFacility.id).toBe(id);
    expect((await producer.get(`/facilities/${id}`)).status).toBe(200);
  });
});
