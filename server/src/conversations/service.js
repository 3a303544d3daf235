import { isPairBlocked } from '../blocks/queries.js';
import { createId } from '../crypto.js';
import { ApiError, createValidationError } from '../errors.js';
import { getEditableListing, getPublishedListing } from '../listings/access.js';
import { findListing } from '../listings/queries.js';
import { getParticipantIds, getWritableConversation } from './access.js';
import { hasDeal } from './deal-transitions.js';
import { getContractedHeadCount } from './deals.js';
import { emitToParticipants } from './events.js';
import { appendMessage } from './messages.js';
import { insertParticipant, markIdentityShared } from './participant-queries.js';
import { findActiveConversation, insertConversation, updateConversation } from './queries.js';

const ENDED_LISTING_STATUSES = ['closed', 'sold'];

/** For each link: the type of listing that it names, and the type of thread that can carry it. */
const LINKS = {
  facilityId: { linkedType: 'facility', threadType: 'wanted' },
  wantedPostId: { linkedType: 'wanted', threadType: 'facility' },
};

/** The barn or post that a thread concerns: its listing, or the initiator's own in `request`. */
function resolveLinkId(database, user, request, field) {
  const { linkedType, threadType } = LINKS[field];
  const { listingType, listingId, [field]: linkedId } = request;
  if (linkedId === undefined) return listingType === linkedType ? listingId : null;
  if (listingType !== threadType) {
    throw createValidationError(field, `${field} needs listingType ${threadType}`);
  }
  return getEditableListing(database, user, linkedType, linkedId).id;
}

function getContactableListing(database, user, { listingType, listingId }) {
  if (findListing(database, listingType, listingId)?.authorId === user.id) {
    throw new ApiError('own_listing', `${listingType} (${listingId}) belongs to the caller`);
  }
  const listing = getPublishedListing(database, user, listingType, listingId);
  if (ENDED_LISTING_STATUSES.includes(listing.status)) {
    const message = `${listingType} (${listingId}) is ${listing.status}`;
    throw new ApiError('listing_unavailable', message);
  }
  if (isPairBlocked(database, user.id, listing.authorId)) {
    throw new ApiError('member_blocked', 'A block prevents contact with the author');
  }
  return listing;
}

function createConversation({ database, clock }, user, request, links) {
  const conversation = {
    id: createId(),
    listingType: request.listingType,
    listingId: request.listingId,
    authorId: getContactableListing(database, user, request).authorId,
    initiatorId: user.id,
    ...links,
  };
  insertConversation(database, conversation);
  for (const userId of getParticipantIds(conversation)) {
    const participant = { conversationId: conversation.id, userId, lastMessageAt: clock.now() };
    insertParticipant(database, participant);
  }
  return conversation.id;
}

function addMissingLinks({ database }, current, links) {
  const conversation = {
    ...current,
    facilityId: current.facilityId ?? links.facilityId,
    wantedPostId: current.wantedPostId ?? links.wantedPostId,
  };
  conversation.contractedHeadCount = getContractedHeadCount(database, conversation);
  updateConversation(database, conversation);
  return conversation.id;
}

export function shareIdentity(context, user, conversationId) {
  const { database } = context;
  database.transaction(() => {
    const conversation = getWritableConversation(database, user, conversationId);
    if (!markIdentityShared(database, conversationId, user.id)) return;

    const text = 'Shared their identity';
    appendMessage(context, conversation, { senderId: user.id, kind: 'identity', text });
    emitToParticipants(context, conversation, 'identity:shared');
  });
}

/** Returns the id of the user's active thread on the listing, which it creates if need be. */
export function startConversation(context, user, request) {
  const { database } = context;
  if (hasDeal(request) && !request.shareIdentity) {
    const message = `shareIdentity must be true for listingType ${request.listingType}`;
    throw createValidationError('shareIdentity', message, 'consent_required');
  }

  return database.transaction(() => {
    const links = {
      facilityId: resolveLinkId(database, user, request, 'facilityId'),
      wantedPostId: resolveLinkId(database, user, request, 'wantedPostId'),
    };
    const active = findActiveConversation(database, request, user.id);
    const id = active
      ? addMissingLinks(context, active, links)
      : createConversation(context, user, request, links);
    if (request.shareIdentity) shareIdentity(context, user, id);
    return id;
  });
}
