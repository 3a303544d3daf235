import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { storeConversation } from '../api/conversationCache';
import { startConversation } from '../api/conversations';
import { getFacility } from '../api/facilities';
import { requestConfirmation } from '../store/confirmationStore';
import { enqueueMessage, selectOutboxEntries, useOutboxStore } from '../store/outboxStore';
import { showToast } from '../store/toastStore';
import { getErrorMessage } from '../utils/errorMessages';
import { formatCount } from '../utils/formatters';
import { createIdentityConsent } from '../utils/identityConsent';
import { hasSeveralOwners } from '../utils/outreach';
import { SUBMIT_CANCELLED, useDraftForm } from './useDraftForm';
import { MESSAGE_RULE } from './useMessageDraft';
import { useProfile } from './useProfile';

async function findFacility(id) {
  try {
    return await getFacility(id);
  } catch (error) {
    if (error.code === 'not_found') return null;
    throw error;
  }
}

/** The barns of `facilityIds` that are still listed. */
export function useOutreachFacilities(facilityIds) {
  return useQuery({
    queryKey: ['outreach', facilityIds],
    queryFn: async () => (await Promise.all(facilityIds.map(findFacility))).filter(Boolean),
    // Read once for each visit, because the form's fields must not change while they are edited.
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });
}

/** True when an earlier visit to this screen already sent or queued `text` in the thread. */
function isRepeatedMessage(userId, { id, lastMessage }, text) {
  const isQueued = selectOutboxEntries(useOutboxStore.getState(), userId).some(
    (entry) => entry.conversationId === id && entry.text === text && !entry.error,
  );
  return isQueued || (lastMessage?.senderId === userId && lastMessage.text === text);
}

export const getMessageFieldName = (facilityId) => `message_${facilityId}`;

/**
 * The form of first messages. `outcomes` holds `{ error }` or `{ conversationId }` by facility id.
 * A repeated submit skips the barns that have their message, and asks for no second consent.
 */
export function useOutreachForm(recipients, wantedPostId) {
  const router = useRouter();
  const { profile } = useProfile();
  const [outcomes, setOutcomes] = useState({});

  const hasConsent = Object.keys(outcomes).length > 0;
  const remainingFacilities = recipients
    .map(({ facility }) => facility)
    .filter(({ id }) => !outcomes[id]?.conversationId);

  const requestConsent = () =>
    requestConfirmation(
      createIdentityConsent(profile, {
        title: `Start ${formatCount(recipients.length, 'formal conversation')}?`,
        recipientName: hasSeveralOwners(recipients) ? 'Each owner' : 'The owner',
        confirmLabel: 'Share and send',
      }),
    );

  const contactOwner = async (facility, text) => {
    try {
      const conversation = await startConversation({
        listingType: 'facility',
        listingId: facility.id,
        shareIdentity: true,
        wantedPostId,
      });
      storeConversation(conversation);
      if (!isRepeatedMessage(profile.id, conversation, text)) {
        await enqueueMessage(profile.id, { conversationId: conversation.id, text });
      }
      return { conversationId: conversation.id };
    } catch (error) {
      return { error };
    }
  };

  const handleSubmit = async (values) => {
    if (!hasConsent && !(await requestConsent())) return SUBMIT_CANCELLED;

    const results = await Promise.all(
      remainingFacilities.map(async (facility) => [
        facility.id,
        await contactOwner(facility, values[getMessageFieldName(facility.id)]),
      ]),
    );
    setOutcomes({ ...outcomes, ...Object.fromEntries(results) });

    const failures = results.filter(([, outcome]) => outcome.error);
    for (const [facilityId, { error }] of failures) {
      form.setError(getMessageFieldName(facilityId), { message: getErrorMessage(error) });
    }
    return failures.length > 0 ? SUBMIT_CANCELLED : undefined;
  };

  const openChats = () => router.dismissTo('/chats');

  const mapFields = (getValue) =>
    Object.fromEntries(
      recipients.map((recipient) => [
        getMessageFieldName(recipient.facility.id),
        getValue(recipient),
      ]),
    );

  const form = useDraftForm({
    defaultValues: mapFields(({ text }) => text),
    rules: mapFields(() => MESSAGE_RULE),
    onSubmit: handleSubmit,
    onSuccess: () => {
      showToast(`${formatCount(recipients.length, 'conversation')} started`);
      openChats();
    },
  });

  return { form, outcomes, hasConsent, remainingCount: remainingFacilities.length, openChats };
}
