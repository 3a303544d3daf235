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

export function listPriceReports(database, { state, category }, { startDate, endDate }) {
  return database.all(
    `SELECT amount_cents, unit, reporter_hash FROM price_reports
     WHERE state = @state AND category = @category AND observed_on BETWEEN @startDate AND @endDate`,
    { state, category, startDate, endDate },
  );
}
