import { screen } from '@testing-library/react-native';
import { getToday } from '../../src/utils/dates';
import { formatFullDate } from '../../src/utils/formatters';
import { buildError, buildPage, buildProfile, buildWantedPost } from '../support/fixtures';
import { pressButton } from '../support/interactions';
import { getRequests, mockApi } from '../support/mockApi';
import { advanceTime, renderApp } from '../support/renderApp';
import { buildOwnFacility, buildOwnWantedPost, getDateFromToday, mockOwnListings } from './support';

const POST_PATH = '/wanted-posts/wanted-post-1';

describe('Wanted Detail, for an owner', () => {
  async function renderPost({ fittingFacilities = [], profile, ...overrides } = {}) {
    mockOwnListings();
    mockApi.onGet(POST_PATH).reply(200, buildWantedPost(overrides));
    mockApi.onGet(`${POST_PATH}/facility-fits`).reply(200, buildPage(fittingFacilities));
    await renderApp(POST_PATH, { profile });
    await screen.findByText('Prairie Ridge');
  }

  it('shows the public fields', async () => {
    await renderPost({
      barnTypes: ['finisher', 'wean-to-finish'],
      biosecurity: ['shower-in'],
      notes: 'Single source',
    });

    const startDate = formatFullDate(getDateFromToday(30));
    const texts = [
      '2,400',
      '50–280',
      startDate,
      '50 miles',
      'Finisher or Wean-to-finish',
      'Shower-in',
      'Single source',
    ];
    for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('offers a formal conversation and a flag', async () => {
    await renderPost();

    expect(screen.getByRole('button', { name: 'Start formal conversation' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Flag for a moderator' })).toBeOnTheScreen();
  });

  it('offers no new conversation on a closed post', async () => {
    await renderPost({ status: 'closed' });

    expect(
      screen.queryByRole('button', { name: 'Start formal conversation' }),
    ).not.toBeOnTheScreen();
  });

  it('lists the own barns that fit', async () => {
    await renderPost({ fittingFacilities: [buildOwnFacility({ fit: 'exact' })] });

    expect(await screen.findByText('Home north')).toBeOnTheScreen();
    expect(screen.getByText('Exact fit')).toBeOnTheScreen();
  });

  it('says when no own barn fits', async () => {
    await renderPost();

    expect(await screen.findByText(/None of your open barns fits/)).toBeOnTheScreen();
  });

  it('omits the fits for a participant without the owner role', async () => {
    await renderPost({ profile: buildProfile({ roles: ['producer'] }) });

    expect(screen.queryByText('Your barns that fit')).not.toBeOnTheScreen();
  });

  it('shows a deleted post as unavailable, with a back button', async () => {
    mockApi.onGet(POST_PATH).reply(404, buildError('not_found'));

    await renderApp(POST_PATH);

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });
});

describe('Wanted Detail, for its author', () => {
  async function renderOwnPost(overrides) {
    mockOwnListings({ wantedPosts: [buildOwnWantedPost(overrides)] });
    const { user } = await renderApp(POST_PATH);
    await screen.findByText('Your Wanted post');
    return user;
  }

  async function getSearchParams(user, buttonName) {
    await pressButton(user, buttonName);
    await advanceTime(10);
    return getRequests('get', '/matches')[0].params;
  }

  it('shows the placement progress', async () => {
    await renderOwnPost({ contractedHeadCount: 2400 });

    expect(screen.getByText('2,400 of 4,800 head under contract')).toBeOnTheScreen();
  });

  it("requests the post's threads", async () => {
    await renderOwnPost();

    expect(getRequests('get', '/conversations').map(({ params }) => params.wantedPostId)).toContain(
      'wanted-post-1',
    );
  });

  it('searches for the remainder with the criteria of the post', async () => {
    const user = await renderOwnPost({ contractedHeadCount: 1200, biosecurity: ['shower-in'] });

    const params = await getSearchParams(user, 'Find space for 3,600 more');

    expect(params).toMatchObject({
      headCount: 3600,
      zip: '50010',
      startDate: getDateFromToday(30),
      biosecurity: ['shower-in'],
    });
  });

  it('searches from today when the start date has passed', async () => {
    const user = await renderOwnPost({ startDate: getDateFromToday(-3) });

    const params = await getSearchParams(user, 'Find matching barns');

    expect(params.startDate).toBe(getToday());
  });

  it('opens the editor with the remainder', async () => {
    const user = await renderOwnPost({ contractedHeadCount: 1200 });

    await pressButton(user, 'Repost the other 3,600');

    expect(await screen.findByLabelText('Head count')).toHaveDisplayValue('3,600');
  });

  it('closes a fully placed post in one tap', async () => {
    const user = await renderOwnPost({ contractedHeadCount: 4880 });

    await pressButton(user, 'Close this post');

    expect(getRequests('patch', POST_PATH)[0].body).toEqual({ status: 'closed' });
  });

  it('does not offer to close a partly placed post', async () => {
    await renderOwnPost({ contractedHeadCount: 4799 });

    expect(screen.queryByRole('button', { name: 'Close this post' })).not.toBeOnTheScreen();
  });
});
