import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { COLORS, SIZES, SPACING } from '../../theme';
import { formatFullDate } from '../../utils/formatters';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import Field from './Field';
import InputBox from './InputBox';
import { useField } from './useField';

/** Holds a calendar date, or null. `clearable` adds a button that empties it. */
export default function DateField({
  form,
  name,
  label,
  optional,
  clearable = optional,
  hint,
  placeholder = 'Choose a date',
  minimumDate,
  maximumDate,
}) {
  const { DatePicker } = useServices();
  const { value, onChange, error, isDisabled } = useField(form, name);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const text = value ? formatFullDate(value) : placeholder;
  const hasClearButton = clearable && Boolean(value) && !isDisabled;

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  };

  const handleConfirm = (date) => {
    setIsPickerVisible(false);
    onChange(date);
  };

  return (
    <Field {...{ form, name, label, optional, hint, error }}>
      <InputBox isFocused={isPickerVisible} isInvalid={Boolean(error)} style={styles.box}>
        <Touchable
          aria-label={`${label}, ${text}`}
          disabled={isDisabled}
          onPress={handleOpen}
          style={styles.opener}
        >
          <Icon name="calendar-blank-outline" size={20} color={COLORS.textSecondary} />
          <Text color={value ? COLORS.text : COLORS.placeholder} style={styles.text}>
            {text}
          </Text>
        </Touchable>
        {hasClearButton && (
          <Touchable
            aria-label={`Clear ${label}`}
            onPress={() => onChange(null)}
            style={styles.clear}
          >
            <Icon name="close-circle" size={20} color={COLORS.textSecondary} />
          </Touchable>
        )}
      </InputBox>
      <DatePicker
        visible={isPickerVisible}
        title={label}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onConfirm={handleConfirm}
        onCancel={() => setIsPickerVisible(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0, gap: 0 },
  opener: {
    flex: 1,
    minHeight: SIZES.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.sm + 2,
  },
  text: { flexShrink: 1 },
  clear: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -SPACING.sm,
  },
});
