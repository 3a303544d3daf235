import { ApiError } from '../errors.js';
import { markNeedsNextOpenDate } from '../facilities/queries.js';
import { findListing } from '../listings/queries.js';
import { syncListingStatus } from '../listings/status.js';
import { incrementClosedDealCount } from '../profiles/queries.js';
import { getParticipantIds, getWritableConversation, isContractTaken } from './access.js';
import { listNextDealStatuses } from './deal-transitions.js';
import { emitToParticipants } from './events.js';
import { appendMessage } from './messages.js';
import { listHeldDealStatuses, updateConversation } from './queries.js';

const MESSAGE_TEXT_BY_STATUS = {
  reserved: 'Marked this Reserved',
  under_contract: 'Marked this Under Contract',
  closed: 'Marked this Closed',
  cancelled: 'Marked this Cancelled',
};

function recordClosedDeal(database, conversation) {
  for (const userId of getParticipantIds(conversation)) incrementClosedDealCount(database, userId);
  if (conversation.facilityId) markNeedsNextOpenDate(database, conversation.facilityId);
}

function syncConversationListing(database, { listingType, listingId, dealStatus }) {
  const listing = findListing(database, listingType, listingId);
  const hasClosedLastContract =
    listingType === 'wanted' &&
    dealStatus === 'closed' &&
    !listHeldDealStatuses(database, listingId).includes('under_contract');
  const manualStatus = hasClosedLastContract ? 'closed' : listing.manualStatus;
  syncListingStatus(database, listingType, { ...listing, manualStatus });
}

/** The capacity that a contract places, kept so that later edits to the barn do not change it. */
export function getContractedHeadCount(database, { dealStatus, facilityId, contractedHeadCount }) {
  if (dealStatus !== 'under_contract' || !facilityId) return contractedHeadCount;
  return contractedHeadCount ?? findListing(database, 'facility', facilityId).capacityHead;
}

/** Stores a transition with its listing status and message. Runs inside the caller's transaction. */
export function applyDealStatus(context, current, actorId, dealStatus) {
  const { database } = context;
  const conversation = {
    ...current,
    dealStatus,
    hasReservation: dealStatus === 'reserved' && actorId === current.authorId,
  };
  conversation.contractedHeadCount = getContractedHeadCount(database, conversation);
  updateConversation(database, conversation);
  syncConversationListing(database, conversation);
  if (dealStatus === 'closed') recordClosedDeal(database, conversation);

  const text = MESSAGE_TEXT_BY_STATUS[dealStatus];
  appendMessage(context, conversation, { senderId: actorId, kind: 'status', text, dealStatus });
  emitToParticipants(context, conversation, 'status:change');
}

export function setDealStatus(context, user, conversationId, { status, expectedStatus }) {
  const { database } = context;
  database.transaction(() => {
    const conversation = getWritableConversation(database, user, conversationId);
    const { dealStatus, listingId } = conversation;
    if (dealStatus !== expectedStatus) {
      const message = `expectedStatus (${expectedStatus}) differs from dealStatus (${dealStatus})`;
      throw new ApiError('stale_deal_status', message);
    }
    if (!listNextDealStatuses(conversation, user.id).includes(status)) {
      const message = `This participant cannot change dealStatus from ${dealStatus} to ${status}`;
      throw new ApiError('invalid_transition', message);
    }
    if (status === 'under_contract' && isContractTaken(database, conversation)) {
      const message = `facility (${listingId}) is under contract in another conversation`;
      throw new ApiError('listing_under_contract', message);
    }
    applyDealStatus(context, conversation, user.id, status);
  });
}
