import { seedMember } from '../../dev/seed/members.js';
import { createSession } from '../../src/auth/sessions.js';
import { createApiClient } from './api-client.js';

let userCount = 0;

/** Starts a new session, as a user needs after the clock passes their access token's expiry. */
export function signInUser(server, user) {
  const tokens = createSession(server.context, user.email);
  return { ...user, ...tokens, ...createApiClient(server.origin, tokens.accessToken) };
}

/** Returns the user's record and tokens, with `get`, `post` and so on as that user. */
export function createUser(server, { verification, isModerator, email, ...profile } = {}) {
  userCount += 1;
  const user = seedMember(server.context, {
    email: email ?? `user${userCount}@example.com`,
    verification,
    isModerator,
    profile: {
      pseudonym: `Pseudonym ${userCount}`,
      realName: `Sample Person ${userCount}`,
      company: `Example Company ${userCount}`,
      homeZip: '50010',
      roles: ['producer', 'owner'],
      ...profile,
    },
  });
  return signInUser(server, user);
}

export function buildFacilityFields(overrides) {
  return {
    label: 'North barn',
    zip: '50010',
    capacityHead: 2400,
    barnType: 'finisher',
    availableFrom: '2030-04-01',
    ...overrides,
  };
}

export function buildWantedPostFields(overrides) {
  return {
    headCount: 2400,
    entryWeightLb: 50,
    targetWeightLb: 280,
    startDate: '2030-04-08',
    durationWeeks: 17,
    zip: '50010',
    radiusMiles: 50,
    ...overrides,
  };
}

export async function createFacility(owner, overrides) {
  return (await owner.post('/facilities', buildFacilityFields(overrides)).expect(201)).body;
}

export async function createWantedPost(producer, overrides) {
  return (await producer.post('/wanted-posts', buildWantedPostFields(overrides)).expect(201)).body;
}

export function createModerator(server) {
  return createUser(server, { isModerator: true });
}

/** A signed-in account that has not been through onboarding. */
export function createUserWithoutProfile(server, email = 'newcomer@example.com') {
  const user = signInUser(server, { email });
  return { ...user, id: user.userId };
}

export function buildProfileFields(overrides) {
  return {
    pseudonym: 'Prairie Finisher',
    realName: 'Sample Newcomer',
    company: 'Example Acres',
    homeZip: '50010',
    roles: ['producer'],
    ...overrides,
  };
}

export function buildSavedSearchFields(overrides) {
  return { zip: '50010', radiusMiles: 50, headCount: 2400, tolerancePercent: 10, ...overrides };
}

export async function createSavedSearch(producer, overrides) {
  const fields = buildSavedSearchFields(overrides);
  return (await producer.post('/saved-searches', fields).expect(201)).body;
}

export async function createFlag(reporter, targetType, target, reason = 'Spam') {
  const fields = { targetType, targetId: target.id, reason };
  return (await reporter.post('/flags', fields).expect(201)).body;
}

export async function suspendUser(moderator, user) {
  await moderator.put(`/moderation/users/${user.id}/suspension`, { reason: 'Abuse' }).expect(204);
}
