import { emitToUser } from '../realtime/rooms.js';
import { getParticipantIds } from './access.js';
import { findConversation } from './queries.js';
import { serializeConversation } from './serializers.js';

export function readConversation(context, id, viewerId) {
  return serializeConversation(context, findConversation(context.database, id), viewerId);
}

/** Sends each participant `fields` and their own view of the thread, as it stands after the commit. */
export function emitToParticipants(context, conversation, eventName, fields) {
  for (const userId of getParticipantIds(conversation)) {
    emitToUser(context, userId, eventName, () => ({
      ...fields,
      conversation: readConversation(context, conversation.id, userId),
    }));
  }
}
