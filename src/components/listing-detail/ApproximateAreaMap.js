import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../services/ServicesContext';
import { COLORS, RADII, SPACING } from '../../theme';
import Badge from '../Badge';
import { getApproximateAreaCircle } from './getApproximateAreaCircle';

const MAX_HEIGHT = 190;
const MAX_WINDOW_FRACTION = 0.24;

/**
 * A still map of a listing's blurred area. With `children`, it heads a `fullBleed` Screen: it
 * extends under the status bar and spreads those buttons along its top. Without, it is a card.
 */
export default function ApproximateAreaMap({ listing, children }) {
  const { MapView } = useServices();
  const safeAreaInsets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const circle = getApproximateAreaCircle(listing.latPublic, listing.lngPublic);
  const topInset = children ? safeAreaInsets.top : 0;
  const height = topInset + Math.min(MAX_HEIGHT, window.height * MAX_WINDOW_FRACTION);

  return (
    <View style={[{ height }, children ? styles.header : styles.card]}>
      <MapView
        area={circle}
        circles={[circle]}
        insets={{ top: topInset + SPACING.sm, bottom: SPACING.xxl }}
        isInteractive={false}
        accessibilityLabel={`Map of the approximate area in ${listing.areaName}`}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.buttons, { top: topInset + SPACING.md }]}>{children}</View>
      <Badge label="Approximate area" style={styles.caption} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: COLORS.border },
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
  buttons: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  // At the right, because the map provider's attribution must stay visible at the left.
  caption: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.sm,
    backgroundColor: COLORS.card,
  },
});
