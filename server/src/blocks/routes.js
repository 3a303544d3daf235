import { listNewestFirst } from '../http/pagination.js';
import { serializeMember } from '../profiles/serializers.js';
import { listBlockedUsers } from './queries.js';
import { blockMember, unblockMember } from './service.js';

export function addBlockRoutes(router, context) {
  router.get('/blocks', ({ user, query }, response) => {
    const listRows = (page) => listBlockedUsers(context.database, { blockerId: user.id, ...page });
    response.json(listNewestFirst(query.cursor, listRows, serializeMember));
  });

  router.put('/blocks/:id', ({ user, params }, response) => {
    blockMember(context, user, params.id);
    response.status(204).end();
  });

  router.delete('/blocks/:id', ({ user, params }, response) => {
    unblockMember(context, user, params.id);
    response.status(204).end();
  });
}
