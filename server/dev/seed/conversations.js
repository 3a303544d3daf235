import { randomUUID } from 'node:crypto';
import { getOwnConversation } from '../../src/conversations/access.js';
import { setDealStatus } from '../../src/conversations/deals.js';
import { markConversationRead, sendMessage } from '../../src/conversations/messages.js';
import { shareIdentity, startConversation } from '../../src/conversations/service.js';
import { createFlag } from '../../src/moderation/flags.js';
import { rewindContext } from './timeline.js';

const STEP_INTERVAL_DAYS = 0.04;

function playStep(context, conversationId, { user, text, status, sharesIdentity }) {
  markConversationRead(context, user, { conversationId });
  if (sharesIdentity) return shareIdentity(context, user, conversationId);
  if (text) return sendMessage(context, user, { conversationId, clientId: randomUUID(), text });
  const { dealStatus } = getOwnConversation(context.database, user, conversationId);
  return setDealStatus(context, user, conversationId, { status, expectedStatus: dealStatus });
}

/** The first step's user starts the thread. Returns the last step's result. */
function playConversation(context, ageDays, request, steps) {
  const formalRequest = { listingType: 'facility', shareIdentity: true, ...request };
  const id = startConversation(rewindContext(context, ageDays), steps[0].user, formalRequest);
  return steps
    .map((step, index) => {
      const stepContext = rewindContext(context, ageDays - STEP_INTERVAL_DAYS * (index + 1));
      return playStep(stepContext, id, step);
    })
    .at(-1);
}

export function seedConversations(context, { producer, owner, both }, listingIds, members) {
  const { nurseryId, finisherId, smallBarnId, wantedPostId } = listingIds;

  playConversation(context, 12, { listingId: nurseryId }, [
    { user: both, text: 'Could you take 1,200 weaned pigs next week?' },
    { user: owner, text: 'Yes. The rooms are washed and the heat mats are in.' },
    { user: owner, sharesIdentity: true },
    { user: owner, status: 'under_contract' },
  ]);
  playConversation(context, 4, { listingId: smallBarnId, wantedPostId }, [
    { user: producer, text: 'Looking at your finisher for part of a 4,800-head group.' },
    { user: both, text: 'It will be ready. I can do chores too.' },
    { user: both, status: 'under_contract' },
  ]);
  playConversation(context, 1.1, { listingId: finisherId, wantedPostId }, [
    {
      user: producer,
      text: 'I have 2,400 feeders coming, about 50 lb. Is the barn washed by then?',
    },
    { user: owner, text: 'Last load goes out ten days before. Washed and dry by the first.' },
    { user: owner, sharesIdentity: true },
    { user: producer, status: 'reserved' },
    { user: producer, text: "Great. I'll send the contract tonight." },
  ]);
  playConversation(context, 0.3, { listingType: 'wanted', listingId: wantedPostId }, [
    { user: members[0], text: 'I have a tunnel barn opening up that could take half of these.' },
  ]);

  const spamMessage = playConversation(context, 2, { listingId: finisherId }, [
    { user: members[1], text: 'Best prices on crop insurance! Reply today for a free quote.' },
  ]);
  const flag = { targetType: 'message', targetId: spamMessage.id, reason: 'Spam or advertising' };
  createFlag(rewindContext(context, 1), owner, flag);
}
