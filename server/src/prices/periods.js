import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import range from 'lodash-es/range.js';
import { addDaysToDate } from '../time.js';

const RECENT_DAY_COUNT = 90;
const HISTORY_MONTH_COUNT = 12;

function addMonthsToDate(date, monthCount) {
  return formatISO(addMonths(parseISO(date), monthCount), { representation: 'date' });
}

export function getOldestReportDate(today) {
  return addMonthsToDate(today, -HISTORY_MONTH_COUNT);
}

export function getRecentPeriod(today) {
  return { startDate: addDaysToDate(today, 1 - RECENT_DAY_COUNT), endDate: today };
}

/** The months of the trend, oldest first, ending with the current one. */
export function listMonthPeriods(today) {
  return range(1 - HISTORY_MONTH_COUNT, 1).map((monthOffset) => {
    const month = addMonthsToDate(today, monthOffset).slice(0, 7);
    // Dates compare as text, so day 31 bounds every month.
    return { month, startDate: `${month}-01`, endDate: `${month}-31` };
  });
}
