import { createId } from '../crypto.js';
import { getPhotoDirectory } from '../data-directory.js';
import { ApiError, createValidationError } from '../errors.js';
import { DAY_MS } from '../time.js';
import { encodePhoto } from './encoding.js';
import { deletePhotoFiles, writePhotoFiles } from './files.js';
import {
  deletePhotoRows,
  expireUploaderPhotos,
  findPhoto,
  insertPhoto,
  listExpiredPhotoIds,
} from './queries.js';
import { parsePhotoUrl } from './urls.js';

// How long an upload waits for the classified that it was chosen for.
const UNATTACHED_LIFETIME_MS = DAY_MS;

// Files go first, so that an interruption leaves a row for the next run and never a stray file.
function deletePhotos({ database, settings }, ids) {
  for (const id of ids) deletePhotoFiles(getPhotoDirectory(settings.dataDirectory), id);
  deletePhotoRows(database, ids);
}

/** Stores the image in the buffer `input` and returns the photo's id. */
export async function storePhoto(context, user, input) {
  const { database, settings, clock } = context;
  const buffers = await encodePhoto(input);
  const id = createId();
  insertPhoto(database, {
    id,
    uploaderId: user.id,
    expiresAt: clock.now() + UNATTACHED_LIFETIME_MS,
  });
  try {
    await writePhotoFiles(getPhotoDirectory(settings.dataDirectory), id, buffers);
  } catch (cause) {
    deletePhotos(context, [id]);
    throw new ApiError('storage_unavailable', `Writing the photo failed (${cause.code})`, {
      cause,
    });
  }
  if (!findPhoto(database, id)) {
    deletePhotos(context, [id]);
    throw new ApiError('unauthenticated', 'The account was deleted during the upload');
  }
  return id;
}

/** Converts `photoUrls` to ids, refusing any that is not one of the user's uploads. */
export function getOwnPhotoIds(database, user, photoUrls) {
  return photoUrls.map((url, index) => {
    const photo = findPhoto(database, parsePhotoUrl(url));
    if (photo?.uploaderId !== user.id) {
      const message = `photoUrls[${index}] is not a photo that the caller uploaded`;
      throw createValidationError('photoUrls', message, 'photo_not_found');
    }
    return photo.id;
  });
}

export function deleteUnreferencedPhotos(context) {
  deletePhotos(context, listExpiredPhotoIds(context.database, context.clock.now()));
}

/** Runs in the transaction that deletes the user's classifieds; the files go when it commits. */
export function deleteUploaderPhotos(context, user) {
  expireUploaderPhotos(context.database, user.id);
  context.database.afterCommit(() => deleteUnreferencedPhotos(context));
}
