import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

const SOURCES = {
  library: {
    requestPermission: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    launch: (limit) =>
      ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
      }),
  },
  camera: {
    requestPermission: () => ImagePicker.requestCameraPermissionsAsync(),
    launch: () => ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }),
  },
};

// The server cannot decode HEIC, and a full-size photo is slow to upload on a rural connection.
async function convertToJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return { uri: jpeg.uri, file: { uri: jpeg.uri, name: 'photo.jpg', type: 'image/jpeg' } };
  } finally {
    context.release();
  }
}

async function pickPhotos({ source, limit }) {
  const permission = await SOURCES[source].requestPermission();
  if (!permission.granted) return { status: 'denied' };

  const result = await SOURCES[source].launch(limit);
  if (result.canceled) return { status: 'cancelled' };

  const photos = [];
  let unreadableCount = 0;
  // Some Android galleries ignore selectionLimit. Converting in turn keeps one bitmap in memory.
  for (const asset of result.assets.slice(0, limit)) {
    try {
      photos.push(await convertToJpeg(asset));
    } catch {
      unreadableCount += 1;
    }
  }
  return { status: 'picked', photos, unreadableCount };
}

/** @type {import('../interfaces').PhotoPicker} */
export const photoPicker = { pickPhotos };
