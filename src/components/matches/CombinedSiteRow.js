import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import { appendDistance, formatRate } from '../../utils/facilityFormatters';
import { formatNumber, joinDetails } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import { OWN_BADGE } from '../../utils/listings';
import Badge from '../Badge';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const DOT_SIZE = 10;

export default function CombinedSiteRow({ facility, color, onPress }) {
  const { owner, isOwn, barnType, distanceMiles, askingRateCents, capacityHead } = facility;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.titleRow}>
        <View style={[styles.dot, { backgroundColor: color }]} />
        <View style={styles.name}>
          <Text style={styles.pseudonym}>{owner.pseudonym}</Text>
          {isOwn && <Badge {...OWN_BADGE} />}
        </View>
        <Text variant="strong">{formatNumber(capacityHead)}</Text>
        <Icon name="chevron-right" size={20} color={COLORS.textSecondary} />
      </View>
      <Text variant="caption" style={styles.details}>
        {joinDetails(
          appendDistance(LABELS.BarnType[barnType], distanceMiles),
          askingRateCents && formatRate(askingRateCents),
        )}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.pill },
  name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  pseudonym: { flexShrink: 1 },
  details: { marginLeft: DOT_SIZE + SPACING.sm },
});
