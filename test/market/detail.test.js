import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildClassified, buildError } from '../support/fixtures';
import { getRequests, mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';
import { buildOwnClassified, buildPhotoFields } from './marketFixtures';

const PATH = '/classifieds/classified-1';

async function renderDetail(classified) {
  mockApi.onGet(PATH).reply(200, classified);
  const result = await renderApp(PATH);
  await screen.findByText(classified.title);
  return result;
}

const queryButton = (name) => screen.queryByRole('button', { name });

describe("another member's classified", () => {
  it('starts a thread without sharing the identity', async () => {
    const { user } = await renderDetail(buildClassified());

    await user.press(queryButton('Message seller'));

    expect(getRequests('post', '/conversations')[0].body).toEqual({
      listingType: 'classified',
      listingId: 'classified-1',
      shareIdentity: false,
    });
  });

  it('takes no message once sold', async () => {
    await renderDetail(buildClassified({ status: 'sold' }));

    expect(screen.getByText('Sold')).toBeOnTheScreen();
    expect(queryButton('Message seller')).toBeNull();
  });

  it('counts the photos as the gallery is swiped', async () => {
    await renderDetail(buildClassified(buildPhotoFields('a', 'b', 'c')));
    const contentOffset = { x: Dimensions.get('window').width };

    fireEvent.scroll(screen.getByLabelText('Photos'), { nativeEvent: { contentOffset } });

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  it('says when it was deleted', async () => {
    mockApi.onGet(PATH).reply(404, buildError('not_found'));

    await renderApp(PATH);

    expect(await screen.findByText('This was deleted or is no longer shown.')).toBeOnTheScreen();
  });
});

describe('an own classified', () => {
  it.each([
    ['active', 'Mark sold', 'sold'],
    ['sold', 'Relist', 'active'],
  ])('changes from %s with "%s"', async (status, label, expectedStatus) => {
    mockApi.onPatch(PATH).reply(200, buildOwnClassified({ status: expectedStatus }));
    const { user } = await renderDetail(buildOwnClassified({ status }));

    await user.press(queryButton(label));

    expect(getRequests('patch', PATH)[0].body).toEqual({ status: expectedStatus });
  });

  it('is deleted only after the confirmation', async () => {
    mockApi.onDelete(PATH).reply(204);
    const { user } = await renderDetail(buildOwnClassified());
    await user.press(queryButton('Delete post'));
    expect(getRequests('delete', PATH)).toHaveLength(0);

    await user.press(await screen.findByRole('button', { name: 'Delete' }));

    expect(await screen.findByText('Post deleted')).toBeOnTheScreen();
    expect(getRequests('delete', PATH)).toHaveLength(1);
  });

  it('cannot be edited after a moderator removed it', async () => {
    await renderDetail(buildOwnClassified({ status: 'removed' }));

    expect(screen.getByText('A moderator removed this post')).toBeOnTheScreen();
    expect(queryButton('Edit')).toBeNull();
  });
});
