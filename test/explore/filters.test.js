import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { endSession, startSession } from '../../src/api/sessionLifecycle';
import { buildPage, buildTokens, buildWantedPost } from '../support/fixtures';
import { chooseDate, pressButton } from '../support/interactions';
import { getRequests, mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';
import { buildMatch, buildMatches, getLastParams, STORY_CITY } from './support';

beforeEach(() => {
  mockApi.onGet('/map-pins').reply(200, { pins: [] });
  mockApi.onGet('/matches').reply(200, buildMatches());
  mockApi.onGet('/zip-codes/50248').reply(200, STORY_CITY);
});

async function openFilterSheet(options) {
  const { user } = await renderApp('/', options);
  await pressButton(user, /Filters$/);
  return user;
}

describe('the filter sheet', () => {
  it('searches a typed head count with the default filters', async () => {
    const user = await openFilterSheet();

    await user.paste(screen.getByLabelText('Head count'), '2,400 hd');
    await pressButton(user, 'Search');

    await waitFor(() =>
      expect(getLastParams('/matches')).toMatchObject({
        headCount: 2400,
        zip: '50010',
        radiusMiles: 50,
        tolerancePercent: 10,
      }),
    );
  });

  it('passes every filter to the search', async () => {
    const user = await openFilterSheet();

    await user.paste(screen.getByLabelText('Head count'), '1200');
    await user.paste(screen.getByLabelText('Near ZIP'), '50248-1234');
    fireEvent(screen.getByLabelText(/^Tolerance/), 'valueChange', 0);
    fireEvent(screen.getByLabelText('Radius'), 'valueChange', 120);
    await chooseDate(user, /^Pigs in/, '2099-03-08');
    await chooseDate(user, /^Pigs out/, '2099-07-05');
    await user.press(screen.getByRole('checkbox', { name: 'Nursery' }));
    await user.press(screen.getByRole('checkbox', { name: 'Shower-in' }));
    await user.press(screen.getByRole('checkbox', { name: 'Truck wash' }));
    await pressButton(user, 'Search');

    await waitFor(() =>
      expect(getLastParams('/matches')).toEqual({
        headCount: 1200,
        zip: '50248',
        tolerancePercent: 0,
        radiusMiles: 120,
        startDate: '2099-03-08',
        endDate: '2099-07-05',
        barnTypes: ['nursery'],
        biosecurity: ['shower-in', 'truck-wash'],
      }),
    );
  });

  it('shows the capacity range of the typed head count', async () => {
    const user = await openFilterSheet();

    await user.paste(screen.getByLabelText('Head count'), '2400');
    fireEvent(screen.getByLabelText(/^Tolerance/), 'valueChange', 13);

    expect(screen.getByText('2,088 – 2,712 head')).toBeOnTheScreen();
  });

  it('filters the map without matching when there is no head count', async () => {
    const user = await openFilterSheet();

    await user.press(screen.getByRole('checkbox', { name: 'Nursery' }));
    await pressButton(user, 'Search');

    await waitFor(() => expect(getLastParams('/map-pins').barnTypes).toEqual(['nursery']));
    expect(getRequests('get', '/matches')).toHaveLength(0);
  });

  it('keeps the matches one press away after going back', async () => {
    const user = await openFilterSheet();
    await user.paste(screen.getByLabelText('Head count'), '2400');
    await pressButton(user, 'Search');
    await pressButton(user, 'Back');

    await pressButton(user, 'See matches for 2,400 head');

    expect(await screen.findByRole('button', { name: /^Edit search: 2,400/ })).toBeOnTheScreen();
  });

  it("keeps a change made on the results as Explore's search", async () => {
    const user = await openFilterSheet();
    await user.paste(screen.getByLabelText('Head count'), '2400');
    await pressButton(user, 'Search');
    await pressButton(user, /^Edit search/);
    await user.paste(screen.getByLabelText('Head count'), '4800');
    await pressButton(user, 'Search');

    await pressButton(user, 'Back');

    expect(
      await screen.findByRole('button', { name: 'See matches for 4,800 head' }),
    ).toBeOnTheScreen();
  });

  it('names the cause of an unreadable head count and keeps the text', async () => {
    const user = await openFilterSheet();

    await user.paste(screen.getByLabelText('Head count'), '2400-2500');
    await pressButton(user, 'Search');

    expect(await screen.findByText('Enter one number, not a range')).toBeOnTheScreen();
    expect(screen.getByLabelText('Head count')).toHaveDisplayValue('2400-2500');
  });

  it('blocks the search for an unknown ZIP code', async () => {
    const user = await openFilterSheet();

    await user.paste(screen.getByLabelText('Head count'), '2400');
    await user.paste(screen.getByLabelText('Near ZIP'), '00000');
    await pressButton(user, 'Search');

    expect(await screen.findByText('ZIP code not found')).toBeOnTheScreen();
    expect(getRequests('get', '/matches')).toHaveLength(0);
  });

  it('refuses an end date before the start date', async () => {
    const user = await openFilterSheet();

    await chooseDate(user, /^Pigs out/, '2099-03-01');
    await chooseDate(user, /^Pigs in/, '2099-03-08');
    await pressButton(user, 'Search');

    expect(await screen.findByText(/can't be before the start date/)).toBeOnTheScreen();
  });

  it('restores the defaults on Reset', async () => {
    const user = await openFilterSheet();
    await user.paste(screen.getByLabelText('Head count'), '2400');
    await user.press(screen.getByRole('checkbox', { name: 'Nursery' }));

    await pressButton(user, 'Reset');

    expect(screen.getByLabelText('Head count')).toHaveDisplayValue('');
    expect(screen.getByRole('checkbox', { name: 'Nursery' })).not.toBeChecked();
  });

  it('forgets the filters at sign-out', async () => {
    const user = await openFilterSheet();
    await user.paste(screen.getByLabelText('Near ZIP'), '50248');
    await pressButton(user, 'Search');
    await screen.findByText('Story City, IA · 50 mi · any dates');

    await act(endSession);
    await act(() => startSession(buildTokens()));

    expect(await screen.findByText('Ames, IA · 50 mi · any dates')).toBeOnTheScreen();
  });

  it('asks an owner for no head count', async () => {
    await openFilterSheet({ activeRole: 'owner' });

    expect(screen.getByLabelText('Near ZIP')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Head count')).not.toBeOnTheScreen();
  });
});

describe('the list view', () => {
  async function openList(options) {
    const { user } = await renderApp('/', options);
    await user.press(await screen.findByRole('radio', { name: 'List' }));
  }

  it('shows a producer the barns in the radius', async () => {
    mockApi.onGet('/nearby-facilities').reply(200, buildPage([buildMatch('Alder')]));

    await openList();

    expect(await screen.findByText('Alder')).toBeOnTheScreen();
    expect(getLastParams('/nearby-facilities')).toMatchObject({ zip: '50010', radiusMiles: 50 });
  });

  it('shows an owner the Wanted posts', async () => {
    mockApi.onGet('/nearby-wanted-posts').reply(200, buildPage([buildWantedPost()]));

    await openList({ activeRole: 'owner' });

    expect(await screen.findByText('Prairie Ridge')).toBeOnTheScreen();
  });

  it('suggests widening the search when it is empty', async () => {
    mockApi.onGet('/nearby-facilities').reply(200, buildPage());

    await openList();

    expect(
      await screen.findByText('No facilities match — widen radius or tolerance'),
    ).toBeOnTheScreen();
  });
});
