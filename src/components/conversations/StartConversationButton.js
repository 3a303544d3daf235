import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useActionGate } from '../../hooks/useActionGate';
import { useActiveConversation, useStartConversation } from '../../hooks/useConversations';
import { useOwnFacilities } from '../../hooks/useOwnFacilities';
import { useProfile } from '../../hooks/useProfile';
import { requestConfirmation } from '../../store/confirmationStore';
import { createIdentityConsent } from '../../utils/identityConsent';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import AttachBarnSheet from './AttachBarnSheet';

const AUTHOR_FIELDS = { facility: 'owner', wanted: 'producer', classified: 'seller' };

/**
 * `wantedPostId` links a barn's thread to the producer's own post. Hidden on an own listing.
 * Repeating the start request is how an active thread gets its barn attached or its post linked.
 */
export default function StartConversationButton({ listingType, listing, wantedPostId }) {
  const router = useRouter();
  const { profile } = useProfile();
  const { gateAction, blockedReason } = useActionGate();
  const conversation = useActiveConversation(listing.id);
  const { startAndOpenConversation, isStarting } = useStartConversation();
  const { data: ownFacilities } = useOwnFacilities({ enabled: listingType === 'wanted' });
  const [isBarnSheetVisible, setIsBarnSheetVisible] = useState(false);

  if (listing.isOwn) return null;

  const { pseudonym } = listing[AUTHOR_FIELDS[listingType]];
  const isFormal = listingType !== 'classified';
  const canAttachBarn =
    listingType === 'wanted' && ownFacilities?.length !== 0 && !conversation?.attachedFacility;

  const requestConsent = () =>
    requestConfirmation(
      createIdentityConsent(profile, {
        title: 'Start a formal conversation?',
        recipientName: pseudonym,
        confirmLabel: 'Share and start',
      }),
    );

  const handleStart = async (facilityId) => {
    setIsBarnSheetVisible(false);
    if (isFormal && !conversation && !(await requestConsent())) return;
    const request = { listingType, listingId: listing.id, shareIdentity: isFormal };
    startAndOpenConversation({ ...request, wantedPostId, facilityId });
  };

  const handleOpen = () => {
    if (wantedPostId && !conversation.wantedPostId && !blockedReason) handleStart();
    else router.push(`/conversations/${conversation.id}`);
  };

  const handleChooseBarn = () => setIsBarnSheetVisible(true);

  return (
    <>
      {conversation ? (
        <ButtonRow>
          {canAttachBarn && (
            <Button variant="neutral" label="Attach barn" onPress={gateAction(handleChooseBarn)} />
          )}
          <Button label="Open conversation" loading={isStarting} onPress={handleOpen} />
        </ButtonRow>
      ) : (
        <Button
          label={isFormal ? 'Start formal conversation' : 'Message seller'}
          loading={isStarting}
          onPress={gateAction(canAttachBarn ? handleChooseBarn : handleStart)}
        />
      )}
      {isBarnSheetVisible && (
        <AttachBarnSheet
          wantedPost={listing}
          onContinue={handleStart}
          onClose={() => setIsBarnSheetVisible(false)}
        />
      )}
    </>
  );
}
