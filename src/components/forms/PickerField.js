import { StyleSheet } from 'react-native';
import { COLORS } from '../../theme';
import Select from '../Select';
import Field from './Field';
import { useField } from './useField';

export default function PickerField({ form, name, label, hint, options, placeholder }) {
  const { value, onChange, error, isDisabled } = useField(form, name);

  return (
    <Field {...{ form, name, label, hint, error }}>
      <Select
        {...{ label, options, placeholder, value, onChange }}
        disabled={isDisabled}
        style={[styles.select, error && styles.invalid]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  select: { backgroundColor: COLORS.input },
  invalid: { borderColor: COLORS.danger },
});
