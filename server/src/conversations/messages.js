import { createId } from '../crypto.js';
import { getOwnConversation, getWritableConversation } from './access.js';
import { emitToParticipants } from './events.js';
import {
  findMessage,
  findMessageByClientId,
  insertMessage,
  markMessageRemoved,
} from './message-queries.js';
import { advanceReadSequence, recordMessageArrival } from './participant-queries.js';
import { allocateSequence, findConversation } from './queries.js';
import { serializeMessage } from './serializers.js';

/** Stores the thread's next message and announces it. Runs inside the caller's transaction. */
export function appendMessage(context, conversation, fields) {
  const { database, clock } = context;
  const record = {
    id: createId(),
    conversationId: conversation.id,
    sequence: allocateSequence(database, conversation.id),
    clientId: null,
    dealStatus: null,
    sentAt: clock.now(),
    ...fields,
  };
  insertMessage(database, record);
  recordMessageArrival(database, record);

  const message = serializeMessage(findMessage(database, record.id));
  emitToParticipants(context, conversation, 'message:new', { message });
  return message;
}

/** A repeated `clientId` returns the stored message, even if the thread is now read-only. */
export function sendMessage(context, user, { conversationId, clientId, text }) {
  const { database } = context;
  return database.transaction(() => {
    const storedMessage = findMessageByClientId(database, user.id, clientId);
    if (storedMessage) return serializeMessage(storedMessage);

    const conversation = getWritableConversation(database, user, conversationId);
    return appendMessage(context, conversation, {
      senderId: user.id,
      clientId,
      kind: 'text',
      text,
    });
  });
}

export function removeMessage(context, id) {
  const { database } = context;
  markMessageRemoved(database, id);
  const message = serializeMessage(findMessage(database, id));
  const conversation = findConversation(database, message.conversationId);
  emitToParticipants(context, conversation, 'message:removed', { message });
}

export function markConversationRead(context, user, { conversationId, sequence = Infinity }) {
  const conversation = getOwnConversation(context.database, user, conversationId);
  const read = {
    conversationId,
    userId: user.id,
    sequence: Math.min(sequence, conversation.lastSequence),
  };
  if (advanceReadSequence(context.database, read)) {
    emitToParticipants(context, conversation, 'read', read);
  }
}
