import { useEffect, useState } from 'react';
import contract from '../api/contract.json';
import { useServices } from '../services/ServicesContext';
import { enqueueMessage, readDraft, writeDraft } from '../store/outboxStore';
import { useUserId } from '../store/sessionStore';
import { createTextRule } from '../utils/fieldRules';
import { showStorageErrorToast } from './useOutbox';

export const MESSAGE_RULE = createTextRule({
  ...contract.MessageSendEvent.text,
  required: 'Type a message first',
});

/** The text of the chat input, which survives leaving the thread and restarting the app. */
export function useMessageDraft(conversationId) {
  const userId = useUserId();
  const { crashReporter } = useServices();
  const [text, setText] = useState('');
  const [isEmptyErrorVisible, setIsEmptyErrorVisible] = useState(false);
  const { value: messageText, error } = MESSAGE_RULE(text);

  useEffect(() => {
    readDraft(userId, conversationId)
      .then((storedText) => setText((typedText) => typedText || (storedText ?? '')))
      .catch(crashReporter.captureException);
  }, [userId, conversationId, crashReporter]);

  const changeText = (nextText) => {
    setText(nextText);
    setIsEmptyErrorVisible(false);
    writeDraft(userId, conversationId, nextText).catch(crashReporter.captureException);
  };

  const sendDraft = async () => {
    if (error) {
      setIsEmptyErrorVisible(true);
      return;
    }
    const storing = enqueueMessage(userId, { conversationId, text: messageText });
    // Cleared before the write ends, so that a second tap does not send the text again.
    changeText('');
    await storing.catch(() => {
      changeText(text);
      showStorageErrorToast();
    });
  };

  const isErrorVisible = isEmptyErrorVisible || text.trim() !== '';
  return { text, error: isErrorVisible ? error : undefined, changeText, sendDraft };
}
