import { describe, expect, it } from 'vitest';
import { advanceDeal, getConversation, setUpFacilityThread } from '../support/conversations.js';
import {
  buildFacilityFields,
  createModerator,
  createUser,
  createUserWithoutProfile,
  suspendUser,
} from '../support/factories.js';
import { connectSocket } from '../support/socket-client.js';
import { startTestServer } from '../support/test-server.js';

const REJECTION = { verification: 'rejected', reason: 'Use your full name' };

async function setUpApplicant(verification = 'pending') {
  const server = await startTestServer();
  const moderator = createModerator(server);
  const user = createUser(server, { verification });
  const decide = (decision) => moderator.put(`/moderation/users/${user.id}/verification`, decision);
  return { server, moderator, user, decide };
}

describe('the review queue', () => {
  it("lists applicants' identities, longest waiting first", async () => {
    const { server, moderator, user } = await setUpApplicant();
    server.clock.advance(1);
    const laterUser = createUser(server, { verification: 'pending' });
    createUserWithoutProfile(server);

    const { items } = await moderator.read('/moderation/users');

    expect(items).toMatchObject([{ realName: user.realName }, { realName: laterUser.realName }]);
  });

  it('lets an approved account post with its existing token', async () => {
    const { user, decide } = await setUpApplicant();

    await decide({ verification: 'verified' }).expect(200);

    expect((await user.post('/facilities', buildFacilityFields())).status).toBe(201);
  });

  it('shows a rejected account the reason', async () => {
    const { user, decide } = await setUpApplicant();

    await decide(REJECTION).expect(200);

    const expected = { verification: 'rejected', rejectionReason: REJECTION.reason };
    expect(await user.read('/profile')).toMatchObject(expected);
  });

  it.each([
    [{ realName: 'Sample Full Name' }, 'pending'],
    [{ pushToken: 'device-token' }, 'rejected'],
  ])('leaves a rejected account that sends %j %s', async (changes, expectedVerification) => {
    const { user, decide } = await setUpApplicant();
    await decide(REJECTION).expect(200);

    const { body } = await user.patch('/profile', changes);

    expect(body.verification).toBe(expectedVerification);
  });

  it('refuses to approve a name that changed after the moderator read it', async () => {
    const { server, user, decide } = await setUpApplicant();
    server.clock.advance(1);
    await user.patch('/profile', { realName: 'Sample Impostor' }).expect(200);

    const response = await decide({ verification: 'verified', expectedAppliedAt: user.appliedAt });

    expect(response).toBeApiError(409, 'application_changed');
  });
});

describe('suspension', () => {
  it("cancels the member's deals and releases the other side's facility", async () => {
    const { server, owner, producer, facility, conversation } = await setUpFacilityThread();
    await advanceDeal(owner, conversation, 'under_contract');

    await suspendUser(createModerator(server), producer);

    expect((await getConversation(owner, conversation)).dealStatus).toBe('cancelled');
    expect((await owner.read(`/facilities/${facility.id}`)).status).toBe('available');
  });

  it("hides the member's listings", async () => {
    const { server, owner, facility } = await setUpFacilityThread();

    await suspendUser(createModerator(server), owner);

    expect((await createUser(server).get(`/facilities/${facility.id}`)).status).toBe(404);
  });

  it("disconnects the member's socket", async () => {
    const { server, moderator, user } = await setUpApplicant('verified');
    const client = await connectSocket(server, user);

    await suspendUser(moderator, user);

    expect(await client.disconnection).toBe('io server disconnect');
  });

  it('refuses a resubmission', async () => {
    const { moderator, user } = await setUpApplicant('verified');
    await suspendUser(moderator, user);

    const response = await user.patch('/profile', { realName: 'Sample Renamed' });

    expect(response).toBeApiError(409, 'account_suspended');
  });

  it('lists the member in the suspended queue', async () => {
    const { moderator, user } = await setUpApplicant('verified');

    await suspendUser(moderator, user);

    const { items } = await moderator.read('/moderation/users', { queue: 'suspended' });
    expect(items).toMatchObject([{ id: user.id, verification: 'rejected', isSuspended: true }]);
  });

  it.each(['verified', 'pending'])('returns to %s when it is lifted', async (verification) => {
    const { moderator, user } = await setUpApplicant(verification);
    await suspendUser(moderator, user);
    await suspendUser(moderator, user);

    await moderator.delete(`/moderation/users/${user.id}/suspension`).expect(204);

    expect(await user.read('/profile')).toMatchObject({ verification, isSuspended: false });
  });
});
