import {
  formatCount,
  formatDate,
  formatDateRange,
  formatDistance,
  formatNumber,
  formatTown,
  joinDetails,
} from './formatters';
import { LABELS } from './labels';
import { preventWrapping } from './preventWrapping';

/** "2,400 head ±10%" */
export function formatSearchTitle({ headCount, tolerancePercent }) {
  return `${formatNumber(headCount)} head ±${tolerancePercent}%`;
}

/** "Ames, IA · 50 mi". The ZIP code stands in for the town until `center` has loaded. */
export function formatSearchArea({ zip, radiusMiles }, center) {
  return joinDetails(center ? formatTown(center) : zip, `${radiusMiles} mi`);
}

/** "Mar 8 – Jul 5", or "pigs in Mar 8": a start date alone asks for that day, not an open end. */
export function formatSearchDates({ startDate, endDate }) {
  if (startDate && !endDate) return `pigs in ${formatDate(startDate)}`;
  return formatDateRange(startDate, endDate);
}

/** "Ames, IA · 50 mi · Mar 8 – Jul 5 · 2 filters" */
export function formatSearchSummary(criteria, center) {
  const filterCount = criteria.barnTypes.length + criteria.biosecurity.length;
  return joinDetails(
    formatSearchArea(criteria, center),
    preventWrapping(formatSearchDates(criteria)),
    filterCount > 0 && preventWrapping(formatCount(filterCount, 'filter')),
  );
}

/** "2,160 – 2,640 head". Integers are multiplied first: 2400 * 1.13 is below 2712 in floating point. */
export function formatCapacityRange(headCount, tolerancePercent) {
  const minimum = Math.ceil((headCount * (100 - tolerancePercent)) / 100);
  const maximum = Math.floor((headCount * (100 + tolerancePercent)) / 100);
  if (minimum === maximum) return `${formatNumber(headCount)} head`;
  return `${formatNumber(minimum)} – ${formatNumber(maximum)} head`;
}

// Tags that are proper names keep their capitals inside a sentence.
const PROPER_NAME_TAGS = ['danish-entry', 'pqa-plus', 'secure-pork-supply'];

function formatTagInSentence(tag) {
  const label = LABELS.BiosecurityTag[tag];
  return PROPER_NAME_TAGS.includes(tag) ? label : label.toLowerCase();
}

const NEAR_MATCH_FORMATTERS = {
  opens_late: ({ dayCount }) => `Opens ${formatCount(dayCount, 'day')} late`,
  ends_early: ({ dayCount }) => `Ends ${formatCount(dayCount, 'day')} early`,
  capacity_over: ({ facility }) =>
    `${formatCount(facility.headDifference, 'space')} more than you need`,
  capacity_under: ({ facility }) =>
    `${formatCount(-facility.headDifference, 'space')} fewer than you need`,
  outside_radius: ({ excessMiles }) => `${formatDistance(excessMiles)} outside your radius`,
  missing_tag: ({ tag }) => `No ${formatTagInSentence(tag)}`,
};

/** "Opens 4 days late" */
export function formatNearMatchReason(nearMatch) {
  return NEAR_MATCH_FORMATTERS[nearMatch.reason](nearMatch);
}
