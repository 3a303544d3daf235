import { assertAccess } from '../auth/access.js';
import { BLUR_RADIUS_MILES } from '../geo/distance.js';
import { getSearchCenter } from '../geo/zip-codes.js';
import { createOnce } from '../http/idempotency.js';
import { listNewestFirst } from '../http/pagination.js';
import { getViewableListing } from '../listings/access.js';
import { deleteListing } from '../listings/service.js';
import { listClassifieds } from './queries.js';
import { serializeClassified } from './serializers.js';
import { createClassified, updateClassified } from './service.js';

export function addClassifiedRoutes(router, context) {
  const { database } = context;

  function readClassified(user, id, centerZip) {
    const classified = getViewableListing(database, user, 'classified', id);
    return serializeClassified(classified, user.id, getSearchCenter(database, user, centerZip));
  }

  router.get('/classifieds', ({ user, query }, response) => {
    const isOwnScope = query.scope === 'own';
    if (!isOwnScope) assertAccess(user, 'verified');
    const filters = {
      authorId: isOwnScope ? user.id : null,
      category: query.category,
      text: query.text,
      center: getSearchCenter(database, user, query.zip),
      maxDistanceMiles: query.radiusMiles ? query.radiusMiles + BLUR_RADIUS_MILES : null,
    };
    response.json(
      listNewestFirst(
        query.cursor,
        (page) => listClassifieds(database, filters, page),
        (classified) => serializeClassified(classified, user.id, filters.center),
      ),
    );
  });

  router.post('/classifieds', (request, response) => {
    const { user, body } = request;
    const id = createOnce(context, request, {
      create: () => createClassified(context, user, body),
      update: (existingId) => updateClassified(context, user, existingId, body),
    });
    response.status(201).json(readClassified(user, id));
  });

  router.get('/classifieds/:id', ({ user, params, query }, response) => {
    response.json(readClassified(user, params.id, query.zip));
  });

  router.patch('/classifieds/:id', ({ user, params, body }, response) => {
    updateClassified(context, user, params.id, body);
    response.json(readClassified(user, params.id));
  });

  router.delete('/classifieds/:id', ({ user, params }, response) => {
    deleteListing(context, user, 'classified', params.id);
    response.status(204).end();
  });
}
