import { getToday } from '../utils/dates';

/**
 * The day that a date picker opens on: `value` or today, moved into the allowed range.
 *
 * @param {{ value?: string | null, minimumDate?: string, maximumDate?: string }} dates
 */
export function getInitialDate({ value, minimumDate, maximumDate }) {
  const date = value || getToday();
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}
