import mean from 'lodash-es/mean.js';
import { countReporters, listAmounts } from './queries.js';

const MIN_REPORTER_COUNT = 3;
const OUTLIER_FACTOR = 3;

function getMedian(sortedAmounts) {
  const middleIndex = (sortedAmounts.length - 1) / 2;
  return (sortedAmounts[Math.floor(middleIndex)] + sortedAmounts[Math.ceil(middleIndex)]) / 2;
}

function excludeOutliers(sortedAmounts) {
  const median = getMedian(sortedAmounts);
  return sortedAmounts.filter(
    (amount) => amount <= OUTLIER_FACTOR * median && OUTLIER_FACTOR * amount >= median,
  );
}

/** Returns a period's unrounded statistics without outliers, or null with too few reporters. */
export function computeStatistics(database, series, period) {
  const amounts = excludeOutliers(Int32Array.from(listAmounts(database, series, period)).sort());
  if (amounts.length < MIN_REPORTER_COUNT) return null;

  const keptRange = { minCents: amounts[0], maxCents: amounts.at(-1), limit: MIN_REPORTER_COUNT };
  if (countReporters(database, series, period, keptRange) < MIN_REPORTER_COUNT) return null;
  return {
    averageCents: mean(amounts),
    medianCents: getMedian(amounts),
    reportCount: amounts.length,
  };
}
