import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { getFacility } from '../api/facilities';
import { isCompleteListing } from '../utils/listings';
import { toSearchParams } from '../utils/searchCriteria';

const DETAIL_ROUTE_PARAMS = ['zip', 'startDate', 'endDate', 'headCount', 'wantedPostId'];

function getFacilityQuery(id, search) {
  const params = pickBy(pick(search, ['zip', 'startDate', 'endDate']));
  return { queryKey: ['facilities', 'detail', id, params], queryFn: () => getFacility(id, params) };
}

/** The `zip` of `search` is where distance is measured from, and its dates give the estimated cost. */
export function useFacility(id, search) {
  return useQuery(getFacilityQuery(id, search));
}

/** Returns `openFacility(facility)`, which carries `search` on to the detail screen. */
export function useOpenFacility(search) {
  const router = useRouter();
  const queryClient = useQueryClient();

  return (facility) => {
    // The row's record opens the screen at once, also offline.
    if (isCompleteListing(facility)) {
      const { queryKey } = getFacilityQuery(facility.id, search);
      queryClient.setQueryData(queryKey, (cachedFacility) => ({ ...cachedFacility, ...facility }));
    }
    router.push({
      pathname: `/facilities/${facility.id}`,
      params: toSearchParams(pick(search, DETAIL_ROUTE_PARAMS)),
    });
  };
}
