import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { createUser } from '../support/factories.js';
import { dumpTables } from '../support/tables.js';
import { startTestServer } from '../support/test-server.js';

const EMAIL = 'grower@example.com';

async function requestCode(server, email = EMAIL) {
  await server.post('/auth/codes', { email }).expect(202);
  return server.mailbox.getLatestCode(EMAIL);
}

const submitCode = (server, code) => server.post('/auth/sessions', { email: EMAIL, code });
const getOtherCode = (code) => (code === '000000' ? '111111' : '000000');

describe('sign-in codes', () => {
  it('returns tokens for the emailed code', async () => {
    const server = await startTestServer();
    const code = await requestCode(server);

    const response = await submitCode(server, code);

    expect(response.status).toBe(201);
    expect(response.body.accessToken).toEqual(expect.any(String));
  });

  it('signs in to the existing account when the email has capitals and spaces', async () => {
    const server = await startTestServer();
    const user = createUser(server, { email: EMAIL });
    const code = await requestCode(server, ' Grower@Example.COM ');

    const response = await server.post('/auth/sessions', { email: 'GROWER@example.com ', code });

    expect(response.body.userId).toBe(user.id);
  });

  it('accepts a code pasted with a space', async () => {
    const server = await startTestServer();
    const code = await requestCode(server);

    const response = await submitCode(server, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.status).toBe(201);
  });

  it('refuses a code that was already used', async () => {
    const server = await startTestServer();
    const code = await requestCode(server);
    await submitCode(server, code).expect(201);

    const response = await submitCode(server, code);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('refuses a code after 10 minutes', async () => {
    const server = await startTestServer();
    const code = await requestCode(server);
    server.clock.advance(10 * MINUTE_MS);

    const response = await submitCode(server, code);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it.each([
    { failureCount: 4, expectedStatus: 201 },
    { failureCount: 5, expectedStatus: 401 },
  ])(
    'returns $expectedStatus for the correct code after $failureCount failed attempts',
    async ({ failureCount, expectedStatus }) => {
      const server = await startTestServer();
      const code = await requestCode(server);
      for (let attempt = 0; attempt < failureCount; attempt += 1) {
        await submitCode(server, getOtherCode(code)).expect(401);
      }

      const response = await submitCode(server, code);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('returns 503 when the SMTP server refuses the mail', async () => {
    const server = await startTestServer();
    server.mailbox.refusalCode = 451;

    const response = await server.post('/auth/codes', { email: EMAIL });

    expect(response.body.error.code).toBe('mail_unavailable');
  });

  it('keeps the previous code valid when a new one cannot be mailed', async () => {
    const server = await startTestServer();
    const code = await requestCode(server);
    server.mailbox.isDown = true;
    await server.post('/auth/codes', { email: EMAIL }).expect(503);

    expect((await submitCode(server, code)).status).toBe(201);
  });

  it("does not count failed mail against the address's limit", async () => {
    const server = await startTestServer({ rateLimitMultiplier: 0.2 });
    server.mailbox.isDown = true;
    await server.post('/auth/codes', { email: EMAIL }).expect(503);

    server.mailbox.isDown = false;

    expect((await server.post('/auth/codes', { email: EMAIL })).status).toBe(202);
  });

  it("refuses another address's code", async () => {
    const server = await startTestServer();
    const code = await requestCode(server);

    const response = await server.post('/auth/sessions', { email: 'other@example.com', code });

    expect(response).toBeApiError(401, 'invalid_code');
  });

  it('answers alike for a known and an unknown address', async () => {
    const server = await startTestServer();
    const { email } = createUser(server);

    const known = await server.post('/auth/codes', { email });
    const unknown = await server.post('/auth/codes', { email: EMAIL });

    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  it('stores neither the code nor the address', async () => {
    const server = await startTestServer();
    const code = await requestCode(server);

    const [row] = dumpTables(server.context.database).sign_in_codes;

    expect(Object.values(row)).not.toContain(code);
    expect(Object.values(row)).not.toContain(EMAIL);
  });

  it('writes no other six-digit run in the mail', async () => {
    const server = await startTestServer();
    const code = await requestCode(server);

    expect(server.mailbox.listMail(EMAIL)[0].text.match(/\d{6,}/g)).toEqual([code]);
  });
});
