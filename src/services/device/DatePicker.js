import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

import { getInitialDate } from '../getInitialDate';
import AndroidDateDialog from './AndroidDateDialog';
import IosDateDialog from './IosDateDialog';

// Unlike `new Date(text)`, parseISO reads a date without a time as local midnight, not UTC.
function parseOptionalDate(date) {
  return date ? parseISO(date) : undefined;
}

/** @param {import('../interfaces').DatePickerProps} props */
export default function DatePicker({
  visible,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  if (!visible) return null;

  const DateDialog = Platform.OS === 'android' ? AndroidDateDialog : IosDateDialog;

  return (
    <DateDialog
      title={title}
      initialDate={parseISO(getInitialDate({ value, minimumDate, maximumDate }))}
      minimumDate={parseOptionalDate(minimumDate)}
      maximumDate={parseOptionalDate(maximumDate)}
      onConfirm={(date) => onConfirm(formatISO(date, { representation: 'date' }))}
      onCancel={onCancel}
    />
  );
}
