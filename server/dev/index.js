// The real server on in-memory SQLite, with seed data and a local mail inbox.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import cors from 'cors';
import { cleanEnv, host, num, str } from 'envalid';
import express from 'express';
import { createApp } from '../src/app.js';
import { startBackgroundJobs } from '../src/background-jobs.js';
import { createContext } from '../src/context.js';
import { createToken } from '../src/crypto.js';
import { openDatabase } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { startServer } from '../src/server.js';
import { startInbox } from './inbox.js';
import { seedDatabase } from './seed/index.js';
import { TEST_LOGINS } from './seed/test-logins.js';

const variables = cleanEnv(process.env, {
  HOST: host({ default: '127.0.0.1' }),
  PORT: num({ default: 4000 }),
  SMTP_PORT: num({ default: 0 }),
  INBOX_PORT: num({ default: 1080 }),
  RATE_LIMIT_MULTIPLIER: num({ default: 20 }),
  SEED: str({ default: 'market', choices: ['market', 'accounts'] }),
});

function createDevApp(context, inbox) {
  const app = express();
  // The browser preview runs on another origin.
  app.use(cors({ maxAge: 3600 }));
  app.get('/dev/test-logins', (request, response) => {
    response.json(
      TEST_LOGINS.map(({ email, label, description }) => ({ email, label, description })),
    );
  });
  app.get('/dev/mail', async (request, response) => {
    response.json(await inbox.listMail(request.query.to));
  });
  return app.use(createApp(context, { validateResponses: true }));
}

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'headroom-dev-'));
process.once('exit', () => rmSync(dataDirectory, { recursive: true, force: true }));

const inbox = await startInbox({
  smtpPort: variables.SMTP_PORT,
  webPort: variables.INBOX_PORT,
  mailDirectory: path.join(dataDirectory, 'mail'),
});
const database = openDatabase(':memory:');
await migrateDatabase(database);

const context = createContext({
  database,
  settings: {
    host: variables.HOST,
    port: variables.PORT,
    dataDirectory,
    smtpUrl: inbox.smtpUrl,
    mailFrom: 'Headroom <no-reply@example.com>',
    hmacSecret: createToken(),
    rateLimitMultiplier: variables.RATE_LIMIT_MULTIPLIER,
    trustedProxyCount: 0,
    logLevel: 'warn',
  },
});
const server = await startServer(context, createDevApp(context, inbox));
await seedDatabase(context, { includeMarket: variables.SEED === 'market' });
context.shutdownHooks.push(startBackgroundJobs(context), inbox.stop);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.stop());

console.log(`API: http://${variables.HOST}:${server.port}`);
console.log(`Mail inbox: ${inbox.webUrl}`);
