import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { COLORS, SIZES, SPACING, TYPOGRAPHY } from '../../theme';
import Text from '../Text';
import Field from './Field';
import InputBox from './InputBox';
import { useField } from './useField';

/** `prefix` and `suffix` are shown inside the box. Other props go to TextInput. */
export default function TextField({
  form,
  name,
  label,
  optional,
  hint,
  prefix,
  suffix,
  suffixLineCount = 2,
  error: externalError,
  multiline = false,
  style,
  inputStyle,
  ...inputProps
}) {
  const field = useField(form, name);
  const [isFocused, setIsFocused] = useState(false);
  const error = field.error ?? externalError;

  const handleFocus = () => {
    setIsFocused(true);
    field.onFocus();
  };

  const handleBlur = () => {
    setIsFocused(false);
    field.onBlur();
  };

  return (
    <Field {...{ form, name, label, optional, hint, error, style }}>
      <InputBox isFocused={isFocused} isInvalid={Boolean(error)} isDisabled={field.isDisabled}>
        {prefix ? <Text color={COLORS.textSecondary}>{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          value={String(field.value ?? '')}
          onChangeText={field.onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          readOnly={field.isDisabled}
          multiline={multiline}
          maxFontSizeMultiplier={2}
          placeholderTextColor={COLORS.placeholder}
          style={[styles.input, multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {suffix ? (
          <Text
            variant="caption"
            numberOfLines={suffixLineCount}
            ellipsizeMode="middle"
            align="right"
            style={styles.suffix}
          >
            {suffix}
          </Text>
        ) : null}
      </InputBox>
    </Field>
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
    // InputBox draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  suffix: { maxWidth: '66%' },
});
