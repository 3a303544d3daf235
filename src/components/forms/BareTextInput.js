import { StyleSheet, TextInput } from 'react-native';
import { COLORS, SIZES, TYPOGRAPHY } from '../../theme';

/** The TextInput inside an InputBox, which draws its border and focus ring. */
export default function BareTextInput({ style, ...inputProps }) {
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={COLORS.placeholder}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    padding: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: COLORS.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
