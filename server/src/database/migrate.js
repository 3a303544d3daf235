import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { importZipCodes } from '../geo/import-zip-codes.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

function createMigrator(connection, migrationsDirectory) {
  return new Postgrator({
    driver: 'sqlite3',
    migrationPattern: `${migrationsDirectory.replaceAll('\\', '/')}/*.sql`,
    newline: 'LF',
    execSqlScript: async (sql) => connection.exec(sql),
    execQuery: async (sql) => {
      const statement = connection.prepare(sql);
      if (statement.reader) return { rows: statement.all() };
      statement.run();
      return { rows: [] };
    },
  });
}

/** Applies all pending migrations in one transaction, so that a failure changes nothing. */
export async function migrateDatabase(database, migrationsDirectory = MIGRATIONS_DIRECTORY) {
  const { connection } = database;
  const migrator = createMigrator(connection, migrationsDirectory);
  const databaseVersion = await migrator.getDatabaseVersion();
  const latestVersion = await migrator.getMaxVersion();
  if (databaseVersion > latestVersion) {
    throw new Error(
      `Database schema version (${databaseVersion}) is newer than this release's (${latestVersion})`,
    );
  }

  connection.exec('BEGIN IMMEDIATE');
  try {
    await migrator.migrate();
    if (databaseVersion === 0) importZipCodes(database);
    connection.exec('COMMIT');
  } catch (error) {
    if (connection.inTransaction) connection.exec('ROLLBACK');
    throw new Error(
      `Migration from schema version ${databaseVersion} to ${latestVersion} was rolled back: ${error.message}`,
      { cause: error },
    );
  }
}
