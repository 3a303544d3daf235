import { use } from 'react';
import { useController } from 'react-hook-form';
import { FieldContext } from './FieldContext';

/** Binds a control to the field `name` of a `useDraftForm` result. */
export function useField(form, name) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { isDisabled, onFieldFocus } = use(FieldContext);

  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: () => {
      field.onBlur();
      onFieldFocus?.(null);
    },
    onFocus: () => onFieldFocus?.(name),
    error: fieldState.error?.message,
    isDisabled,
  };
}
