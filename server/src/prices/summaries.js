import omit from 'lodash-es/omit.js';
import { getRecentStatistics, listMonthlyStatistics } from './statistics-cache.js';
import { getSummaryUnit, isSpaceCategory, MONTHS_PER_YEAR } from './units.js';

const EMPTY_FIGURES = {
  averageCents: null,
  medianCents: null,
  reportCount: null,
  yearlyAverageCents: null,
  yearlyMedianCents: null,
};

/** Rounds `statistics` to cents in the category's summary unit, and per year for space. */
function serializeFigures(category, statistics) {
  if (!statistics) return EMPTY_FIGURES;
  const { averageCents, medianCents, reportCount } = statistics;
  const isYearly = isSpaceCategory(category);
  const divisor = isYearly ? MONTHS_PER_YEAR : 1;
  return {
    averageCents: Math.round(averageCents / divisor),
    medianCents: Math.round(medianCents / divisor),
    reportCount,
    yearlyAverageCents: isYearly ? Math.round(averageCents) : null,
    yearlyMedianCents: isYearly ? Math.round(medianCents) : null,
  };
}

export function getRecentFigures(context, series) {
  return serializeFigures(series.category, getRecentStatistics(context, series));
}

export function getPriceSummary(context, series) {
  const { state, category } = series;
  return {
    state,
    category,
    unit: getSummaryUnit(category),
    ...getRecentFigures(context, series),
    trend: listMonthlyStatistics(context, series).map(({ month, statistics }) => ({
      month,
      ...omit(serializeFigures(category, statistics), 'yearlyMedianCents'),
    })),
  };
}
