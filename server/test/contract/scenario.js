import { randomUUID } from 'node:crypto';
import { saveSearch } from '../../src/alerts/saved-searches.js';
import { blockMember } from '../../src/blocks/service.js';
import { createClassified } from '../../src/classifieds/service.js';
import { sendMessage } from '../../src/conversations/messages.js';
import { startConversation } from '../../src/conversations/service.js';
import { createFacility } from '../../src/facilities/service.js';
import { createFlag } from '../../src/moderation/flags.js';
import { storePhoto } from '../../src/photos/service.js';
import { createWantedPost } from '../../src/wanted-posts/service.js';
import {
  buildFacilityFields,
  buildSavedSearchFields,
  buildWantedPostFields,
  createUser,
} from '../support/factories.js';
import { buildClassifiedFields, createImage } from '../support/market-factories.js';

/** Each party's private values carry its name, and its ZIP codes and phone are its own. */
export const PARTIES = {
  actor: { homeZip: '50124', zip: '50014', phone: '(515) 555-0111' },
  counterpart: { homeZip: '50201', zip: '50105', phone: '(515) 555-0122' },
  applicant: { homeZip: '50248', zip: '50046', phone: '(515) 555-0133' },
};
export const MESSAGE_TEXT = 'marker-message-text';

export const getMarker = (party, field) => `marker-${party}-${field}`;

function createMarkedUser(server, party, standing) {
  const { homeZip, phone } = PARTIES[party];
  return createUser(server, {
    email: `${getMarker(party, 'email')}-${randomUUID()}@example.com`,
    realName: getMarker(party, 'name'),
    company: getMarker(party, 'company'),
    pushToken: `${getMarker(party, 'push-token')}-${randomUUID()}`,
    homeZip,
    phone,
    ...standing,
  });
}

export function buildMarkedFacilityFields(party, overrides) {
  return buildFacilityFields({
    label: getMarker(party, 'label'),
    streetPrivate: getMarker(party, 'street'),
    zip: PARTIES[party].zip,
    ...overrides,
  });
}

/** Calls the services directly, because hundreds of scenarios over HTTP would take minutes. */
function createListings(context, user, party) {
  const { zip } = PARTIES[party];
  const createBarn = (capacityHead) =>
    createFacility(context, user, buildMarkedFacilityFields(party, { capacityHead }));
  return {
    facilityId: createBarn(2400),
    smallFacilityId: createBarn(1200),
    wantedPostId: createWantedPost(context, user, buildWantedPostFields({ zip })),
    classifiedId: createClassified(context, user, buildClassifiedFields({ zip })),
  };
}

/**
 * Adds the records with which `actor`, a verified moderator in both roles, can succeed in every
 * operation. Only `actor` has shared an identity, with `counterpart`.
 */
export function createScenario(server) {
  const { context } = server;
  const actor = createMarkedUser(server, 'actor', { isModerator: true });
  const counterpart = createMarkedUser(server, 'counterpart');
  const applicant = createMarkedUser(server, 'applicant', { verification: 'pending' });
  const savedSearch = saveSearch(context, actor, buildSavedSearchFields());
  const own = createListings(context, actor, 'actor');
  const other = createListings(context, counterpart, 'counterpart');
  blockMember(context, actor, applicant.id);

  const conversationId = startConversation(context, actor, {
    listingType: 'facility',
    listingId: other.facilityId,
    shareIdentity: true,
    wantedPostId: own.wantedPostId,
  });
  const message = sendMessage(context, counterpart, {
    conversationId,
    clientId: randomUUID(),
    text: MESSAGE_TEXT,
  });
  const [flag] = [
    ['facility', other.facilityId],
    ['wanted', other.wantedPostId],
    ['classified', other.classifiedId],
    ['message', message.id],
  ].map(([targetType, targetId]) =>
    createFlag(context, actor, { targetType, targetId, reason: 'Spam' }),
  );

  return {
    server,
    actor,
    counterpart,
    applicant,
    own,
    other,
    conversationId,
    messageId: message.id,
    savedSearchId: savedSearch.id,
    flagId: flag.id,
  };
}

export function createJpeg() {
  return createImage().jpeg().toBuffer();
}

export async function createPhotoFileName({ server, counterpart }) {
  return `${await storePhoto(server.context, counterpart, await createJpeg())}.jpg`;
}
