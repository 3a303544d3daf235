import { isVerified } from '../auth/access.js';
import { serializeOwnFacility, serializePublicFacility } from '../facilities/serializers.js';
import { LISTING_TYPES } from '../listings/listing-types.js';
import { findListing } from '../listings/queries.js';
import { formatPseudonym, serializeIdentity, serializeMember } from '../profiles/serializers.js';
import { getParticipantIds, isContractTaken } from './access.js';
import { listNextDealStatuses } from './deal-transitions.js';
import { findMessageBySequence } from './message-queries.js';
import { listParticipants } from './participant-queries.js';

const REMOVED_MESSAGE_TEXT = 'Removed by a moderator';

export function serializeMessage(message) {
  return {
    id: message.id,
    conversationId: message.conversationId,
    sequence: message.sequence,
    clientId: message.clientId,
    senderId: message.senderId,
    senderPseudonym: formatPseudonym(message.senderPseudonym),
    kind: message.kind,
    text: message.isRemoved ? REMOVED_MESSAGE_TEXT : message.text,
    dealStatus: message.dealStatus,
    isRemoved: message.isRemoved,
    sentAt: message.sentAt,
  };
}

function serializeListingSummary(database, { listingType, listingId, finalListingSummary }) {
  if (finalListingSummary) return { ...finalListingSummary, isDeleted: true };
  const listing = findListing(database, listingType, listingId);
  return { ...LISTING_TYPES[listingType].summarize(listing), isDeleted: false };
}

/** Each side sees its own barn or post. An attached barn is also shown to the producer. */
function serializeLinks(context, conversation, viewerId) {
  const { listingType, facilityId, wantedPostId, authorId, initiatorId } = conversation;
  const producerId = listingType === 'wanted' ? authorId : initiatorId;
  const isAttached = listingType === 'wanted';
  const facility =
    facilityId && (isAttached || viewerId !== producerId)
      ? findListing(context.database, 'facility', facilityId)
      : undefined;

  const links = {};
  if (wantedPostId && viewerId === producerId) links.wantedPostId = wantedPostId;
  if (facility?.authorId === viewerId) links.ownFacility = serializeOwnFacility(context, facility);
  if (facility && isAttached && !facility.isRemoved) {
    links.attachedFacility = serializePublicFacility(facility, viewerId);
  }
  return links;
}

function listAllowedDealStatuses(database, conversation, viewer) {
  if (!isVerified(viewer)) return [];
  return listNextDealStatuses(conversation, viewer.id).filter(
    (status) => status !== 'under_contract' || !isContractTaken(database, conversation),
  );
}

export function serializeConversation(context, conversation, viewerId) {
  const { database } = context;
  const participants = listParticipants(database, conversation.id);
  const viewer = participants.find(({ id }) => id === viewerId);
  const other = participants.find(({ id }) => id !== viewerId);
  const mapByUserId = (field) => ({ [viewer.id]: viewer[field], [other.id]: other[field] });
  const lastMessage = findMessageBySequence(database, conversation.id, conversation.lastSequence);

  return {
    id: conversation.id,
    listingType: conversation.listingType,
    listingId: conversation.listingId,
    listing: serializeListingSummary(database, conversation),
    participantIds: getParticipantIds(conversation),
    initiatorId: conversation.initiatorId,
    isAuthor: conversation.authorId === viewerId,
    identityShared: mapByUserId('identityShared'),
    otherMember: serializeMember(other),
    // A changed name stays off the card until a moderator has verified it.
    otherIdentity: other.identityShared && isVerified(other) ? serializeIdentity(other) : null,
    dealStatus: conversation.dealStatus,
    hasReservation: conversation.hasReservation,
    allowedDealStatuses: listAllowedDealStatuses(database, conversation, viewer),
    readOnlyReason: conversation.readOnlyReason,
    lastMessage: lastMessage ? serializeMessage(lastMessage) : null,
    lastMessageAt: viewer.lastMessageAt,
    unread: mapByUserId('unreadCount'),
    lastReadSequence: mapByUserId('lastReadSequence'),
    ...serializeLinks(context, conversation, viewerId),
  };
}
