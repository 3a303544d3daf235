import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { COLORS, RADII, SIZES, SPACING, TONES } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: COLORS.primary, border: COLORS.primary, text: COLORS.onPrimary },
  tinted: TONES.green,
  neutral: TONES.slate,
  destructive: { fill: COLORS.danger, border: COLORS.danger, text: COLORS.onPrimary },
  destructiveTinted: TONES.red,
  text: { fill: COLORS.transparent, border: COLORS.transparent, text: COLORS.primary },
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { fill, border, text } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border },
        compact && styles.compact,
        loading && styles.loading,
        style,
      ]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator aria-hidden size={18} color={text} />}
      {icon && !loading && <Icon name={icon} size={20} color={text} />}
      <Text variant="strong" color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  compact: { minHeight: SIZES.control, paddingHorizontal: SPACING.md },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
});
