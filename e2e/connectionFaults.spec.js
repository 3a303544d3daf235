const { createThread, listMessageTexts, sendMessage } = require('./support/conversations');
const { expect, test: baseTest } = require('./support/fixtures');
const { startProductionServer } = require('./support/productionServer');

const test = baseTest.extend({
  server: async ({}, use, testInfo) => {
    const server = await startProductionServer(testInfo.outputPath('data'));
    await use(server);
    await server.stop();
  },

  serverUrl: ({ server }, use) => use(server.url),
});

test('a chat continues across a server restart with no message lost or repeated', async ({
  createMember,
  openApp,
  server,
}) => {
  const { owner, producer, threadUrl } = await createThread(createMember);
  const ownerPage = await openApp(owner, threadUrl);
  const producerPage = await openApp(producer, threadUrl);
  await sendMessage(producerPage, 'Before the outage');
  await expect(ownerPage.getByText('Before the outage')).toBeVisible();

  await server.kill();
  await expect(producerPage.getByText("You're offline")).toBeVisible();
  await sendMessage(producerPage, 'First during the outage');
  await sendMessage(producerPage, 'Second during the outage');
  await expect(producerPage.getByText('Pending')).toHaveCount(2);
  await server.restart();

  await expect(ownerPage.getByText('Second during the outage')).toBeVisible();
  await sendMessage(ownerPage, 'After the outage');
  await expect(producerPage.getByText('After the outage')).toBeVisible();
  expect(await listMessageTexts(owner, threadUrl)).toEqual([
    'Before the outage',
    'First during the outage',
    'Second during the outage',
    'After the outage',
  ]);
});

test('a message is delivered on a network that blocks WebSockets', async ({
  createMember,
  openApp,
  server,
}) => {
  const { owner, producer, threadUrl } = await createThread(createMember);
  server.blockWebSockets();
  const producerPage = await openApp(producer, threadUrl);

  await sendMessage(producerPage, 'Sent over HTTP');

  await expect.poll(() => listMessageTexts(owner, threadUrl)).toEqual(['Sent over HTTP']);
});
