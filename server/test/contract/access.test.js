import { describe, expect, it } from 'vitest';
import { findUser, updateUser } from '../../src/profiles/queries.js';
import { createUserWithoutProfile } from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';
import { callOperation, OPERATIONS } from './operations.js';
import { createScenario } from './scenario.js';
import { buildValidInput } from './valid-inputs.js';

/** What each kind of account with a profile changes in a verified account with both roles. */
const COLUMNS_BY_KIND = {
  pending: { verification: 'pending', isModerator: true },
  rejected: { verification: 'rejected', isModerator: true },
  suspended: { verification: 'rejected', verificationBeforeSuspension: 'verified' },
  producer: { roles: ['producer'] },
  owner: { roles: ['owner'] },
  moderator: { isModerator: true },
};

// The outcomes for every kind of account: 'ok' or an error code.
const EVERYONE = {
  signedOut: 'ok',
  noProfile: 'ok',
  pending: 'ok',
  rejected: 'ok',
  suspended: 'ok',
  producer: 'ok',
  owner: 'ok',
  moderator: 'ok',
};
const SIGNED_IN = { ...EVERYONE, signedOut: 'unauthenticated' };
const MEMBER = {
  ...SIGNED_IN,
  noProfile: 'verification_required',
  rejected: 'verification_required',
  suspended: 'verification_required',
};
const VERIFIED = { ...MEMBER, pending: 'verification_required' };
const PRODUCER = { ...VERIFIED, owner: 'forbidden' };
const OWNER = { ...VERIFIED, producer: 'forbidden' };
const MODERATOR = { ...VERIFIED, producer: 'forbidden', owner: 'forbidden' };
const WITHOUT_PROFILE = {
  ...Object.fromEntries(Object.keys(COLUMNS_BY_KIND).map((kind) => [kind, 'profile_exists'])),
  signedOut: 'unauthenticated',
  noProfile: 'ok',
};

/** The outcomes of the calls in valid-inputs.js. */
const ACCESS_TABLE = {
  getHealth: EVERYONE,
  requestSignInCode: EVERYONE,
  createSession: EVERYONE,
  refreshSession: EVERYONE,
  deleteSession: SIGNED_IN,
  getProfile: { ...SIGNED_IN, noProfile: 'not_found' },
  createProfile: WITHOUT_PROFILE,
  updateProfile: { ...SIGNED_IN, noProfile: 'not_found', suspended: 'account_suspended' },
  deleteProfile: SIGNED_IN,
  getUnreadCounts: MEMBER,
  getZipCode: SIGNED_IN,
  getNearestZipCode: SIGNED_IN,

  listOwnFacilities: MEMBER,
  createFacility: OWNER,
  getFacility: PRODUCER,
  updateFacility: VERIFIED,
  deleteFacility: VERIFIED,
  confirmFacility: VERIFIED,
  getListingSummary: MEMBER,
  listOwnWantedPosts: MEMBER,
  createWantedPost: PRODUCER,
  getWantedPost: OWNER,
  updateWantedPost: VERIFIED,
  deleteWantedPost: VERIFIED,
  confirmWantedPost: VERIFIED,

  findMatches: PRODUCER,
  listNearbyFacilities: PRODUCER,
  listNearbyWantedPosts: OWNER,
  listWantedFits: OWNER,
  listFacilityFits: OWNER,
  getWantedFitCounts: OWNER,
  listMapPins: { ...MEMBER, owner: 'forbidden' },
  listSavedSearches: VERIFIED,
  createSavedSearch: PRODUCER,
  deleteSavedSearch: VERIFIED,
  listAlerts: VERIFIED,
  markAlertsRead: VERIFIED,

  listConversations: MEMBER,
  startConversation: OWNER,
  getConversation: MEMBER,
  listMessages: MEMBER,
  shareIdentity: VERIFIED,
  setDealStatus: VERIFIED,
  'message:send': VERIFIED,
  read: MEMBER,
  listBlockedMembers: MEMBER,
  blockMember: VERIFIED,
  unblockMember: VERIFIED,

  uploadPhoto: VERIFIED,
  getPhoto: VERIFIED,
  listClassifieds: VERIFIED,
  createClassified: VERIFIED,
  getClassified: VERIFIED,
  updateClassified: VERIFIED,
  deleteClassified: VERIFIED,
  createPriceReport: VERIFIED,
  getPriceSummary: MEMBER,

  createFlag: VERIFIED,
  listReviewUsers: MODERATOR,
  setVerification: MODERATOR,
  suspendUser: MODERATOR,
  liftSuspension: MODERATOR,
  listFlaggedContent: MODERATOR,
  resolveFlag: MODERATOR,
};

function createCaller({ server, actor }, kind) {
  if (kind === 'signedOut') return server;
  if (kind === 'noProfile') return createUserWithoutProfile(server);
  const { database } = server.context;
  const columns = { isModerator: false, ...COLUMNS_BY_KIND[kind] };
  updateUser(database, { ...findUser(database, actor.id), ...columns });
  return actor;
}

describe('access', () => {
  it('has a row for every operation and socket event', () => {
    const operationNames = OPERATIONS.map(({ name }) => name);

    expect(Object.keys(ACCESS_TABLE).sort()).toEqual(operationNames.sort());
  });

  it.each(OPERATIONS)('answers each kind of account as its row says: $name', async (operation) => {
    const server = await startTestServer();

    const outcomes = {};
    for (const kind of Object.keys(EVERYONE)) {
      const scenario = createScenario(server);
      const input = await buildValidInput(operation, scenario);
      const { error } = await callOperation(server, createCaller(scenario, kind), operation, input);
      outcomes[kind] = error?.code ?? 'ok';
    }

    expect(outcomes).toEqual(ACCESS_TABLE[operation.name]);
  });
});
