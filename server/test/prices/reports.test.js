import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { createUser, signInUser } from '../support/factories.js';
import { buildPriceReportFields } from '../support/market-factories.js';
import { START_TIME, startTestServer } from '../support/test-server.js';

const NEXT_REPORT_AT = START_TIME + 7 * DAY_MS;

async function startWithReporter() {
  const server = await startTestServer();
  return { server, reporter: createUser(server) };
}

function postReport(user, overrides) {
  return user.post('/price-reports', buildPriceReportFields(overrides));
}

function listStoredReports(server) {
  return server.context.database.all('SELECT * FROM price_reports');
}

describe('POST /price-reports', () => {
  it('refuses a second report until 7 days after the submission', async () => {
    const { server, reporter } = await startWithReporter();
    await postReport(reporter, { observedOn: '2030-01-01' }).expect(201);
    server.clock.advance(7 * DAY_MS - 1);

    const response = await postReport(signInUser(server, reporter)).expect(409);

    expect(response.body.error).toMatchObject({
      code: 'price_report_too_soon',
      retryAt: NEXT_REPORT_AT,
    });
  });

  it('accepts a second report after 7 days', async () => {
    const { server, reporter } = await startWithReporter();
    await postReport(reporter).expect(201);
    server.clock.advance(7 * DAY_MS);

    expect((await postReport(signInUser(server, reporter))).status).toBe(201);
  });

  it.each([{ state: 'MN' }, { category: 'weaned_pig' }])('limits %j separately', async (fields) => {
    const { reporter } = await startWithReporter();
    await postReport(reporter).expect(201);

    expect((await postReport(reporter, fields)).status).toBe(201);
  });

  it('tells only the reporter when they may report again', async () => {
    const { server, reporter } = await startWithReporter();
    await postReport(reporter).expect(201);
    const getSummary = (user) =>
      user.get('/price-summaries', { state: 'IA', category: 'feeder_pig' });

    expect((await getSummary(reporter)).body.nextReportAt).toBe(NEXT_REPORT_AT);
    expect((await getSummary(createUser(server))).body.nextReportAt).toBeNull();
  });

  it.each([
    [{ unit: 'per_cwt' }, 'unit', 'unit_mismatch'],
    [{ observedOn: '2030-03-02' }, 'observedOn', 'date_in_future'],
    [{ observedOn: '2029-02-28' }, 'observedOn', 'date_too_old'],
  ])('refuses %j', async (fields, field, reason) => {
    const { reporter } = await startWithReporter();

    const response = await postReport(reporter, fields).expect(400);

    expect(response.body.error).toMatchObject({ field, reason });
  });

  it('accepts a date exactly 12 months back', async () => {
    const { reporter } = await startWithReporter();

    expect((await postReport(reporter, { observedOn: '2029-03-01' })).status).toBe(201);
  });

  it('acknowledges a repeated Idempotency-Key without a second report', async () => {
    const { server, reporter } = await startWithReporter();
    await postReport(reporter).set('Idempotency-Key', 'key-1').expect(201);

    const response = await postReport(reporter).set('Idempotency-Key', 'key-1').expect(201);

    expect(response.body).toEqual({ nextReportAt: NEXT_REPORT_AT });
    expect(listStoredReports(server)).toHaveLength(1);
  });

  it('refuses a repeated Idempotency-Key with another amount', async () => {
    const { reporter } = await startWithReporter();
    await postReport(reporter).set('Idempotency-Key', 'key-1').expect(201);

    const response = await postReport(reporter, { amountCents: 1 }).set('Idempotency-Key', 'key-1');

    expect(response.body.error.code).toBe('price_report_too_soon');
  });

  it('stores nothing that links the user id to the report', async () => {
    const { server, reporter } = await startWithReporter();

    await postReport(reporter).set('Idempotency-Key', 'key-1').expect(201);

    expect(JSON.stringify(listStoredReports(server))).not.toContain(reporter.id);
    expect(server.context.database.all('SELECT * FROM idempotency_keys')).toEqual([]);
  });
});
