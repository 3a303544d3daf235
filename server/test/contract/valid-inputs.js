import { randomUUID } from 'node:crypto';
import { sendSignInCode } from '../../src/auth/sign-in-codes.js';
import {
  buildProfileFields,
  buildSavedSearchFields,
  buildWantedPostFields,
} from '../support/factories.js';
import { buildClassifiedFields, buildPriceReportFields } from '../support/market-factories.js';
import {
  buildMarkedFacilityFields,
  createJpeg,
  createPhotoFileName,
  MESSAGE_TEXT,
  PARTIES,
} from './scenario.js';

const AMES_VIEWPORT = { west: -94, south: 41.8, east: -93.2, north: 42.3, zoom: 14 };

const withId = (id, body) => ({ path: { id }, body });

async function buildSessionInput({ server, actor: { email } }) {
  await sendSignInCode(server.context, email);
  return { body: { email, code: server.mailbox.getLatestCode(email) } };
}

/** How a scenario's actor calls each operation that takes input. Reads target the counterpart. */
const INPUT_BUILDERS = {
  requestSignInCode: ({ actor }) => ({ body: { email: actor.email } }),
  createSession: buildSessionInput,
  refreshSession: ({ actor }) => ({ body: { refreshToken: actor.refreshToken } }),
  createProfile: () => ({ body: buildProfileFields({ pseudonym: randomUUID() }) }),
  updateProfile: () => ({ body: { pseudonym: randomUUID() } }),
  getZipCode: () => ({ path: { zip: PARTIES.actor.homeZip } }),
  getNearestZipCode: () => ({ query: { lat: 43.08, lng: -96.18 } }),

  createFacility: () => ({ body: buildMarkedFacilityFields('actor') }),
  getFacility: ({ other }) => withId(other.smallFacilityId),
  updateFacility: ({ own }) => withId(own.facilityId, { capacityHead: 2500 }),
  deleteFacility: ({ own }) => withId(own.facilityId),
  confirmFacility: ({ own }) => withId(own.facilityId),
  createWantedPost: () => ({ body: buildWantedPostFields({ zip: PARTIES.actor.zip }) }),
  getWantedPost: ({ other }) => withId(other.wantedPostId),
  updateWantedPost: ({ own }) => withId(own.wantedPostId, { headCount: 2500 }),
  deleteWantedPost: ({ own }) => withId(own.wantedPostId),
  confirmWantedPost: ({ own }) => withId(own.wantedPostId),

  findMatches: () => ({ query: { zip: PARTIES.actor.homeZip, headCount: 2400 } }),
  listWantedFits: ({ own }) => withId(own.facilityId),
  listFacilityFits: ({ other }) => withId(other.wantedPostId),
  listMapPins: () => ({ query: AMES_VIEWPORT }),
  createSavedSearch: () => ({ body: buildSavedSearchFields({ headCount: 1200 }) }),
  deleteSavedSearch: ({ savedSearchId }) => withId(savedSearchId),
  markAlertsRead: ({ server }) => ({ body: { createdUntil: server.clock.now() } }),

  startConversation: ({ own, other }) => ({
    body: {
      listingType: 'wanted',
      listingId: other.wantedPostId,
      shareIdentity: true,
      facilityId: own.facilityId,
    },
  }),
  getConversation: ({ conversationId }) => withId(conversationId),
  listMessages: ({ conversationId }) => withId(conversationId),
  shareIdentity: ({ conversationId }) => withId(conversationId),
  setDealStatus: ({ conversationId }) =>
    withId(conversationId, { status: 'reserved', expectedStatus: 'open' }),
  'message:send': ({ conversationId }) => ({
    body: { conversationId, clientId: randomUUID(), text: MESSAGE_TEXT },
  }),
  read: ({ conversationId }) => ({ body: { conversationId } }),
  blockMember: ({ counterpart }) => withId(counterpart.id),
  unblockMember: ({ applicant }) => withId(applicant.id),

  uploadPhoto: async () => ({ photo: await createJpeg() }),
  getPhoto: async (scenario) => ({ path: { fileName: await createPhotoFileName(scenario) } }),
  createClassified: () => ({ body: buildClassifiedFields({ zip: PARTIES.actor.zip }) }),
  getClassified: ({ other }) => withId(other.classifiedId),
  updateClassified: ({ own }) => withId(own.classifiedId, { priceCents: 100 }),
  deleteClassified: ({ own }) => withId(own.classifiedId),
  createPriceReport: () => ({ body: buildPriceReportFields() }),
  getPriceSummary: () => ({ query: { state: 'IA', category: 'feeder_pig' } }),

  createFlag: ({ messageId }) => ({
    body: { targetType: 'message', targetId: messageId, reason: 'Spam' },
  }),
  setVerification: ({ applicant }) => withId(applicant.id, { verification: 'verified' }),
  suspendUser: ({ counterpart }) => withId(counterpart.id, { reason: 'Abuse' }),
  liftSuspension: ({ counterpart }) => withId(counterpart.id),
  resolveFlag: ({ flagId }) => withId(flagId, { resolution: 'removed' }),
};

export async function buildValidInput(operation, scenario) {
  return INPUT_BUILDERS[operation.name]?.(scenario) ?? {};
}
