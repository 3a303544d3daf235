import capitalize from 'lodash/capitalize';
import { getToday } from './dates';
import {
  formatDate,
  formatDateRange,
  formatDistance,
  formatMoney,
  formatNumber,
  joinDetails,
} from './formatters';
import { LABELS } from './labels';
import { preventWrapping } from './preventWrapping';

/** "Open now", "Open Mar 1" or "Ended Jan 3". */
export function formatOpening({ availableFrom, availableUntil }) {
  const today = getToday();
  if (availableUntil && availableUntil < today) return `Ended ${formatDate(availableUntil)}`;
  return availableFrom <= today ? 'Open now' : `Open ${formatDate(availableFrom)}`;
}

/** "Now – open-ended" or "Mar 1 – Sep 1". */
export function formatAvailability({ availableFrom, availableUntil }) {
  if (availableFrom > getToday()) return formatDateRange(availableFrom, availableUntil);
  return `Now – ${availableUntil ? formatDate(availableUntil) : 'open-ended'}`;
}

/** "Hamilton Co.", from "Hamilton County, IA". */
export function formatShortArea(areaName) {
  return areaName.replace(/ County, \w+$/, ' Co.');
}

/** "Finisher · about 15 mi", or `description` alone for a listing without a distance. */
export function appendDistance(description, distanceMiles) {
  if (distanceMiles == null) return description;
  return joinDetails(description, preventWrapping(formatDistance(distanceMiles)));
}

/** "exact fit", "80 spare" or "200 short", from capacity minus head count. */
export function formatHeadDifference(headDifference) {
  if (headDifference === 0) return 'exact fit';
  return `${formatNumber(Math.abs(headDifference))} ${headDifference > 0 ? 'spare' : 'short'}`;
}

/** "$41 / space / yr" */
export function formatRate(rateCents) {
  return preventWrapping(`${formatMoney(rateCents)} / space / yr`);
}

/** "Chores, utilities and manure handling", or "" when the rate includes nothing. */
export function formatRateInclusions(rateIncludes) {
  const labels = rateIncludes.map((inclusion) => LABELS.RateInclusion[inclusion]);
  const lastLabel = labels.pop() ?? '';
  return capitalize(labels.length > 0 ? `${labels.join(', ')} and ${lastLabel}` : lastLabel);
}
