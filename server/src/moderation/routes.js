import { getZipCode } from '../geo/zip-codes.js';
import { createPage, decodeCursor, PAGE_SIZE } from '../http/pagination.js';
import { findUser } from '../profiles/queries.js';
import { serializeReviewUser } from '../profiles/serializers.js';
import { consumeRateLimit } from '../rate-limits.js';
import { listQueueUsers } from './account-queries.js';
import { liftSuspension, setVerification, suspendUser } from './accounts.js';
import { listOldestOpenFlags } from './flag-queries.js';
import { createFlag, resolveFlag } from './flags.js';
import { serializeFlag, serializeFlaggedContent } from './serializers.js';

export function addModerationRoutes(router, context) {
  const { database } = context;

  const serializeUser = (user) => serializeReviewUser(user, getZipCode(database, user.homeZip));

  router.get('/moderation/users', ({ query }, response) => {
    const [afterAppliedAt, afterId] = decodeCursor(query.cursor, [0, '']);
    const page = { afterAppliedAt, afterId, limit: PAGE_SIZE + 1 };
    response.json(
      createPage(listQueueUsers(database, query.queue, page), {
        getKey: ({ appliedAt, id }) => [appliedAt, id],
        serialize: serializeUser,
      }),
    );
  });

  router.put('/moderation/users/:id/verification', ({ user, params, body }, response) => {
    setVerification(context, user, params.id, body);
    response.json(serializeUser(findUser(database, params.id)));
  });

  router.put('/moderation/users/:id/suspension', ({ user, params, body }, response) => {
    suspendUser(context, user, params.id, body.reason);
    response.status(204).end();
  });

  router.delete('/moderation/users/:id/suspension', ({ user, params }, response) => {
    liftSuspension(context, user, params.id);
    response.status(204).end();
  });

  router.post('/flags', async ({ user, body }, response) => {
    await consumeRateLimit(context, 'flags', user.id);
    response.status(201).json(serializeFlag(createFlag(context, user, body)));
  });

  router.get('/moderation/flags', ({ query }, response) => {
    const [afterRowId] = decodeCursor(query.cursor, [0]);
    response.json(
      createPage(listOldestOpenFlags(database, { afterRowId, limit: PAGE_SIZE + 1 }), {
        getKey: ({ rowId }) => [rowId],
        serialize: (flag) => serializeFlaggedContent(database, flag),
      }),
    );
  });

  router.put('/moderation/flags/:id/resolution', ({ params, body }, response) => {
    resolveFlag(context, params.id, body.resolution);
    response.status(204).end();
  });
}
