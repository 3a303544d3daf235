import { listOwnFacilities } from '../api/facilities';
import { OWN_LISTINGS_QUERY_KEYS, useUpdateListing } from './useListingMutations';
import { usePagedQuery } from './usePagedQuery';

export function useOwnFacilities() {
  return usePagedQuery({
    queryKey: OWN_LISTINGS_QUERY_KEYS.facility,
    fetchPage: listOwnFacilities,
  });
}

/** The mutation takes `{ id, changes }`. */
export function useUpdateFacility() {
  return useUpdateListing('facility');
}
