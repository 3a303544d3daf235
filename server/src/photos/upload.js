import { promisify } from 'node:util';
import multer from 'multer';
import { ApiError, createValidationError } from '../errors.js';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

const parseUpload = promisify(
  multer({
    storage: multer.memoryStorage(),
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 },
  }).single('photo'),
);

function createMissingFileError() {
  const message = 'The body must be multipart/form-data with only one file, named photo';
  return createValidationError('photo', message, 'not_an_image');
}

/** Reads the multipart field `photo` into a buffer. */
export async function readUploadedPhoto(request, response) {
  try {
    await parseUpload(request, response);
  } catch (error) {
    // The storage is memory, so any other failure is a malformed or interrupted request.
    if (error.code !== 'LIMIT_FILE_SIZE') throw createMissingFileError();
    const message = `photo is larger than ${MAX_PHOTO_BYTES} bytes`;
    throw new ApiError('payload_too_large', message, { field: 'photo' });
  }
  if (!request.file) throw createMissingFileError();
  return request.file.buffer;
}
