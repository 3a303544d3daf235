import { StyleSheet, Text as NativeText } from 'react-native';
import { COLORS, TYPOGRAPHY } from '../theme';

const SECONDARY_VARIANTS = ['caption', 'small'];

/** `variant` is a key of TYPOGRAPHY. `caption` and `small` default to the secondary colour. */
export default function Text({ variant = 'body', color, align, style, ...textProps }) {
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? COLORS.textSecondary : COLORS.text;

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: color ?? defaultColor, textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Lets one long word, such as an email address, break inside a row.
  text: { minWidth: 0 },
});
