import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from '../../src/services/device/photoPicker';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const resize = jest.fn();

function createManipulatorContext(uri) {
  const image = {
    saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }),
    release: () => {},
  };
  return {
    resize,
    renderAsync: async () => {
      if (uri.includes('corrupt')) throw new Error(`Cannot decode ${uri}`);
      return image;
    },
    release: () => {},
  };
}

function buildAsset(name, width = 4032, height = 3024) {
  return { uri: `file:///${name}`, width, height };
}

function pickFromLibrary(assets, limit = 6) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  return photoPicker.pickPhotos({ source: 'library', limit });
}

beforeEach(() => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
});

describe('photoPicker.pickPhotos', () => {
  it('converts a HEIC photo to a JPEG that FormData can upload', async () => {
    const { photos } = await pickFromLibrary([buildAsset('feeder.heic')]);

    const uri = 'file:///feeder.heic.jpeg';
    expect(photos).toEqual([{ uri, file: { uri, name: 'photo.jpg', type: 'image/jpeg' } }]);
  });

  it.each([
    ['landscape', 4032, 3024, { width: 1600 }],
    ['portrait', 3024, 4032, { height: 1600 }],
  ])('limits the long edge of a %s photo', async (name, width, height, expectedSize) => {
    await pickFromLibrary([buildAsset(name, width, height)]);

    expect(resize).toHaveBeenCalledWith(expectedSize);
  });

  it('does not enlarge a small photo', async () => {
    await pickFromLibrary([buildAsset('small', 800, 600)]);

    expect(resize).not.toHaveBeenCalled();
  });

  it('drops the photos that a gallery returns beyond the limit', async () => {
    const { photos } = await pickFromLibrary(
      [buildAsset('a'), buildAsset('b'), buildAsset('c')],
      2,
    );

    expect(photos.map((photo) => photo.uri)).toEqual(['file:///a.jpeg', 'file:///b.jpeg']);
  });

  it('keeps the other photos when one cannot be decoded', async () => {
    const result = await pickFromLibrary([buildAsset('corrupt'), buildAsset('feeder')]);

    expect(result).toMatchObject({ photos: [{ uri: 'file:///feeder.jpeg' }], unreadableCount: 1 });
  });

  it('returns the photo taken with the camera', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({
      canceled: false,
      assets: [buildAsset('new')],
    });

    const result = await photoPicker.pickPhotos({ source: 'camera', limit: 6 });

    expect(result).toMatchObject({ status: 'picked', photos: [{ uri: 'file:///new.jpeg' }] });
  });

  it('returns cancelled when the picker is closed', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhotos({ source: 'library', limit: 6 })).toEqual({
      status: 'cancelled',
    });
  });

  it.each([
    ['library', ImagePicker.requestMediaLibraryPermissionsAsync],
    ['camera', ImagePicker.requestCameraPermissionsAsync],
  ])('returns denied when the %s permission is refused', async (source, requestPermission) => {
    requestPermission.mockResolvedValue({ granted: false });

    expect(await photoPicker.pickPhotos({ source, limit: 6 })).toEqual({ status: 'denied' });
  });
});
