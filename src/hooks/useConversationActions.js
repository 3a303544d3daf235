import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getConversationKey, getHistoryKey, storeConversation } from '../api/conversationCache';
import { setDealStatus, shareIdentity } from '../api/conversations';
import { invalidateListingResources } from '../api/socketEvents';
import { requestConfirmation } from '../store/confirmationStore';
import { showErrorToast, showToast } from '../store/toastStore';
import { describeDealAction, formatStaleDealMessage } from '../utils/dealText';
import { createIdentityConsent } from '../utils/identityConsent';
import { useProfile } from './useProfile';

// The response is stored too, because the matching event does not arrive while the socket is down.
function useConversationMutation(conversationId, mutationFn, onSuccess) {
  const queryClient = useQueryClient();
  const conversationKey = getConversationKey(conversationId);

  return useMutation({
    mutationFn,
    onSuccess: (conversation) => {
      storeConversation(conversation);
      onSuccess();
    },
    onError: async (error, change) => {
      if (error.status === 409) await queryClient.invalidateQueries({ queryKey: conversationKey });
      const currentStatus = queryClient.getQueryData(conversationKey)?.dealStatus;
      if (error.code === 'stale_deal_status' && currentStatus !== change.expectedStatus) {
        showToast(formatStaleDealMessage(currentStatus), 'error');
      } else {
        showErrorToast(error);
      }
    },
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: getHistoryKey(conversationId) });
    },
  });
}

/** `changeDealStatus(status)` asks first, and fails if the deal changed while the dialog was open. */
export function useDealStatusChange(conversation) {
  const { mutate, isPending } = useConversationMutation(
    conversation.id,
    (change) => setDealStatus(conversation.id, change),
    invalidateListingResources,
  );

  const changeDealStatus = async (status) => {
    const { label, question, consequence, ...appearance } = describeDealAction(
      conversation,
      status,
    );
    const isConfirmed = await requestConfirmation({
      cancelLabel: 'Not now',
      ...appearance,
      title: question,
      message: consequence,
      confirmLabel: label,
    });
    if (isConfirmed) mutate({ status, expectedStatus: conversation.dealStatus });
  };

  return { changeDealStatus, isChanging: isPending };
}

export function useIdentitySharing({ id, otherMember }) {
  const { profile } = useProfile();
  const { mutate, isPending } = useConversationMutation(
    id,
    () => shareIdentity(id),
    () => showToast('Your identity is shared in this chat'),
  );

  const confirmAndShare = async () => {
    const consent = createIdentityConsent(profile, {
      title: 'Share your identity?',
      recipientName: otherMember.pseudonym,
      confirmLabel: 'Share',
    });
    if (await requestConfirmation(consent)) mutate();
  };

  return { confirmAndShare, isSharing: isPending };
}
