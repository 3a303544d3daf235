import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Resolves with a client that records its events, or rejects with the handshake's error. */
export async function connectSocket(server, { accessToken }) {
  const socket = io(server.origin, {
    auth: { token: accessToken },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  const disconnection = new Promise((resolve) => socket.once('disconnect', resolve));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', reject);
  });

  const emit = (eventName, payload) => socket.emitWithAck(eventName, payload);

  /** Every event that the server has emitted to this socket so far. */
  async function listEvents() {
    // Packets arrive in order, so an acknowledgement or a disconnection follows every earlier event.
    if (socket.connected) await Promise.any([emit('read', {}), disconnection]);
    return events;
  }

  return {
    socket,
    events,
    /** Resolves with the reason when the socket disconnects. */
    disconnection,
    emit,
    sendMessage: (conversation, text, clientId = randomUUID()) =>
      emit('message:send', { conversationId: conversation.id, clientId, text }),

    listEvents,
    async listPayloads(eventName) {
      const namedEvents = (await listEvents()).filter(({ name }) => name === eventName);
      return namedEvents.map(({ payload }) => payload);
    },
  };
}
