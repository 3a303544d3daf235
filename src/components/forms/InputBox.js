import { StyleSheet, View } from 'react-native';
import { COLORS, OPACITY, RADII, SIZES, SPACING } from '../../theme';

export default function InputBox({ isFocused, isInvalid, isDisabled, style, children }) {
  return (
    <View
      aria-disabled={isDisabled || undefined}
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.input,
  },
  focused: { borderColor: COLORS.primary, backgroundColor: COLORS.card },
  invalid: { borderColor: COLORS.danger },
  disabled: { opacity: OPACITY.disabled },
});
