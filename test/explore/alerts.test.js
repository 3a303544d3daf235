import { screen, waitFor } from '@testing-library/react-native';
import { buildFacility, buildPage, buildProfile, buildWantedPost } from '../support/fixtures';
import { pressButton } from '../support/interactions';
import { getRequests, mockApi } from '../support/mockApi';
import { advanceTime, renderApp } from '../support/renderApp';
import { buildMatch, buildMatches, buildSavedSearch, getLastParams } from './support';

function buildAlert(overrides) {
  return { id: 'alert-1', listingType: 'facility', isRead: false, createdAt: 2000, ...overrides };
}

function buildSearchAlert(overrides) {
  return buildAlert({
    facility: buildMatch('Alder'),
    savedSearch: buildSavedSearch(),
    ...overrides,
  });
}

async function renderAlerts(alerts, options) {
  mockApi.onGet('/alerts').reply(200, buildPage(alerts));
  mockApi.onPost('/alerts/read').reply(204);
  const { user } = await renderApp('/alerts', options);
  return user;
}

describe('alerts', () => {
  it("counts the unread ones on Explore's bell", async () => {
    mockApi.onGet('/unread-counts').reply(200, { messageCount: 0, alertCount: 3 });

    await renderApp('/');

    expect(await screen.findByRole('button', { name: 'Alerts, 3 unread' })).toBeOnTheScreen();
  });

  it('names the saved search that a barn fits', async () => {
    await renderAlerts([buildSearchAlert()]);

    expect(await screen.findByText(/search for 2,400 head near Ames, IA/)).toBeOnTheScreen();
  });

  it('names the own barn that a Wanted post fits', async () => {
    const ownFacility = buildFacility({ isOwn: true, label: 'Home north' });

    await renderAlerts([
      buildAlert({ listingType: 'wanted', wantedPost: buildWantedPost(), ownFacility }),
    ]);

    expect(await screen.findByText('Fits your barn Home north')).toBeOnTheScreen();
  });

  it('says how many head a smaller own barn can take', async () => {
    const ownFacility = buildFacility({ isOwn: true, label: 'Home north', capacityHead: 1000 });

    await renderAlerts([
      buildAlert({ listingType: 'wanted', wantedPost: buildWantedPost(), ownFacility }),
    ]);

    expect(await screen.findByText('Home north can take 1,000 of these')).toBeOnTheScreen();
  });

  it('opens a barn with the dates of the Wanted post that it fits', async () => {
    const dates = { startDate: '2099-03-08', endDate: '2099-07-04' };
    const ownWantedPost = buildWantedPost({ isOwn: true, zip: '50010', ...dates });
    const user = await renderAlerts([buildAlert({ facility: buildMatch('Alder'), ownWantedPost })]);

    await pressButton(user, /Alder/);

    await waitFor(() => expect(getLastParams('/facilities/facility-alder')).toMatchObject(dates));
  });

  it('marks them read up to the newest one shown', async () => {
    await renderAlerts([buildSearchAlert(), buildSearchAlert({ id: 'alert-0', createdAt: 1000 })]);

    await waitFor(() => expect(getRequests('post', '/alerts/read')).toHaveLength(1));
    expect(getRequests('post', '/alerts/read')[0].body).toEqual({ createdUntil: 2000 });
  });

  it('keeps the "New" badge after the server has marked them', async () => {
    mockApi.onGet('/alerts').reply(() => {
      const isRead = getRequests('post', '/alerts/read').length > 0;
      return [200, buildPage([buildSearchAlert({ isRead })])];
    });
    mockApi.onPost('/alerts/read').reply(204);

    await renderApp('/alerts');
    await waitFor(() => expect(getRequests('get', '/alerts').length).toBeGreaterThan(1));
    await advanceTime(10);

    expect(screen.getByText('New')).toBeOnTheScreen();
  });

  it('sends nothing when all are read', async () => {
    await renderAlerts([buildSearchAlert({ isRead: true })]);
    await screen.findByText('Alder');

    await advanceTime(10);

    expect(getRequests('post', '/alerts/read')).toHaveLength(0);
  });

  it('tells an owner where alerts come from when there are none', async () => {
    await renderAlerts([], { profile: buildProfile({ roles: ['owner'] }) });

    expect(await screen.findByText(/when a Wanted post fits one of your barns/)).toBeOnTheScreen();
  });
});

describe('saved searches', () => {
  async function renderSavedSearches(savedSearch) {
    mockApi.onGet('/saved-searches').reply(200, buildPage([savedSearch]));
    const user = await renderAlerts([]);
    await user.press(await screen.findByRole('radio', { name: 'Saved searches' }));
    return user;
  }

  it('runs one with its criteria', async () => {
    const criteria = { radiusMiles: 120, tolerancePercent: 0, biosecurity: ['shower-in'] };
    mockApi.onGet('/matches').reply(200, buildMatches());
    const user = await renderSavedSearches(buildSavedSearch(criteria));

    await pressButton(user, /^See matches/);

    await waitFor(() => expect(getLastParams('/matches')).toMatchObject(criteria));
  });

  it('deletes one after a confirmation', async () => {
    mockApi.onDelete('/saved-searches/search-1').reply(204);
    const user = await renderSavedSearches(buildSavedSearch());
    await pressButton(user, /^Delete the search/);
    mockApi.onGet('/saved-searches').reply(200, buildPage());

    await user.press(screen.getByLabelText('Delete'));

    expect(await screen.findByText('No saved searches')).toBeOnTheScreen();
    expect(getRequests('delete', '/saved-searches/search-1')).toHaveLength(1);
  });

  it('marks one whose dates have passed', async () => {
    await renderSavedSearches(buildSavedSearch({ startDate: '2020-03-08', endDate: '2020-07-05' }));

    expect(await screen.findByText('Dates have passed')).toBeOnTheScreen();
  });
});
