import { LABELS } from './labels';

const LISTING_NOUNS = { facility: 'barn', wanted: 'post' };

const CONTRACT_CONSEQUENCES = {
  facility: 'The barn leaves search, and no other chat can put it under contract.',
  wanted: 'The post leaves search. You can still contract more barns from its other chats.',
};

const CLOSING_CONSEQUENCES = {
  facility: 'The barn goes back on the market unless something else holds it.',
  wanted: 'The post closes when its last contract does.',
};

function isHoldingListing({ dealStatus, hasReservation }) {
  return hasReservation || dealStatus === 'under_contract';
}

function describeReservation({ listingType, isAuthor, dealStatus, otherMember }) {
  const noun = LISTING_NOUNS[listingType];
  const isConfirmation = dealStatus === 'reserved';

  return {
    icon: 'bookmark-outline',
    label: isConfirmation ? 'Confirm reservation' : 'Mark Reserved',
    question: isConfirmation ? 'Confirm this reservation?' : 'Mark this deal Reserved?',
    consequence: isAuthor
      ? `The ${noun} leaves search until this deal ends.`
      : `The ${noun} stays in search until ${otherMember.pseudonym} confirms.`,
  };
}

function describeCancellation(conversation) {
  const noun = LISTING_NOUNS[conversation.listingType];
  const release = `The ${noun} goes back on the market unless something else holds it.`;

  return {
    icon: 'close-circle-outline',
    label: 'Cancel deal',
    question: 'Cancel this deal?',
    consequence: `This can't be undone. ${isHoldingListing(conversation) ? release : 'You can still send messages.'}`,
    cancelLabel: 'Keep deal',
    destructive: true,
  };
}

const ACTION_DESCRIBERS = {
  reserved: describeReservation,
  under_contract: ({ listingType }) => ({
    icon: 'file-sign',
    label: 'Mark Under Contract',
    question: 'Mark this deal Under Contract?',
    consequence: CONTRACT_CONSEQUENCES[listingType],
  }),
  closed: ({ listingType }) => ({
    icon: 'check-decagram-outline',
    label: 'Mark Closed',
    question: 'Mark this deal Closed?',
    consequence: `This ends the contract and counts as a closed deal for both of you. ${CLOSING_CONSEQUENCES[listingType]}`,
  }),
  cancelled: describeCancellation,
};

/** The label, question and consequence of moving the deal to `status`. */
export function describeDealAction(conversation, status) {
  return ACTION_DESCRIBERS[status](conversation);
}

/** Where an active deal stands, and what it waits for. */
export function describeDealState(conversation) {
  const { listingType, dealStatus, hasReservation, isAuthor } = conversation;
  const noun = LISTING_NOUNS[listingType];

  if (dealStatus === 'under_contract') return 'Close the deal when the contract ends.';
  if (hasReservation && !isAuthor) return 'Confirmed. Next, they mark it Under Contract.';
  if (hasReservation) return `Confirmed. The ${noun} is out of search.`;
  if (isAuthor && !conversation.allowedDealStatuses.includes('under_contract')) {
    return `This ${noun} is under contract in another chat.`;
  }
  if (dealStatus === 'open') return 'Nothing is agreed yet.';
  return `Still in search until ${isAuthor ? 'you' : 'they'} confirm the reservation.`;
}

export function formatStaleDealMessage(currentStatus) {
  return `This deal is already ${LABELS.DealStatus[currentStatus]}, so your change wasn't made.`;
}
