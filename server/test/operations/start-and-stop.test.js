import { once } from 'node:events';
import { request } from 'node:http';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { buildFacilityFields } from '../support/factories.js';
import {
  createEnvironment,
  FUTURE_DATE,
  runScript,
  seedUser,
  startServerProcess,
  withFileContext,
} from '../support/server-process.js';
import { connectSocket } from '../support/socket-client.js';
import { createTemporaryDirectory, startTestServer } from '../support/test-server.js';

const runServer = (environment) => runScript('src/index.js', [], environment);

describe('starting', () => {
  it('creates and migrates a new data directory', async () => {
    const dataDirectory = path.join(createTemporaryDirectory(), 'data');
    const environment = await createEnvironment({ DATA_DIRECTORY: dataDirectory });

    const server = await startServerProcess(environment);

    const user = server.connectUser(seedUser(environment));
    expect((await user.read('/zip-codes/50010')).town).toBe('Ames');
  });

  it('names every missing setting', async () => {
    const { exitCode, output } = await runServer({});

    expect(exitCode).toBe(1);
    for (const name of ['DATA_DIRECTORY', 'SMTP_URL', 'MAIL_FROM', 'HMAC_SECRET']) {
      expect(output).toContain(name);
    }
  });

  it('names every invalid setting, without printing a secret', async () => {
    const invalidSettings = {
      PORT: '70000',
      SMTP_URL: 'http://user:private-value@127.0.0.1',
      MAIL_FROM: 'nobody',
      HMAC_SECRET: 'private-value',
      RATE_LIMIT_MULTIPLIER: '0',
      TRUSTED_PROXY_COUNT: 'true',
    };

    const { exitCode, output } = await runServer(await createEnvironment(invalidSettings));

    expect(exitCode).toBe(1);
    for (const name of Object.keys(invalidSettings)) expect(output).toContain(name);
    expect(output).not.toContain('private-value');
  });

  it('refuses a database from a newer release', async () => {
    const environment = await createEnvironment();
    withFileContext(environment, ({ database }) =>
      database.run('INSERT INTO schemaversion (version) VALUES (999)'),
    );

    const { exitCode, output } = await runServer(environment);

    expect(exitCode).toBe(1);
    expect(output).toContain("schema version (999) is newer than this release's");
  });
});

describe('SIGTERM', () => {
  /** Resolves when the server has accepted the request and is waiting for its body. */
  async function beginFacilityRequest(server, { accessToken }) {
    const pendingRequest = request(`${server.origin}/api/v1/facilities`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${accessToken}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    });
    await once(pendingRequest, 'continue');
    return pendingRequest;
  }

  it('closes sockets, answers the request in flight and exits with 0, also when repeated', async () => {
    const environment = await createEnvironment();
    const user = seedUser(environment);
    const server = await startServerProcess(environment);
    const client = await connectSocket(server, user);
    const pendingRequest = await beginFacilityRequest(server, user);

    server.signal('SIGTERM');
    const disconnectReason = await client.disconnection;
    const exit = server.signal('SIGTERM');
    pendingRequest.end(JSON.stringify(buildFacilityFields({ availableFrom: FUTURE_DATE })));

    const [response] = await once(pendingRequest, 'response');
    response.resume();
    // With this reason, unlike "io server disconnect", the app's socket reconnects by itself.
    expect(disconnectReason).toBe('transport close');
    expect(response.statusCode).toBe(201);
    expect((await exit).exitCode).toBe(0);
  });
});

describe('stopping', () => {
  // The timeout is below the 30 s for which ws waits on a close frame.
  it('does not wait for a WebSocket peer that has gone silent', { timeout: 25_000 }, async () => {
    const server = await startTestServer();
    const upgradeRequest = request(`${server.origin}/socket.io/?EIO=4&transport=websocket`, {
      headers: {
        Connection: 'Upgrade',
        Upgrade: 'websocket',
        'Sec-WebSocket-Version': 13,
        'Sec-WebSocket-Key': Buffer.alloc(16).toString('base64'),
      },
    });
    const [, silentConnection] = await once(upgradeRequest.end(), 'upgrade');

    await server.stop();

    expect(server.context.database.connection.open).toBe(false);
    silentConnection.destroy();
  });
});
