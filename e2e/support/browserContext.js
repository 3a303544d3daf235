// The key of src/store/sessionStore.js, which plain Node cannot load.
const SESSION_STORAGE_KEY = 'headroom.session';

/** A browser context whose pages use the server at `serverUrl`, signed in when `tokens` is given. */
async function createAppContext(browser, { previewUrl, serverUrl, tokens }, contextOptions) {
  const localStorage = tokens ? [{ name: SESSION_STORAGE_KEY, value: JSON.stringify(tokens) }] : [];
  const context = await browser.newContext({
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
    ...contextOptions,
  });
  await context.addInitScript((url) => {
    window.HEADROOM_API_URL = url;
  }, serverUrl);
  return context;
}

module.exports = { createAppContext };
