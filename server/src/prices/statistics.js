import meanBy from 'lodash-es/meanBy.js';

const MIN_REPORTER_COUNT = 3;
const OUTLIER_FACTOR = 3;

function getMedianCents(reports) {
  const amounts = Int32Array.from(reports, (report) => report.cents).sort();
  const middleIndex = (amounts.length - 1) / 2;
  return (amounts[Math.floor(middleIndex)] + amounts[Math.ceil(middleIndex)]) / 2;
}

function excludeOutliers(reports) {
  const medianCents = getMedianCents(reports);
  return reports.filter(
    ({ cents }) => cents <= OUTLIER_FACTOR * medianCents && OUTLIER_FACTOR * cents >= medianCents,
  );
}

/**
 * Returns the unrounded statistics without outliers, or null when too few reporters remain.
 *
 * @param {Array<{ cents: number, reporterHash: string }>} allReports
 */
export function computeStatistics(allReports) {
  const reports = excludeOutliers(allReports);
  const reporterHashes = new Set(reports.map((report) => report.reporterHash));
  if (reporterHashes.size < MIN_REPORTER_COUNT) return null;
  return {
    averageCents: meanBy(reports, 'cents'),
    medianCents: getMedianCents(reports),
    reportCount: reports.length,
  };
}
