const { test: baseTest, expect } = require('@playwright/test');
const once = require('lodash/once');

const { listMail, readSignInCode } = require('../../dev/test-logins/devServer');
const { createApplicant, signIn } = require('./accounts');
const { createAppContext } = require('./browserContext');
const { servePreview } = require('./servePreview');
const { startServer } = require('./startServer');

const test = baseTest.extend({
  /** `accounts` seeds only the test logins. `test.use({ seed: 'market' })` seeds the whole market. */
  seed: ['accounts', { option: true }],

  previewUrl: [
    async ({}, use) => {
      const preview = await servePreview();
      await use(preview.url);
      preview.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, use) => use(previewUrl),

  /** The origin of a server that only this test uses. */
  serverUrl: async ({ seed }, use) => {
    const server = await startServer({ seed });
    await use(server.url);
    await server.stop();
  },

  inbox: ({ serverUrl }, use) =>
    use({
      listMail: (email) => listMail(serverUrl, email),
      readSignInCode: (email) => readSignInCode(serverUrl, email),
    }),

  /** `signIn(email)` resolves to the member of a seeded test login. */
  signIn: ({ serverUrl }, use) => use((email) => signIn(serverUrl, email)),

  /** `createMember({ roles, verification, ...profileFields })` signs up through the real API. */
  createMember: async ({ serverUrl }, use) => {
    const getModerator = once(() => signIn(serverUrl, 'moderator@example.com'));

    await use(async ({ verification = 'verified', reason, ...fields } = {}) => {
      const member = await createApplicant(serverUrl, fields);
      if (verification !== 'pending') {
        const moderator = await getModerator();
        await moderator.api.put(`/moderation/users/${member.id}/verification`, {
          verification,
          reason,
        });
      }
      return { ...member, verification };
    });
  },

  /**
   * `openApp(member, route, contextOptions)` opens the app in its own browser context, signed out
   * when `member` is null. An uncaught error in any of these pages fails the test.
   */
  openApp: async ({ browser, previewUrl, serverUrl }, use) => {
    const contexts = [];
    const pageErrors = [];

    await use(async (member, route = '/', contextOptions = {}) => {
      const settings = { previewUrl, serverUrl, tokens: member?.tokens };
      const context = await createAppContext(browser, settings, contextOptions);
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error().stack));

      const page = await context.newPage();
      await page.goto(route);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

module.exports = { expect, test };
