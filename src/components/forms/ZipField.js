import { useWatch } from 'react-hook-form';
import { useZipCode } from '../../hooks/useZipCode';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatTown } from '../../utils/formatters';
import TextField from './TextField';

/** Pairs with `createZipRule`. Shows the town once the typed text is a known ZIP code. */
export default function ZipField({ form, name, ...textFieldProps }) {
  const { data: zipCode } = useZipCode(useWatch({ control: form.control, name }));

  return (
    <TextField
      form={form}
      name={name}
      inputMode="numeric"
      autoComplete="postal-code"
      placeholder="5 digits"
      suffix={zipCode && formatTown(zipCode)}
      suffixLineCount={1}
      error={zipCode === null ? getErrorMessage({ code: 'zip_not_found' }) : undefined}
      {...textFieldProps}
    />
  );
}
