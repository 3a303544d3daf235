import { screen } from '@testing-library/react-native';
import StartConversationButton from '../../src/components/conversations/StartConversationButton';
import {
  buildClassified,
  buildError,
  buildFacility,
  buildPage,
  buildProfile,
  buildWantedPost,
} from '../support/fixtures';
import { getRequests, mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';
import { buildConversation, mockThread, pressAndSettle, runAndSettle } from './support';

const START_LABEL = 'Start formal conversation';

const getStartBodies = () => getRequests('post', '/conversations').map(({ body }) => body);

async function renderButton(buttonProps, { conversations = [], profile } = {}) {
  mockThread(buildConversation());
  mockApi.onGet('/conversations').reply(200, buildPage(conversations));
  mockApi.onPost('/conversations').reply(201, buildConversation());
  const ListingScreen = () => (
    <StartConversationButton listingType="facility" listing={buildFacility()} {...buttonProps} />
  );

  const app = await renderApp('/listing', {
    profile,
    routes: { '(member)/listing': ListingScreen },
  });
  await runAndSettle();
  return app;
}

describe('on a barn', () => {
  it.each([
    [null, []],
    ['515-555-0101', ['Your phone: 515-555-0101']],
  ])('lists exactly what is shared when the phone is %s', async (phone, phoneLines) => {
    const { user } = await renderButton({}, { profile: buildProfile({ phone }) });

    await pressAndSettle(user, START_LABEL);

    expect(screen.getAllByText(/^Your \w+:/).map(({ props }) => props.children)).toEqual([
      'Your name: Sample Grower',
      'Your company: Example Farms LLC',
      ...phoneLines,
    ]);
  });

  it('starts nothing without consent', async () => {
    const { user } = await renderButton();

    await pressAndSettle(user, START_LABEL);
    await pressAndSettle(user, 'Cancel');

    expect(getStartBodies()).toEqual([]);
  });

  it('opens the thread after consent', async () => {
    const { user } = await renderButton();

    await pressAndSettle(user, START_LABEL);
    await pressAndSettle(user, 'Share and start');

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });

  it('links the thread to the Wanted post that the search came from', async () => {
    const { user } = await renderButton({ wantedPostId: 'wanted-post-1' });

    await pressAndSettle(user, START_LABEL);
    await pressAndSettle(user, 'Share and start');

    expect(getStartBodies()).toEqual([
      {
        listingType: 'facility',
        listingId: 'facility-1',
        shareIdentity: true,
        wantedPostId: 'wanted-post-1',
      },
    ]);
  });

  it('shows the reason for a refusal', async () => {
    const { user } = await renderButton();
    mockApi.onPost('/conversations').reply(409, buildError('member_blocked'));

    await pressAndSettle(user, START_LABEL);
    await pressAndSettle(user, 'Share and start');

    expect(screen.getByText("You and this member can't contact each other.")).toBeOnTheScreen();
  });

  it('opens an active thread without a second consent', async () => {
    const { user } = await renderButton({}, { conversations: [buildConversation()] });

    await pressAndSettle(user, 'Open conversation');

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });

  it('links an active thread to the Wanted post when it is opened', async () => {
    const conversations = [buildConversation()];
    const { user } = await renderButton({ wantedPostId: 'wanted-post-1' }, { conversations });

    await pressAndSettle(user, 'Open conversation');

    expect(getStartBodies()).toMatchObject([{ wantedPostId: 'wanted-post-1' }]);
  });

  it('offers a new thread after a cancelled deal', async () => {
    await renderButton({}, { conversations: [buildConversation({ dealStatus: 'cancelled' })] });

    expect(screen.getByRole('button', { name: START_LABEL })).toBeOnTheScreen();
  });
});

describe('on a Wanted post', () => {
  const wantedPost = buildWantedPost();
  const HOME_BARN = buildFacility({ id: 'home', label: 'Home north' });
  const RIVER_BARN = buildFacility({ id: 'river', label: 'River bottom' });

  function renderForOwner(facilities, conversations) {
    mockApi.onGet('/facilities').reply(200, buildPage(facilities));
    mockApi.onGet(/fits$/).reply(200, buildPage(facilities.slice(1)));
    const profile = buildProfile({ roles: ['owner'] });
    return renderButton({ listingType: 'wanted', listing: wantedPost }, { conversations, profile });
  }

  it('preselects the barn that fits', async () => {
    const { user } = await renderForOwner([HOME_BARN, RIVER_BARN]);

    await pressAndSettle(user, START_LABEL);

    expect(
      await screen.findByRole('radio', { name: 'River bottom', checked: true }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Home north', 'home'],
    ['No barn', undefined],
  ])('sends the choice %s as facilityId %s', async (optionName, expectedFacilityId) => {
    const { user } = await renderForOwner([HOME_BARN, RIVER_BARN]);

    await pressAndSettle(user, START_LABEL);
    await user.press(screen.getByRole('radio', { name: optionName }));
    await pressAndSettle(user, 'Continue');
    await pressAndSettle(user, 'Share and start');

    expect(getStartBodies()[0].facilityId).toBe(expectedFacilityId);
  });

  it('goes straight to the consent when the owner has no barn', async () => {
    const { user } = await renderForOwner([]);

    await pressAndSettle(user, START_LABEL);

    expect(screen.getByRole('button', { name: 'Share and start' })).toBeOnTheScreen();
  });

  it('attaches a barn to an active thread without a second consent', async () => {
    const conversation = buildConversation({ listingType: 'wanted', listingId: wantedPost.id });
    const { user } = await renderForOwner([HOME_BARN], [conversation]);

    await pressAndSettle(user, 'Attach barn');
    await user.press(screen.getByRole('radio', { name: 'Home north' }));
    await pressAndSettle(user, 'Continue');

    expect(getStartBodies()).toMatchObject([{ facilityId: 'home' }]);
  });
});

describe('on a classified', () => {
  it('starts the thread without sharing an identity', async () => {
    const { user } = await renderButton({ listingType: 'classified', listing: buildClassified() });

    await pressAndSettle(user, 'Message seller');

    expect(getStartBodies()).toEqual([
      { listingType: 'classified', listingId: 'classified-1', shareIdentity: false },
    ]);
  });
});
