import { useMutation } from '@tanstack/react-query';
import { deleteProfile } from '../api/profile';
import { endSession } from '../api/sessionLifecycle';
import { revokeSession } from '../api/sessionRevocation';
import { requestConfirmation } from '../store/confirmationStore';
import { clearOutbox, getUnsentMessageCount, restoreOutbox } from '../store/outboxStore';
import { useUserId } from '../store/sessionStore';
import { showErrorToast, showToast } from '../store/toastStore';
import { formatCount } from '../utils/formatters';
import { useActionGate } from './useActionGate';

const DELETE_CONFIRMATION = {
  icon: 'trash-can-outline',
  title: 'Delete your account?',
  message: "This can't be undone.",
  details: [
    'Your profile, listings, classifieds and photos are erased.',
    'Your active deals are cancelled.',
    'Messages you sent stay, from "Former member".',
  ],
  confirmLabel: 'Delete account',
  destructive: true,
};

function getSignOutConfirmation(unsentMessageCount) {
  const confirmation = { icon: 'logout', title: 'Sign out?', confirmLabel: 'Sign out' };
  if (unsentMessageCount === 0) {
    return { ...confirmation, message: "You'll need a new emailed code to sign back in." };
  }
  const unsentMessages = formatCount(unsentMessageCount, 'unsent message');
  return {
    ...confirmation,
    message: `Signing out deletes ${unsentMessages} from this phone.`,
    destructive: true,
  };
}

// A refused refresh calls endSession alone, so that the outbox waits for the same user's return.
async function eraseUserData(userId) {
  await endSession();
  await clearOutbox(userId);
}

export function useSignOut() {
  const userId = useUserId();
  const { mutate, isPending } = useMutation({
    mutationFn: revokeSession,
    onSettled: () => eraseUserData(userId),
  });

  const signOut = async () => {
    // Only the member routes load the outbox, and a rejected account signs out without them.
    await restoreOutbox(userId);
    if (await requestConfirmation(getSignOutConfirmation(getUnsentMessageCount(userId)))) mutate();
  };

  return { signOut, isSigningOut: isPending };
}

export function useDeleteAccount() {
  const userId = useUserId();
  const { gateAction } = useActionGate({ requiresVerification: false });
  const { mutate, isPending } = useMutation({
    mutationFn: deleteProfile,
    onSuccess: async () => {
      await eraseUserData(userId);
      showToast('Your account was deleted');
    },
    onError: showErrorToast,
  });

  const deleteAccount = gateAction(async () => {
    if (await requestConfirmation(DELETE_CONFIRMATION)) mutate();
  });

  return { deleteAccount, isDeleting: isPending };
}
