import pick from 'lodash-es/pick.js';
import { serializeOwnFacility, serializePublicFacility } from '../facilities/serializers.js';
import { getPublicPoint, getShownDistanceMiles } from '../geo/distance.js';
import { getZipCode } from '../geo/zip-codes.js';
import { findListing } from '../listings/queries.js';
import { serializeOwnWantedPost, serializePublicWantedPost } from '../wanted-posts/serializers.js';
import { findSavedSearch } from './saved-search-queries.js';

export function serializeSavedSearch(database, search) {
  return {
    ...pick(search, ['id', 'zip', 'radiusMiles', 'headCount', 'tolerancePercent']),
    ...pick(search, ['startDate', 'endDate', 'biosecurity', 'barnTypes', 'createdAt']),
    center: getZipCode(database, search.zip),
  };
}

function serializePair(context, { listingType, facilityId, wantedPostId, savedSearchId }) {
  const { database } = context;
  const facility = findListing(database, 'facility', facilityId);
  if (savedSearchId) {
    const savedSearch = serializeSavedSearch(database, findSavedSearch(database, savedSearchId));
    const distanceMiles = getShownDistanceMiles(savedSearch.center, facility);
    return { facility: { ...serializePublicFacility(facility), distanceMiles }, savedSearch };
  }

  const wantedPost = findListing(database, 'wanted', wantedPostId);
  const distanceMiles = getShownDistanceMiles(getPublicPoint(wantedPost), facility);
  return listingType === 'facility'
    ? {
        facility: { ...serializePublicFacility(facility), distanceMiles },
        ownWantedPost: serializeOwnWantedPost(context, wantedPost),
      }
    : {
        wantedPost: { ...serializePublicWantedPost(wantedPost), distanceMiles },
        ownFacility: serializeOwnFacility(context, facility),
      };
}

export function serializeAlert(context, alert) {
  return {
    ...pick(alert, ['id', 'listingType', 'isRead', 'createdAt']),
    ...serializePair(context, alert),
  };
}
