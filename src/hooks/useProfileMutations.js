import { useMutation, useQueryClient } from '@tanstack/react-query';
import { createProfile, updateProfile } from '../api/profile';
import { PROFILE_QUERY_KEY } from './useProfile';

// One scope sends the changes in order, so that an older reply cannot overwrite a newer one.
const PROFILE_SCOPE = { id: 'profile' };

export function useCreateProfile() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ idempotencyKey, ...profile }) => createProfile(profile, idempotencyKey),
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_QUERY_KEY, profile),
    onError: (error) => {
      if (error.code === 'profile_exists') {
        queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
      }
    },
  });
}

export function useUpdateProfile() {
  const queryClient = useQueryClient();

  return useMutation({
    scope: PROFILE_SCOPE,
    mutationFn: (changes) => updateProfile(changes),
    onSuccess: async (profile, changes) => {
      await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
      queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
      // Roles hide listings, the home ZIP moves distances, and the pseudonym is on every listing.
      if (changes.roles || changes.homeZip || changes.pseudonym) {
        queryClient.invalidateQueries({ predicate: (query) => query.queryKey[0] !== 'profile' });
      }
    },
  });
}
