import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { isThisYear } from 'date-fns/isThisYear';
import { parseCalendarDate } from './dates';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** "2,400" */
export function formatNumber(number) {
  return NUMBER_FORMAT.format(number);
}

/** "1 barn", "3 barns" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** A MoneyField's default text: "1,250", "42.50", or "" for null. */
export function formatMoneyInput(cents, { alwaysShowCents = false } = {}) {
  if (cents == null) return '';
  const dollars = formatNumber(Math.floor(cents / 100));
  const remainder = cents % 100;
  if (remainder === 0 && !alwaysShowCents) return dollars;
  return `${dollars}.${String(remainder).padStart(2, '0')}`;
}

/** "$41", "$42.50"; "$3.00" with `alwaysShowCents`. */
export function formatMoney(cents, options) {
  return `$${formatMoneyInput(Math.round(cents), options)}`;
}

/** "$41", for an estimate. */
export function formatWholeDollars(cents) {
  return formatMoney(Math.round(cents / 100) * 100);
}

/** "about 15 mi", or "under 5 mi" for a distance that the server rounded to 0. */
export function formatDistance(miles) {
  return miles === 0 ? 'under 5 mi' : `about ${formatNumber(miles)} mi`;
}

/** "Ames, IA" */
export function formatTown({ town, state }) {
  return `${town}, ${state}`;
}

/** "Mar 8, 2027" */
export function formatFullDate(calendarDate) {
  return format(parseCalendarDate(calendarDate), 'MMM d, yyyy');
}

/** "Mar 8", with the year when it is not the current one. */
export function formatDate(calendarDate) {
  const date = parseCalendarDate(calendarDate);
  return isThisYear(date) ? format(date, 'MMM d') : formatFullDate(calendarDate);
}

/** "Mar 8 – Jul 5", "Mar 1 – open-ended", "through Jul 5" or "any dates". */
export function formatDateRange(startDate, endDate) {
  if (!startDate) return endDate ? `through ${formatDate(endDate)}` : 'any dates';
  if (!endDate) return `${formatDate(startDate)} – open-ended`;

  // A year on the end date alone would read as the year of both dates.
  const isOneYear = isSameYear(parseCalendarDate(startDate), parseCalendarDate(endDate));
  const formatDay = isOneYear ? formatDate : formatFullDate;
  return `${formatDay(startDate)} – ${formatDay(endDate)}`;
}

/** "Mar 2027", from `YYYY-MM`. */
export function formatMonth(month) {
  return format(parseCalendarDate(`${month}-01`), 'MMM yyyy');
}

/** "9:12 AM", from an instant. */
export function formatTime(instant) {
  return format(instant, 'h:mm a');
}

/** "today", "yesterday" or "12 days ago", from an instant. */
export function formatDaysAgo(instant) {
  const dayCount = differenceInCalendarDays(Date.now(), instant);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${formatNumber(dayCount)} days ago`;
}

/** Joins the truthy parts: "Finisher · about 15 mi". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "Member since Mar 2026 · 3 closed deals" */
export function formatMemberRecord({ memberSince, closedDealCount }) {
  return joinDetails(
    memberSince && `Member since ${formatMonth(memberSince)}`,
    closedDealCount > 0 && formatCount(closedDealCount, 'closed deal'),
  );
}
