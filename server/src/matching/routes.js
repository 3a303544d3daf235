import { consumeRateLimit } from '../rate-limits.js';
import {
  getWantedFitCounts,
  listFacilityWantedFits,
  listNearbyListings,
  listWantedPostFacilityFits,
  searchMatches,
} from './service.js';

export function addMatchingRoutes(router, context) {
  function addSearchRoute(path, limitName, search) {
    router.get(path, async (request, response) => {
      await consumeRateLimit(context, limitName, request.user.id);
      response.json(await search(request));
    });
  }

  addSearchRoute('/matches', 'searches', ({ user, query }) => searchMatches(context, user, query));

  addSearchRoute('/nearby-facilities', 'mapViews', ({ user, query }) =>
    listNearbyListings(context, user, 'facility', query),
  );

  addSearchRoute('/nearby-wanted-posts', 'mapViews', ({ user, query }) =>
    listNearbyListings(context, user, 'wanted', query),
  );

  addSearchRoute('/facilities/:id/wanted-fits', 'mapViews', ({ user, params, query }) =>
    listFacilityWantedFits(context, user, params.id, query),
  );

  addSearchRoute('/wanted-posts/:id/facility-fits', 'mapViews', ({ user, params, query }) =>
    listWantedPostFacilityFits(context, user, params.id, query),
  );

  addSearchRoute('/wanted-fit-counts', 'searches', ({ user }) => getWantedFitCounts(context, user));
}
