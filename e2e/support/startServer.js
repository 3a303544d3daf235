const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

function waitForApiUrl(serverProcess) {
  return new Promise((resolve, reject) => {
    let output = '';
    function handleOutput(chunk) {
      output += chunk;
      const match = /^API: (http:\S+)\s/m.exec(output);
      if (match) resolve(match[1]);
    }
    serverProcess.stdout.on('data', handleOutput);
    serverProcess.stderr.on('data', handleOutput);
    serverProcess.once('exit', (exitCode) => {
      reject(new Error(`The server exited with code ${exitCode} before listening:\n${output}`));
    });
  });
}

/**
 * Starts the server's dev entry, with its own in-memory database and mail inbox, on free ports.
 *
 * @param {{ seed: 'accounts' | 'market' }} options
 */
async function startServer({ seed }) {
  const serverProcess = spawn(process.execPath, ['dev/index.js'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      SMTP_PORT: '0',
      INBOX_PORT: '0',
      RATE_LIMIT_MULTIPLIER: '100',
      SEED: seed,
    },
  });
  const exit = once(serverProcess, 'exit');

  return {
    url: await waitForApiUrl(serverProcess),
    stop: async () => {
      serverProcess.kill();
      await exit;
    },
  };
}

module.exports = { startServer };
