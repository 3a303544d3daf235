import sharp from 'sharp';
import { createValidationError } from '../errors.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
export const MAX_PIXEL_COUNT = 50_000_000;
const IMAGE_EDGE_PIXELS = 1600;
const THUMBNAIL_EDGE_PIXELS = 640;
const JPEG_QUALITY = 80;

// Each upload is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);

function createNotAnImageError() {
  const message = `photo is not a complete image in one of the formats ${ACCEPTED_FORMATS.join(', ')}`;
  return createValidationError('photo', message, 'not_an_image');
}

/** Reads only the header, so an image with too many pixels is refused before it is decoded. */
async function assertAcceptedImage(input) {
  let metadata;
  try {
    metadata = await sharp(input, { limitInputPixels: false }).metadata();
  } catch {
    throw createNotAnImageError();
  }
  const { format, width, height } = metadata;
  if (!ACCEPTED_FORMATS.includes(format)) throw createNotAnImageError();
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `photo (${width} × ${height}) has more than ${MAX_PIXEL_COUNT} pixels`;
    throw createValidationError('photo', message, 'too_many_pixels');
  }
}

/** sharp writes no EXIF, XMP or ICC metadata unless it is asked to. */
function encodeJpeg(input, edgePixels) {
  return sharp(input, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'error' })
    .autoOrient()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Re-encodes an uploaded file as an upright JPEG and its thumbnail. */
export async function encodePhoto(input) {
  await assertAcceptedImage(input);
  const image = await encodeJpeg(input, IMAGE_EDGE_PIXELS).catch(() => {
    throw createNotAnImageError();
  });
  return { image, thumbnail: await encodeJpeg(image, THUMBNAIL_EDGE_PIXELS) };
}
