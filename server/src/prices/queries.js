import { MONTHS_PER_YEAR } from './units.js';

// Space rates are compared per year, which keeps both of their units in whole cents.
const COMPARABLE_CENTS = `amount_cents * iif(unit = 'per_head_month', ${MONTHS_PER_YEAR}, 1)`;
const IS_IN_PERIOD =
  'state = @state AND category = @category AND observed_on BETWEEN @startDate AND @endDate';

export function insertPriceReport(database, report) {
  database.run(
    `INSERT INTO price_reports VALUES (
       @id, @reporterHash, @requestHash, @state, @category, @amountCents, @unit, @observedOn,
       @createdAt
     )`,
    report,
  );
}

export function findLatestPriceReport(database, reporterHash, { state, category }) {
  return database.get(
    `SELECT request_hash, created_at FROM price_reports
     WHERE reporter_hash = @reporterHash AND state = @state AND category = @category
     ORDER BY created_at DESC LIMIT 1`,
    { reporterHash, state, category },
  );
}

/** One JSON array is read several times faster than a row for each report. */
export function listAmounts(database, series, period) {
  const { amounts } = database.get(
    `SELECT json_group_array(${COMPARABLE_CENTS}) AS amounts FROM price_reports WHERE ${IS_IN_PERIOD}`,
    { ...series, ...period },
  );
  return JSON.parse(amounts);
}

/** Counts the distinct reporters of amounts from `minCents` to `maxCents`, stopping at `limit`. */
export function countReporters(database, series, period, { minCents, maxCents, limit }) {
  return database.get(
    `SELECT count(*) AS reporter_count FROM (
       SELECT DISTINCT reporter_hash FROM price_reports
       WHERE ${IS_IN_PERIOD} AND ${COMPARABLE_CENTS} BETWEEN @minCents AND @maxCents LIMIT @limit
     )`,
    { ...series, ...period, minCents, maxCents, limit },
  ).reporterCount;
}
