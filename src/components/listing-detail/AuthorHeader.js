import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import { appendDistance } from '../../utils/facilityFormatters';
import { formatMemberRecord } from '../../utils/formatters';
import Avatar from '../Avatar';
import Badge from '../Badge';
import Icon from '../Icon';
import Text from '../Text';

/** Who posted a listing, and roughly where. `badge` holds the Badge props of its status. */
export default function AuthorHeader({ member, areaName, distanceMiles, badge }) {
  const memberRecord = formatMemberRecord(member);

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Avatar name={member.pseudonym} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="title" role="heading" style={styles.title}>
              {member.pseudonym}
            </Text>
            {badge && <Badge {...badge} />}
          </View>
          <Text variant="caption">{appendDistance(areaName, distanceMiles)}</Text>
        </View>
      </View>
      {memberRecord ? (
        <View style={styles.record}>
          <Icon name="check-decagram-outline" size={18} color={COLORS.primary} />
          <Text variant="caption" style={styles.texts}>
            {memberRecord}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  record: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
