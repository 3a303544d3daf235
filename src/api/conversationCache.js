import { addMessage, EMPTY_HISTORY, hasGap, replaceMessage } from '../utils/messageHistory';
import { queryClient } from './queryClient';

export const UNREAD_COUNTS_KEY = ['unread-counts'];

export const getConversationListKey = (wantedPostId) => ['conversations', 'list', { wantedPostId }];
export const getConversationKey = (conversationId) => ['conversations', 'detail', conversationId];
export const getHistoryKey = (conversationId) => ['messages', conversationId];

const getLastSequence = (conversation) => conversation?.lastMessage?.sequence ?? 0;

/** Unlike `invalidateQueries` alone, this also replaces a first request that is still in flight. */
export function restartQueries(filters) {
  queryClient.cancelQueries(filters);
  queryClient.invalidateQueries(filters);
}

// A response in flight can be older than the update, and would overwrite it.
function updateQuery(queryKey, updateData) {
  const filters = { queryKey, exact: true };
  queryClient.setQueryData(queryKey, updateData);
  if (queryClient.isFetching(filters)) restartQueries(filters);
}

// The list hook sorts the items, so the first page can take a thread of any age.
function upsertListItem(list, conversation) {
  const pages = list.pages.map((page, pageIndex) => {
    const otherItems = page.items.filter(({ id }) => id !== conversation.id);
    return { ...page, items: pageIndex === 0 ? [conversation, ...otherItems] : otherItems };
  });
  return { ...list, pages };
}

export function findListedConversation(conversationId) {
  return queryClient
    .getQueryData(getConversationListKey())
    ?.pages.flatMap((page) => page.items)
    .find(({ id }) => id === conversationId);
}

/** Writes a thread from a socket event or a response into every query that shows it. */
export function storeConversation(conversation) {
  const conversationKey = getConversationKey(conversation.id);
  const cachedConversation = queryClient.getQueryData(conversationKey);
  if (getLastSequence(cachedConversation) > getLastSequence(conversation)) return;

  const updateList = (list) => list && upsertListItem(list, conversation);
  updateQuery(conversationKey, conversation);
  updateQuery(getConversationListKey(), updateList);
  if (conversation.wantedPostId) {
    updateQuery(getConversationListKey(conversation.wantedPostId), updateList);
  }
}

export function getHistory(conversationId) {
  return queryClient.getQueryData(getHistoryKey(conversationId)) ?? EMPTY_HISTORY;
}

/** Adds a message to its thread's history, if the thread was ever opened. */
export function storeMessage(message) {
  const queryKey = getHistoryKey(message.conversationId);
  if (!queryClient.getQueryState(queryKey)) return;

  const history = addMessage(getHistory(message.conversationId), message);
  queryClient.setQueryData(queryKey, history);
  if (hasGap(history)) queryClient.invalidateQueries({ queryKey });
}

export function storeRemovedMessage(message) {
  const updateHistory = (history) => history && replaceMessage(history, message);
  updateQuery(getHistoryKey(message.conversationId), updateHistory);
}
