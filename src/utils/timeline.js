import { isSameDay } from 'date-fns/isSameDay';
import { formatMessageDay } from './conversationText';
import { toCalendarDate } from './dates';
import { hasOlderMessages } from './messageHistory';

/**
 * One row of a thread. Its fields are primitives or cached objects, so that a memoized row renders
 * again only when one of its own values changes.
 *
 * @typedef {{ key: string, type: string } & Record<string, unknown>} TimelineRow
 */

// A message keeps the key of its outbox entry, so its row stays mounted when it is acknowledged.
const getMessageKey = (senderId, id) => `${senderId}:${id}`;

function createMessageRow(message, { conversation, userId, latestOwnMessage }) {
  const { otherMember, otherIdentity, lastReadSequence } = conversation;
  const key = getMessageKey(message.senderId, message.clientId ?? message.id);
  const isOwn = message.senderId === userId;
  const { pseudonym } = otherMember;

  if (message.kind === 'identity' && !isOwn && otherIdentity) {
    return { key, type: 'identity', pseudonym, identity: otherIdentity };
  }
  if (message.kind !== 'text') return { key, type: 'event', message, isOwn, pseudonym };

  const row = { key, type: 'text', message, isOwn, pseudonym };
  if (message !== latestOwnMessage) return row;
  const isRead = lastReadSequence[otherMember.id] >= message.sequence;
  return { ...row, deliveryStatus: isRead ? 'read' : 'sent' };
}

function createMessageRows(history, conversation, userId) {
  const { messages } = history;
  const latestOwnMessage = messages.findLast(
    ({ senderId, kind }) => senderId === userId && kind === 'text',
  );

  return messages.flatMap((message, index) => {
    const row = createMessageRow(message, { conversation, userId, latestOwnMessage });
    // The list anchors on its first visible row. A separator above the oldest loaded message would
    // move up with the next page, and take the scroll position with it.
    const startsDay =
      index === 0
        ? !hasOlderMessages(history)
        : !isSameDay(messages[index - 1].sentAt, message.sentAt);
    if (!startsDay) return [row];

    const key = `${toCalendarDate(message.sentAt)}:${message.sequence}`;
    return [{ key, type: 'day', label: formatMessageDay(message.sentAt) }, row];
  });
}

/** @returns {TimelineRow[]} Oldest first. */
export function buildTimeline({ conversation, history, unsentMessages, userId }) {
  const { otherMember, attachedFacility, ownFacility, readOnlyReason } = conversation;
  const messageRows = createMessageRows(history, conversation, userId);

  // An entry whose acknowledgement was lost is in the history already.
  const storedKeys = new Set(messageRows.map(({ key }) => key));
  const unsentRows = unsentMessages
    .map((entry) => ({
      key: getMessageKey(userId, entry.clientId),
      type: 'unsent',
      entry,
      canRetry: !readOnlyReason,
    }))
    .filter(({ key }) => !storedKeys.has(key));

  const introRow = {
    key: 'intro',
    type: 'intro',
    member: otherMember,
    isEmpty: messageRows.length + unsentRows.length === 0,
    attachedFacility: attachedFacility && (ownFacility ?? attachedFacility),
  };
  return [
    ...(hasOlderMessages(history) ? [] : [introRow]),
    ...messageRows,
    ...unsentRows,
    { key: 'prompts', type: 'prompts', conversation },
  ];
}
