/** Every change of deal status that a participant can make. `author` is the listing's author. */
const DEAL_TRANSITIONS = [
  { from: 'open', to: 'reserved', actor: 'either' },
  // Confirms the other party's reservation, which until then leaves the listing in search.
  { from: 'reserved', to: 'reserved', actor: 'author', onlyWithoutReservation: true },
  { from: 'open', to: 'under_contract', actor: 'author' },
  { from: 'reserved', to: 'under_contract', actor: 'author' },
  { from: 'under_contract', to: 'closed', actor: 'either' },
  { from: 'open', to: 'cancelled', actor: 'either' },
  { from: 'reserved', to: 'cancelled', actor: 'either' },
  { from: 'under_contract', to: 'cancelled', actor: 'either' },
];

export function hasDeal(conversation) {
  return conversation.listingType !== 'classified';
}

export function listNextDealStatuses(conversation, userId) {
  if (!hasDeal(conversation) || conversation.readOnlyReason) return [];
  return DEAL_TRANSITIONS.filter(
    ({ from, actor, onlyWithoutReservation }) =>
      from === conversation.dealStatus &&
      (actor === 'either' || userId === conversation.authorId) &&
      !(onlyWithoutReservation && conversation.hasReservation),
  ).map(({ to }) => to);
}
