import { act, screen, waitFor } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';
import { buildPage } from '../support/fixtures';
import { pressButton } from '../support/interactions';
import { disconnectServer, getRequests, mockApi } from '../support/mockApi';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  buildCombinedMatch,
  buildMatch,
  buildMatches,
  buildSavedSearch,
  getLastParams,
} from './support';

const SEARCH_URL = '/matches?headCount=2400';
const DATED_SEARCH_URL = `${SEARCH_URL}&startDate=2099-03-08&endDate=2099-07-05&wantedPostId=post-1`;
const DATED_SEARCH_PARAMS = {
  headCount: '2400',
  startDate: '2099-03-08',
  endDate: '2099-07-05',
  wantedPostId: 'post-1',
};

beforeEach(() => mockApi.onGet('/saved-searches').reply(200, buildPage()));

async function renderMatches(matches, url = SEARCH_URL) {
  mockApi.onGet('/matches').reply(200, buildMatches(matches));
  const { user } = await renderApp(url);
  return user;
}

describe('exact matches', () => {
  it.each([
    [0, 'exact fit'],
    [80, '80 spare'],
    [-200, '200 short'],
  ])('reads a head difference of %d as "%s"', async (headDifference, expectedText) => {
    await renderMatches({ exactMatches: [buildMatch('Alder', { headDifference })] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("marks the searcher's own barn", async () => {
    await renderMatches({ exactMatches: [buildMatch('Alder', { isOwn: true })] });

    expect(await screen.findByText('Yours')).toBeOnTheScreen();
  });

  it("shows the rate with the estimated cost and the state's median", async () => {
    const rates = {
      askingRateCents: 4100,
      estimatedCostCents: 3235068,
      stateMedianRateCents: 4000,
    };
    await renderMatches({ exactMatches: [buildMatch('Alder', rates)] });

    expect(await screen.findByText('$41 / space / yr')).toBeOnTheScreen();
    expect(screen.getByText('IA median $40')).toBeOnTheScreen();
    expect(screen.getByText('About $32,351 for your dates')).toBeOnTheScreen();
  });

  it('loads the next page on "Show more"', async () => {
    const firstPage = { exactMatches: [buildMatch('Alder')], exactMatchCount: 2, nextCursor: 'c1' };
    const user = await renderMatches(firstPage);
    await screen.findByText('Alder');
    mockApi.onGet('/matches').reply(200, buildMatches({ exactMatches: [buildMatch('Birch')] }));

    await pressButton(user, 'Show more (1 left)');

    expect(await screen.findByText('Birch')).toBeOnTheScreen();
    expect(getLastParams('/matches').cursor).toBe('c1');
  });

  it('carries the dates, head count and Wanted post on to the detail screen', async () => {
    const user = await renderMatches({ exactMatches: [buildMatch('Alder')] }, DATED_SEARCH_URL);

    await pressButton(user, /Alder/);

    expect(routerScreen).toHavePathname('/facilities/facility-alder');
    expect(routerScreen).toHaveSearchParams({
      ...DATED_SEARCH_PARAMS,
      id: 'facility-alder',
      zip: '50010',
    });
  });

  it('opens a listed barn offline', async () => {
    const user = await renderMatches({ exactMatches: [buildMatch('Alder')] });
    await screen.findByText('Alder');
    act(disconnectServer);

    await pressButton(user, /Alder/);
    await advanceTime(10);

    expect(screen.getByText('Availability')).toBeOnTheScreen();
  });
});

describe('combined matches', () => {
  it('shows the spread, the total and the shortfall', async () => {
    await renderMatches({ combinedMatches: [buildCombinedMatch()] });

    expect(await screen.findByText('2 barns, about 5 mi apart')).toBeOnTheScreen();
    expect(screen.getByText('2,200')).toBeOnTheScreen();
    expect(screen.getByText('200 short')).toBeOnTheScreen();
  });

  it('shows the collapsed combinations on "Show more"', async () => {
    const combinedMatches = ['Cedar', 'Elm', 'Fir', 'Maple', 'Oak'].map((pseudonym) =>
      buildCombinedMatch({ facilities: [buildMatch('Birch'), buildMatch(pseudonym)] }),
    );
    const user = await renderMatches({ exactMatches: [buildMatch('Alder')], combinedMatches });

    await pressButton(user, 'Show more (2 left)');

    expect(await screen.findByText('Maple')).toBeOnTheScreen();
  });

  it('says when the barn types differ', async () => {
    await renderMatches({ combinedMatches: [buildCombinedMatch({ hasMixedBarnTypes: true })] });

    expect(await screen.findByText('Mixed barn types')).toBeOnTheScreen();
  });

  it('opens outreach with the barns and the search', async () => {
    const user = await renderMatches({ combinedMatches: [buildCombinedMatch()] }, DATED_SEARCH_URL);

    await pressButton(user, 'Contact both owners');

    expect(routerScreen).toHavePathname('/outreach');
    expect(routerScreen).toHaveSearchParams({
      ...DATED_SEARCH_PARAMS,
      facilityIds: 'facility-alder,facility-birch',
    });
  });

  it('counts three owners', async () => {
    const facilities = ['Alder', 'Birch', 'Cedar'].map((pseudonym) => buildMatch(pseudonym));
    await renderMatches({ combinedMatches: [buildCombinedMatch({ facilities })] });

    expect(await screen.findByRole('button', { name: 'Contact all 3 owners' })).toBeOnTheScreen();
  });

  it("leaves the searcher's own barn out of the outreach", async () => {
    const facilities = [buildMatch('Alder', { isOwn: true }), buildMatch('Birch')];
    const user = await renderMatches({ combinedMatches: [buildCombinedMatch({ facilities })] });

    await pressButton(user, 'Contact the owner');

    expect(routerScreen).toHaveSearchParams({ headCount: '2400', facilityIds: 'facility-birch' });
  });
});

describe('near matches', () => {
  it.each([
    ['Opens 4 days late', { reason: 'opens_late', dayCount: 4 }, 0],
    ['Ends 1 day early', { reason: 'ends_early', dayCount: 1 }, 0],
    ['600 spaces more than you need', { reason: 'capacity_over' }, 600],
    ['400 spaces fewer than you need', { reason: 'capacity_under' }, -400],
    ['about 15 mi outside your radius', { reason: 'outside_radius', excessMiles: 15 }, 0],
    ['No truck wash', { reason: 'missing_tag', tag: 'truck-wash' }, 0],
    ['No PQA Plus', { reason: 'missing_tag', tag: 'pqa-plus' }, 0],
  ])('gives the reason "%s"', async (expectedText, nearMatch, headDifference) => {
    const facility = buildMatch('Alder', { headDifference });
    await renderMatches({ nearMatches: [{ ...nearMatch, facility }] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('an empty result', () => {
  it('keeps the empty sentence above the near matches', async () => {
    const nearMatch = { facility: buildMatch('Alder'), reason: 'opens_late', dayCount: 4 };
    await renderMatches({ nearMatches: [nearMatch] });

    expect(
      await screen.findByText('No facilities match — widen radius or tolerance'),
    ).toBeOnTheScreen();
  });

  it('widens the radius in one press', async () => {
    const suggestions = [{ change: 'radius', radiusMiles: 100, matchCount: 6 }];
    const user = await renderMatches({ suggestions });

    await pressButton(user, 'Widen to 100 mi: 6 barns');

    await waitFor(() => expect(getLastParams('/matches').radiusMiles).toBe(100));
  });

  it('clears the dates in one press', async () => {
    const suggestions = [{ change: 'dates', matchCount: 1 }];
    const user = await renderMatches({ suggestions }, DATED_SEARCH_URL);

    await pressButton(user, 'Any dates: 1 barn');

    await waitFor(() =>
      expect(getLastParams('/matches')).toMatchObject({ startDate: null, endDate: null }),
    );
  });

  it('opens a Wanted post prefilled with the search', async () => {
    const user = await renderMatches({});

    await pressButton(user, 'Post as Wanted');

    expect(await screen.findByLabelText('Head count')).toHaveDisplayValue('2,400');
  });
});

describe('the search', () => {
  it('is edited from the header', async () => {
    const user = await renderMatches({});

    await pressButton(user, /^Edit search/);
    await user.paste(screen.getByLabelText('Head count'), '4800');
    await pressButton(user, 'Search');

    expect(await screen.findByText('4,800 head ±10%')).toBeOnTheScreen();
  });

  it('needs a head count when it is edited', async () => {
    const user = await renderMatches({});

    await pressButton(user, /^Edit search/);
    await user.clear(screen.getByLabelText('Head count'));
    await pressButton(user, 'Search');

    expect(await screen.findByText('Enter a head count')).toBeOnTheScreen();
  });

  it('is saved by the bell', async () => {
    mockApi.onPost('/saved-searches').reply(201, buildSavedSearch());
    const user = await renderMatches({}, `${SEARCH_URL}&biosecurity=shower-in`);

    await pressButton(user, 'Save this search');

    expect(await screen.findByText(/^Search saved/)).toBeOnTheScreen();
    expect(getRequests('post', '/saved-searches')[0].body).toMatchObject({
      zip: '50010',
      headCount: 2400,
      biosecurity: ['shower-in'],
    });
  });

  it('shows as saved when a saved search has its criteria in another order', async () => {
    const savedSearch = buildSavedSearch({ barnTypes: ['nursery', 'wean-to-finish'] });
    mockApi.onGet('/saved-searches').reply(200, buildPage([savedSearch]));

    await renderMatches({}, `${SEARCH_URL}&barnTypes=wean-to-finish,nursery`);

    expect(await screen.findByRole('button', { name: /^Stop alerts/ })).toBeOnTheScreen();
  });

  it('runs again on Retry after a timeout', async () => {
    mockApi.onGet('/matches').timeout();
    const { user } = await renderApp(SEARCH_URL);
    await screen.findByText('This is taking too long');
    mockApi.onGet('/matches').reply(200, buildMatches({ exactMatches: [buildMatch('Alder')] }));

    await pressButton(user, 'Retry');

    expect(await screen.findByText('Alder')).toBeOnTheScreen();
  });

  it('returns to Explore from a link without a head count', async () => {
    await renderMatches({}, '/matches');

    expect(await screen.findByText('How many head?')).toBeOnTheScreen();
  });
});
