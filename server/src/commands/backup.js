import { createBackup } from '../database/backup.js';
import { runDatabaseCommand } from './run-database-command.js';

await runDatabaseCommand('npm run backup -- DIRECTORY', (source, outputDirectory) => {
  const { photoCount, missingPhotoIds } = createBackup(source, outputDirectory);
  if (missingPhotoIds.length > 0) {
    console.warn(`These photos have no file in DATA_DIRECTORY: ${missingPhotoIds.join(', ')}`);
  }
  return `Copied the database and its photos (${photoCount}) to ${outputDirectory}.`;
});
