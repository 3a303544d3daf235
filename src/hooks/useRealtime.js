import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { startOutboxSender } from '../api/outboxSender';
import { createSocket, keepSocketConnected } from '../api/socket';
import { subscribeToServerEvents } from '../api/socketEvents';
import { useServices } from '../services/ServicesContext';
import { getOpenConversationId } from '../store/realtimeStore';
import { useUserId } from '../store/sessionStore';
import { useProfile } from './useProfile';

function openNotification({ url }) {
  if (url !== `/conversations/${getOpenConversationId()}`) router.push(url);
}

/** The socket, the outbox and local notifications. Mounted once, by the member layout. */
export function useRealtime() {
  const userId = useUserId();
  const { profile } = useProfile();
  const { push, crashReporter } = useServices();

  const showNotification = useEffectEvent(({ setting, ...message }) => {
    if (!profile?.notificationSettings[setting]) return;
    push.showMessage(message).catch(crashReporter.captureException);
  });

  useEffect(() => {
    if (!userId) return undefined;

    const socket = createSocket(userId);
    subscribeToServerEvents(socket, {
      userId,
      showNotification: (notification) => showNotification(notification),
    });
    const stopSender = startOutboxSender(socket, userId);
    const closeSocket = keepSocketConnected(socket);

    return () => {
      stopSender();
      closeSocket();
    };
  }, [userId]);

  useEffect(() => push.onMessage(openNotification), [push]);
}
