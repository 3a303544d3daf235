import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

/**
 * The loaded part of a thread. The server numbers a thread's messages 1, 2, 3 and so on, so a
 * missing `sequence` is a missing message.
 *
 * @typedef {object} MessageHistory
 * @property {import('../api/schema').components['schemas']['Message'][]} messages Oldest first.
 * @property {string | null} olderCursor Requests the page before `messages[0]`.
 */

/** @type {MessageHistory} */
export const EMPTY_HISTORY = { messages: [], olderCursor: null };

function mergeMessages(freshMessages, cachedMessages) {
  return sortBy(unionBy(freshMessages, cachedMessages, 'sequence'), 'sequence');
}

export function hasGap({ messages }) {
  if (messages.length === 0) return false;
  return messages.at(-1).sequence - messages[0].sequence >= messages.length;
}

export function hasOlderMessages({ messages }) {
  return messages.length > 0 && messages[0].sequence > 1;
}

export function addMessage(history, message) {
  return { ...history, messages: mergeMessages([message], history.messages) };
}

/** Ignores a message outside the loaded range, which would leave a gap. */
export function replaceMessage(history, message) {
  const messages = history.messages.map((cached) => (cached.id === message.id ? message : cached));
  return { ...history, messages };
}

export function addOlderPage(history, { items, nextCursor }) {
  return { messages: mergeMessages(items, history.messages), olderCursor: nextCursor };
}

/** Starts again from the newest page, keeping only the messages that arrived after it was read. */
export function resetToNewestPage(history, { items, nextCursor }) {
  const newestSequence = items[0]?.sequence ?? 0;
  const laterMessages = history.messages.filter(({ sequence }) => sequence > newestSequence);
  return { messages: mergeMessages(items, laterMessages), olderCursor: nextCursor };
}

/**
 * Keeps the older messages if the newest page joins them without a gap. Otherwise they are dropped
 * and load again on scrolling, so a backfill is one request after an absence of any length.
 */
export function addNewestPage(history, page) {
  const joinedHistory = { ...history, messages: mergeMessages(page.items, history.messages) };
  const keepsOldestMessage = joinedHistory.messages[0]?.id === history.messages[0]?.id;
  const hasValidCursor = keepsOldestMessage && (history.olderCursor || !hasOlderMessages(history));
  return hasValidCursor && !hasGap(joinedHistory)
    ? joinedHistory
    : resetToNewestPage(history, page);
}
