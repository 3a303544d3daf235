import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { createFacility, createUser, signInUser } from '../support/factories.js';
import { buildPriceReportFields, reportPrices } from '../support/market-factories.js';
import { startTestServer } from '../support/test-server.js';

const NO_FIGURES = { averageCents: null, medianCents: null, reportCount: null };
const YEARLY_SPACE = { category: 'finishing_space', unit: 'per_head_year' };

async function getSummary(server, overrides) {
  const reader = createUser(server, { verification: 'pending' });
  const query = { state: 'IA', category: 'feeder_pig', ...overrides };
  return (await reader.get('/price-summaries', query).expect(200)).body;
}

describe('GET /price-summaries', () => {
  it('shows figures from the third reporter on', async () => {
    const server = await startTestServer();
    await reportPrices(server, [8000, 9000]);
    expect(await getSummary(server)).toMatchObject(NO_FIGURES);

    await reportPrices(server, [13000]);

    expect(await getSummary(server)).toMatchObject({
      averageCents: 10000,
      medianCents: 9000,
      reportCount: 3,
    });
  });

  it('shows no figures for three reports from two reporters', async () => {
    const server = await startTestServer();
    const reporter = createUser(server);
    await reporter.post('/price-reports', buildPriceReportFields()).expect(201);
    server.clock.advance(7 * DAY_MS);
    await signInUser(server, reporter).post('/price-reports', buildPriceReportFields()).expect(201);
    await reportPrices(server, [9000]);

    expect(await getSummary(server)).toMatchObject(NO_FIGURES);
  });

  it('averages the two middle amounts for the median of an even count', async () => {
    const server = await startTestServer();
    await reportPrices(server, [12000, 8000, 9000, 10000]);

    expect((await getSummary(server)).medianCents).toBe(9500);
  });

  it('keeps amounts of exactly 3 times and a third of the median, and no farther', async () => {
    const server = await startTestServer();
    await reportPrices(server, [2999, 3000, 9000, 27000, 27001]);

    expect(await getSummary(server)).toMatchObject({ averageCents: 13000, reportCount: 3 });
  });

  it('applies the threshold after excluding outliers', async () => {
    const server = await startTestServer();
    await reportPrices(server, [9000, 9000, 90000]);

    expect(await getSummary(server)).toMatchObject(NO_FIGURES);
  });

  it('drops reports from the figures after 90 days', async () => {
    const server = await startTestServer();
    await reportPrices(server, [9000, 9000, 9000]);
    server.clock.advance(89 * DAY_MS);
    expect((await getSummary(server)).reportCount).toBe(3);

    server.clock.advance(DAY_MS);

    expect(await getSummary(server)).toMatchObject(NO_FIGURES);
  });

  it.each([{ state: 'MN' }, { category: 'weaned_pig' }])('keeps %j separate', async (query) => {
    const server = await startTestServer();
    await reportPrices(server, [9000, 9000, 9000]);
    await getSummary(server);

    expect(await getSummary(server, query)).toMatchObject(NO_FIGURES);
  });

  it('converts monthly and yearly space rates to both units', async () => {
    const server = await startTestServer();
    await reportPrices(server, [4100, 4000], YEARLY_SPACE);
    await reportPrices(server, [350], { ...YEARLY_SPACE, unit: 'per_head_month' });

    expect(await getSummary(server, { category: 'finishing_space' })).toMatchObject({
      unit: 'per_head_month',
      averageCents: 342,
      yearlyAverageCents: 4100,
    });
  });

  it('spans the 12 months that end with the current one', async () => {
    const { trend } = await getSummary(await startTestServer());

    expect([trend[0].month, trend.at(-1).month]).toEqual(['2029-04', '2030-03']);
  });

  it('leaves a gap for each month below the threshold', async () => {
    const server = await startTestServer();
    await getSummary(server);
    await reportPrices(server, [9000, 9000, 9000], { observedOn: '2029-07-31' });
    await reportPrices(server, [9000, 9000], { observedOn: '2029-08-01' });

    const { trend } = await getSummary(server);

    expect(trend.filter(({ averageCents }) => averageCents !== null)).toMatchObject([
      { month: '2029-07', averageCents: 9000, reportCount: 3 },
    ]);
  });
});

describe("a facility's stateMedianRateCents", () => {
  it.each([
    [{ askingRateCents: 4000 }, 3700],
    [{ askingRateCents: 4000, barnType: 'nursery' }, null],
    [{ askingRateCents: 4000, barnType: 'sow' }, null],
    [{}, null],
  ])('for %j is %j', async (fields, expectedCents) => {
    const server = await startTestServer();
    await reportPrices(server, [3600, 3700, 4100], YEARLY_SPACE);
    const owner = createUser(server);
    const { id } = await createFacility(owner, fields);

    expect((await owner.get(`/facilities/${id}`)).body.stateMedianRateCents).toBe(expectedCents);
  });
});
