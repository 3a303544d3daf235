import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { selectOutboxEntries, useOutboxStore } from '../../src/store/outboxStore';
import { splitHeadCount } from '../../src/utils/outreach';
import { buildError, buildFacility, buildMember, buildPage, USER_ID } from '../support/fixtures';
import { getRequests, mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';
import { buildConversation, pressAndSettle, runAndSettle } from './support';

const OUTREACH_URL =
  '/outreach?facilityIds=north,south&headCount=1800&startDate=2099-03-08&endDate=2099-07-05&wantedPostId=post-1';
const NORTH_BARN = buildFacility({ id: 'north', capacityHead: 1200 });
const SOUTH_BARN = buildFacility({
  id: 'south',
  capacityHead: 800,
  owner: buildMember({ id: 'user-south', pseudonym: 'Skunk River' }),
});

const getQueuedMessages = () => selectOutboxEntries(useOutboxStore.getState(), USER_ID);
const getStartBodies = () => getRequests('post', '/conversations').map(({ body }) => body);

function mockConversationStart({ failingListingId } = {}) {
  mockApi.onPost('/conversations').reply(({ data }) => {
    const { listingId } = JSON.parse(data);
    if (listingId === failingListingId) return [503, buildError('storage_unavailable')];
    return [201, buildConversation({ id: `thread-${listingId}`, listingId })];
  });
}

async function renderOutreach(facilities = [NORTH_BARN, SOUTH_BARN]) {
  facilities.forEach((facility) =>
    mockApi.onGet(`/facilities/${facility.id}`).reply(200, facility),
  );
  mockApi.onGet(/^\/facilities\//).reply(404, buildError('not_found'));
  mockApi.onGet('/conversations').reply(200, buildPage());
  mockConversationStart();

  const app = await renderApp(OUTREACH_URL);
  await runAndSettle();
  return app;
}

async function sendWithConsent(user) {
  await pressAndSettle(user, 'Send 2 messages');
  await pressAndSettle(user, 'Share and send');
}

describe('a combination with one owner', () => {
  it('does not promise that the chats are hidden from each other', async () => {
    await renderOutreach([NORTH_BARN, { ...SOUTH_BARN, owner: NORTH_BARN.owner }]);

    expect(screen.getByText(/^You are writing to one owner/)).toBeOnTheScreen();
  });
});

describe('splitHeadCount', () => {
  it.each([
    ['in proportion to capacity', 1800, [1200, 800], [1080, 720]],
    ['into whole head that add up', 1000, [400, 400, 400], [333, 334, 333]],
    ['up to each capacity when the barns are short', 2400, [1200, 1000], [1200, 1000]],
    ['as full barns without a head count', null, [1200, 1000], [1200, 1000]],
  ])('splits %s', (_behaviour, headCount, capacities, expectedShares) => {
    const facilities = capacities.map((capacityHead) => ({ capacityHead }));

    expect(splitHeadCount(headCount, facilities)).toEqual(expectedShares);
  });
});

describe('Outreach', () => {
  it("prefills a message with that barn's share and the dates only", async () => {
    await renderOutreach();

    expect(screen.getByLabelText('Message to Skunk River')).toHaveDisplayValue(
      "I'm looking for space for 720 head from Mar 8, 2099 to Jul 5, 2099. Would your 800-head finisher work?",
    );
  });

  it('starts one linked thread for each barn after one consent', async () => {
    const { user } = await renderOutreach();

    await sendWithConsent(user);

    expect(getStartBodies()).toMatchObject([
      { listingId: 'north', shareIdentity: true, wantedPostId: 'post-1' },
      { listingId: 'south', shareIdentity: true, wantedPostId: 'post-1' },
    ]);
  });

  it('queues an edited message in its own thread', async () => {
    const { user } = await renderOutreach();
    await user.paste(screen.getByLabelText('Message to Skunk River'), 'Room for 700?');

    await sendWithConsent(user);

    expect(getQueuedMessages()).toMatchObject([
      { conversationId: 'thread-north', text: expect.stringContaining('1,080 head') },
      { conversationId: 'thread-south', text: 'Room for 700?' },
    ]);
  });

  it('starts nothing while a message is blank', async () => {
    const { user } = await renderOutreach();
    await user.clear(screen.getByLabelText('Message to Skunk River'));

    await pressAndSettle(user, 'Send 2 messages');

    expect(screen.getByText('Type a message first')).toBeOnTheScreen();
    expect(getStartBodies()).toEqual([]);
  });

  it("skips the user's own barn", async () => {
    await renderOutreach([{ ...NORTH_BARN, isOwn: true }, SOUTH_BARN]);

    expect(screen.getByText('Left out: 1 barn of your own.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send 1 message' })).toBeOnTheScreen();
  });

  it('skips a barn that is no longer listed', async () => {
    await renderOutreach([SOUTH_BARN]);

    expect(screen.getByText('Left out: 1 barn no longer listed.')).toBeOnTheScreen();
  });

  it('says so when no owner is left to contact', async () => {
    await renderOutreach([]);

    expect(screen.getByText('No owners to contact')).toBeOnTheScreen();
  });

  it('shows why one of the threads could not start', async () => {
    const { user } = await renderOutreach();
    mockConversationStart({ failingListingId: 'south' });

    await sendWithConsent(user);

    expect(screen.getByText(/We couldn't save that just now/)).toBeOnTheScreen();
  });

  it('does not repeat the first messages when the same outreach is sent again', async () => {
    const { user } = await renderOutreach();
    await sendWithConsent(user);
    await runAndSettle(() => router.push(OUTREACH_URL));

    await sendWithConsent(user);

    expect(getQueuedMessages()).toHaveLength(2);
  });

  it('queues each message once when a partial failure is retried', async () => {
    const { user } = await renderOutreach();
    mockConversationStart({ failingListingId: 'south' });
    await sendWithConsent(user);
    mockConversationStart();

    await pressAndSettle(user, 'Retry 1 message');

    const threadIds = getQueuedMessages().map(({ conversationId }) => conversationId);
    expect(threadIds).toEqual(['thread-north', 'thread-south']);
  });
});
