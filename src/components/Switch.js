import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../theme';
import Touchable from './Touchable';

/**
 * Drawn here because the native switches are under the 44-point touch target. `children` render
 * before the track and toggle it too.
 */
export default function Switch({ label, value, onValueChange, disabled, style, children }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.target, style]}
    >
      {children}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.borderStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: COLORS.primary },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: COLORS.card },
});
