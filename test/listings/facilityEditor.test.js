import { act, screen, within } from '@testing-library/react-native';
import { buildError, buildFacility, buildProfile, buildZipCode } from '../support/fixtures';
import { chooseDate, fillFields, pressButton } from '../support/interactions';
import { disconnectServer, getRequests, mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';
import { buildOwnFacility, getDateFromToday, mockOwnListings } from './support';

async function renderFilledEditor(textsByLabel) {
  const { user } = await renderApp('/facilities/new');
  await fillFields(user, {
    'Barn name': 'Home north',
    'ZIP code': '50010',
    Capacity: '2,400',
    ...textsByLabel,
  });
  await chooseDate(user, /^Available from/, getDateFromToday(30));
  await user.press(screen.getByRole('radio', { name: 'Finisher' }));
  return user;
}

describe('Facility Editor, creating', () => {
  beforeEach(() => {
    mockOwnListings();
    mockApi.onPost('/facilities').reply(201, buildOwnFacility());
  });

  it('sends the parsed values of the five required fields', async () => {
    const user = await renderFilledEditor({ 'ZIP code': '50010-1234', Capacity: ' 2400 hd' });

    await pressButton(user, 'List barn');

    expect(getRequests('post', '/facilities')[0].body).toMatchObject({
      label: 'Home north',
      zip: '50010',
      capacityHead: 2400,
      availableFrom: getDateFromToday(30),
      barnType: 'finisher',
    });
  });

  it('opens My listings after saving', async () => {
    const user = await renderFilledEditor();

    await pressButton(user, 'List barn');

    expect(await screen.findByRole('heading', { name: 'My listings' })).toBeOnTheScreen();
  });

  it('shows a message under each empty required field', async () => {
    const { user } = await renderApp('/facilities/new');
    await user.clear(screen.getByLabelText('ZIP code'));

    await pressButton(user, 'List barn');

    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Name this barn',
      'Enter a ZIP code',
      'Enter the capacity',
      'Choose the day it opens',
      'Choose a barn type',
    ]);
  });

  it('starts with the home ZIP code', async () => {
    await renderApp('/facilities/new');

    expect(screen.getByLabelText('ZIP code')).toHaveDisplayValue('50010');
  });

  it('starts with the optional fields collapsed', async () => {
    await renderApp('/facilities/new');

    expect(screen.getByRole('button', { name: 'More details' })).toBeCollapsed();
    expect(screen.queryByLabelText('Street address')).not.toBeOnTheScreen();
  });

  it('shows the town of the typed ZIP code', async () => {
    mockApi
      .onGet('/zip-codes/50248')
      .reply(200, buildZipCode({ zip: '50248', town: 'Story City' }));
    const { user } = await renderApp('/facilities/new');

    await fillFields(user, { 'ZIP code': '50248' });

    expect(await screen.findByText('Story City, IA')).toBeOnTheScreen();
  });

  it('sends the asking rate in cents with what it includes', async () => {
    const user = await renderFilledEditor();
    await pressButton(user, 'More details');
    await fillFields(user, { 'Asking rate': '$42.50' });
    await user.press(screen.getByRole('checkbox', { name: 'Chores' }));

    await pressButton(user, 'List barn');

    expect(getRequests('post', '/facilities')[0].body).toMatchObject({
      askingRateCents: 4250,
      rateIncludes: ['chores'],
    });
  });

  it('previews the public fields under the pseudonym', async () => {
    await renderFilledEditor();

    const preview = within(screen.getByLabelText('What producers see'));

    expect(preview.getByText('Cedar Flats')).toBeOnTheScreen();
    expect(preview.getByText('Story Co.')).toBeOnTheScreen();
    expect(preview.getByText('2,400')).toBeOnTheScreen();
  });

  it('leaves the private fields out of the preview', async () => {
    const user = await renderFilledEditor();
    await pressButton(user, 'More details');

    await fillFields(user, { 'Street address': '1 Sample Road' });

    const preview = within(screen.getByLabelText('What producers see'));
    expect(preview.queryByText(/Home north|50010|Sample Road/)).not.toBeOnTheScreen();
  });

  it('rejects an end date before the start date', async () => {
    const user = await renderFilledEditor();
    await pressButton(user, 'More details');
    await chooseDate(user, /^Available until/, getDateFromToday(29));

    await pressButton(user, 'List barn');

    expect(screen.getByText("The end date can't be before the start date")).toBeOnTheScreen();
  });

  it('expands the optional fields when the server rejects one', async () => {
    mockApi
      .onPost('/facilities')
      .reply(400, buildError('validation_failed', { field: 'notes', reason: 'contains_identity' }));
    const user = await renderFilledEditor();

    await pressButton(user, 'List barn');

    expect(await screen.findByText(/Leave out your real name/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'More details' })).toBeExpanded();
  });

  it('keeps the typed values after a timeout', async () => {
    mockApi.onPost('/facilities').timeout();
    mockApi.onGet('/health').reply(200, { status: 'ok' });
    const user = await renderFilledEditor();

    await pressButton(user, 'List barn');

    expect(await screen.findByText(/didn't answer in 15 seconds/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Barn name')).toHaveDisplayValue('Home north');
  });

  it('disables saving offline', async () => {
    await renderApp('/facilities/new');

    await act(disconnectServer);

    expect(screen.getByRole('button', { name: 'List barn' })).toBeDisabled();
  });

  it('disables saving for a pending member', async () => {
    await renderApp('/facilities/new', { profile: buildProfile({ verification: 'pending' }) });

    expect(screen.getByRole('button', { name: 'List barn' })).toBeDisabled();
  });
});

describe('Facility Editor, copying', () => {
  async function listCopy(overrides) {
    mockOwnListings({ facilities: [buildOwnFacility(overrides)] });
    mockApi.onPost('/facilities').reply(201, buildOwnFacility({ id: 'facility-2' }));
    const { user } = await renderApp('/facilities/facility-1');
    await pressButton(user, 'List a copy');
    await fillFields(user, { 'Barn name': 'Home south' });
    await pressButton(user, 'List barn');
    return getRequests('post', '/facilities')[0].body;
  }

  it("creates a facility with the original's fields under a new name", async () => {
    const fields = { capacityHead: 1250, askingRateCents: 4250, biosecurity: ['shower-in'] };

    const body = await listCopy(fields);

    expect(body).toMatchObject({ ...fields, label: 'Home south' });
  });

  it('replaces dates that have passed', async () => {
    const body = await listCopy({
      availableFrom: getDateFromToday(-60),
      availableUntil: getDateFromToday(-1),
    });

    expect(body).toMatchObject({ availableFrom: getDateFromToday(0), availableUntil: null });
  });
});

describe('Facility Editor, editing', () => {
  it('sends only the changed field, so neither a held status nor a past date', async () => {
    const facility = buildOwnFacility({
      status: 'under_contract',
      availableFrom: getDateFromToday(-60),
      askingRateCents: 4250,
    });
    mockOwnListings({ facilities: [facility] });
    const { user } = await renderApp('/facilities/facility-1/edit');
    await fillFields(user, { Capacity: '2,480' });

    await pressButton(user, 'Save changes');

    expect(getRequests('patch', '/facilities/facility-1')[0].body).toEqual({ capacityHead: 2480 });
  });

  it('sends null for a cleared end date', async () => {
    mockOwnListings({ facilities: [buildOwnFacility({ availableUntil: getDateFromToday(90) })] });
    const { user } = await renderApp('/facilities/facility-1/edit');
    await pressButton(user, 'More details');
    await pressButton(user, 'Clear Available until');

    await pressButton(user, 'Save changes');

    expect(getRequests('patch', '/facilities/facility-1')[0].body).toEqual({
      availableUntil: null,
    });
  });

  it("shows no form for another member's facility", async () => {
    mockApi.onGet('/facilities/facility-1').reply(200, buildFacility());

    await renderApp('/facilities/facility-1/edit');

    expect(await screen.findByText('It belongs to another member.')).toBeOnTheScreen();
  });

  it('shows no form for a facility that a moderator removed', async () => {
    mockOwnListings({ facilities: [buildOwnFacility({ isRemoved: true })] });

    await renderApp('/facilities/facility-1/edit');

    expect(await screen.findByText(/A moderator removed this/)).toBeOnTheScreen();
  });
});
