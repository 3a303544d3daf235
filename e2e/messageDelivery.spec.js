const range = require('lodash/range');

const {
  createThread,
  getHistory,
  listMessageTexts,
  postMessages,
  sendMessage,
} = require('./support/conversations');
const { expect, test } = require('./support/fixtures');

const SCROLL_STEP = 400;

const createLoadTexts = (count) => range(1, count + 1).map((number) => `Load ${number}`);

async function openThread(openApp, member, threadUrl) {
  const page = await openApp(member, threadUrl);
  await expect(getHistory(page)).toBeVisible();
  return page;
}

test('acceptance check 7: a message sent offline is pending, then delivered on reconnect', async ({
  createMember,
  openApp,
}) => {
  const { owner, producer, threadUrl } = await createThread(createMember);
  const ownerPage = await openThread(openApp, owner, threadUrl);
  const producerPage = await openThread(openApp, producer, threadUrl);
  await producerPage.context().setOffline(true);
  await expect(producerPage.getByText("You're offline")).toBeVisible();

  await sendMessage(producerPage, 'Trucks leave at six');

  await expect(producerPage.getByText('Pending')).toBeVisible();
  expect(await listMessageTexts(owner, threadUrl)).toEqual([]);

  await producerPage.context().setOffline(false);

  await expect(ownerPage.getByText('Trucks leave at six')).toBeVisible();
  await expect(producerPage.getByText('Pending')).toHaveCount(0);
  expect(await listMessageTexts(owner, threadUrl)).toEqual(['Trucks leave at six']);
});

test('a lost acknowledgement makes no duplicate', async ({ createMember, openApp }) => {
  const { owner, producer, threadUrl } = await createThread(createMember);
  const page = await openApp(producer, '/chats');
  let attemptCount = 0;
  await page.routeWebSocket(/socket\.io/, (client) => {
    const server = client.connectToServer();
    client.onMessage((frame) => {
      if (frame.includes('message:send')) attemptCount += 1;
      server.send(frame);
    });
    server.onMessage((frame) => {
      const isFirstReply = attemptCount === 1 && frame.includes('Trucks leave at six');
      if (isFirstReply) client.close();
      else client.send(frame);
    });
  });
  await page.goto(threadUrl);

  await sendMessage(page, 'Trucks leave at six');

  await expect.poll(() => attemptCount).toBe(2);
  await expect(page.getByLabel('You: Trucks leave at six, Sent')).toHaveCount(1);
  expect(await listMessageTexts(owner, threadUrl)).toEqual(['Trucks leave at six']);
});

test('a refused handshake is followed by a token refresh and a working socket', async ({
  createMember,
  openApp,
}) => {
  const { producer, threadUrl } = await createThread(createMember);
  const page = await openApp(producer, '/chats');
  await page.routeWebSocket(/socket\.io/, (client) => {
    const server = client.connectToServer();
    client.onMessage((frame) => server.send(frame.replace(producer.tokens.accessToken, 'expired')));
  });
  await page.goto(threadUrl);

  await sendMessage(page, 'Trucks leave at six');

  await expect(page.getByLabel('You: Trucks leave at six, Sent')).toBeVisible();
});

test('an opened thread and its pending message survive a reload without the server', async ({
  createMember,
  openApp,
  serverUrl,
}) => {
  const { owner, producer, conversation, threadUrl } = await createThread(createMember);
  await postMessages(serverUrl, owner, conversation.id, ['The barn is washed', 'Come see it']);
  const page = await openThread(openApp, producer, threadUrl);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('The barn is washed');
  await page.route(`${serverUrl}/**`, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (client) => client.close());
  await page.reload();
  await sendMessage(page, 'On my way');
  await expect(page.getByText('Pending')).toBeVisible();

  await page.reload();

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(getHistory(page)).toContainText('The barn is washed');
  await expect(getHistory(page)).toContainText('On my way');
});

test('an absence of several pages is backfilled without a gap', async ({
  createMember,
  openApp,
  serverUrl,
}) => {
  const { owner, producer, conversation, threadUrl } = await createThread(createMember);
  const page = await openThread(openApp, producer, threadUrl);
  const texts = createLoadTexts(120);
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await postMessages(serverUrl, owner, conversation.id, texts);

  await page.context().setOffline(false);

  await expect(page.getByText('Load 120', { exact: true })).toBeInViewport();
  const seenTexts = new Set();
  await getHistory(page).hover();
  await expect(async () => {
    const renderedTexts = await page.getByText(/^Load \d+$/).allTextContents();
    renderedTexts.forEach((text) => seenTexts.add(text));
    await page.mouse.wheel(0, -SCROLL_STEP);
    expect(seenTexts).toEqual(new Set(texts));
  }).toPass({ intervals: [200], timeout: 60_000 });
});

test('the latest message stays in view when the list shrinks', async ({
  createMember,
  openApp,
  serverUrl,
}) => {
  const { owner, producer, conversation, threadUrl } = await createThread(createMember);
  await postMessages(serverUrl, owner, conversation.id, createLoadTexts(30));
  const page = await openThread(openApp, producer, threadUrl);
  const latestMessage = page.getByText('Load 30', { exact: true });
  await expect(latestMessage).toBeInViewport();

  await page.getByRole('textbox', { name: 'Message' }).fill('A long message. '.repeat(200));

  await expect(page.getByText('Keep it to 2,000 characters')).toBeVisible();
  await expect(latestMessage).toBeInViewport({ ratio: 1 });
});

test('loading an older page leaves the visible messages in place', async ({
  createMember,
  openApp,
  serverUrl,
}) => {
  const { owner, producer, conversation, threadUrl } = await createThread(createMember);
  await postMessages(serverUrl, owner, conversation.id, createLoadTexts(120));
  const page = await openThread(openApp, producer, threadUrl);
  await expect(page.getByText('Load 120', { exact: true })).toBeInViewport();
  const olderPageRoute = new Promise((resolve) => page.route(/messages\?cursor=/, resolve));
  const loadButton = page.getByRole('button', { name: 'Load earlier messages' });
  await getHistory(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -SCROLL_STEP);
    expect(await getHistory(page).evaluate((list) => list.scrollTop)).toBe(0);
  }).toPass({ intervals: [200] });
  const oldestMessage = page.getByText('Load 71', { exact: true });
  const expectedPosition = await oldestMessage.boundingBox();

  await (await olderPageRoute).continue();

  await expect(loadButton).not.toBeInViewport();
  await expect.poll(() => oldestMessage.boundingBox()).toEqual(expectedPosition);
});
