import { createNotFoundError } from '../errors.js';
import { listNewestFirst } from '../http/pagination.js';
import { listAlerts, markAlertsRead } from './queries.js';
import { deleteSavedSearch, listSavedSearches } from './saved-search-queries.js';
import { saveSearch } from './saved-searches.js';
import { serializeAlert, serializeSavedSearch } from './serializers.js';

export function addAlertRoutes(router, context) {
  const { database } = context;

  const serializeSearch = (search) => serializeSavedSearch(database, search);

  router.get('/saved-searches', ({ user, query }, response) => {
    const listRows = (page) => listSavedSearches(database, { userId: user.id, ...page });
    response.json(listNewestFirst(query.cursor, listRows, serializeSearch));
  });

  router.post('/saved-searches', ({ user, body }, response) => {
    const search = database.transaction(() => saveSearch(context, user, body));
    response.status(201).json(serializeSearch(search));
  });

  router.delete('/saved-searches/:id', ({ user, params }, response) => {
    if (!deleteSavedSearch(database, user.id, params.id)) {
      throw createNotFoundError('saved search', params.id);
    }
    response.status(204).end();
  });

  router.get('/alerts', ({ user, query }, response) => {
    const listRows = (page) => listAlerts(database, { userId: user.id, ...page });
    response.json(
      listNewestFirst(query.cursor, listRows, (alert) => serializeAlert(context, alert)),
    );
  });

  router.post('/alerts/read', ({ user, body }, response) => {
    markAlertsRead(database, user.id, body.createdUntil);
    response.status(204).end();
  });
}
