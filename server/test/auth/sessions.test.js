import { describe, expect, it } from 'vitest';
import { deleteExpiredCredentials } from '../../src/auth/queries.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { createApiClient } from '../support/api-client.js';
import { createUser, signInUser } from '../support/factories.js';
import { connectSocket } from '../support/socket-client.js';
import { dumpTables } from '../support/tables.js';
import { startTestServer } from '../support/test-server.js';

async function setUpSession() {
  const server = await startTestServer();
  return { server, user: createUser(server) };
}

const refreshSession = (server, { refreshToken }) =>
  server.post('/auth/sessions/refresh', { refreshToken });

describe('access tokens', () => {
  it('accepts a token after 15 minutes', async () => {
    const { server, user } = await setUpSession();
    server.clock.advance(15 * MINUTE_MS);

    expect((await user.get('/profile')).status).toBe(200);
  });

  it('returns unauthenticated for an expired token', async () => {
    const { server, user } = await setUpSession();
    server.clock.advance(HOUR_MS);

    expect(await user.get('/profile')).toBeApiError(401, 'unauthenticated');
  });

  it('does not accept a refresh token as an access token', async () => {
    const { server, user } = await setUpSession();

    const response = await createApiClient(server.origin, user.refreshToken).get('/profile');

    expect(response).toBeApiError(401, 'unauthenticated');
  });

  it('stores neither token as issued', async () => {
    const { server, user } = await setUpSession();

    const storedText = JSON.stringify(dumpTables(server.context.database));

    expect(storedText).not.toContain(user.accessToken);
    expect(storedText).not.toContain(user.refreshToken);
  });
});

describe('refresh', () => {
  it('returns a working access token after the old one expired', async () => {
    const { server, user } = await setUpSession();
    server.clock.advance(DAY_MS);

    const { body } = await refreshSession(server, user);

    const profile = await createApiClient(server.origin, body.accessToken).read('/profile');
    expect(profile.id).toBe(user.id);
  });

  it('can be repeated when its response was lost', async () => {
    const { server, user } = await setUpSession();
    await refreshSession(server, user).expect(200);

    expect((await refreshSession(server, user)).status).toBe(200);
  });

  it('is refused after 180 days without use', async () => {
    const { server, user } = await setUpSession();
    server.clock.advance(180 * DAY_MS);

    expect(await refreshSession(server, user)).toBeApiError(401, 'unauthenticated');
  });

  it('extends the session', async () => {
    const { server, user } = await setUpSession();
    server.clock.advance(179 * DAY_MS);
    await refreshSession(server, user).expect(200);
    server.clock.advance(179 * DAY_MS);

    expect((await refreshSession(server, user)).status).toBe(200);
  });

  it('works after the cleanup job deleted the expired access token', async () => {
    const { server, user } = await setUpSession();
    server.clock.advance(DAY_MS);

    deleteExpiredCredentials(server.context);

    expect(dumpTables(server.context.database).access_tokens).toEqual([]);
    expect((await refreshSession(server, user)).status).toBe(200);
  });
});

describe('sign-out', () => {
  it('revokes both tokens', async () => {
    const { server, user } = await setUpSession();

    await user.delete('/auth/sessions/current').expect(204);

    expect((await user.get('/profile')).status).toBe(401);
    expect((await refreshSession(server, user)).status).toBe(401);
  });

  it("keeps the user's other sessions", async () => {
    const { server, user } = await setUpSession();
    const otherSession = signInUser(server, user);

    await user.delete('/auth/sessions/current').expect(204);

    expect((await otherSession.get('/profile')).status).toBe(200);
  });

  it('clears the push token', async () => {
    const { server, user } = await setUpSession();
    await user.patch('/profile', { pushToken: 'device-token' }).expect(200);

    await user.delete('/auth/sessions/current').expect(204);

    expect((await signInUser(server, user).read('/profile')).pushToken).toBeNull();
  });

  it("disconnects the session's socket", async () => {
    const { server, user } = await setUpSession();
    const client = await connectSocket(server, user);

    await user.delete('/auth/sessions/current').expect(204);

    expect(await client.disconnection).toBe('io server disconnect');
  });
});
