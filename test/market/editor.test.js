import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildError } from '../support/fixtures';
import { pressButton } from '../support/interactions';
import { getRequests, mockApi } from '../support/mockApi';
import { advanceTime, renderApp } from '../support/renderApp';
import { buildOwnClassified, buildPhotoFields, getPhotoUrl } from './marketFixtures';

const LIBRARY_BUTTON = 'Add photos from the library';

const getPostedFields = () => getRequests('post', '/classifieds')[0]?.body;
const buildUploadReply = (name) => [201, { url: getPhotoUrl(name) }];

async function renderFilledEditor() {
  mockApi.onPost('/classifieds').reply(201, buildOwnClassified());
  const { user, services } = await renderApp('/classifieds/new');
  await user.paste(screen.getByLabelText('Title'), 'Pen gates');
  await user.paste(screen.getByLabelText('Details'), 'Forty, straight.');
  return { user, pickPhotos: services.photoPicker.pickPhotos };
}

async function addPhotos({ user, pickPhotos }, photoCount, unreadableCount = 0) {
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    uri: `file:///photo-${index}.jpg`,
    file: `file-${index}`,
  }));
  pickPhotos.mockResolvedValueOnce({ status: 'picked', photos, unreadableCount });
  await pressButton(user, LIBRARY_BUTTON);
  await advanceTime(50);
}

describe('posting a classified', () => {
  it('sends the parsed fields and the photos in order', async () => {
    mockApi.onPost('/photos').replyOnce(...buildUploadReply('a'));
    mockApi.onPost('/photos').replyOnce(...buildUploadReply('b'));
    const editor = await renderFilledEditor();
    await addPhotos(editor, 2);
    await editor.user.paste(screen.getByLabelText('Price'), '$1,250');

    await pressButton(editor.user, 'Post');

    expect(getPostedFields()).toEqual({
      category: 'equipment',
      title: 'Pen gates',
      body: 'Forty, straight.',
      priceCents: 125000,
      zip: '50010',
      photoUrls: [getPhotoUrl('a'), getPhotoUrl('b')],
    });
  });

  it('asks for a title before sending', async () => {
    const { user } = await renderApp('/classifieds/new');

    await pressButton(user, 'Post');

    expect(await screen.findByText('Say what you are offering')).toBeOnTheScreen();
    expect(getPostedFields()).toBeUndefined();
  });

  it('keeps the draft when the server refuses the text', async () => {
    const refusal = buildError('validation_failed', { field: 'body', reason: 'contains_identity' });
    mockApi.onPost('/classifieds').replyOnce(400, refusal);
    const { user } = await renderFilledEditor();

    await pressButton(user, 'Post');

    expect(await screen.findByText(/Leave out your real name/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Details')).toHaveDisplayValue('Forty, straight.');
  });
});

describe('uploading photos', () => {
  function holdUpload() {
    const upload = {};
    mockApi.onPost('/photos').reply((config) => {
      upload.config = config;
      return new Promise((resolve) => {
        upload.finish = resolve;
      });
    });
    return upload;
  }

  it('shows the progress', async () => {
    const upload = holdUpload();
    await addPhotos(await renderFilledEditor(), 1);

    act(() => upload.config.onUploadProgress({ progress: 0.4 }));

    const progressBar = screen.getByRole('progressbar', { name: 'Uploading photo 1' });
    expect(progressBar).toHaveAccessibilityValue({ now: 40 });
    await act(async () => upload.finish(buildUploadReply('a')));
  });

  it('posts once a running upload has finished', async () => {
    const upload = holdUpload();
    const editor = await renderFilledEditor();
    await addPhotos(editor, 1);
    await pressButton(editor.user, 'Post');
    expect(getPostedFields()).toBeUndefined();

    upload.finish(buildUploadReply('a'));
    await advanceTime(50);

    expect(getPostedFields().photoUrls).toEqual([getPhotoUrl('a')]);
  });

  it('retries only the photo that failed', async () => {
    mockApi.onPost('/photos').replyOnce(503, buildError('storage_unavailable'));
    mockApi.onPost('/photos').replyOnce(...buildUploadReply('b'));
    mockApi.onPost('/photos').replyOnce(...buildUploadReply('a'));
    const editor = await renderFilledEditor();
    await addPhotos(editor, 2);

    await pressButton(editor.user, 'Retry photo 1');
    await pressButton(editor.user, 'Post');

    expect(getPostedFields().photoUrls).toEqual([getPhotoUrl('a'), getPhotoUrl('b')]);
  });

  it('does not post while a photo has failed', async () => {
    mockApi.onPost('/photos').reply(503, buildError('storage_unavailable'));
    const editor = await renderFilledEditor();
    await addPhotos(editor, 1);

    await pressButton(editor.user, 'Post');

    expect(await screen.findByText(/Retry or remove each photo/)).toBeOnTheScreen();
    expect(getPostedFields()).toBeUndefined();
  });

  it.each([
    [400, buildError('validation_failed', { reason: 'not_an_image' }), /That file isn't a photo/],
    [413, buildError('payload_too_large'), /That photo is too large/],
  ])('explains a %i refusal without offering a retry', async (status, error, expectedText) => {
    mockApi.onPost('/photos').reply(status, error);

    await addPhotos(await renderFilledEditor(), 1);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry photo 1' })).toBeNull();
  });

  it('limits the picker to the remaining count', async () => {
    const editor = await renderFilledEditor();
    await addPhotos(editor, 4);

    await pressButton(editor.user, 'Take a photo with the camera');

    expect(editor.pickPhotos).toHaveBeenLastCalledWith({ source: 'camera', limit: 2 });
  });

  it('holds the post while picked photos are being resized', async () => {
    const { user, pickPhotos } = await renderFilledEditor();
    pickPhotos.mockReturnValueOnce(new Promise(() => {}));

    await pressButton(user, LIBRARY_BUTTON);

    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
  });

  it('offers no more photos after six', async () => {
    await addPhotos(await renderFilledEditor(), 6);

    expect(screen.queryByRole('button', { name: LIBRARY_BUTTON })).toBeNull();
  });

  it('reports the files that could not be read', async () => {
    await addPhotos(await renderFilledEditor(), 0, 2);

    expect(screen.getByText("2 files couldn't be read as a photo.")).toBeOnTheScreen();
  });

  it('offers to open Settings when permission is refused', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const { user, pickPhotos } = await renderFilledEditor();
    pickPhotos.mockResolvedValue({ status: 'denied' });
    await pressButton(user, LIBRARY_BUTTON);

    await pressButton(user, 'Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('editing a classified', () => {
  const PATH = '/classifieds/classified-1';

  it.each([
    ['Make photo 2 the cover', ['b', 'a', 'c']],
    ['Remove photo 2', ['a', 'c']],
  ])('saves the photos after "%s"', async (buttonName, expectedNames) => {
    const classified = buildOwnClassified(buildPhotoFields('a', 'b', 'c'));
    mockApi.onGet(PATH).reply(200, classified).onPatch(PATH).reply(200, classified);
    const { user } = await renderApp(`${PATH}/edit`);

    await pressButton(user, buttonName);
    await pressButton(user, 'Save');

    expect(getRequests('patch', PATH)[0].body.photoUrls).toEqual(expectedNames.map(getPhotoUrl));
  });
});
