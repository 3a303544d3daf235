import { existsSync, unlinkSync } from 'node:fs';
import { mkdir, open, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getFileNames } from './urls.js';

/** A new file's name survives a power failure only once its directory is flushed. */
async function flushDirectory(directory) {
  // Windows cannot flush a directory, and NTFS journals its entries.
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Resolves when both of `buffers`, `{ image, thumbnail }`, are durable on disk. */
export async function writePhotoFiles(directory, photoId, buffers) {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  for (const [variant, fileName] of Object.entries(getFileNames(photoId))) {
    await writeFile(path.join(directory, fileName), buffers[variant], { flush: true });
  }
  await flushDirectory(directory);
}

export function deletePhotoFiles(directory, photoId) {
  for (const fileName of Object.values(getFileNames(photoId))) {
    const filePath = path.join(directory, fileName);
    if (existsSync(filePath)) unlinkSync(filePath);
  }
}
