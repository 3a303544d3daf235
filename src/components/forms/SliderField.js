import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { COLORS, SIZES } from '../../theme';
import Field from './Field';
import { useField } from './useField';

/** `formatValue(value)` gives the text at the label's right, such as "50 miles". */
export default function SliderField({
  form,
  name,
  label,
  hint,
  minimum,
  maximum,
  step = 1,
  formatValue,
}) {
  const { value, onChange, error, isDisabled } = useField(form, name);
  const summary = formatValue(value);

  return (
    <Field {...{ form, name, label, hint, error, summary }} style={styles.field}>
      <Slider
        // The native slider is not a View, so it does not translate `aria-*` props.
        accessibilityLabel={label}
        accessibilityValue={{ text: summary }}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={summary}
        value={value}
        onValueChange={onChange}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        tapToSeek
        disabled={isDisabled}
        minimumTrackTintColor={COLORS.primary}
        maximumTrackTintColor={COLORS.borderStrong}
        thumbTintColor={COLORS.primary}
        style={styles.slider}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 0 },
  slider: { height: SIZES.touchTarget },
});
