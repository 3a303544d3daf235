import { existsSync } from 'node:fs';
import { getDatabasePath } from '../data-directory.js';
import { openDatabase } from '../database/database.js';
import { readDataDirectory } from '../settings.js';

/** Runs a one-argument command on the existing database and prints its result or its error. */
export async function runDatabaseCommand(usage, execute) {
  try {
    const [argument, ...extraArguments] = process.argv.slice(2);
    if (!argument || extraArguments.length > 0) throw new Error(`Usage: ${usage}`);

    const dataDirectory = readDataDirectory(process.env);
    const databasePath = getDatabasePath(dataDirectory);
    if (!existsSync(databasePath)) {
      throw new Error(`DATA_DIRECTORY (${dataDirectory}) holds no database`);
    }

    const database = openDatabase(databasePath);
    console.log(await execute({ database, dataDirectory }, argument));
    database.close();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
