import { StyleSheet, View } from 'react-native';
import { COLORS, MAP_COLORS, RADII, SIZES, SPACING, TONES } from '../../theme';
import { formatNumber } from '../../utils/formatters';
import Icon from '../Icon';
import Text from '../Text';

const PILL_HEIGHT = 30;
const CLUSTER_SIZE = 34;
const STEM_HEIGHT = 16;

const PILL_COLORS = {
  market: { fill: COLORS.card, border: COLORS.primary, text: COLORS.heading },
  own: { fill: TONES.blue.fill, border: TONES.blue.stripe, text: TONES.blue.text },
  selected: { fill: COLORS.text, border: COLORS.text, text: COLORS.onPrimary },
};

function Pill({ label, icon, colors }) {
  return (
    <View style={[styles.pill, { backgroundColor: colors.fill, borderColor: colors.border }]}>
      {icon && <Icon name={icon} size={16} color={colors.text} />}
      <Text variant="label" color={colors.text} allowFontScaling={false} style={styles.figure}>
        {label}
      </Text>
    </View>
  );
}

function Cluster({ count }) {
  return (
    <View style={styles.halo}>
      <View style={styles.cluster}>
        <Text
          variant="label"
          color={COLORS.onPrimary}
          allowFontScaling={false}
          style={styles.figure}
        >
          {formatNumber(count)}
        </Text>
      </View>
    </View>
  );
}

/** A marker's content: a head count pill for one listing, and a count for any other pin. */
export default function MapPin({ pin, isSelected }) {
  const isOwn = pin.isOwn || pin.scope === 'own';
  const colors = isSelected ? PILL_COLORS.selected : PILL_COLORS[isOwn ? 'own' : 'market'];

  // The own layer is clustered apart from the market, so its pills stand above any pin at their point.
  if (pin.scope === 'own') {
    const label = pin.listingId ? formatNumber(pin.headCount) : `${formatNumber(pin.count)} barns`;
    return (
      <View style={styles.raised}>
        <Pill label={label} icon="barn" colors={colors} />
        <View style={[styles.stem, { backgroundColor: colors.border }]} />
      </View>
    );
  }

  if (!pin.listingId) return <Cluster count={pin.count} />;
  return (
    <View style={styles.target}>
      <Pill label={formatNumber(pin.headCount)} colors={colors} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: SIZES.touchTarget, justifyContent: 'center' },
  pill: {
    height: PILL_HEIGHT,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
  },
  figure: { fontWeight: '700' },
  raised: { alignItems: 'center', paddingBottom: PILL_HEIGHT + STEM_HEIGHT },
  stem: { width: 2, height: STEM_HEIGHT },
  halo: { padding: 6, borderRadius: RADII.pill, backgroundColor: MAP_COLORS.clusterHalo },
  cluster: {
    height: CLUSTER_SIZE,
    minWidth: CLUSTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primary,
  },
});
