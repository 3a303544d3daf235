import { getOpenConversationId } from '../store/realtimeStore';
import { createAlertNotification, createMessageNotification } from '../utils/notifications';
import {
  restartQueries,
  storeConversation,
  storeMessage,
  storeRemovedMessage,
  UNREAD_COUNTS_KEY,
} from './conversationCache';
import { invalidateResources } from './queryClient';

const LIVE_RESOURCE_NAMES = ['conversations', 'messages', 'unread-counts', 'alerts'];

/** For a new or changed listing. A deal's status counts, because it decides its listing's status. */
export function invalidateListingResources() {
  invalidateResources('facilities', 'wanted-posts', 'matches', 'map-pins');
}

/** Keeps the query cache current from the server's events, and passes on what deserves a notification. */
export function subscribeToServerEvents(socket, { userId, showNotification }) {
  // The server does not replay the events that it sent while the socket was down.
  socket.on('connect', () => {
    restartQueries({ predicate: ({ queryKey }) => LIVE_RESOURCE_NAMES.includes(queryKey[0]) });
  });

  socket.on('message:new', ({ message, conversation }) => {
    storeMessage(message);
    storeConversation(conversation);
    if (message.senderId === userId) return;
    restartQueries({ queryKey: UNREAD_COUNTS_KEY });
    if (conversation.id !== getOpenConversationId()) {
      showNotification(createMessageNotification(message));
    }
  });

  socket.on('message:removed', ({ message, conversation }) => {
    storeRemovedMessage(message);
    storeConversation(conversation);
  });

  socket.on('status:change', ({ conversation }) => {
    storeConversation(conversation);
    invalidateListingResources();
    // A contract changes `allowedDealStatuses` in the barn's other threads, which get no event.
    if (conversation.isAuthor && conversation.listingType === 'facility') {
      invalidateResources('conversations');
    }
  });

  socket.on('identity:shared', ({ conversation }) => storeConversation(conversation));

  socket.on('read', ({ userId: readerId, conversation }) => {
    storeConversation(conversation);
    if (readerId === userId) restartQueries({ queryKey: UNREAD_COUNTS_KEY });
  });

  socket.on('alert:new', ({ alert }) => {
    invalidateResources('alerts', 'unread-counts');
    invalidateListingResources();
    showNotification(createAlertNotification(alert));
  });
}
