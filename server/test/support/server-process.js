import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { inject, onTestFinished } from 'vitest';
import { getDatabasePath } from '../../src/data-directory.js';
import { openDatabase } from '../../src/database/database.js';
import { systemClock } from '../../src/time.js';
import { createApiClient } from './api-client.js';
import { createUser } from './factories.js';
import { startMailbox } from './mailbox.js';
import { createTemporaryDirectory } from './test-server.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** A date that is not past for a process, which runs on the system clock. */
export const FUTURE_DATE = '2099-04-01';

/** Valid settings over a migrated data directory and a mailbox, as environment variables. */
export async function createEnvironment(overrides) {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.stop);
  const dataDirectory = createTemporaryDirectory();
  copyFileSync(inject('templateDatabasePath'), getDatabasePath(dataDirectory));
  return {
    HOST: '127.0.0.1',
    PORT: '0',
    DATA_DIRECTORY: dataDirectory,
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'no-reply@example.com',
    HMAC_SECRET: 'test-secret-of-at-least-32-characters',
    ...overrides,
  };
}

/** Calls `work` with a context on the database file of `environment`, and closes it again. */
export function withFileContext(environment, work) {
  const database = openDatabase(getDatabasePath(environment.DATA_DIRECTORY));
  try {
    return work({ database, clock: systemClock });
  } finally {
    database.close();
  }
}

/** Adds a signed-in user to the database file. Pass the result to a server's `connectUser`. */
export function seedUser(environment, profile) {
  return withFileContext(environment, (context) => createUser({ context }, profile));
}

function spawnScript(scriptPath, scriptArguments, environment) {
  const child = spawn(process.execPath, [scriptPath, ...scriptArguments], {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });
  return { child, exit };
}

/** Resolves with `{ exitCode, output }`. */
export function runScript(scriptPath, scriptArguments, environment) {
  return spawnScript(scriptPath, scriptArguments, environment).exit;
}

/** Starts the production entry. `signal(name)` resolves with `{ exitCode, output }`. */
export async function startServerProcess(environment) {
  const { child, exit } = spawnScript('src/index.js', [], environment);
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const record = JSON.parse(line);
      if (record.msg === 'Listening') resolve(record.port);
    });
    exit.then(({ output }) => reject(new Error(`The server exited before listening: ${output}`)));
  });

  const origin = `http://127.0.0.1:${port}`;
  return {
    origin,
    ...createApiClient(origin),
    /** Points a user from `seedUser` at this process. */
    connectUser: (user) => ({ ...user, ...createApiClient(origin, user.accessToken) }),
    signal(signalName) {
      child.kill(signalName);
      return exit;
    },
  };
}
