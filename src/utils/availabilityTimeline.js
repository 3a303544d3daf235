import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import clamp from 'lodash/clamp';
import max from 'lodash/max';
import { parseCalendarDate } from './dates';

const INTERVAL_COUNT = 4;
const MIN_MONTHS_PER_INTERVAL = 2;
const MONTHS_PER_YEAR = 12;

/**
 * Lays a facility's window and the searched dates on an axis that starts with the month of `today`
 * and covers every date. A span's `start` and `end` are fractions of the axis.
 *
 * @returns {{ monthLabels: string[], openSpan: object, searchSpan: object | null }}
 */
export function createAvailabilityTimeline({ availableFrom, availableUntil }, search, today) {
  const firstDay = startOfMonth(parseCalendarDate(today));
  const lastDate = max([today, availableFrom, availableUntil, search.startDate, search.endDate]);
  const monthCount = differenceInCalendarMonths(parseCalendarDate(lastDate), firstDay) + 1;
  const monthsPerInterval = Math.max(
    Math.ceil(monthCount / INTERVAL_COUNT),
    MIN_MONTHS_PER_INTERVAL,
  );
  const ticks = Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) =>
    addMonths(firstDay, index * monthsPerInterval),
  );
  const dayCount = differenceInCalendarDays(ticks.at(-1), firstDay);
  const labelFormat = monthsPerInterval * INTERVAL_COUNT < MONTHS_PER_YEAR ? 'MMM' : "MMM ''yy";

  const getFraction = (date, dayOffset = 0) => {
    const dayIndex = differenceInCalendarDays(parseCalendarDate(date), firstDay) + dayOffset;
    return clamp(dayIndex / dayCount, 0, 1);
  };
  const createSpan = (startDate, endDate) => ({
    start: getFraction(startDate),
    end: endDate ? getFraction(endDate, 1) : 1,
  });
  const searchDates = getSearchDates(search);

  return {
    monthLabels: ticks.map((tick) => format(tick, labelFormat)),
    openSpan: createSpan(availableFrom, availableUntil),
    searchSpan: searchDates && createSpan(searchDates.startDate, searchDates.endDate),
  };
}

/** A search with one date asks for that day only. Returns null for a search with no dates. */
function getSearchDates({ startDate, endDate }) {
  if (!startDate && !endDate) return null;
  return { startDate: startDate ?? endDate, endDate: endDate ?? startDate };
}

/** True also for a search with no dates. */
export function coversSearchDates({ availableFrom, availableUntil }, search) {
  const dates = getSearchDates(search);
  if (!dates) return true;
  return availableFrom <= dates.startDate && (!availableUntil || availableUntil >= dates.endDate);
}
