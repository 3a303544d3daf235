const { randomUUID } = require('node:crypto');

const { readSignInCode } = require('../../dev/test-logins/devServer');
const { createApiClient } = require('./apiClient');

/**
 * @typedef {import('../../src/api/schema').components['schemas']} Schemas
 * @typedef {Schemas['User'] & { tokens: Schemas['Tokens'], api: import('axios').AxiosInstance }} Member
 */

async function createSession(serverUrl, email) {
  const anonymousApi = createApiClient(serverUrl);
  await anonymousApi.post('/auth/codes', { email });
  const code = await readSignInCode(serverUrl, email);
  const tokens = await anonymousApi.post('/auth/sessions', { email, code });

  return { tokens, api: createApiClient(serverUrl, tokens.accessToken) };
}

/**
 * Signs in to an account that has a profile, such as a seeded test login.
 *
 * @returns {Promise<Member>}
 */
async function signIn(serverUrl, email) {
  const session = await createSession(serverUrl, email);
  return { ...(await session.api.get('/profile')), ...session };
}

/**
 * Signs up and applies with a sample profile, overridden by `fields`. The account is pending.
 *
 * @returns {Promise<Member>}
 */
async function createApplicant(serverUrl, fields) {
  const suffix = randomUUID().slice(0, 8);
  const { email = `member-${suffix}@example.com`, ...profileFields } = fields;
  const session = await createSession(serverUrl, email);
  const profile = await session.api.post('/profile', {
    pseudonym: `Prairie ${suffix}`,
    realName: 'Sample Member',
    company: 'Example Farms LLC',
    homeZip: '50010',
    roles: ['producer'],
    ...profileFields,
  });

  return { ...profile, ...session };
}

module.exports = { createApplicant, signIn };
