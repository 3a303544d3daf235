import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { getServices } from '../services/serviceRegistry';
import { setConnectedSocket } from '../store/realtimeStore';
import { getSession } from '../store/sessionStore';
import { ApiError } from './ApiError';
import { probeServer, refreshAccessToken } from './client';

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
export const HANDSHAKE_RETRY_DELAY_MS = 5000;

/** A socket that only ever authenticates as `userId`. `keepSocketConnected` connects it. */
export function createSocket(userId) {
  return io(getServices().apiUrl, {
    // Some networks pass HTTP and block WebSockets.
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    autoConnect: false,
    forceNew: true,
    // A function runs on every handshake, so a reconnection carries the latest token.
    auth: (sendAuth) => {
      const session = getSession();
      if (session?.userId === userId) sendAuth({ token: session.accessToken });
    },
  });
}

export function reconnectSocket(socket) {
  socket.disconnect().connect();
}

/** Resolves to the event's acknowledgement. Rejects with an ApiError, as a request does. */
export async function emitEvent(socket, eventName, payload) {
  const acknowledgement = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch(({ message }) => {
      throw new ApiError({ code: 'timeout', message: `${eventName}: ${message}` });
    });
  if (acknowledgement.error) throw new ApiError(acknowledgement.error);
  return acknowledgement;
}

/**
 * Socket.IO reconnects by itself after a network failure. This adds the cases in which it does not:
 * a refused handshake, a disconnection by the server, and a connection that died unnoticed while
 * the app was suspended or offline.
 *
 * @returns {() => void} Closes the socket for good.
 */
export function keepSocketConnected(socket) {
  let isClosed = false;
  let isTokenFresh = false;
  let retryTimeoutId;

  function scheduleConnect(delayMs) {
    clearTimeout(retryTimeoutId);
    if (!isClosed) retryTimeoutId = setTimeout(() => socket.connect(), delayMs);
  }

  async function handleRefusedHandshake({ data }) {
    // One refresh for each run of refusals, so a server that refuses every token causes no loop.
    if (data?.error?.code === 'unauthenticated' && !isTokenFresh) {
      isTokenFresh = await refreshAccessToken().then(Boolean, () => false);
      scheduleConnect(isTokenFresh ? 0 : HANDSHAKE_RETRY_DELAY_MS);
    } else {
      isTokenFresh = false;
      scheduleConnect(HANDSHAKE_RETRY_DELAY_MS);
    }
  }

  socket.on('connect', () => {
    isTokenFresh = false;
    setConnectedSocket(socket);
  });
  socket.on('connect_error', (error) => {
    if (!socket.active) handleRefusedHandshake(error);
  });
  socket.on('disconnect', (reason) => {
    setConnectedSocket(null);
    if (reason === 'io server disconnect') scheduleConnect(0);
    else if (socket.active) probeServer();
  });

  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) reconnectSocket(socket);
  });
  const unsubscribeFromOnline = onlineManager.subscribe((isOnline) => {
    // Going offline drops a connection that may be dead, and coming online skips the backoff.
    if (isOnline !== socket.connected) reconnectSocket(socket);
  });
  socket.connect();

  return () => {
    isClosed = true;
    clearTimeout(retryTimeoutId);
    unsubscribeFromFocus();
    unsubscribeFromOnline();
    socket.disconnect();
  };
}
