import { listNearbyFacilities, listNearbyWantedPosts } from '../api/matches';
import { usePagedQuery } from './usePagedQuery';

const SOURCES_BY_LISTING_TYPE = {
  facility: { resourceName: 'facilities', listPage: listNearbyFacilities },
  wanted: { resourceName: 'wanted-posts', listPage: listNearbyWantedPosts },
};

/** The listings within the radius or the bounds of `params`, nearest first. */
export function useNearbyListings(listingType, params) {
  const { resourceName, listPage } = SOURCES_BY_LISTING_TYPE[listingType];
  return usePagedQuery({
    queryKey: [resourceName, 'nearby', params],
    fetchPage: (cursor) => listPage(params, cursor),
  });
}
