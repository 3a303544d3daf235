import { useQuery } from '@tanstack/react-query';
import { getWantedFitCounts, listFacilityFits, listWantedFits } from '../api/listings';
import { usePagedQuery } from './usePagedQuery';
import { useProfile } from './useProfile';

/** The server computes fits only for a verified member with the owner role. */
export function useIsVerifiedOwner() {
  const { profile, isVerified } = useProfile();
  return isVerified && profile.roles.includes('owner');
}

export function useWantedFitCounts() {
  return useQuery({
    queryKey: ['wanted-posts', 'fit-counts'],
    queryFn: getWantedFitCounts,
    enabled: useIsVerifiedOwner(),
  });
}

/** The Wanted posts that the own facility `facilityId` fits. */
export function useWantedFits(facilityId) {
  return usePagedQuery({
    queryKey: ['wanted-posts', 'fits', facilityId],
    fetchPage: (cursor) => listWantedFits(facilityId, cursor),
  });
}

/** The own facilities that fit the Wanted post `wantedPostId`. */
export function useFacilityFits(wantedPostId) {
  return usePagedQuery({
    queryKey: ['facilities', 'fits', wantedPostId],
    fetchPage: (cursor) => listFacilityFits(wantedPostId, cursor),
    enabled: useIsVerifiedOwner(),
  });
}
