import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { COLORS, RADII, SHADOWS, SIZES } from '../theme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

/** A round button. `variant` is `neutral`, `floating` (over a map or photo) or `primary`. */
export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  badgeCount = 0,
  loading = false,
  disabled = false,
  style,
}) {
  const iconColor = variant === 'primary' ? COLORS.onPrimary : COLORS.text;

  return (
    <Touchable
      aria-label={label}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden size={18} color={iconColor} />
      ) : (
        <Icon name={icon} color={iconColor} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
  neutral: { backgroundColor: COLORS.input },
  floating: { backgroundColor: COLORS.card, ...SHADOWS.card },
  primary: { backgroundColor: COLORS.primary, borderColor: COLORS.primary },
  badge: { position: 'absolute', top: -4, right: -4 },
});
