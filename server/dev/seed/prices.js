import range from 'lodash-es/range.js';
import { createPriceReport } from '../../src/prices/reports.js';
import { getDateInDays, rewindContext } from './timeline.js';

const HISTORY_DAY_COUNT = 360;
const REPORT_INTERVAL_DAYS = 4;
const TODAY_REPORT_COUNT = 3;

// `seasonalSwing` and `yearlyRise` are fractions of `cents`.
const PRICE_MODELS = {
  finishing_space: { unit: 'per_head_year', cents: 3800, seasonalSwing: 0.015, yearlyRise: 0.09 },
  nursery_space: { unit: 'per_head_year', cents: 3300, seasonalSwing: 0.02, yearlyRise: 0.05 },
  wean_to_finish_space: {
    unit: 'per_head_year',
    cents: 4100,
    seasonalSwing: 0.01,
    yearlyRise: 0.06,
  },
  weaned_pig: { unit: 'per_head', cents: 6200, seasonalSwing: 0.3, yearlyRise: 0.05 },
  feeder_pig: { unit: 'per_head', cents: 8400, seasonalSwing: 0.18, yearlyRise: 0.05 },
  market_hog: { unit: 'per_cwt', cents: 8800, seasonalSwing: -0.1, yearlyRise: 0.02 },
};

// `gapMonths` count back from the current month.
const SERIES = [
  { state: 'IA', category: 'finishing_space', gapMonths: [7] },
  { state: 'IA', category: 'wean_to_finish_space' },
  { state: 'IA', category: 'weaned_pig' },
  { state: 'IA', category: 'feeder_pig', gapMonths: [4, 9] },
  { state: 'IA', category: 'market_hog' },
  { state: 'MN', category: 'finishing_space', gapMonths: [5, 6] },
  { state: 'MN', category: 'nursery_space' },
  { state: 'MN', category: 'weaned_pig' },
  { state: 'NC', category: 'finishing_space' },
  { state: 'NC', category: 'market_hog', gapMonths: [8] },
  { state: 'IL', category: 'feeder_pig' },
  { state: 'OK', category: 'wean_to_finish_space', gapMonths: [3] },
];

// One report short of the threshold, so that a test login's report reveals the average.
const SPARSE_SERIES = { state: 'IA', category: 'nursery_space' };
const SPARSE_AGES_DAYS = [20, 6];

function seedReport(context, random, reporter, { state, category }, ageDays) {
  const { unit, cents, seasonalSwing, yearlyRise } = PRICE_MODELS[category];
  const observedOn = getDateInDays(context, -ageDays);
  const season = Math.cos((2 * Math.PI * (Number(observedOn.slice(5, 7)) - 1)) / 12);
  const noise = random.drawInteger(-20, 20) / 1000;
  const factor = 1 + seasonalSwing * season - (yearlyRise * ageDays) / 365 + noise;
  const amountCents = 25 * Math.round((cents * factor) / 25);
  const reportContext = rewindContext(context, ageDays);
  createPriceReport(reportContext, reporter, { state, category, unit, amountCents, observedOn });
}

function countMonthsBack(context, ageDays) {
  const getMonthNumber = (date) => 12 * Number(date.slice(0, 4)) + Number(date.slice(5, 7));
  return (
    getMonthNumber(getDateInDays(context, 0)) - getMonthNumber(getDateInDays(context, -ageDays))
  );
}

export function seedPrices(context, random, members) {
  // Several reports from today give the current month a point, even on its first day.
  const agesDays = [
    ...range(HISTORY_DAY_COUNT, 0, -REPORT_INTERVAL_DAYS),
    ...Array(TODAY_REPORT_COUNT).fill(0),
  ];
  for (const { gapMonths = [], ...series } of SERIES) {
    agesDays
      .filter((ageDays) => !gapMonths.includes(countMonthsBack(context, ageDays)))
      .forEach((ageDays, index) => seedReport(context, random, members[index], series, ageDays));
  }
  SPARSE_AGES_DAYS.forEach((ageDays, index) => {
    seedReport(context, random, members[index], SPARSE_SERIES, ageDays);
  });
}
