import { mkdirSync } from 'node:fs';
import { createApp } from './app.js';
import { startBackgroundJobs } from './background-jobs.js';
import { createContext } from './context.js';
import { getDatabasePath } from './data-directory.js';
import { openDatabase } from './database/database.js';
import { migrateDatabase } from './database/migrate.js';
import { startServer } from './server.js';
import { readSettings } from './settings.js';

async function startProductionServer() {
  const settings = readSettings(process.env);
  mkdirSync(settings.dataDirectory, { recursive: true, mode: 0o700 });
  const database = openDatabase(getDatabasePath(settings.dataDirectory));
  await migrateDatabase(database);

  const context = createContext({ database, settings });
  const server = await startServer(context, createApp(context));
  context.shutdownHooks.push(startBackgroundJobs(context));
  // Not process.once: npm forwards Ctrl-C, and the second signal would end the drain.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, server.stop);
  context.logger.info({ port: server.port }, 'Listening');
}

try {
  await startProductionServer();
} catch (error) {
  console.error(`The server could not start: ${error.message}`);
  process.exit(1);
}
