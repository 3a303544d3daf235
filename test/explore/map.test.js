import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildError,
  buildFacility,
  buildPage,
  buildProfile,
  buildWantedPost,
} from '../support/fixtures';
import { pressButton } from '../support/interactions';
import { disconnectServer, getRequests, mockApi } from '../support/mockApi';
import { advanceTime, renderApp } from '../support/renderApp';
import { buildMatch, buildPin, getLastParams, STORY_CITY } from './support';

const SPREAD_CLUSTER = {
  lat: 42.1,
  lng: -93.6,
  count: 9,
  bounds: { west: -93.7, south: 42, east: -93.5, north: 42.2 },
};
const CO_LOCATED_CLUSTER = {
  lat: 42.1,
  lng: -93.6,
  count: 2,
  bounds: { west: -93.6, south: 42.1, east: -93.6, north: 42.1 },
};

function mockPins(...pins) {
  mockApi.onGet('/map-pins').reply(200, { pins });
}

describe("the producer's map", () => {
  it('draws the default 50-mile radius', async () => {
    mockPins();
    await renderApp('/');

    expect(await screen.findByLabelText('50-mile circle')).toBeOnTheScreen();
  });

  it('shows the card and the 5-mile circle of a pressed pin', async () => {
    mockPins(buildPin());
    mockApi.onGet('/facilities/facility-1').reply(200, buildFacility({ distanceMiles: 15 }));
    const { user } = await renderApp('/');

    await pressButton(user, 'Barn, 2,400 head');

    expect(await screen.findByText('Story Co. · about 15 mi')).toBeOnTheScreen();
    expect(screen.getByLabelText('5-mile circle')).toBeOnTheScreen();
  });

  it('clears the selection when the map is pressed', async () => {
    mockPins(buildPin());
    mockApi.onGet('/facilities/facility-1').reply(200, buildFacility());
    const { user } = await renderApp('/');
    await pressButton(user, 'Barn, 2,400 head');
    await screen.findByText('Prairie Ridge');

    await user.press(screen.getByLabelText('Map of barns'));

    expect(screen.queryByText('Prairie Ridge')).not.toBeOnTheScreen();
  });

  it('says so when the barn of a pressed pin was deleted', async () => {
    mockPins(buildPin());
    mockApi.onGet('/facilities/facility-1').reply(404, buildError('not_found'));
    const { user } = await renderApp('/');

    await pressButton(user, 'Barn, 2,400 head');

    expect(await screen.findByText('This was deleted or is no longer shown.')).toBeOnTheScreen();
  });

  it('zooms into a cluster whose barns are apart', async () => {
    mockPins(SPREAD_CLUSTER);
    const { user } = await renderApp('/');
    await screen.findByRole('button', { name: '9 barns' });
    const initialZoom = getLastParams('/map-pins').zoom;

    await pressButton(user, '9 barns');

    await waitFor(() => expect(getLastParams('/map-pins').zoom).toBeGreaterThan(initialZoom));
  });

  it('lists the barns of a cluster on one point', async () => {
    mockPins(CO_LOCATED_CLUSTER);
    const page = buildPage([buildMatch('Alder'), buildMatch('Birch')]);
    mockApi.onGet('/nearby-facilities').reply(200, page);
    const { user } = await renderApp('/');

    await pressButton(user, '2 barns');

    expect(await screen.findByText('Birch')).toBeOnTheScreen();
    expect(getLastParams('/nearby-facilities')).toMatchObject({ west: '-93.6', north: '42.1' });
  });

  it('reloads the pins on returning to the tab', async () => {
    mockPins();
    const { user } = await renderApp('/');
    await screen.findByText('No barns in this area');
    await user.press(screen.getByRole('tab', { name: 'Profile' }));
    mockPins(buildPin());

    await user.press(screen.getByRole('tab', { name: 'Explore' }));

    expect(await screen.findByRole('button', { name: 'Barn, 2,400 head' })).toBeOnTheScreen();
  });

  it('offers to zoom out of an empty viewport', async () => {
    mockPins();
    const { user } = await renderApp('/');
    await screen.findByText('No barns in this area');
    const initialZoom = getLastParams('/map-pins').zoom;

    await pressButton(user, 'Zoom out');

    await waitFor(() => expect(getLastParams('/map-pins').zoom).toBeLessThan(initialZoom));
  });

  it('loads the pins on Retry after a timeout', async () => {
    mockApi.onGet('/map-pins').timeout();
    const { user } = await renderApp('/');
    await screen.findByText(/didn't answer in 15 seconds/);
    mockPins(buildPin());

    await pressButton(user, 'Retry');

    expect(await screen.findByRole('button', { name: 'Barn, 2,400 head' })).toBeOnTheScreen();
  });

  it('keeps the last pins when the viewport changes offline', async () => {
    mockPins(SPREAD_CLUSTER, buildPin());
    const { user } = await renderApp('/');
    await screen.findByRole('button', { name: '9 barns' });
    act(disconnectServer);

    await pressButton(user, '9 barns');
    await advanceTime(10);

    expect(screen.getByRole('button', { name: 'Barn, 2,400 head' })).toBeOnTheScreen();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });
});

describe("the owner's map", () => {
  beforeEach(() => {
    const wantedPin = buildPin({ listingId: 'wanted-post-1', headCount: 4800 });
    mockApi
      .onGet('/map-pins')
      .reply(({ params }) => [
        200,
        { pins: [params.scope === 'own' ? buildPin({ isOwn: true }) : wantedPin] },
      ]);
  });

  it('shows the card of a pressed Wanted pin', async () => {
    mockApi.onGet('/wanted-posts/wanted-post-1').reply(200, buildWantedPost());
    const { user } = await renderApp('/', { activeRole: 'owner' });

    await pressButton(user, 'Wanted post, 4,800 head');

    expect(await screen.findByText('Prairie Ridge')).toBeOnTheScreen();
  });

  it("shows the owner's own barns", async () => {
    await renderApp('/', { activeRole: 'owner' });

    expect(await screen.findByRole('button', { name: 'Your barn, 2,400 head' })).toBeOnTheScreen();
  });
});

describe("a pending member's map", () => {
  const profile = buildProfile({ verification: 'pending' });

  it('answers a pressed pin with "Awaiting verification"', async () => {
    mockPins({ lat: 42.1, lng: -93.6, count: 1 });
    const { user } = await renderApp('/', { profile });

    await pressButton(user, '1 barn');

    expect(await screen.findByText(/A moderator checks every new member/)).toBeOnTheScreen();
  });

  it('requests no listings for the list', async () => {
    mockPins();
    const { user } = await renderApp('/', { profile });

    await user.press(await screen.findByRole('radio', { name: 'List' }));

    expect(screen.getByText("Listings open once you're approved")).toBeOnTheScreen();
    expect(getRequests('get', '/nearby-facilities')).toHaveLength(0);
  });
});

describe('"Use my location"', () => {
  const position = { status: 'found', latitude: 42.187654, longitude: -93.595123 };

  beforeEach(() => {
    mockPins();
    mockApi.onGet('/nearest-zip-code').reply(200, STORY_CITY);
  });

  it('centers the search on the nearest ZIP code', async () => {
    const { user, services } = await renderApp('/');
    services.location.getCurrentPosition.mockResolvedValue(position);

    await pressButton(user, 'Use my location');

    expect(await screen.findByText('Story City, IA · 50 mi · any dates')).toBeOnTheScreen();
  });

  it('sends the position rounded to two decimals', async () => {
    const { user, services } = await renderApp('/');
    services.location.getCurrentPosition.mockResolvedValue(position);

    await pressButton(user, 'Use my location');

    await waitFor(() =>
      expect(getLastParams('/nearest-zip-code')).toEqual({ lat: 42.19, lng: -93.6 }),
    );
  });

  it('falls back to the home ZIP code when permission is refused', async () => {
    const { user, services } = await renderApp('/');
    services.location.getCurrentPosition.mockResolvedValueOnce(position);
    await pressButton(user, 'Use my location');
    await screen.findByText(/^Story City/);

    await pressButton(user, 'Use my location');

    expect(await screen.findByText(/Location is off. Using your home ZIP/)).toBeOnTheScreen();
    expect(screen.getByText('Ames, IA · 50 mi · any dates')).toBeOnTheScreen();
  });
});
