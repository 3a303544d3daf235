import { createOnce } from '../http/idempotency.js';
import { listNewestFirst } from '../http/pagination.js';
import { getViewableListing } from './access.js';
import { findListing, getListingSummary, listAuthorListings } from './queries.js';
import { deleteListing } from './service.js';

/**
 * The routes that facilities and Wanted posts have in common.
 *
 * @param {object} operations The listing type's functions. Each takes the context first.
 */
export function addListingRoutes(router, context, { path, listingType, operations }) {
  const { database } = context;

  const serializeOwn = (listing) => operations.serializeOwn(context, listing);
  const readOwn = (id) => serializeOwn(findListing(database, listingType, id));

  router.get(path, ({ user, query }, response) => {
    const listRows = (page) =>
      listAuthorListings(database, listingType, { authorId: user.id, ...page });
    response.json(listNewestFirst(query.cursor, listRows, serializeOwn));
  });

  router.post(path, (request, response) => {
    const { user, body } = request;
    const id = createOnce(context, request, {
      create: () => operations.create(context, user, body),
      update: (existingId) => operations.update(context, user, existingId, body),
    });
    response.status(201).json(readOwn(id));
  });

  router.get(`${path}/:id`, ({ user, params, query }, response) => {
    const listing = getViewableListing(database, user, listingType, params.id);
    response.json(operations.serializeDetail(context, user, listing, query));
  });

  router.patch(`${path}/:id`, ({ user, params, body }, response) => {
    operations.update(context, user, params.id, body);
    response.json(readOwn(params.id));
  });

  router.post(`${path}/:id/confirmation`, ({ user, params }, response) => {
    operations.confirm(context, user, params.id);
    response.json(readOwn(params.id));
  });

  router.delete(`${path}/:id`, ({ user, params }, response) => {
    deleteListing(context, user, listingType, params.id);
    response.status(204).end();
  });
}

export function addListingSummaryRoutes(router, { database }) {
  router.get('/listing-summary', ({ user }, response) => {
    response.json(getListingSummary(database, user.id));
  });
}
