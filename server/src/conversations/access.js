import { ApiError, createNotFoundError } from '../errors.js';
import { findConversation, listHeldDealStatuses } from './queries.js';

export function getParticipantIds(conversation) {
  return [conversation.initiatorId, conversation.authorId];
}

export function getOwnConversation(database, user, id) {
  const conversation = findConversation(database, id);
  if (!conversation || !getParticipantIds(conversation).includes(user.id)) {
    throw createNotFoundError('conversation', id);
  }
  return conversation;
}

export function getWritableConversation(database, user, id) {
  const conversation = getOwnConversation(database, user, id);
  if (conversation.readOnlyReason) {
    const message = `conversation (${id}) is read-only (${conversation.readOnlyReason})`;
    throw new ApiError('conversation_read_only', message);
  }
  return conversation;
}

/** A facility takes one contract at a time; a Wanted post can fill several barns. */
export function isContractTaken(database, { listingType, listingId }) {
  return (
    listingType === 'facility' &&
    listHeldDealStatuses(database, listingId).includes('under_contract')
  );
}
