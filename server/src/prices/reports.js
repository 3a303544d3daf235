import { createId, hashWithSecret } from '../crypto.js';
import { ApiError, createValidationError } from '../errors.js';
import { DAY_MS, getEarliestToday, getLatestToday } from '../time.js';
import { getOldestReportDate } from './periods.js';
import { findLatestPriceReport, insertPriceReport } from './queries.js';
import { invalidateStatistics } from './statistics-cache.js';
import { getAcceptedUnits } from './units.js';

const REPORT_INTERVAL_MS = 7 * DAY_MS;

function hashReporter({ hmacSecret }, user) {
  return hashWithSecret(hmacSecret, 'price-reporter', user.id);
}

// The shared idempotency table would store the user's id beside the report's. The hash covers the
// price too, so that an edited retry is refused as too soon and not reported as saved.
function hashRequest({ hmacSecret }, idempotencyKey, { amountCents, unit, observedOn }) {
  const request = JSON.stringify([idempotencyKey, amountCents, unit, observedOn]);
  return hashWithSecret(hmacSecret, 'price-request', request);
}

function validateReport(clock, { category, unit, observedOn }) {
  if (!getAcceptedUnits(category).includes(unit)) {
    const message = `unit (${unit}) is not accepted for category ${category}`;
    throw createValidationError('unit', message, 'unit_mismatch');
  }
  const today = getLatestToday(clock);
  if (observedOn > today) {
    const message = `observedOn (${observedOn}) is after today (${today})`;
    throw createValidationError('observedOn', message, 'date_in_future');
  }
  const oldestDate = getOldestReportDate(getEarliestToday(clock));
  if (observedOn < oldestDate) {
    const message = `observedOn (${observedOn}) is before ${oldestDate}`;
    throw createValidationError('observedOn', message, 'date_too_old');
  }
}

/** The user's report in the series that still prevents another, if any. */
function findBlockingReport({ database, settings, clock }, user, series) {
  const report = findLatestPriceReport(database, hashReporter(settings, user), series);
  if (!report) return undefined;
  const nextReportAt = report.createdAt + REPORT_INTERVAL_MS;
  return nextReportAt > clock.now() ? { ...report, nextReportAt } : undefined;
}

/** When the user may next report in the series; null when they may now. */
export function getNextReportAt(context, user, series) {
  return findBlockingReport(context, user, series)?.nextReportAt ?? null;
}

export function createPriceReport(context, user, fields, idempotencyKey) {
  const { database, settings, clock } = context;
  validateReport(clock, fields);
  const requestHash = idempotencyKey ? hashRequest(settings, idempotencyKey, fields) : null;

  const blockingReport = findBlockingReport(context, user, fields);
  if (requestHash && blockingReport?.requestHash === requestHash) return;
  if (blockingReport) {
    const message = `The caller reported ${fields.category} in ${fields.state} in the last 7 days`;
    throw new ApiError('price_report_too_soon', message, { retryAt: blockingReport.nextReportAt });
  }

  insertPriceReport(database, {
    ...fields,
    id: createId(),
    reporterHash: hashReporter(settings, user),
    requestHash,
    createdAt: clock.now(),
  });
  invalidateStatistics(context, fields);
}
