import { consumeRateLimit } from '../rate-limits.js';
import { readConversation } from './events.js';
import { markConversationRead, sendMessage } from './messages.js';

/** The events that a client can send. `schemaName` and `accessLevel` are those of openapi.yaml. */
export const SOCKET_EVENTS = {
  'message:send': {
    schemaName: 'MessageSendEvent',
    accessLevel: 'verified',
    async handle(context, user, payload) {
      await consumeRateLimit(context, 'messages', user.id);
      return { message: sendMessage(context, user, payload) };
    },
  },
  read: {
    schemaName: 'ReadEvent',
    accessLevel: 'member',
    handle(context, user, payload) {
      markConversationRead(context, user, payload);
      return { conversation: readConversation(context, payload.conversationId, user.id) };
    },
  },
};
