import { useQuery } from '@tanstack/react-query';
import { getFacility } from '../api/facilities';
import { getWantedPost } from '../api/wantedPosts';
import { OWN_LISTINGS_QUERY_KEYS } from './useListingMutations';

const GET_LISTING_BY_TYPE = { facility: getFacility, wanted: getWantedPost };

/** Never served from an earlier visit, because a form takes its default values only once. */
export function useEditableListing(listingType, id) {
  return useQuery({
    queryKey: [...OWN_LISTINGS_QUERY_KEYS[listingType], id],
    queryFn: () => GET_LISTING_BY_TYPE[listingType](id),
    gcTime: 0,
    meta: { persist: false },
  });
}
