import { copyFileSync, existsSync, mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { getDatabasePath, getPhotoDirectory } from '../data-directory.js';
import { findPhoto } from '../photos/queries.js';
import { getFileNames } from '../photos/urls.js';
import { openDatabase } from './database.js';

const listFileNames = (photoId) => Object.values(getFileNames(photoId));

/** Writes the database as of one instant, and returns the ids of the photos that it references. */
function writeSnapshot(database, snapshotPath) {
  rmSync(snapshotPath, { force: true });
  // The online backup API starts over at every write by the server, so it might never finish.
  database.run('VACUUM INTO @snapshotPath', { snapshotPath });

  const snapshot = openDatabase(snapshotPath);
  // An upload that no classified references yet may still be half written.
  snapshot.run('DELETE FROM photos WHERE reference_count = 0');
  const photoIds = snapshot.all('SELECT id FROM photos').map(({ id }) => id);
  snapshot.close();
  return photoIds;
}

/** Returns false when a file is gone. A photo never changes, so an earlier copy is kept. */
function copyPhoto(photoId, sourceDirectory, targetDirectory) {
  try {
    for (const fileName of listFileNames(photoId)) {
      const targetPath = path.join(targetDirectory, fileName);
      if (!existsSync(targetPath)) copyFileSync(path.join(sourceDirectory, fileName), targetPath);
    }
    return true;
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    return false;
  }
}

function deleteOtherPhotos(directory, photoIds) {
  const keptFileNames = new Set(photoIds.flatMap(listFileNames));
  for (const fileName of readdirSync(directory)) {
    if (!keptFileNames.has(fileName)) rmSync(path.join(directory, fileName));
  }
}

/**
 * Copies the database and its photos, while the server runs, into an empty `outputDirectory` that
 * can then serve as DATA_DIRECTORY. The database gets its name last, so a copy that has it is whole.
 *
 * @returns {{ photoCount: number, missingPhotoIds: string[] }} The missing photos are those that
 *   the live database references although their files are not on disk.
 */
export function createBackup({ database, dataDirectory }, outputDirectory) {
  if (existsSync(outputDirectory) && readdirSync(outputDirectory).length > 0) {
    throw new Error(`DIRECTORY (${outputDirectory}) is not empty`);
  }
  const sourceDirectory = getPhotoDirectory(dataDirectory);
  const targetDirectory = getPhotoDirectory(outputDirectory);
  const snapshotPath = `${getDatabasePath(outputDirectory)}.partial`;
  mkdirSync(targetDirectory, { recursive: true, mode: 0o700 });

  // A photo that the server deleted after the snapshot makes the snapshot outdated.
  const isDeleted = (photoId) => !findPhoto(database, photoId)?.referenceCount;
  let photoIds;
  let missingPhotoIds;
  do {
    photoIds = writeSnapshot(database, snapshotPath);
    missingPhotoIds = photoIds.filter((id) => !copyPhoto(id, sourceDirectory, targetDirectory));
  } while (missingPhotoIds.some(isDeleted));

  deleteOtherPhotos(targetDirectory, photoIds);
  renameSync(snapshotPath, getDatabasePath(outputDirectory));
  return { photoCount: photoIds.length - missingPhotoIds.length, missingPhotoIds };
}
