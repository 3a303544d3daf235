const { execFile, spawn } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const path = require('node:path');
const { createInterface } = require('node:readline');
const { promisify } = require('node:util');

const { createApplicant } = require('./accounts');
const { startReverseProxy } = require('./reverseProxy');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const MODERATOR_EMAIL = 'moderator@example.com';

async function spawnServer(environment) {
  const serverProcess = spawn(process.execPath, ['src/index.js'], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');
  const port = await new Promise((resolve, reject) => {
    createInterface(serverProcess.stdout).on('line', (line) => {
      const record = JSON.parse(line);
      if (record.msg === 'Listening') resolve(record.port);
    });
    exit.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}`)));
  });

  return {
    port,
    kill: async () => {
      serverProcess.kill('SIGKILL');
      await exit;
    },
  };
}

/**
 * Runs the production entry on `dataDirectory`, with a moderator account. `url` stays the same
 * across `kill` and `restart`.
 */
async function startProductionServer(dataDirectory) {
  const { startInbox } = await import('../../server/dev/inbox.js');
  const mailDirectory = path.join(dataDirectory, 'mail');
  const inbox = await startInbox({ smtpPort: 0, webPort: 0, mailDirectory });
  const environment = {
    HOST: '127.0.0.1',
    PORT: '0',
    DATA_DIRECTORY: dataDirectory,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'no-reply@example.com',
    HMAC_SECRET: randomUUID(),
    RATE_LIMIT_MULTIPLIER: '100',
  };
  let server = await spawnServer(environment);
  const proxy = await startReverseProxy({ getTargetPort: () => server.port, inbox });

  await createApplicant(proxy.url, { email: MODERATOR_EMAIL });
  await promisify(execFile)(
    process.execPath,
    ['src/commands/grant-moderator.js', MODERATOR_EMAIL],
    { cwd: SERVER_DIRECTORY, env: environment },
  );

  return {
    url: proxy.url,
    blockWebSockets: proxy.blockWebSockets,
    kill: () => server.kill(),
    restart: async () => {
      server = await spawnServer(environment);
    },
    stop: async () => {
      await server.kill();
      proxy.stop();
      await inbox.stop();
    },
  };
}

module.exports = { startProductionServer };
