import { act, screen } from '@testing-library/react-native';
import {
  buildClassified,
  buildError,
  buildPage,
  buildProfile,
  buildTokens,
} from '../support/fixtures';
import { disconnectServer, getRequests, mockApi } from '../support/mockApi';
import { advanceTime, renderApp } from '../support/renderApp';
import { buildPhotoFields, queryPhoto } from './marketFixtures';

function renderFeed(classifieds = [buildClassified()]) {
  mockApi.onGet('/classifieds').reply(200, buildPage(classifieds));
  return renderApp('/market');
}

const getLastFeedParams = () => getRequests('get', '/classifieds').at(-1).params;

describe('the classifieds feed', () => {
  it('starts within 100 miles of the home ZIP code', async () => {
    await renderFeed();

    expect(getLastFeedParams()).toEqual({ zip: '50010', radiusMiles: 100 });
  });

  it.each([
    [125000, '$1,250'],
    [0, 'Free'],
    [null, 'Ask for price'],
  ])('shows a price of %j as %s', async (priceCents, expectedText) => {
    await renderFeed([buildClassified({ priceCents })]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a badge on a sold classified', async () => {
    await renderFeed([buildClassified({ status: 'sold' })]);

    expect(await screen.findByText('Sold')).toBeOnTheScreen();
  });

  it('filters by the chosen category', async () => {
    const { user } = await renderFeed();

    await user.press(screen.getByRole('radio', { name: 'Feed' }));

    expect(getLastFeedParams().category).toBe('feed');
  });

  it('searches once after a pause in typing', async () => {
    const { user } = await renderFeed();

    await user.type(screen.getByLabelText('Search classifieds'), 'gate ');
    await advanceTime(300);

    const texts = getRequests('get', '/classifieds').map(({ params }) => params.text);
    expect(texts.filter(Boolean)).toEqual(['gate']);
  });

  it('lists own posts without an area', async () => {
    const { user } = await renderFeed();

    await user.press(screen.getByRole('checkbox', { name: 'Mine' }));

    expect(getLastFeedParams()).toEqual({ scope: 'own' });
  });

  it('applies the ZIP code from the area sheet', async () => {
    const { user } = await renderFeed();
    await user.press(screen.getByRole('button', { name: /^Search area/ }));

    await user.paste(await screen.findByLabelText('Center ZIP'), '50595-1234');
    await user.press(screen.getByRole('button', { name: 'Apply' }));

    expect(getLastFeedParams()).toEqual({ zip: '50595', radiusMiles: 100 });
  });

  it('offers to drop the radius when nothing matches', async () => {
    const { user } = await renderFeed([]);

    await user.press(await screen.findByRole('button', { name: 'Search anywhere' }));

    expect(await screen.findByText('No listings yet — create one')).toBeOnTheScreen();
    expect(getLastFeedParams()).toEqual({ zip: '50010' });
  });

  it('loads again on Retry after a timeout', async () => {
    mockApi.onGet('/classifieds').timeoutOnce();
    const { user } = await renderFeed();

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Stainless wet-dry feeders')).toBeOnTheScreen();
  });

  it("opens a classified offline from the feed's record", async () => {
    const { user } = await renderFeed();
    const card = await screen.findByRole('button', { name: /^Stainless wet-dry feeders/ });
    await act(() => disconnectServer());

    await user.press(card);

    expect(await screen.findByText(buildClassified().body)).toBeOnTheScreen();
  });

  it('answers "Awaiting verification" when a pending member presses Post', async () => {
    mockApi.onGet('/classifieds').reply(403, buildError('verification_required'));
    const profile = buildProfile({ verification: 'pending' });
    const { user } = await renderApp('/market', { profile });
    await user.press(screen.getByRole('radio', { name: 'Classifieds' }));

    await user.press(screen.getByRole('button', { name: 'Post a classified' }));

    expect(screen.getByRole('heading', { name: 'Awaiting verification' })).toBeOnTheScreen();
    expect(screen).toHavePathname('/market');
  });
});

describe('a photo from the server', () => {
  async function renderFeedWithPhoto() {
    await renderFeed([buildClassified(buildPhotoFields('a'))]);
    await screen.findByText('Stainless wet-dry feeders');
  }

  async function failPhotoLoad() {
    await act(() => queryPhoto('a-thumbnail').props.onError());
    await advanceTime(50);
  }

  it('loads again with a refreshed token after the old one expired', async () => {
    await renderFeedWithPhoto();
    mockApi
      .onGet('/profile')
      .reply(({ headers }) =>
        headers.Authorization === 'Bearer access-2'
          ? [200, buildProfile()]
          : [401, buildError('unauthenticated')],
      );
    mockApi.onPost('/auth/sessions/refresh').reply(200, buildTokens({ accessToken: 'access-2' }));

    await failPhotoLoad();

    const { headers } = queryPhoto('a-thumbnail').props.source;
    expect(headers).toEqual({ Authorization: 'Bearer access-2' });
  });

  it('is not requested again when it fails with a valid token', async () => {
    await renderFeedWithPhoto();

    await failPhotoLoad();

    expect(queryPhoto('a-thumbnail')).toBeUndefined();
  });
});
