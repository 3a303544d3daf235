import { screen } from '@testing-library/react-native';
import { formatFullDate } from '../../src/utils/formatters';
import { chooseDate, fillFields, pressButton } from '../support/interactions';
import { getRequests, mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';
import { buildOwnWantedPost, getDateFromToday, mockOwnListings } from './support';

const FINISHING_WEIGHTS = { 'Entry weight': '50', 'Target weight': '280' };

async function renderFilledEditor(textsByLabel) {
  const { user } = await renderApp('/wanted-posts/new');
  await fillFields(user, { 'Head count': '4,800', ...FINISHING_WEIGHTS, ...textsByLabel });
  await chooseDate(user, /^Pigs in/, getDateFromToday(30));
  return user;
}

function getCheckedLabels() {
  return screen
    .getAllByRole('checkbox', { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

beforeEach(() => {
  mockOwnListings({ wantedPosts: [buildOwnWantedPost({ id: 'new-post' })] });
  mockApi.onPost('/wanted-posts').reply(201, buildOwnWantedPost({ id: 'new-post' }));
});

describe('Wanted Editor', () => {
  it('sends every field', async () => {
    const user = await renderFilledEditor({ Notes: 'Single source' });
    await user.press(screen.getByRole('checkbox', { name: 'Shower-in' }));

    await pressButton(user, 'Post');

    expect(getRequests('post', '/wanted-posts')[0].body).toEqual({
      headCount: 4800,
      zip: '50010',
      entryWeightLb: 50,
      targetWeightLb: 280,
      startDate: getDateFromToday(30),
      durationWeeks: 17,
      radiusMiles: 50,
      barnTypes: ['finisher', 'wean-to-finish'],
      biosecurity: ['shower-in'],
      notes: 'Single source',
    });
  });

  it('opens the new post after saving', async () => {
    const user = await renderFilledEditor();

    await pressButton(user, 'Post');

    expect(await screen.findByText('0 of 4,800 head under contract')).toBeOnTheScreen();
  });

  it('goes back from the new post to My listings', async () => {
    const user = await renderFilledEditor();
    await pressButton(user, 'Post');
    await screen.findByText('Your Wanted post');

    await pressButton(user, 'Back');

    expect(await screen.findByRole('heading', { name: 'My listings' })).toBeOnTheScreen();
  });

  it.each([
    ['14', '55', '7', ['Wean-to-finish', 'Nursery']],
    ['14', '280', '24', ['Wean-to-finish']],
    ['50', '280', '17', ['Finisher', 'Wean-to-finish']],
  ])(
    'suggests for %s to %s lb a duration of %s weeks and %j',
    async (entry, target, weeks, labels) => {
      const { user } = await renderApp('/wanted-posts/new');
      await fillFields(user, { 'Entry weight': entry });

      await user.type(screen.getByLabelText('Target weight'), target);

      expect(screen.getByLabelText('Duration')).toHaveDisplayValue(weeks);
      expect(getCheckedLabels()).toEqual(labels);
    },
  );

  it('keeps a typed duration when the weights change', async () => {
    const user = await renderFilledEditor({ Duration: '20' });

    await fillFields(user, { 'Entry weight': '14' });

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('20');
  });

  it('keeps cleared barn types when the weights change', async () => {
    const user = await renderFilledEditor();
    await user.press(screen.getByRole('checkbox', { name: 'Finisher' }));
    await user.press(screen.getByRole('checkbox', { name: 'Wean-to-finish' }));

    await fillFields(user, { 'Entry weight': '55' });

    expect(screen.queryByRole('checkbox', { checked: true })).not.toBeOnTheScreen();
  });

  it('shows the inclusive end date', async () => {
    await renderFilledEditor({ Duration: '2' });

    expect(screen.getByText(`Pigs out ${formatFullDate(getDateFromToday(43))}`)).toBeOnTheScreen();
  });

  it('rejects a target weight equal to the entry weight', async () => {
    const user = await renderFilledEditor({ 'Target weight': '50', Duration: '4' });

    await pressButton(user, 'Post');

    expect(screen.getByText('The target weight must be above the entry weight')).toBeOnTheScreen();
  });

  it('blocks saving with an unknown ZIP code', async () => {
    const user = await renderFilledEditor({ 'Near ZIP': '00000' });

    await pressButton(user, 'Post');

    expect(screen.getByText('ZIP code not found')).toBeOnTheScreen();
    expect(getRequests('post', '/wanted-posts')).toHaveLength(0);
  });

  it('sends only the changed field of a saved post', async () => {
    const { user } = await renderApp('/wanted-posts/new-post/edit');
    await fillFields(user, { 'Target weight': '290' });

    await pressButton(user, 'Save changes');

    expect(getRequests('patch', '/wanted-posts/new-post')[0].body).toEqual({ targetWeightLb: 290 });
  });
});

describe('Wanted Editor, from a search', () => {
  it("takes the search's criteria, with its dates rounded up to whole weeks", async () => {
    const dates = `startDate=${getDateFromToday(10)}&endDate=${getDateFromToday(24)}`;
    const { user } = await renderApp(
      `/wanted-posts/new?headCount=1200&radiusMiles=75&${dates}&biosecurity=shower-in,truck-wash&barnTypes=nursery`,
    );
    await fillFields(user, FINISHING_WEIGHTS);

    await pressButton(user, 'Post');

    expect(getRequests('post', '/wanted-posts')[0].body).toMatchObject({
      headCount: 1200,
      radiusMiles: 75,
      startDate: getDateFromToday(10),
      durationWeeks: 3,
      biosecurity: ['shower-in', 'truck-wash'],
      barnTypes: ['nursery'],
    });
  });

  it('leaves a start date that has passed empty', async () => {
    await renderApp(`/wanted-posts/new?startDate=${getDateFromToday(-1)}`);

    expect(screen.getByRole('button', { name: 'Pigs in, Choose a date' })).toBeOnTheScreen();
  });
});

describe('Wanted Editor, reposting the remainder', () => {
  async function repostRemainder(overrides) {
    const originalPost = buildOwnWantedPost({ contractedHeadCount: 1200, ...overrides });
    mockOwnListings({ wantedPosts: [originalPost] });
    const { user } = await renderApp('/wanted-posts/wanted-post-1/repost');
    await pressButton(user, 'Post');
  }

  it('copies the post with the head that no contract covers', async () => {
    await repostRemainder({ entryWeightLb: 45 });

    expect(getRequests('post', '/wanted-posts')[0].body).toMatchObject({
      headCount: 3600,
      entryWeightLb: 45,
    });
  });

  it('hides the original post when it is still open', async () => {
    await repostRemainder();

    expect(getRequests('patch', '/wanted-posts/wanted-post-1')[0].body).toEqual({ hidden: true });
  });

  it('leaves an original post that is under contract unchanged', async () => {
    await repostRemainder({ status: 'under_contract' });

    expect(getRequests('post', '/wanted-posts')).toHaveLength(1);
    expect(getRequests('patch', '/wanted-posts/wanted-post-1')).toHaveLength(0);
  });
});
