import TextField from './TextField';

/** Pairs with `createMoneyRule`. Its default value is text: see `formatMoneyInput`. */
export default function MoneyField({ unit, ...textFieldProps }) {
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      prefix="$"
      suffix={unit}
      {...textFieldProps}
    />
  );
}
