import { requestConfirmation } from '../store/confirmationStore';
import { useIsOnline } from '../store/connectivityStore';
import { showToast } from '../store/toastStore';
import { useProfile } from './useProfile';

const OFFLINE_REASON = "You're offline. Reconnect to do this.";
const UNVERIFIED_REASON = 'Awaiting verification. You can do this once you are approved.';

export function showVerificationNotice() {
  requestConfirmation({
    icon: 'account-clock-outline',
    title: 'Awaiting verification',
    message:
      "A moderator checks every new member. Once you're approved you can see listings, post, chat and report prices.",
    confirmLabel: 'OK',
    cancelLabel: null,
  });
}

/**
 * `gateAction(handler)` returns a handler that explains why it cannot run instead of running.
 * `blockedReason` is that explanation, or null.
 */
export function useActionGate({ requiresVerification = true, requiresConnection = true } = {}) {
  const { isVerified } = useProfile();
  const isOnline = useIsOnline();

  let blockedReason = null;
  if (requiresVerification && !isVerified) blockedReason = UNVERIFIED_REASON;
  else if (requiresConnection && !isOnline) blockedReason = OFFLINE_REASON;

  const gateAction = (handler) => {
    if (blockedReason === UNVERIFIED_REASON) return showVerificationNotice;
    if (blockedReason === OFFLINE_REASON) return () => showToast(OFFLINE_REASON, 'info');
    return handler;
  };

  return { blockedReason, gateAction };
}
