import { act, screen } from '@testing-library/react-native';
import { buildError, buildPage, buildProfile, buildWantedPost } from '../support/fixtures';
import { chooseDate, fillFields, pressButton } from '../support/interactions';
import { disconnectServer, getRequests, mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';
import { buildOwnFacility, buildOwnWantedPost, getDateFromToday, mockOwnListings } from './support';

const ONE_OF_EACH = { facilities: [buildOwnFacility()], wantedPosts: [buildOwnWantedPost()] };

function getRowSwitchLabels() {
  return screen.getAllByRole('switch').map(({ props }) => props.accessibilityLabel);
}

describe('My listings', () => {
  it.each([
    ['owner', ['Show Home north', 'Show Wanted in Story Co.']],
    ['producer', ['Show Wanted in Story Co.', 'Show Home north']],
  ])('lists the listings of the active role %s first', async (activeRole, expectedLabels) => {
    mockOwnListings(ONE_OF_EACH);

    await renderApp('/listings', { activeRole });

    await screen.findByText('Home north');
    expect(getRowSwitchLabels()).toEqual(expectedLabels);
  });

  it("shows the server's totals", async () => {
    mockOwnListings({
      ...ONE_OF_EACH,
      summary: { openSpaceCount: 7200, contractedSpaceCount: 1200 },
    });

    await renderApp('/listings');

    expect(await screen.findByText('7,200')).toBeOnTheScreen();
    expect(screen.getByText('1,200')).toBeOnTheScreen();
  });

  it('filters by listing type', async () => {
    mockOwnListings(ONE_OF_EACH);
    const { user } = await renderApp('/listings');

    await user.press(await screen.findByRole('radio', { name: 'Barns (1)' }));

    expect(getRowSwitchLabels()).toEqual(['Show Home north']);
  });

  it('shows a new barn although the list was filtered to Wanted posts', async () => {
    mockOwnListings(ONE_OF_EACH);
    mockApi.onPost('/facilities').reply(201, buildOwnFacility());
    const { user } = await renderApp('/listings');
    await user.press(await screen.findByRole('radio', { name: 'Wanted (1)' }));
    await pressButton(user, 'New');
    await pressButton(user, 'List a barn');
    await fillFields(user, { 'Barn name': 'Home north', Capacity: '2,400' });
    await chooseDate(user, /^Available from/, getDateFromToday(30));
    await user.press(screen.getByRole('radio', { name: 'Finisher' }));

    await pressButton(user, 'List barn');

    expect(await screen.findByRole('switch', { name: 'Show Home north' })).toBeOnTheScreen();
  });

  it('loads every page of barns before the Wanted posts', async () => {
    mockOwnListings(ONE_OF_EACH);
    const secondPage = buildPage([buildOwnFacility({ id: 'facility-2', label: 'East quarter' })]);
    mockApi
      .onGet('/facilities')
      .reply(({ params }) => [
        200,
        params.cursor ? secondPage : buildPage([buildOwnFacility()], 'cursor-2'),
      ]);

    await renderApp('/listings', { activeRole: 'owner' });

    await screen.findByText('East quarter');
    expect(getRowSwitchLabels()).toEqual([
      'Show Home north',
      'Show East quarter',
      'Show Wanted in Story Co.',
    ]);
  });

  it('leads from the empty state to the editor', async () => {
    mockOwnListings();
    const { user } = await renderApp('/listings', { activeRole: 'owner' });
    await screen.findByText('No listings yet — create one');

    await pressButton(user, 'List a barn');

    expect(screen.getByLabelText('Barn name')).toBeOnTheScreen();
  });

  it('loads the list on Retry after a server error', async () => {
    mockOwnListings();
    mockApi.onGet('/facilities').reply(500, buildError('internal_error'));
    const { user } = await renderApp('/listings');
    await screen.findByText("That didn't load");
    mockOwnListings(ONE_OF_EACH);

    await pressButton(user, 'Retry');

    expect(await screen.findByText('Home north')).toBeOnTheScreen();
  });

  it('opens an own barn offline', async () => {
    mockOwnListings(ONE_OF_EACH);
    const { user } = await renderApp('/listings');
    await screen.findByText('Home north');
    await act(disconnectServer);

    await user.press(screen.getByText('Home north'));

    expect(await screen.findByText('Yours: Home north')).toBeOnTheScreen();
  });

  it('keeps the rows offline and refuses a change', async () => {
    mockOwnListings(ONE_OF_EACH);
    const { user } = await renderApp('/listings');
    await screen.findByText('Home north');
    await act(disconnectServer);

    await user.press(screen.getByRole('switch', { name: 'Show Home north' }));

    expect(screen.getByText("You're offline. Reconnect to do this.")).toBeOnTheScreen();
    expect(getRequests('patch', '/facilities/facility-1')).toHaveLength(0);
  });
});

describe('My listings, New', () => {
  beforeEach(() => mockOwnListings(ONE_OF_EACH));

  it('opens the only editor of a member with one role', async () => {
    const { user } = await renderApp('/listings', {
      profile: buildProfile({ roles: ['producer'] }),
    });

    await pressButton(user, 'New');

    expect(screen.getByLabelText('Head count')).toBeOnTheScreen();
  });

  it('offers both editors to a member with both roles', async () => {
    const { user } = await renderApp('/listings');

    await pressButton(user, 'New');

    expect(screen.getByRole('button', { name: 'List a barn' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Post Wanted' })).toBeOnTheScreen();
  });

  it('answers a pending member with the verification notice', async () => {
    const { user } = await renderApp('/listings', {
      profile: buildProfile({ verification: 'pending' }),
    });

    await pressButton(user, 'New');

    expect(screen.getByText(/A moderator checks every new member/)).toBeOnTheScreen();
  });
});

describe('Wanted fits', () => {
  beforeEach(() => mockOwnListings(ONE_OF_EACH));

  it("opens a barn's fits from its row", async () => {
    mockApi
      .onGet('/wanted-fit-counts')
      .reply(200, { wantedPostCount: 1, countsByFacilityId: { 'facility-1': 1 } });
    mockApi
      .onGet('/facilities/facility-1/wanted-fits')
      .reply(200, buildPage([buildWantedPost({ fit: 'partial' })]));
    const { user } = await renderApp('/listings');

    await pressButton(user, 'Fits 1 Wanted post');

    expect(await screen.findByText('Prairie Ridge')).toBeOnTheScreen();
    expect(screen.getByText('Partial fit')).toBeOnTheScreen();
  });

  it("keeps a post's distance from the barn on its detail screen", async () => {
    mockApi
      .onGet('/facilities/facility-1/wanted-fits')
      .reply(200, buildPage([buildWantedPost({ fit: 'exact', distanceMiles: 10 })]));
    mockApi
      .onGet('/wanted-posts/wanted-post-1')
      .reply(200, buildWantedPost({ distanceMiles: 45, notes: 'Single source' }));
    const { user } = await renderApp('/facilities/facility-1/fits');

    await pressButton(user, /Prairie Ridge/);

    await screen.findByText('Single source');
    expect(screen.getByText('Story County, IA · about 10 mi')).toBeOnTheScreen();
  });

  it('shows an empty state when no post fits', async () => {
    mockApi.onGet('/facilities/facility-1/wanted-fits').reply(200, buildPage());

    await renderApp('/facilities/facility-1/fits');

    expect(await screen.findByText('No Wanted posts fit this barn')).toBeOnTheScreen();
  });

  it('requests no fit counts without the owner role', async () => {
    await renderApp('/listings', { profile: buildProfile({ roles: ['producer'] }) });

    await screen.findByText('Wanted in Story Co.');
    expect(getRequests('get', '/wanted-fit-counts')).toHaveLength(0);
  });
});
