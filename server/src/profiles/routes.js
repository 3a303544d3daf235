import { countUnreadAlerts } from '../alerts/queries.js';
import { countUnreadMessages } from '../conversations/participant-queries.js';
import { getZipCode } from '../geo/zip-codes.js';
import { createOnce } from '../http/idempotency.js';
import { deleteAccount } from './account-deletion.js';
import { findUser } from './queries.js';
import { serializeOwnUser } from './serializers.js';
import { assertProfileExists, createProfile, updateProfile } from './service.js';

export function addProfileRoutes(router, context) {
  const { database } = context;

  function readProfile(userId) {
    const user = findUser(database, userId);
    return serializeOwnUser(user, getZipCode(database, user.homeZip));
  }

  router.get('/profile', ({ user }, response) => {
    assertProfileExists(user);
    response.json(readProfile(user.id));
  });

  router.post('/profile', (request, response) => {
    const { user, body } = request;
    createOnce(context, request, {
      create: () => createProfile(context, user, body),
      update: () => updateProfile(context, user, body),
    });
    response.status(201).json(readProfile(user.id));
  });

  router.patch('/profile', ({ user, body }, response) => {
    assertProfileExists(user);
    updateProfile(context, user, body);
    response.json(readProfile(user.id));
  });

  router.delete('/profile', ({ user }, response) => {
    deleteAccount(context, user);
    response.status(204).end();
  });

  router.get('/unread-counts', ({ user }, response) => {
    response.json({
      messageCount: countUnreadMessages(database, user.id),
      alertCount: countUnreadAlerts(database, user.id),
    });
  });
}
