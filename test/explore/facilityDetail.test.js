import { screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';
import { buildError, buildFacility, buildPage } from '../support/fixtures';
import { pressButton } from '../support/interactions';
import { mockApi } from '../support/mockApi';
import { advanceTime, renderApp } from '../support/renderApp';
import { buildMatch, buildMatches, getLastParams } from './support';

const DATES = 'startDate=2099-03-08&endDate=2099-07-05';
const OWN_FIELDS = { isOwn: true, label: 'Home north', zip: '50010', manualStatus: 'available' };

async function renderDetail(overrides, queryString = '') {
  mockApi.onGet('/facilities/facility-1').reply(200, buildFacility(overrides));
  const { user } = await renderApp(`/facilities/facility-1?${queryString}`);
  await screen.findByText('Availability');
  return user;
}

describe('Facility Detail', () => {
  it("shows the owner's pseudonym and record", async () => {
    await renderDetail();

    expect(screen.getByRole('heading', { name: 'Prairie Ridge' })).toBeOnTheScreen();
    expect(screen.getByText('Member since Mar 2026 · 2 closed deals')).toBeOnTheScreen();
  });

  it('shows the location as a 5-mile area', async () => {
    await renderDetail({ distanceMiles: 0 });

    expect(screen.getByLabelText('5-mile circle')).toBeOnTheScreen();
    expect(screen.getByText('Story County, IA · under 5 mi')).toBeOnTheScreen();
  });

  it('shows the features in words', async () => {
    await renderDetail({ ventilation: 'tunnel', feeding: 'wet-dry', biosecurity: ['pqa-plus'] });

    for (const text of ['Tunnel', 'Wet-dry', 'PQA Plus']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the status', async () => {
    await renderDetail({ status: 'under_contract' });

    expect(screen.getByText('Under Contract')).toBeOnTheScreen();
  });

  it('says when the barn was last confirmed', async () => {
    await renderDetail({ confirmedAt: new Date().setDate(new Date().getDate() - 12) });

    expect(screen.getByText('Last confirmed 12 days ago')).toBeOnTheScreen();
  });

  it('says that the barn covers the searched dates', async () => {
    await renderDetail({ availableFrom: '2099-03-08', availableUntil: '2099-07-05' }, DATES);

    expect(screen.getByText(/^Covers your dates/)).toBeOnTheScreen();
  });

  it('warns when the barn ends a day before the searched dates do', async () => {
    await renderDetail({ availableFrom: '2099-03-08', availableUntil: '2099-07-04' }, DATES);

    expect(screen.getByText(/^Doesn't cover your dates/)).toBeOnTheScreen();
  });

  it('shows the estimated cost of the searched dates', async () => {
    await renderDetail({ askingRateCents: 4100, estimatedCostCents: 3235068 }, DATES);

    expect(screen.getByText('about $32,351')).toBeOnTheScreen();
    expect(getLastParams('/facilities/facility-1')).toEqual({
      startDate: '2099-03-08',
      endDate: '2099-07-05',
    });
  });

  it('lists what the rate includes', async () => {
    const rateIncludes = ['chores', 'utilities', 'manure-handling'];
    await renderDetail({ askingRateCents: 4100, rateIncludes });

    expect(screen.getByText('Chores, utilities and manure handling')).toBeOnTheScreen();
  });

  it('offers another member a conversation and a flag', async () => {
    await renderDetail();

    expect(screen.getByRole('button', { name: 'Start formal conversation' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Flag for a moderator' })).toBeOnTheScreen();
  });

  it('opens the editor for the author', async () => {
    const user = await renderDetail(OWN_FIELDS);

    await pressButton(user, 'Edit');

    expect(routerScreen).toHavePathname('/facilities/facility-1/edit');
  });

  it('offers no editor for a removed barn', async () => {
    await renderDetail({ ...OWN_FIELDS, isRemoved: true });

    expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
  });

  it('withdraws a barn that was hidden after the search', async () => {
    mockApi.onGet('/saved-searches').reply(200, buildPage());
    mockApi.onGet('/matches').reply(200, buildMatches({ exactMatches: [buildMatch('Alder')] }));
    mockApi.onGet('/facilities/facility-alder').reply(404, buildError('not_found'));
    const { user } = await renderApp('/matches?headCount=2400');

    await pressButton(user, /Alder/);
    await advanceTime(10);

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
    expect(screen.queryByText('Availability')).not.toBeOnTheScreen();
  });
});
