import TextField from './TextField';

/** Pairs with `createIntegerRule`. */
export default function IntegerField({ unit, ...textFieldProps }) {
  return <TextField inputMode="numeric" autoComplete="off" suffix={unit} {...textFieldProps} />;
}
