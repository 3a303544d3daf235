import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openDatabase } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrate.js';

/** Migrates one database for all tests to copy, because importing the ZIP codes takes a second. */
export default async function createTemplateDatabase({ provide }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'headroom-template-'));
  const templatePath = path.join(directory, 'template.sqlite');
  const database = openDatabase(':memory:');
  await migrateDatabase(database);
  await writeFile(templatePath, database.connection.serialize());
  database.close();

  provide('templateDatabasePath', templatePath);
  return () => rm(directory, { recursive: true });
}
