import { useShallow } from 'zustand/react/shallow';
import { requestConfirmation } from '../store/confirmationStore';
import {
  removeOutboxEntry,
  selectOutboxEntries,
  setOutboxEntryError,
  useOutboxStore,
} from '../store/outboxStore';
import { useUserId } from '../store/sessionStore';
import { showToast } from '../store/toastStore';

const DISCARD_CONFIRMATION = {
  icon: 'trash-can-outline',
  title: 'Discard this message?',
  message: "It wasn't sent, and its text will be gone.",
  confirmLabel: 'Discard message',
  cancelLabel: 'Keep it',
  destructive: true,
};

export function showStorageErrorToast() {
  showToast("Your phone couldn't save that. Free up some storage and try again.", 'error');
}

/** The thread's pending and failed messages, in sending order. */
export function useUnsentMessages(conversationId) {
  const userId = useUserId();
  return useOutboxStore(
    useShallow((state) =>
      selectOutboxEntries(state, userId).filter((entry) => entry.conversationId === conversationId),
    ),
  );
}

export function useFailedMessageActions(clientId) {
  const userId = useUserId();

  return {
    retryMessage: () =>
      setOutboxEntryError(userId, clientId, undefined).catch(showStorageErrorToast),
    discardMessage: async () => {
      if (!(await requestConfirmation(DISCARD_CONFIRMATION))) return;
      await removeOutboxEntry(userId, clientId).catch(showStorageErrorToast);
    },
  };
}
