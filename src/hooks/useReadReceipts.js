import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { emitEvent } from '../api/socket';
import { setOpenConversationId, useConnectedSocket } from '../store/realtimeStore';
import { useUserId } from '../store/sessionStore';

const getIsAppFocused = () => focusManager.isFocused();

/** While the thread is on screen, marks it as read up to `sequence` and mutes its notifications. */
export function useReadReceipts({ id: conversationId, unread }, sequence) {
  const userId = useUserId();
  const socket = useConnectedSocket();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, getIsAppFocused);

  const isOpen = isScreenFocused && isAppFocused;
  const hasUnread = unread[userId] > 0;

  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenConversationId(conversationId);
    return () => setOpenConversationId(null);
  }, [isOpen, conversationId]);

  useEffect(() => {
    if (!isOpen || !hasUnread || !sequence || !socket) return;
    // A lost receipt leaves `hasUnread` true, so it is sent again on the next connection.
    emitEvent(socket, 'read', { conversationId, sequence }).catch(() => undefined);
  }, [isOpen, hasUnread, sequence, socket, conversationId]);
}
