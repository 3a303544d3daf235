import { serializeOwnFacility } from '../facilities/serializers.js';
import { getPublicPoint } from '../geo/distance.js';
import { getSearchCenter } from '../geo/zip-codes.js';
import { getOwnListing, getViewableListing } from '../listings/access.js';
import { getCapacityRange } from './fit.js';
import { getListingsById, listMarketFacilities } from './queries.js';
import { FIRST_NEIGHBOR_KEY } from './replica/neighbors.js';
import { queryMarket } from './replica/market-replica.js';
import { readBounds, readCriteria, readPage, readScopeAuthorId } from './search-request.js';
import {
  serializeCombinedMatch,
  serializeFoundFacility,
  serializeFoundWantedPost,
  serializeNearMatch,
  serializePage,
  serializeSingleMatch,
} from './serializers.js';
import { listFacilityFits } from './wanted-fits.js';

const getIds = (entries) => entries.map(({ id }) => id);

export async function searchMatches(context, user, query) {
  const center = getSearchCenter(context.database, user, query.zip);
  const criteria = readCriteria(query, center);
  const page = readPage(query, FIRST_NEIGHBOR_KEY);
  const {
    exactMatchCount,
    exactMatches,
    combinedMatches = [],
    nearMatches = [],
    suggestions = [],
  } = await queryMarket(context, query.cursor ? 'findExactMatches' : 'findMatches', {
    criteria,
    page,
  });

  const ids = [...getIds(exactMatches), ...combinedMatches.flat(), ...getIds(nearMatches)];
  const facilitiesById = getListingsById(context.database, 'facility', ids);
  const search = { user, criteria };
  const capacityRange = getCapacityRange(criteria);
  return {
    center,
    minCapacityHead: capacityRange.min,
    maxCapacityHead: capacityRange.max,
    exactMatchCount,
    exactMatches: serializePage(exactMatches, facilitiesById, (facility) =>
      serializeSingleMatch(context, facility, search),
    ),
    combinedMatches: combinedMatches
      .map((siteIds) => siteIds.map((id) => facilitiesById.get(id)))
      .filter((sites) => sites.every(Boolean))
      .map((sites) => serializeCombinedMatch(context, sites, search)),
    nearMatches: nearMatches
      .filter(({ id }) => facilitiesById.has(id))
      .map((miss) => serializeNearMatch(context, facilitiesById.get(miss.id), miss, search)),
    suggestions,
  };
}

/** @param {'facility' | 'wanted'} listingType */
export async function listNearbyListings(context, user, listingType, query) {
  const authorId = readScopeAuthorId(query, user, listingType);
  const center = getSearchCenter(context.database, user, query.zip);
  const criteria = readCriteria(query, center);
  const entries = await queryMarket(context, 'browseListings', {
    listingType,
    authorId,
    criteria,
    bounds: readBounds(query),
    page: readPage(query, FIRST_NEIGHBOR_KEY),
  });

  const listingsById = getListingsById(context.database, listingType, getIds(entries), authorId);
  return serializePage(entries, listingsById, (listing) =>
    listingType === 'facility'
      ? {
          ...(authorId && serializeOwnFacility(context, listing)),
          ...serializeFoundFacility(context, listing, { user, criteria }),
        }
      : serializeFoundWantedPost(listing, { user, center }),
  );
}

export async function listFacilityWantedFits(context, user, facilityId, query) {
  const facility = getOwnListing(context.database, user, 'facility', facilityId);
  const page = readPage(query, [0, ...FIRST_NEIGHBOR_KEY]);
  const entries = await queryMarket(context, 'listWantedFits', { facility, page });

  const wantedPostsById = getListingsById(context.database, 'wanted', getIds(entries));
  return serializePage(entries, wantedPostsById, (wantedPost, { fit }) => ({
    ...serializeFoundWantedPost(wantedPost, { user, center: getPublicPoint(facility) }),
    fit,
  }));
}

export function listWantedPostFacilityFits(context, user, wantedPostId, query) {
  const { database } = context;
  const wantedPost = getViewableListing(database, user, 'wanted', wantedPostId);
  const facilities = listMarketFacilities(database, user.id);
  const entries = listFacilityFits(facilities, wantedPost, readPage(query, [0, 0]));

  const facilitiesById = getListingsById(database, 'facility', getIds(entries));
  return serializePage(entries, facilitiesById, (facility, { fit }) => ({
    ...serializeOwnFacility(context, facility),
    fit,
  }));
}

export function getWantedFitCounts(context, user) {
  const facilities = listMarketFacilities(context.database, user.id);
  return queryMarket(context, 'countWantedFits', { facilities });
}
