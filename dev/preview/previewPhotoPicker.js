import { photoPicker } from '../../src/services/device/photoPicker';

// A browser's FormData takes a File, where React Native's takes a file's URI.
async function toBrowserPhoto({ uri, file }) {
  const response = await fetch(uri);
  return { uri, file: new File([await response.blob()], file.name, { type: file.type }) };
}

/** @type {import('../../src/services/interfaces').PhotoPicker} */
export const previewPhotoPicker = {
  async pickPhotos(options) {
    const result = await photoPicker.pickPhotos(options);
    if (result.status !== 'picked') return result;

    return { ...result, photos: await Promise.all(result.photos.map(toBrowserPhoto)) };
  },
};
