import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { toCalendarDate } from '../../utils/dates';
import { formatMemberRecord } from '../../utils/formatters';
import { LABELS, STATUS_TONES } from '../../utils/labels';
import Avatar from '../Avatar';
import BadgeRow from '../BadgeRow';
import Card from '../Card';
import Text from '../Text';

/** The member as others see them. */
export default function ProfileSummaryCard({ profile }) {
  const { pseudonym, verification, isModerator, closedDealCount, createdAt } = profile;
  const memberSince = toCalendarDate(createdAt).slice(0, 'YYYY-MM'.length);

  return (
    <Card style={styles.card}>
      <Avatar name={pseudonym} size={64} />
      <View style={styles.texts}>
        <Text variant="title">{pseudonym}</Text>
        <Text variant="caption">{formatMemberRecord({ memberSince, closedDealCount })}</Text>
        <BadgeRow
          style={styles.badges}
          badges={[
            {
              label: LABELS.Verification[verification],
              tone: STATUS_TONES[verification],
              icon: verification === 'verified' ? 'check-decagram' : 'clock-outline',
            },
            isModerator && { label: 'Moderator', tone: 'blue' },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  badges: { marginTop: 6 },
});
