import { useQuery } from '@tanstack/react-query';
import { getProfile } from '../api/profile';
import { updateSession, useSessionStore, useUserId } from '../store/sessionStore';

export const PROFILE_QUERY_KEY = ['profile'];

export function useProfileQuery(queryOptions) {
  const userId = useUserId();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: getProfile,
    enabled: Boolean(userId),
    ...queryOptions,
  });
}

/**
 * The signed-in user. `profile` is always set under the (member) routes. The root layout keeps it
 * fresh, so mounting this hook sends no request.
 */
export function useProfile() {
  const { data: profile } = useProfileQuery({ refetchOnMount: false });
  const preferredRole = useSessionStore((state) => state.session?.preferredRole);
  const roles = profile?.roles ?? [];

  return {
    profile,
    isVerified: profile?.verification === 'verified',
    activeRole: [preferredRole, 'producer', 'owner'].find((role) => roles.includes(role)),
    setActiveRole: (role) => updateSession({ preferredRole: role }),
  };
}
