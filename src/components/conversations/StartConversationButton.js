import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useActionGate } from '../../hooks/useActionGate';
import { useConversations, useStartConversation } from '../../hooks/useConversations';
import { useProfile } from '../../hooks/useProfile';
import { requestConfirmation } from '../../store/confirmationStore';
import { createIdentityConsent } from '../../utils/identityConsent';
import Button from '../Button';
import AttachBarnSheet from './AttachBarnSheet';

const AUTHOR_FIELDS = { facility: 'owner', wanted: 'producer', classified: 'seller' };
const ENDED_DEAL_STATUSES = ['closed', 'cancelled'];

function isActive({ readOnlyReason, dealStatus }) {
  return !readOnlyReason && !ENDED_DEAL_STATUSES.includes(dealStatus);
}

/** Starting again is how an existing thread gets its barn attached or its Wanted post linked. */
function lacksLink(conversation, wantedPostId) {
  if (conversation.listingType === 'wanted') return !conversation.attachedFacility;
  return Boolean(wantedPostId) && !conversation.wantedPostId;
}

/** `wantedPostId` links a barn's thread to the producer's own post. Hidden on an own listing. */
export default function StartConversationButton({ listingType, listing, wantedPostId }) {
  const router = useRouter();
  const { profile } = useProfile();
  const { gateAction } = useActionGate();
  const { data: conversations } = useConversations();
  const { startAndOpenConversation, isStarting } = useStartConversation();
  const [isBarnSheetVisible, setIsBarnSheetVisible] = useState(false);

  if (listing.isOwn) return null;

  const request = { listingType, listingId: listing.id };
  const { pseudonym } = listing[AUTHOR_FIELDS[listingType]];
  const activeConversation = conversations?.find(
    (conversation) => conversation.listingId === listing.id && isActive(conversation),
  );

  const handleStartFormal = async (links) => {
    setIsBarnSheetVisible(false);
    const consent = createIdentityConsent(profile, {
      title: 'Start a formal conversation?',
      recipientName: pseudonym,
      confirmLabel: 'Share and start',
    });
    if (await requestConfirmation(consent)) {
      startAndOpenConversation({ ...request, ...links, shareIdentity: true });
    }
  };

  const startHandlers = {
    facility: () => handleStartFormal({ wantedPostId }),
    wanted: () => setIsBarnSheetVisible(true),
    classified: () => startAndOpenConversation({ ...request, shareIdentity: false }),
  };

  if (activeConversation && !isStarting && !lacksLink(activeConversation, wantedPostId)) {
    return (
      <Button
        label="Open conversation"
        onPress={() => router.push(`/conversations/${activeConversation.id}`)}
      />
    );
  }

  return (
    <>
      <Button
        label={listingType === 'classified' ? 'Message seller' : 'Start formal conversation'}
        loading={isStarting}
        onPress={gateAction(startHandlers[listingType])}
      />
      {isBarnSheetVisible && (
        <AttachBarnSheet
          recipientName={pseudonym}
          onContinue={(facilityId) => handleStartFormal({ facilityId })}
          onClose={() => setIsBarnSheetVisible(false)}
        />
      )}
    </>
  );
}
