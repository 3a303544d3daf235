import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { createValidationError } from './errors.js';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const HAWAII_UTC_OFFSET_MS = -10 * HOUR_MS;
const EASTERN_DAYLIGHT_UTC_OFFSET_MS = -4 * HOUR_MS;

export const systemClock = { now: () => Date.now() };

export function formatUtcDate(instant) {
  return new Date(instant).toISOString().slice(0, 10);
}

/** The earliest date that is still today somewhere in the US. */
export function getEarliestToday(clock) {
  return formatUtcDate(clock.now() + HAWAII_UTC_OFFSET_MS);
}

/** The latest date that is already today somewhere in the US. */
export function getLatestToday(clock) {
  return formatUtcDate(clock.now() + EASTERN_DAYLIGHT_UTC_OFFSET_MS);
}

export function addDaysToDate(date, dayCount) {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** Days from `fromDate` to `toDate`: 0 when they are equal. */
export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** Passes when `date` is null or undefined. */
export function assertDateNotPast(clock, field, date) {
  const today = getEarliestToday(clock);
  if (date && date < today) {
    const message = `${field} (${date}) is before today (${today})`;
    throw createValidationError(field, message, 'date_in_past');
  }
}

/** Passes when either date is null or undefined. */
export function assertDateOrder(record, startField, endField) {
  const { [startField]: startDate, [endField]: endDate } = record;
  if (startDate && endDate && endDate < startDate) {
    const message = `${endField} (${endDate}) is before ${startField} (${startDate})`;
    throw createValidationError(endField, message, 'date_order');
  }
}
