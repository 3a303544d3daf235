import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBlockMember } from '../../hooks/useBlocks';
import { SIZES } from '../../theme';
import { formatConversationListing } from '../../utils/conversationText';
import { joinDetails } from '../../utils/formatters';
import { LISTING_TYPES } from '../../utils/listings';
import ActionMenuSheet from '../ActionMenuSheet';
import BackButton from '../BackButton';
import HeaderBar from '../HeaderBar';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';
import { startPhoneCall } from './startPhoneCall';

const THREAD_LISTING_TYPES = {
  ...LISTING_TYPES,
  classified: { path: '/classifieds', noun: 'classified', icon: 'tag-outline' },
};

/** `flaggableMessage` is the other member's latest message. `onFlag` takes a flag's target. */
export default function ChatHeader({ conversation, flaggableMessage, onFlag }) {
  const router = useRouter();
  const blockMember = useBlockMember();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const { listingType, listingId, otherMember, otherIdentity, attachedFacility } = conversation;
  const { path, noun, icon } = THREAD_LISTING_TYPES[listingType];
  const hasListing = !conversation.listing.isDeleted;
  const isBlockable = !otherMember.isDeleted && conversation.readOnlyReason !== 'blocked';
  const listingText = formatConversationListing(conversation);
  const Titles = hasListing ? Touchable : View;

  const handleOpenListing = () => router.push(`${path}/${listingId}`);

  const actions = [
    otherIdentity?.phone && {
      icon: 'phone-outline',
      label: `Call ${otherIdentity.realName}`,
      description: joinDetails(otherIdentity.company, otherIdentity.phone),
      onPress: () => startPhoneCall(otherIdentity.phone),
    },
    hasListing && { icon, label: `View the ${noun}`, onPress: handleOpenListing },
    attachedFacility && {
      icon: 'barn',
      label: 'View the attached barn',
      onPress: () => router.push(`/facilities/${attachedFacility.id}`),
    },
    hasListing &&
      !conversation.isAuthor && {
        icon: 'flag-outline',
        label: `Flag the ${noun}`,
        onPress: () => onFlag({ targetType: listingType, targetId: listingId }),
      },
    flaggableMessage && {
      icon: 'message-alert-outline',
      label: 'Flag their last message',
      description: 'To flag another one, press and hold it.',
      onPress: () => onFlag({ targetType: 'message', targetId: flaggableMessage.id }),
    },
    isBlockable && {
      icon: 'account-cancel-outline',
      label: `Block ${otherMember.pseudonym}`,
      destructive: true,
      onPress: () => blockMember(otherMember),
    },
  ].filter(Boolean);

  return (
    <HeaderBar>
      <BackButton />
      <Titles
        accessibilityHint={hasListing ? `Opens the ${noun}` : undefined}
        onPress={hasListing ? handleOpenListing : undefined}
        style={styles.titles}
      >
        <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {otherMember.pseudonym}
        </Text>
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {listingText}
        </Text>
      </Titles>
      {actions.length > 0 && (
        <IconButton
          icon="dots-horizontal"
          label="Chat options"
          onPress={() => setIsMenuVisible(true)}
        />
      )}
      <ActionMenuSheet
        visible={isMenuVisible}
        title={otherMember.pseudonym}
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center', marginLeft: 2 },
});
