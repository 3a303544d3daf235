import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../theme';
import Button from './Button';
import Icon from './Icon';
import Sheet from './Sheet';
import Text from './Text';
import Touchable from './Touchable';

/** One choice from a long list of `{ value, label }`, through the system's picker. */
export default function Select({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  disabled = false,
  style,
}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  const renderPicker = (pickerStyle) => (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={value ?? ''}
      onValueChange={(nextValue) => nextValue !== '' && onChange(nextValue)}
      style={pickerStyle}
    >
      {!selectedOption && <Picker.Item label={placeholder} value="" />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  const summary = (
    <View aria-hidden style={styles.summary}>
      <Text color={selectedOption ? COLORS.text : COLORS.placeholder} style={styles.value}>
        {selectedOption?.label ?? placeholder}
      </Text>
      <Icon name="chevron-down" />
    </View>
  );

  // iOS draws its picker as an inline wheel, so it needs a sheet. Android's opens its own dialog.
  if (Platform.OS !== 'ios') {
    return (
      <View style={[styles.box, style]}>
        {summary}
        {renderPicker(styles.invisiblePicker)}
      </View>
    );
  }

  const handleClose = () => setIsSheetVisible(false);
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={selectedOption?.label ?? placeholder}
        disabled={disabled}
        onPress={() => setIsSheetVisible(true)}
        style={[styles.box, style]}
      >
        {summary}
      </Touchable>
      <Sheet
        visible={isSheetVisible}
        title={label}
        onClose={handleClose}
        footer={<Button label="Done" onPress={handleClose} />}
      >
        {renderPicker()}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZES.control,
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  summary: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.md },
  value: { flex: 1, paddingVertical: SPACING.xs },
  invisiblePicker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
});
