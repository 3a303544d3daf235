import { useMutation } from '@tanstack/react-query';
import { confirmFacility, createFacility, deleteFacility, updateFacility } from '../api/facilities';
import { invalidateResources, queryClient } from '../api/queryClient';
import {
  confirmWantedPost,
  createWantedPost,
  deleteWantedPost,
  updateWantedPost,
} from '../api/wantedPosts';

const REQUESTS_BY_LISTING_TYPE = {
  facility: {
    create: createFacility,
    update: updateFacility,
    confirm: confirmFacility,
    delete: deleteFacility,
  },
  wanted: {
    create: createWantedPost,
    update: updateWantedPost,
    confirm: confirmWantedPost,
    delete: deleteWantedPost,
  },
};

export const OWN_LISTINGS_QUERY_KEYS = {
  facility: ['facilities', 'own'],
  wanted: ['wanted-posts', 'own'],
};

// Also runs after a failure, because a request whose response was lost may have been committed.
function invalidateListingQueries() {
  invalidateResources('facilities', 'wanted-posts', 'matches', 'map-pins', 'conversations');
  // An alert shows a listing of each side, and is withdrawn with either.
  invalidateResources('alerts', 'unread-counts');
}

// Shows a confirmed change at once. Refetching every loaded page can take seconds on a weak signal.
function updateCachedItems(listingType, updateItems) {
  queryClient.setQueryData(
    OWN_LISTINGS_QUERY_KEYS[listingType],
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
      },
  );
}

function replaceCachedListing(listingType, listing) {
  updateCachedItems(listingType, (items) =>
    items.map((item) => (item.id === listing.id ? listing : item)),
  );
  const [resourceName] = OWN_LISTINGS_QUERY_KEYS[listingType];
  queryClient.setQueriesData(
    { queryKey: [resourceName, 'detail', listing.id] },
    (detail) => detail && { ...detail, ...listing },
  );
}

/** The mutation takes `{ fields, idempotencyKey }`. */
export function useCreateListing(listingType) {
  return useMutation({
    mutationFn: ({ fields, idempotencyKey }) =>
      REQUESTS_BY_LISTING_TYPE[listingType].create(fields, idempotencyKey),
    onSettled: invalidateListingQueries,
  });
}

/** The mutation takes `{ id, changes }`. */
export function useUpdateListing(listingType) {
  return useMutation({
    mutationFn: ({ id, changes }) => REQUESTS_BY_LISTING_TYPE[listingType].update(id, changes),
    onSuccess: (listing) => replaceCachedListing(listingType, listing),
    onSettled: invalidateListingQueries,
  });
}

/** The mutation takes the listing's id. */
export function useConfirmListing(listingType) {
  return useMutation({
    mutationFn: (id) => REQUESTS_BY_LISTING_TYPE[listingType].confirm(id),
    onSuccess: (listing) => replaceCachedListing(listingType, listing),
    onSettled: invalidateListingQueries,
  });
}

/** The mutation takes the listing's id. */
export function useDeleteListing(listingType) {
  return useMutation({
    mutationFn: (id) => REQUESTS_BY_LISTING_TYPE[listingType].delete(id),
    onSuccess: (_response, id) =>
      updateCachedItems(listingType, (items) => items.filter((item) => item.id !== id)),
    onSettled: invalidateListingQueries,
  });
}
