import { useMutation } from '@tanstack/react-query';
import { revokeSession } from '../api/auth';
import { deleteProfile } from '../api/profile';
import { endSession } from '../api/sessionLifecycle';
import { requestConfirmation } from '../store/confirmationStore';
import { showErrorToast, showToast } from '../store/toastStore';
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

export function useSignOut() {
  // Signing out works without a signal too: the tokens then only leave this phone.
  const { mutate, isPending } = useMutation({ mutationFn: revokeSession, onSettled: endSession });

  const signOut = async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'logout',
      title: 'Sign out?',
      message: "You'll need a new emailed code to sign back in.",
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) mutate();
  };

  return { signOut, isSigningOut: isPending };
}

export function useDeleteAccount() {
  const { gateAction } = useActionGate({ requiresVerification: false });
  const { mutate, isPending } = useMutation({
    mutationFn: deleteProfile,
    onSuccess: async () => {
      await endSession();
      showToast('Your account was deleted');
    },
    onError: showErrorToast,
  });

  const deleteAccount = gateAction(async () => {
    if (await requestConfirmation(DELETE_CONFIRMATION)) mutate();
  });

  return { deleteAccount, isDeleting: isPending };
}
