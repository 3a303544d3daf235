import { screen } from '@testing-library/react-native';
import { buildError, buildFacility } from '../support/fixtures';
import { disconnectServer, getRequests, mockApi } from '../support/mockApi';
import {
  buildConversation,
  buildNumberedMessage,
  mockThread,
  pressAndSettle,
  receiveEvent,
  renderChat,
  runAndSettle,
  THREAD_URL,
} from './support';

const DEAL_STATUS_URL = `${THREAD_URL}/deal-status`;

async function chooseDealAction(user, label) {
  await pressAndSettle(user, 'Update deal');
  await pressAndSettle(user, label);
}

function buildAnswerToWantedPost(dealStatus, facilityFields) {
  const attachedFacility = buildFacility({ isOwn: true, ...facilityFields });
  const ownFacility = { label: 'Home north', manualStatus: 'available', ...attachedFacility };
  return buildConversation({ listingType: 'wanted', dealStatus, attachedFacility, ownFacility });
}

describe('the deal bar', () => {
  it('offers only the allowed statuses', async () => {
    const { user } = await renderChat();

    await pressAndSettle(user, 'Update deal');

    expect(screen.getByRole('button', { name: 'Mark Reserved' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cancel deal' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark Under Contract' })).not.toBeOnTheScreen();
  });

  it('names the consequence before it changes anything', async () => {
    const { user } = await renderChat();

    await chooseDealAction(user, 'Mark Reserved');

    expect(screen.getByText(/stays in search until Prairie Ridge confirms/)).toBeOnTheScreen();
    expect(getRequests('put', DEAL_STATUS_URL)).toEqual([]);
  });

  it('shows the new status after a confirmed change', async () => {
    mockApi.onPut(DEAL_STATUS_URL).reply(200, buildConversation({ dealStatus: 'reserved' }));
    const { user } = await renderChat();

    await chooseDealAction(user, 'Mark Reserved');
    await pressAndSettle(user, 'Mark Reserved');

    expect(screen.getByLabelText('Deal status: Reserved')).toBeOnTheScreen();
  });

  it('sends the status that the user saw when the dialog opened', async () => {
    const { user, socket } = await renderChat();
    await chooseDealAction(user, 'Cancel deal');
    const conversation = buildConversation({ dealStatus: 'under_contract' });
    await receiveEvent(socket, 'status:change', { conversation });

    await pressAndSettle(user, 'Cancel deal');

    expect(getRequests('put', DEAL_STATUS_URL)[0].body).toEqual({
      status: 'cancelled',
      expectedStatus: 'open',
    });
  });

  it('names the current status when expectedStatus is stale', async () => {
    mockApi.onPut(DEAL_STATUS_URL).reply(409, buildError('stale_deal_status'));
    const { user } = await renderChat();
    mockThread(buildConversation({ dealStatus: 'cancelled', allowedDealStatuses: [] }));

    await chooseDealAction(user, 'Mark Reserved');
    await pressAndSettle(user, 'Mark Reserved');

    expect(screen.getByText(/This deal is already Cancelled/)).toBeOnTheScreen();
  });

  it('explains a reservation that the author has not confirmed', async () => {
    await renderChat({ conversation: buildConversation({ dealStatus: 'reserved' }) });

    expect(screen.getByText(/Still in search until they confirm/)).toBeOnTheScreen();
  });

  it("lets the author confirm the other member's reservation", async () => {
    const conversation = buildConversation({ dealStatus: 'reserved', isAuthor: true });
    const { user } = await renderChat({ conversation });

    await pressAndSettle(user, 'Update deal');

    expect(screen.getByRole('button', { name: 'Confirm reservation' })).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await renderChat({ isConnected: false });

    await runAndSettle(disconnectServer);

    expect(screen.getByRole('button', { name: 'Update deal' })).toBeDisabled();
  });

  it("is absent from a classified's thread", async () => {
    const listing = { areaName: 'Story County, IA', isDeleted: false, title: 'Feeders' };

    await renderChat({ conversation: buildConversation({ listingType: 'classified', listing }) });

    expect(screen.getByText('Feeders')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Deal status/)).not.toBeOnTheScreen();
  });
});

describe('a status message', () => {
  it('names the member who made the change', async () => {
    const messages = [buildNumberedMessage(1, { kind: 'status', dealStatus: 'under_contract' })];

    await renderChat({ messages });

    expect(screen.getByText('Prairie Ridge marked this Under Contract')).toBeOnTheScreen();
  });
});

describe('an attached barn', () => {
  it('is shown to the producer as a card', async () => {
    const attachedFacility = buildFacility({ capacityHead: 1200 });

    await renderChat({
      conversation: buildConversation({ listingType: 'wanted', attachedFacility }),
    });

    expect(screen.getByText('Prairie Ridge attached a barn')).toBeOnTheScreen();
    expect(screen.getByText('1,200')).toBeOnTheScreen();
  });

  it('can be marked Under Contract once the deal is', async () => {
    mockApi.onPatch('/facilities/facility-1').reply(200, buildFacility());
    const { user } = await renderChat({ conversation: buildAnswerToWantedPost('under_contract') });

    await pressAndSettle(user, 'Mark barn Under Contract');

    expect(getRequests('patch', '/facilities/facility-1')[0].body).toEqual({
      status: 'under_contract',
    });
  });

  it('needs no prompt when it is under contract already', async () => {
    const conversation = buildAnswerToWantedPost('under_contract', { status: 'under_contract' });

    await renderChat({ conversation });

    expect(screen.getByText('You attached a barn')).toBeOnTheScreen();
    expect(screen.queryByText('Is your barn taken now?')).not.toBeOnTheScreen();
  });

  it('can be reopened after the contract is cancelled', async () => {
    const facilityFields = { status: 'under_contract', manualStatus: 'under_contract' };

    await renderChat({ conversation: buildAnswerToWantedPost('cancelled', facilityFields) });

    expect(screen.getByRole('button', { name: 'Mark barn Available' })).toBeOnTheScreen();
  });

  it('asks for its next open date after the contract closes', async () => {
    await renderChat({
      conversation: buildAnswerToWantedPost('closed', { needsNextOpenDate: true }),
    });

    expect(screen.getByText('When is it open next?')).toBeOnTheScreen();
  });
});
