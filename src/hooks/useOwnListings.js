import { useQuery } from '@tanstack/react-query';
import pick from 'lodash/pick';
import { getListingSummary } from '../api/listings';
import { listOwnWantedPosts } from '../api/wantedPosts';
import { OWN_LISTINGS_QUERY_KEYS } from './useListingMutations';
import { useOwnFacilities } from './useOwnFacilities';
import { usePagedQuery } from './usePagedQuery';

const PAGING_FIELD_NAMES = [
  'hasNextPage',
  'fetchNextPage',
  'isFetching',
  'isFetchingNextPage',
  'isFetchNextPageError',
];

export function useListingSummary() {
  return useQuery({ queryKey: ['facilities', 'listing-summary'], queryFn: getListingSummary });
}

/**
 * The own listings of each of `listingTypes`, one type after another, as one paged query of
 * `{ id, listingType, listing }` rows. A type's rows appear once the types before it have no more pages.
 */
export function useOwnListings(listingTypes) {
  const queriesByType = {
    facility: useOwnFacilities(),
    wanted: usePagedQuery({
      queryKey: OWN_LISTINGS_QUERY_KEYS.wanted,
      fetchPage: listOwnWantedPosts,
    }),
  };
  const queries = listingTypes.map((listingType) => queriesByType[listingType]);
  const unfinishedIndex = queries.findIndex((query) => query.hasNextPage);
  const currentIndex = unfinishedIndex === -1 ? queries.length - 1 : unfinishedIndex;

  const getRows = (listingType) =>
    queriesByType[listingType].data.map((listing) => ({ id: listing.id, listingType, listing }));
  const isLoaded = queries.every((query) => query.data !== undefined);

  return {
    ...pick(queries[currentIndex], PAGING_FIELD_NAMES),
    data: isLoaded ? listingTypes.slice(0, currentIndex + 1).flatMap(getRows) : undefined,
    error: queries.find((query) => query.error)?.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
