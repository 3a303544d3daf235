import { screen } from '@testing-library/react-native';
import { usePriceSeriesStore } from '../../src/store/priceSeriesStore';
import { getToday } from '../../src/utils/dates';
import { buildLinePath, getAxisTicks } from '../../src/utils/trendChart';
import { buildError, buildProfile, buildZipCode, USER_ID } from '../support/fixtures';
import { getRequests, mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';
import { buildPriceSummary } from './marketFixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

beforeEach(() => usePriceSeriesStore.setState({ userId: null, series: null }));

async function renderPrices(summaryFields, profile) {
  mockApi.onGet('/price-summaries').reply(200, buildPriceSummary(summaryFields));
  const result = await renderApp('/market', { profile });
  await result.user.press(screen.getByRole('radio', { name: 'Prices' }));
  return result;
}

describe('the price summary', () => {
  it('shows a space rate per month and per year', async () => {
    await renderPrices();

    expect(await screen.findByText('$3.42')).toBeOnTheScreen();
    expect(screen.getByText('about $41 per space per year')).toBeOnTheScreen();
  });

  it('says "Not enough data" below the threshold', async () => {
    await renderPrices({ averageCents: null, medianCents: null, reportCount: null });

    expect(await screen.findByText('Not enough data')).toBeOnTheScreen();
  });

  it.each([
    ['MN', 'MN'],
    ['PR', 'IA'],
  ])('starts a member from %s at %s', async (homeState, expectedState) => {
    await renderPrices({}, buildProfile({ home: buildZipCode({ state: homeState }) }));

    expect(getRequests('get', '/price-summaries')[0].params.state).toBe(expectedState);
  });

  it('shows the figures of a tapped month', async () => {
    const { user } = await renderPrices({ averagesByMonth: { '2026-03': 300, '2026-12': 350 } });

    await user.press(await screen.findByRole('radio', { name: 'Mar 2026, $3.00' }));

    expect(screen.getByText('Mar 2026 · $3.00')).toBeOnTheScreen();
    expect(screen.getByText('4 reports · $36 / yr')).toBeOnTheScreen();
  });

  it('steps back to a month without an average', async () => {
    const { user } = await renderPrices({ averagesByMonth: { '2026-12': 350 } });

    await user.press(await screen.findByRole('button', { name: 'Previous month' }));

    expect(screen.getByText('Nov 2026')).toBeOnTheScreen();
    expect(screen.getByText('Too few reports')).toBeOnTheScreen();
  });

  it('answers "Awaiting verification" when a pending member presses Report a price', async () => {
    const { user } = await renderPrices({}, buildProfile({ verification: 'pending' }));
    await screen.findByText('$3.42');

    await user.press(screen.getByRole('button', { name: 'Report a price' }));

    expect(screen.getByRole('heading', { name: 'Awaiting verification' })).toBeOnTheScreen();
    expect(screen).toHavePathname('/market');
  });
});

describe('the report form', () => {
  function renderForm(summaryFields) {
    mockApi.onGet('/price-summaries').reply(200, buildPriceSummary(summaryFields));
    mockApi.onPost('/price-reports').reply(201, { nextReportAt: Date.now() + 7 * DAY_MS });
    return renderApp('/price-reports/new');
  }

  async function sendReport(user, amountText) {
    await user.paste(screen.getByLabelText('Price'), amountText);
    await user.press(screen.getByRole('button', { name: 'Send report' }));
  }

  const getSentReport = () => getRequests('post', '/price-reports')[0].body;

  it('reports a space rate per year by default', async () => {
    const { user } = await renderForm();

    await sendReport(user, '$42.5');

    expect(getSentReport()).toEqual({
      state: 'IA',
      category: 'finishing_space',
      amountCents: 4250,
      unit: 'per_head_year',
      observedOn: getToday(),
    });
  });

  it('reports a space rate per month when that unit is chosen', async () => {
    const { user } = await renderForm();
    await user.press(screen.getByRole('radio', { name: 'Per head per month' }));

    await sendReport(user, '3.50');

    expect(getSentReport().unit).toBe('per_head_month');
  });

  it('reports market hogs per cwt', async () => {
    const series = { state: 'NC', category: 'market_hog' };
    usePriceSeriesStore.setState({ userId: USER_ID, series });
    const { user } = await renderForm();

    await sendReport(user, '88');

    expect(getSentReport()).toMatchObject({ ...series, unit: 'per_cwt' });
  });

  it('says when the member may report again', async () => {
    await renderForm({ nextReportAt: Date.now() + 3 * DAY_MS });

    expect(await screen.findByText(/^You can report this price again on/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('keeps the price when the server refuses the report', async () => {
    mockApi.onPost('/price-reports').replyOnce(409, buildError('price_report_too_soon'));
    const { user } = await renderForm();

    await sendReport(user, '41');

    expect(await screen.findByText(/in the last 7 days/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('41');
  });
});

describe('the trend chart', () => {
  it('breaks the line at a gap', () => {
    const points = [5, 6, null, 8].map((y, x) => ({ x, y }));

    expect(buildLinePath(points)).toBe('M0 5L1 6M3 8');
  });

  it.each([
    [
      [295, 323],
      [290, 300, 310, 320, 330],
    ],
    [
      [4400, 8200],
      [4000, 6000, 8000, 10000],
    ],
    [[300], [280, 290, 300, 310, 320]],
    [[1], [0, 1, 2]],
  ])('spans %j with round ticks', (values, expectedTicks) => {
    expect(getAxisTicks(values)).toEqual(expectedTicks);
  });
});
