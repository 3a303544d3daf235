import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { createApp } from '../../src/app.js';
import { createContext } from '../../src/context.js';
import { openDatabase } from '../../src/database/database.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { createApiClient } from './api-client.js';
import { startMailbox } from './mailbox.js';

/** Noon on TODAY in Chicago. */
export const START_TIME = Date.parse('2030-03-01T18:00:00Z');
export const TODAY = '2030-03-01';

function createTestClock() {
  let now = START_TIME;
  return {
    now: () => now,
    advance(durationMs) {
      now += durationMs;
    },
  };
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'headroom-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/**
 * Starts the real app for one test, with its own database, mailbox and clock, and with response
 * validation. Background jobs do not run: a test calls the one that it needs with `context`.
 */
export async function startTestServer(settingOverrides) {
  const mailbox = await startMailbox();
  const clock = createTestClock();
  const logLines = [];
  const context = createContext({
    database: openDatabase(readFileSync(inject('templateDatabasePath'))),
    clock,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    settings: {
      host: '127.0.0.1',
      port: 0,
      dataDirectory: createTemporaryDirectory(),
      smtpUrl: mailbox.smtpUrl,
      mailFrom: 'no-reply@example.com',
      hmacSecret: 'test-secret-of-at-least-32-characters',
      rateLimitMultiplier: 1,
      trustedProxyCount: 0,
      ...settingOverrides,
    },
  });
  const { port, stop } = await startServer(
    context,
    createApp(context, { validateResponses: true }),
  );
  onTestFinished(() => Promise.all([stop(), mailbox.stop()]));

  const origin = `http://127.0.0.1:${port}`;
  return { origin, stop, context, clock, mailbox, logLines, ...createApiClient(origin) };
}
