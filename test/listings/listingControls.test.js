import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { getToday } from '../../src/utils/dates';
import { buildError } from '../support/fixtures';
import { chooseDate, pressButton } from '../support/interactions';
import { getRequests, mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';
import { buildOwnFacility, buildOwnWantedPost, getDateFromToday, mockOwnListings } from './support';

const FACILITY_PATH = '/facilities/facility-1';

async function renderFacilityRow(overrides) {
  mockOwnListings({ facilities: [buildOwnFacility(overrides)] });
  const { user } = await renderApp('/listings');
  await screen.findByText('Home north');
  return user;
}

async function expectChanges(path, expectedChanges) {
  await waitFor(() =>
    expect(getRequests('patch', path).map(({ body }) => body)).toEqual([expectedChanges]),
  );
}

describe('Status chip', () => {
  it('sets the manual status of a barn', async () => {
    const user = await renderFacilityRow();
    await pressButton(user, 'Status of Home north, Available');

    await user.press(screen.getByRole('radio', { name: 'Reserved' }));

    expect(
      await screen.findByRole('button', { name: 'Status of Home north, Reserved' }),
    ).toBeOnTheScreen();
  });

  it('closes a Wanted post', async () => {
    mockOwnListings({ wantedPosts: [buildOwnWantedPost()] });
    const { user } = await renderApp('/listings');
    await pressButton(user, /^Status of/);

    await user.press(screen.getByRole('radio', { name: 'Closed' }));

    await expectChanges('/wanted-posts/wanted-post-1', { status: 'closed' });
  });

  it('explains a stronger status that a deal holds', async () => {
    const user = await renderFacilityRow({ status: 'under_contract' });

    await pressButton(user, 'Status of Home north, Under Contract');

    expect(screen.getByText(/A deal in Chats keeps this Under Contract/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Available' })).toBeChecked();
  });
});

describe('Show switch', () => {
  it('sends hidden and no status', async () => {
    const user = await renderFacilityRow({ status: 'under_contract' });

    await user.press(screen.getByRole('switch', { name: 'Show Home north' }));

    await expectChanges(FACILITY_PATH, { hidden: true });
  });

  it('labels a hidden barn', async () => {
    const user = await renderFacilityRow();

    await user.press(screen.getByRole('switch', { name: 'Show Home north' }));

    expect(await screen.findByText('Hidden')).toBeOnTheScreen();
  });

  it('reverts with a message when the request fails', async () => {
    const user = await renderFacilityRow();
    mockApi.onPatch(FACILITY_PATH).reply(500, buildError('internal_error'));

    await user.press(screen.getByRole('switch', { name: 'Show Home north' }));

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  it('names the consequences before sending a request', async () => {
    const user = await renderFacilityRow();

    await pressButton(user, 'Delete Home north');

    expect(screen.getByText('Any deal on it is cancelled.')).toBeOnTheScreen();
    expect(getRequests('delete', FACILITY_PATH)).toHaveLength(0);
  });

  it('removes the row once confirmed', async () => {
    const user = await renderFacilityRow();
    await pressButton(user, 'Delete Home north');

    await pressButton(user, 'Delete barn');

    expect(await screen.findByText('No listings yet — create one')).toBeOnTheScreen();
  });

  it('is the only control of a listing that a moderator removed', async () => {
    await renderFacilityRow({ isRemoved: true });

    expect(screen.getByText(/A moderator removed this/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete Home north' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Edit|Show|Status of) Home north/)).not.toBeOnTheScreen();
  });
});

describe('Still open?', () => {
  const renderUnconfirmedRow = () =>
    renderFacilityRow({ needsConfirmation: true, confirmedAt: subDays(new Date(), 34).getTime() });

  it('confirms the listing in one tap', async () => {
    const user = await renderUnconfirmedRow();
    mockApi.onPost(`${FACILITY_PATH}/confirmation`).reply(200, buildOwnFacility());

    await pressButton(user, 'Yes, it is');

    expect(getRequests('post', `${FACILITY_PATH}/confirmation`)).toHaveLength(1);
  });

  it('hides the listing in one tap', async () => {
    const user = await renderUnconfirmedRow();

    await pressButton(user, 'No, hide it');

    await expectChanges(FACILITY_PATH, { hidden: true });
  });

  it('asks for new dates instead when the end date has passed', async () => {
    await renderFacilityRow({
      needsConfirmation: true,
      availableFrom: getDateFromToday(-90),
      availableUntil: getDateFromToday(-1),
    });

    expect(screen.getByRole('button', { name: 'Update dates' })).toBeOnTheScreen();
    expect(screen.queryByText('Still open?')).not.toBeOnTheScreen();
  });
});

describe('Next open date', () => {
  it('reopens the barn from today', async () => {
    const user = await renderFacilityRow({ needsNextOpenDate: true });

    await pressButton(user, 'Open now');

    await expectChanges(FACILITY_PATH, { availableFrom: getToday(), status: 'available' });
  });

  it('clears an end date that precedes the chosen date', async () => {
    const user = await renderFacilityRow({
      needsNextOpenDate: true,
      availableUntil: getDateFromToday(59),
    });

    await chooseDate(user, 'Pick a date', getDateFromToday(60));

    await expectChanges(FACILITY_PATH, {
      availableFrom: getDateFromToday(60),
      availableUntil: null,
      status: 'available',
    });
  });

  it('keeps an end date equal to the chosen date', async () => {
    const user = await renderFacilityRow({
      needsNextOpenDate: true,
      availableUntil: getDateFromToday(60),
    });

    await chooseDate(user, 'Pick a date', getDateFromToday(60));

    await expectChanges(FACILITY_PATH, {
      availableFrom: getDateFromToday(60),
      status: 'available',
    });
  });
});
