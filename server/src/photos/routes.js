import { getPhotoDirectory } from '../data-directory.js';
import { createNotFoundError } from '../errors.js';
import { consumeRateLimit } from '../rate-limits.js';
import { isPhotoWithheld } from './queries.js';
import { storePhoto } from './service.js';
import { readUploadedPhoto } from './upload.js';
import { getPhotoUrl, getThumbnailUrl, parseFileName } from './urls.js';

// A photo never changes under its name, and no shared cache may keep it.
const PHOTO_HEADERS = { 'Cache-Control': 'private, max-age=86400, immutable' };

export function addPhotoRoutes(router, context) {
  const root = getPhotoDirectory(context.settings.dataDirectory);

  router.post('/photos', async (request, response) => {
    await consumeRateLimit(context, 'uploads', request.user.id);
    const id = await storePhoto(context, request.user, await readUploadedPhoto(request, response));
    response.status(201).json({ url: getPhotoUrl(id), thumbnailUrl: getThumbnailUrl(id) });
  });

  router.get('/photos/:fileName', ({ user, params }, response, next) => {
    if (isPhotoWithheld(context.database, parseFileName(params.fileName), user.id)) {
      throw createNotFoundError('photo', params.fileName);
    }
    response.sendFile(params.fileName, { root, headers: PHOTO_HEADERS }, (error) => {
      if (!error || error.code === 'ECONNABORTED') return;
      // The original message holds the file's path on disk.
      next(error.status === 404 ? createNotFoundError('photo', params.fileName) : error);
    });
  });
}
