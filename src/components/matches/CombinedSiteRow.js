import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import { formatRate } from '../../utils/facilityFormatters';
import { formatDistance, formatNumber, joinDetails } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import Badge from '../Badge';
import { OWN_BADGE } from '../facilities/facilityBadges';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

export default function CombinedSiteRow({ facility, color, onPress }) {
  const { owner, isOwn, barnType, distanceMiles, askingRateCents, capacityHead } = facility;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text numberOfLines={2} style={styles.title}>
            {owner.pseudonym}
          </Text>
          {isOwn && <Badge {...OWN_BADGE} />}
        </View>
        <Text variant="caption">
          {joinDetails(
            LABELS.BarnType[barnType],
            formatDistance(distanceMiles),
            askingRateCents && formatRate(askingRateCents),
          )}
        </Text>
      </View>
      <Text variant="strong">{formatNumber(capacityHead)}</Text>
      <Icon name="chevron-right" size={20} color={COLORS.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1 },
});
