import { TextInput } from 'react-native';

/**
 * Choose a date with `fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-03-08')`.
 *
 * @param {import('../../src/services/interfaces').DatePickerProps} props
 */
export default function FakeDatePicker({ visible, value, onConfirm, onCancel }) {
  if (!visible) return null;

  return (
    <TextInput
      accessibilityLabel="Date picker"
      value={value ?? ''}
      onChangeText={onConfirm}
      onBlur={onCancel}
    />
  );
}
