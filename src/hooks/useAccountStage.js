import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { restoreSession } from '../api/sessionLifecycle';
import { revokePendingSessions } from '../api/sessionRevocation';
import { useServices } from '../services/ServicesContext';
import { useIsOnline } from '../store/connectivityStore';
import { useIsSignedOut } from '../store/sessionStore';
import { showToast } from '../store/toastStore';
import { useProfileQuery } from './useProfile';

// No socket event carries a moderator's decision, so the profile is polled.
export const PROFILE_POLL_INTERVALS_MS = { pending: 5000, rejected: 15_000, verified: 60_000 };

function getStage(isSignedOut, profile) {
  if (isSignedOut) return 'signedOut';
  if (profile === undefined) return 'loading';
  if (profile === null) return 'onboarding';
  return profile.verification === 'rejected' ? 'rejected' : 'member';
}

/** Refetches everything when verification changes, because it decides what each route returns. */
function useVerificationChange(verification) {
  const queryClient = useQueryClient();
  const previousVerificationRef = useRef(verification);

  useEffect(() => {
    const previousVerification = previousVerificationRef.current;
    previousVerificationRef.current = verification;
    if (!previousVerification || !verification || previousVerification === verification) return;

    queryClient.invalidateQueries();
    if (verification === 'verified') showToast("You're approved. Welcome to Headroom.");
  }, [queryClient, verification]);
}

/** Finishes, at launch and on each reconnection, a sign-out that did not reach the server. */
function usePendingRevocations() {
  const { crashReporter } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) revokePendingSessions().catch(crashReporter.captureException);
  }, [isOnline, crashReporter]);
}

/**
 * Restores the session and keeps the profile fresh. Mounted once, by the root layout.
 *
 * @returns {{ stage: 'loading' | 'signedOut' | 'onboarding' | 'rejected' | 'member', profileQuery: object }}
 */
export function useAccountStage() {
  const isSignedOut = useIsSignedOut();
  const profileQuery = useProfileQuery({
    refetchInterval: (query) => PROFILE_POLL_INTERVALS_MS[query.state.data?.verification] ?? false,
  });
  useVerificationChange(profileQuery.data?.verification);
  usePendingRevocations();

  useEffect(() => {
    restoreSession();
  }, []);

  return { stage: getStage(isSignedOut, profileQuery.data), profileQuery };
}
