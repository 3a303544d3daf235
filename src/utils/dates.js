import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is an inclusive YYYY-MM-DD string. Two of them compare correctly with < and >.

/** Returns local midnight. `new Date(calendarDate)` would be UTC midnight: the day before in the US. */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

/** @param {Date | number} date */
export function toCalendarDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getToday() {
  return toCalendarDate(new Date());
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}
