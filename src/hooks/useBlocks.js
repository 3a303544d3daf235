import { useMutation, useQueryClient } from '@tanstack/react-query';
import { createBlock, deleteBlock, listBlockedMembers } from '../api/blocks';
import { requestConfirmation } from '../store/confirmationStore';
import { showErrorToast, showToast } from '../store/toastStore';
import { useActionGate } from './useActionGate';
import { usePagedQuery } from './usePagedQuery';

export function useBlockedMembers() {
  return usePagedQuery({ queryKey: ['blocks'], fetchPage: listBlockedMembers });
}

// A block changes threads, deals and listing statuses, so every query is refetched.
function useBlockMutation(sendRequest, outcome) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (member) => sendRequest(member.id),
    onSuccess: (_response, member) => {
      showToast(`${member.pseudonym} is ${outcome}`);
      return queryClient.invalidateQueries();
    },
    onError: showErrorToast,
  });
}

/** Returns `blockMember({ id, pseudonym })`, which asks for confirmation first. */
export function useBlockMember() {
  const { gateAction } = useActionGate();
  const { mutate } = useBlockMutation(createBlock, 'blocked');

  return gateAction(async (member) => {
    const isConfirmed = await requestConfirmation({
      icon: 'account-cancel-outline',
      title: `Block ${member.pseudonym}?`,
      details: [
        'Any deal between you is cancelled.',
        'Your chats with them become read-only.',
        'Neither of you can start a new chat until you unblock them in Profile.',
      ],
      confirmLabel: 'Block',
      destructive: true,
    });
    if (isConfirmed) mutate(member);
  });
}

export function useUnblockMember() {
  return useBlockMutation(deleteBlock, 'unblocked');
}
