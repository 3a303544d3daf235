import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, it } from 'vitest';
import { createUser } from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

/** Sends `target` unchanged, where an HTTP client would drop its fragment or origin. */
async function getRawTargetStatus(server, target, headers) {
  const [response] = await once(
    request(server.origin, { path: target, headers }).end(),
    'response',
  );
  response.resume();
  return response.statusCode;
}

describe('requests outside the contract', () => {
  it('returns 404 for an unknown path', async () => {
    const server = await startTestServer();

    expect(await server.get('/unknown')).toBeApiError(404, 'not_found');
  });

  it('returns 405 for an unknown method', async () => {
    const server = await startTestServer();

    expect(await server.delete('/health')).toBeApiError(405, 'method_not_allowed');
  });

  it('returns 400 for malformed JSON', async () => {
    const server = await startTestServer();

    const response = await server.post('/auth/codes', '{"email":').type('json');

    expect(response).toBeApiError(400, 'validation_failed');
  });

  it('returns 415 for a form body', async () => {
    const server = await startTestServer();

    const response = await server.post('/auth/codes', 'email=a@example.com');

    expect(response).toBeApiError(415, 'unsupported_media_type');
  });

  it.each([
    ['/API/V1/moderation/flags', 401],
    ['/api/v1/moderation/flags/', 401],
    ['/API/v1/moderation/flags#', 404],
    ['http://127.0.0.1/API/v1/moderation/flags', 404],
  ])('answers the signed-out target %s with %i', async (target, expectedStatus) => {
    const server = await startTestServer();

    expect(await getRawTargetStatus(server, target)).toBe(expectedStatus);
  });

  it('returns 404 for a target that the validator and the router read differently', async () => {
    const server = await startTestServer();
    const headers = { Authorization: `Bearer ${createUser(server).accessToken}` };

    expect(await getRawTargetStatus(server, '/api/v1/facilities/#id', headers)).toBe(404);
  });
});

describe('responses', () => {
  it('forbids caching', async () => {
    const user = createUser(await startTestServer());

    expect((await user.get('/profile')).headers['cache-control']).toBe('no-store');
  });
});
