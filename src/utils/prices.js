import { subMonths } from 'date-fns/subMonths';
import contract from '../api/contract.json';
import { toCalendarDate } from './dates';
import { formatDate, formatMoney, formatTime, formatWholeDollars } from './formatters';
import { LABELS } from './labels';

const REPORT_HISTORY_MONTH_COUNT = 12;

/** `preferredUnit` if the category accepts it, and otherwise the category's own unit. */
export function getReportUnit(category, preferredUnit) {
  const units = contract.PriceCategory['x-accepted-units'][category];
  return units.includes(preferredUnit) ? preferredUnit : units[0];
}

export function getOldestReportDate() {
  return toCalendarDate(subMonths(new Date(), REPORT_HISTORY_MONTH_COUNT));
}

/** "$3.40" */
export function formatPrice(cents) {
  return formatMoney(cents, { alwaysShowCents: true });
}

/** "about $41 per space per year" */
export function formatYearlyRate(yearlyCents) {
  return `about ${formatWholeDollars(yearlyCents)} ${LABELS.PriceUnit.per_head_year}`;
}

/** The sentence that says when the user may report again; null when they may now. */
export function formatNextReport(nextReportAt) {
  if (!nextReportAt || nextReportAt <= Date.now()) return null;
  const date = formatDate(toCalendarDate(nextReportAt));
  return `You can report this price again on ${date}, after ${formatTime(nextReportAt)}.`;
}
