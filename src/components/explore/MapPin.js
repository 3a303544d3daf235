import { StyleSheet, View } from 'react-native';
import { COLORS, MAP_COLORS, RADII, SIZES, SPACING, TONES } from '../../theme';
import { formatNumber } from '../../utils/formatters';
import Icon from '../Icon';
import Text from '../Text';

const PILL_HEIGHT = 30;
const CLUSTER_SIZE = 34;
const POINTER_SIZE = 7;

// Lifts a selected pill clear of its 5-mile circle, whose radius is 18 points at the default zoom.
const CALLOUT_LIFT = 16;

const PILL_COLORS = {
  market: { fill: COLORS.card, border: COLORS.primary, text: COLORS.heading },
  own: { fill: TONES.blue.fill, border: TONES.blue.stripe, text: TONES.blue.text },
  selected: { fill: COLORS.text, border: COLORS.text, text: COLORS.onPrimary },
};

function Figure({ value, color }) {
  return (
    <Text variant="label" color={color} allowFontScaling={false} style={styles.figure}>
      {formatNumber(value)}
    </Text>
  );
}

function Pill({ colors, style, children }) {
  return (
    <View
      style={[styles.pill, { backgroundColor: colors.fill, borderColor: colors.border }, style]}
    >
      {children}
    </View>
  );
}

function Callout({ headCount }) {
  return (
    <View style={styles.callout}>
      <Pill colors={PILL_COLORS.selected}>
        <Figure value={headCount} color={PILL_COLORS.selected.text} />
      </Pill>
      <View style={styles.pointer} />
    </View>
  );
}

function OwnFacilityMarker({ count }) {
  return (
    <View style={styles.target}>
      <Pill colors={PILL_COLORS.own} style={styles.narrowPill}>
        <Icon name="barn" size={18} color={PILL_COLORS.own.text} />
        {count > 1 && <Figure value={count} color={PILL_COLORS.own.text} />}
      </Pill>
    </View>
  );
}

function Cluster({ count }) {
  return (
    <View style={styles.halo}>
      <View style={styles.cluster}>
        <Figure value={count} color={COLORS.onPrimary} />
      </View>
    </View>
  );
}

/** A marker's content: a head count for one listing, and a count for any other pin. */
export default function MapPin({ pin, isSelected }) {
  if (isSelected) return <Callout headCount={pin.headCount} />;
  if (pin.scope === 'own') return <OwnFacilityMarker count={pin.count} />;
  if (!pin.listingId) return <Cluster count={pin.count} />;

  const colors = PILL_COLORS[pin.isOwn ? 'own' : 'market'];
  return (
    <View style={styles.target}>
      <Pill colors={colors}>
        <Figure value={pin.headCount} color={colors.text} />
      </Pill>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    height: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    height: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
  },
  narrowPill: { paddingHorizontal: 5 },
  figure: { fontWeight: '700' },
  // A marker is centered on its point, so the padding mirrors the height above that point.
  callout: { alignItems: 'center', paddingBottom: PILL_HEIGHT + POINTER_SIZE + 2 * CALLOUT_LIFT },
  pointer: {
    borderTopWidth: POINTER_SIZE,
    borderLeftWidth: POINTER_SIZE,
    borderRightWidth: POINTER_SIZE,
    borderColor: COLORS.transparent,
    borderTopColor: PILL_COLORS.selected.fill,
  },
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
