import { Platform } from 'react-native';

import { parseCalendarDate, toCalendarDate } from '../../utils/dates';
import { getInitialDate } from '../getInitialDate';
import AndroidDateDialog from './AndroidDateDialog';
import IosDateDialog from './IosDateDialog';

function parseOptionalDate(date) {
  return date ? parseCalendarDate(date) : undefined;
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
      initialDate={parseCalendarDate(getInitialDate({ value, minimumDate, maximumDate }))}
      minimumDate={parseOptionalDate(minimumDate)}
      maximumDate={parseOptionalDate(maximumDate)}
      onConfirm={(date) => onConfirm(toCalendarDate(date))}
      onCancel={onCancel}
    />
  );
}
