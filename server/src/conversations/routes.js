import { createOnce } from '../http/idempotency.js';
import { createPage, decodeCursor, PAGE_SIZE } from '../http/pagination.js';
import { getOwnListing } from '../listings/access.js';
import { consumeRateLimit } from '../rate-limits.js';
import { getOwnConversation } from './access.js';
import { setDealStatus } from './deals.js';
import { readConversation } from './events.js';
import { listMessagePage } from './message-queries.js';
import { findActiveConversation, listConversationPage } from './queries.js';
import { serializeConversation, serializeMessage } from './serializers.js';
import { shareIdentity, startConversation } from './service.js';

const MESSAGE_PAGE_SIZE = 50;

function listConversations(context, user, { cursor, wantedPostId = null }) {
  // Otherwise an owner could learn which post a producer linked to their thread.
  if (wantedPostId) getOwnListing(context.database, user, 'wanted', wantedPostId);

  const [beforeLastMessageAt, beforeId] = decodeCursor(cursor, [Number.MAX_SAFE_INTEGER, '']);
  const rows = listConversationPage(context.database, {
    userId: user.id,
    wantedPostId,
    beforeLastMessageAt,
    beforeId,
    limit: PAGE_SIZE + 1,
  });
  return createPage(rows, {
    getKey: ({ lastMessageAt, id }) => [lastMessageAt, id],
    serialize: (conversation) => serializeConversation(context, conversation, user.id),
  });
}

function listMessages(database, conversationId, { cursor }) {
  const [beforeSequence] = decodeCursor(cursor, [Number.MAX_SAFE_INTEGER]);
  const rows = listMessagePage(database, {
    conversationId,
    beforeSequence,
    limit: MESSAGE_PAGE_SIZE + 1,
  });
  return createPage(rows, {
    getKey: ({ sequence }) => [sequence],
    serialize: serializeMessage,
    pageSize: MESSAGE_PAGE_SIZE,
  });
}

export function addConversationRoutes(router, context) {
  const { database } = context;

  router.get('/conversations', ({ user, query }, response) => {
    response.json(database.read(() => listConversations(context, user, query)));
  });

  router.post('/conversations', async (request, response) => {
    const { user, body } = request;
    const isNew = !findActiveConversation(database, body, user.id);
    if (isNew) await consumeRateLimit(context, 'conversations', user.id);
    const id = createOnce(context, request, {
      create: () => startConversation(context, user, body),
    });
    response.status(isNew ? 201 : 200).json(readConversation(context, id, user.id));
  });

  router.get('/conversations/:id', ({ user, params }, response) => {
    const readThread = () =>
      serializeConversation(context, getOwnConversation(database, user, params.id), user.id);
    response.json(database.read(readThread));
  });

  router.get('/conversations/:id/messages', ({ user, params, query }, response) => {
    const conversation = getOwnConversation(database, user, params.id);
    response.json(listMessages(database, conversation.id, query));
  });

  router.post('/conversations/:id/identity', ({ user, params }, response) => {
    shareIdentity(context, user, params.id);
    response.json(readConversation(context, params.id, user.id));
  });

  router.put('/conversations/:id/deal-status', ({ user, params, body }, response) => {
    setDealStatus(context, user, params.id, body);
    response.json(readConversation(context, params.id, user.id));
  });
}
