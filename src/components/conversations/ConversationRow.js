import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnsentMessages } from '../../hooks/useOutbox';
import { useUserId } from '../../store/sessionStore';
import { COLORS, SPACING } from '../../theme';
import {
  formatActivityTime,
  formatConversationListing,
  formatLastMessage,
} from '../../utils/conversationText';
import { LABELS, STATUS_TONES } from '../../utils/labels';
import Avatar from '../Avatar';
import BadgeRow from '../BadgeRow';
import Card from '../Card';
import CountBadge from '../CountBadge';
import Text from '../Text';

function getStatusBadge({ listingType, dealStatus }) {
  return listingType === 'classified'
    ? { label: LABELS.ListingType.classified, tone: 'slate' }
    : { label: LABELS.DealStatus[dealStatus], tone: STATUS_TONES[dealStatus] };
}

function getOutboxBadge(unsentMessages) {
  if (unsentMessages.some((entry) => entry.error)) {
    return { label: 'Not sent', tone: 'red', icon: 'alert-circle-outline' };
  }
  return unsentMessages.length > 0 && { label: 'Pending', icon: 'clock-outline' };
}

function ConversationRow({ conversation }) {
  const router = useRouter();
  const userId = useUserId();
  const unsentMessages = useUnsentMessages(conversation.id);

  const { pseudonym } = conversation.otherMember;
  const unreadCount = conversation.unread[userId];
  const listingText = formatConversationListing(conversation);
  const timeText = formatActivityTime(conversation.lastMessageAt);
  const previewText =
    unsentMessages.length > 0
      ? `You: ${unsentMessages.at(-1).text}`
      : formatLastMessage(conversation);
  const statusBadge = getStatusBadge(conversation);
  const badges = [
    statusBadge,
    conversation.readOnlyReason && { label: 'Read-only', icon: 'lock-outline' },
    getOutboxBadge(unsentMessages),
  ].filter(Boolean);
  const spokenParts = [
    pseudonym,
    unreadCount > 0 && `${unreadCount} unread`,
    listingText,
    ...badges.map((badge) => badge.label),
    previewText,
    timeText,
  ];

  return (
    <Card
      tone={statusBadge.tone}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.push(`/conversations/${conversation.id}`)}
      style={styles.card}
    >
      <Avatar name={pseudonym} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.lineText}>
            {pseudonym}
          </Text>
          <Text variant="small">{timeText}</Text>
        </View>
        <Text variant="caption" numberOfLines={1}>
          {listingText}
        </Text>
        <View style={[styles.line, styles.preview]}>
          <Text
            variant={unreadCount > 0 ? 'label' : 'caption'}
            color={COLORS.text}
            numberOfLines={2}
            style={styles.lineText}
          >
            {previewText}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
        <BadgeRow badges={badges} />
      </View>
    </Card>
  );
}

export default memo(ConversationRow);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 10, padding: SPACING.md },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lineText: { flex: 1 },
  preview: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
