import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** `role` is `radio` or `checkbox` in a group, and `button` for a one-tap action. */
export default function Chip({
  label,
  icon,
  selected = false,
  role = 'button',
  onPress,
  disabled,
}) {
  const color = selected ? COLORS.onPrimary : COLORS.text;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  selected: { backgroundColor: COLORS.text, borderColor: COLORS.text },
  label: { flexShrink: 1 },
});
