import { isVerified } from '../auth/access.js';
import { queryMarket } from '../matching/replica/market-replica.js';
import { readBounds, readFilters, readScopeAuthorId } from '../matching/search-request.js';
import { consumeRateLimit } from '../rate-limits.js';
import { serializeAnonymousPin, serializePin } from './serializers.js';

async function listMapPins(context, user, query) {
  const { listingType, zoom } = query;
  const viewport = { listingType, zoom, bounds: readBounds(query) };

  if (!isVerified(user)) {
    // Filters would let a pending account read a listing's details off its pin's presence.
    const clusters = await queryMarket(context, 'listClusters', { ...viewport, criteria: {} });
    return clusters.map(serializeAnonymousPin);
  }

  const clusters = await queryMarket(context, 'listClusters', {
    ...viewport,
    authorId: readScopeAuthorId(query, user, listingType),
    criteria: readFilters(query),
  });
  return clusters.map((cluster) => serializePin(cluster, user));
}

export function addMapPinRoutes(router, context) {
  router.get('/map-pins', async ({ user, query }, response) => {
    await consumeRateLimit(context, 'mapViews', user.id);
    response.json({ pins: await listMapPins(context, user, query) });
  });
}
