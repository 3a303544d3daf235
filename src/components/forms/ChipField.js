import ChipGroup from '../ChipGroup';
import Field from './Field';
import { useField } from './useField';

/** One choice, or several with `multiple`. A single `optional` choice clears on a second tap. */
export default function ChipField({ form, name, label, optional, hint, options, multiple }) {
  const { value, onChange, error, isDisabled } = useField(form, name);

  return (
    <Field {...{ form, name, label, optional, hint, error }}>
      <ChipGroup
        {...{ label, options, multiple, value, onChange }}
        clearable={optional}
        disabled={isDisabled}
      />
    </Field>
  );
}
