import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import Text from '../Text';
import BareTextInput from './BareTextInput';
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
  const text = String(field.value ?? '');
  const isPrefixVisible = Boolean(prefix) && !text.trimStart().startsWith(prefix);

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
        {isPrefixVisible && <Text color={COLORS.textSecondary}>{prefix}</Text>}
        <BareTextInput
          aria-label={label}
          value={text}
          onChangeText={field.onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          readOnly={field.isDisabled}
          multiline={multiline}
          style={[multiline && styles.multiline, inputStyle]}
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
  multiline: { minHeight: 104, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  suffix: { maxWidth: '66%' },
});
