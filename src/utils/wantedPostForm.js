import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import contract from '../api/contract.json';
import { addCalendarDays, parseCalendarDate } from './dates';
import { MESSAGES_BY_REASON } from './errorMessages';
import { createIntegerRule, createRequiredRule, createTextRule, createZipRule } from './fieldRules';
import { formatNumber } from './formatters';
import { getUpcomingDate } from './listings';
import { getRemainingHeadCount } from './wantedPosts';

const DAYS_PER_WEEK = 7;

// Typical growth: 14 to 50 lb in a 7-week nursery stage, then to 280 lb in 17 weeks of finishing.
const NURSERY_EXIT_WEIGHT_LB = 50;
const NURSERY_GAIN_LB_PER_WEEK = (NURSERY_EXIT_WEIGHT_LB - 14) / 7;
const FINISHING_GAIN_LB_PER_WEEK = (280 - NURSERY_EXIT_WEIGHT_LB) / 17;

const MIN_FINISHER_ENTRY_WEIGHT_LB = 40;
const MAX_NURSERY_TARGET_WEIGHT_LB = 70;

export const WANTED_POST_RULES = {
  headCount: createIntegerRule({ ...contract.HeadCount, required: 'Enter the head count' }),
  zip: createZipRule(),
  entryWeightLb: createIntegerRule({ ...contract.WeightLb, required: 'Enter the entry weight' }),
  targetWeightLb: createIntegerRule({ ...contract.WeightLb, required: 'Enter the target weight' }),
  startDate: createRequiredRule('Choose the day pigs go in'),
  durationWeeks: createIntegerRule({
    ...contract.WantedPostChanges.durationWeeks,
    required: 'Enter the number of weeks',
  }),
  notes: createTextRule(contract.Notes),
};

export function validateWantedPost({ entryWeightLb, targetWeightLb }) {
  if (targetWeightLb <= entryWeightLb) return { targetWeightLb: MESSAGES_BY_REASON.weight_order };
  return undefined;
}

/** The last day of a stay that begins on `startDate`, inclusive. */
export function getEndDate(startDate, durationWeeks) {
  return addCalendarDays(startDate, durationWeeks * DAYS_PER_WEEK - 1);
}

function getSuggestedBarnTypes(entryWeightLb, targetWeightLb) {
  if (entryWeightLb >= MIN_FINISHER_ENTRY_WEIGHT_LB) return ['finisher', 'wean-to-finish'];
  if (targetWeightLb <= MAX_NURSERY_TARGET_WEIGHT_LB) return ['wean-to-finish', 'nursery'];
  return ['wean-to-finish'];
}

function estimateDurationWeeks(entryWeightLb, targetWeightLb) {
  const nurseryGainLb = Math.max(
    Math.min(targetWeightLb, NURSERY_EXIT_WEIGHT_LB) - entryWeightLb,
    0,
  );
  const finishingGainLb = targetWeightLb - entryWeightLb - nurseryGainLb;
  const weekCount =
    nurseryGainLb / NURSERY_GAIN_LB_PER_WEEK + finishingGainLb / FINISHING_GAIN_LB_PER_WEEK;
  return Math.max(Math.round(weekCount), 1);
}

/** The `barnTypes` and `durationWeeks` inputs for the typed weights; null until both are valid. */
export function getWeightSuggestions(inputs) {
  const { value: entryWeightLb } = WANTED_POST_RULES.entryWeightLb(inputs.entryWeightLb);
  const { value: targetWeightLb } = WANTED_POST_RULES.targetWeightLb(inputs.targetWeightLb);
  if (!entryWeightLb || !targetWeightLb || targetWeightLb <= entryWeightLb) return null;

  return {
    barnTypes: getSuggestedBarnTypes(entryWeightLb, targetWeightLb),
    durationWeeks: String(estimateDurationWeeks(entryWeightLb, targetWeightLb)),
  };
}

/** The editor's values for a saved post, or for the known fields of a new one. */
export function getWantedPostFormValues(wantedPost) {
  return {
    headCount: wantedPost.headCount ? formatNumber(wantedPost.headCount) : '',
    zip: wantedPost.zip,
    entryWeightLb: String(wantedPost.entryWeightLb ?? ''),
    targetWeightLb: String(wantedPost.targetWeightLb ?? ''),
    startDate: wantedPost.startDate ?? null,
    durationWeeks: String(wantedPost.durationWeeks ?? ''),
    radiusMiles: wantedPost.radiusMiles ?? contract.SearchRadiusMiles.default,
    barnTypes: wantedPost.barnTypes ?? [],
    biosecurity: wantedPost.biosecurity ?? [],
    notes: wantedPost.notes ?? '',
  };
}

function getDurationWeeks(startDate, endDate) {
  const dayCount =
    differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate)) + 1;
  return Math.ceil(dayCount / DAYS_PER_WEEK);
}

/** The fields of a new post that a search supplies. Its dates round up to whole weeks. */
export function getSearchPrefill(criteria, homeZip) {
  const { zip, startDate, endDate } = criteria;
  return {
    ...criteria,
    zip: zip ?? homeZip,
    startDate: getUpcomingDate(startDate),
    durationWeeks: startDate && endDate >= startDate ? getDurationWeeks(startDate, endDate) : null,
  };
}

/** The fields of a new post for the head of `wantedPost` that no contract covers. */
export function getRemainderPrefill(wantedPost) {
  return {
    ...wantedPost,
    headCount: getRemainingHeadCount(wantedPost),
    startDate: getUpcomingDate(wantedPost.startDate),
  };
}
