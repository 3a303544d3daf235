// How threads end when something outside them changes. Each function runs inside the caller's
// transaction.
import { getParticipantIds } from './access.js';
import { hasDeal } from './deal-transitions.js';
import { applyDealStatus } from './deals.js';
import { emitToParticipants } from './events.js';
import { listListingConversations, listUserConversations, updateConversation } from './queries.js';

const hasActiveDeal = (conversation) => conversation.isActive && hasDeal(conversation);

/** Stores `changes`, and cancels the thread's deal in the actor's name if it is active. */
function endConversation(context, current, actorId, changes) {
  const conversation = { ...current, ...changes };
  if (hasActiveDeal(current)) {
    applyDealStatus(context, conversation, actorId, 'cancelled');
  } else {
    updateConversation(context.database, conversation);
    emitToParticipants(context, conversation, 'status:change');
  }
}

function listPairConversations(database, userId, otherUserId) {
  return listUserConversations(database, userId).filter((conversation) =>
    getParticipantIds(conversation).includes(otherUserId),
  );
}

export function endListingConversations(context, listing, { readOnlyReason, summary }) {
  for (const conversation of listListingConversations(context.database, listing.id)) {
    if (conversation.finalListingSummary) continue;
    endConversation(context, conversation, listing.authorId, {
      readOnlyReason,
      finalListingSummary: summary,
    });
  }
}

export function endUserConversations(context, userId) {
  for (const conversation of listUserConversations(context.database, userId)) {
    endConversation(context, conversation, userId, { readOnlyReason: 'account_deleted' });
  }
}

export function cancelUserDeals(context, userId) {
  const conversations = listUserConversations(context.database, userId);
  for (const conversation of conversations.filter(hasActiveDeal)) {
    applyDealStatus(context, conversation, userId, 'cancelled');
  }
}

export function blockPairConversations(context, blockerId, blockedId) {
  for (const conversation of listPairConversations(context.database, blockerId, blockedId)) {
    if (conversation.readOnlyReason) continue;
    endConversation(context, conversation, blockerId, { readOnlyReason: 'blocked' });
  }
}

/** The threads take messages again; their deals stay cancelled. */
export function unblockPairConversations(context, userId, otherUserId) {
  for (const conversation of listPairConversations(context.database, userId, otherUserId)) {
    if (conversation.readOnlyReason !== 'blocked') continue;
    updateConversation(context.database, { ...conversation, readOnlyReason: null });
    emitToParticipants(context, conversation, 'status:change');
  }
}
