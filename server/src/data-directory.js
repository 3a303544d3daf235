import path from 'node:path';

export function getDatabasePath(dataDirectory) {
  return path.join(dataDirectory, 'headroom.sqlite');
}

export function getPhotoDirectory(dataDirectory) {
  return path.join(dataDirectory, 'photos');
}
