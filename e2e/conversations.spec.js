const { findAccessibilityViolations, getFutureDate } = require('./support/controls');
const {
  changeDeal,
  createThread,
  createTradingPair,
  getHistory,
  sendMessage,
} = require('./support/conversations');
const { expect, test } = require('./support/fixtures');

test('acceptance check 5: each identity shows only after its member shares it', async ({
  createMember,
  openApp,
}) => {
  const { owner, producer, facility } = await createTradingPair(createMember);
  const ownerPage = await openApp(owner, '/chats');
  const producerPage = await openApp(producer, `/facilities/${facility.id}`);

  await producerPage.getByRole('button', { name: 'Start formal conversation' }).click();
  await producerPage.getByRole('button', { name: 'Share and start' }).click();
  await ownerPage.getByRole('button', { name: /^Otter Bend/ }).click();

  await expect(ownerPage.getByText('Sample Feeder')).toBeVisible();
  await expect(getHistory(producerPage)).toContainText('You shared your identity');
  await expect(producerPage.getByText('Sample Landlord')).toHaveCount(0);

  await ownerPage.getByRole('button', { name: 'Share my identity' }).click();
  await ownerPage.getByRole('button', { name: 'Share', exact: true }).click();

  await expect(producerPage.getByText('Sample Landlord')).toBeVisible();
});

test('acceptance check 6: Under Contract posts a status message and takes the barn out of search', async ({
  createMember,
  openApp,
}) => {
  const { owner, producer, threadUrl } = await createThread(createMember);
  const ownerPage = await openApp(owner, threadUrl);
  const producerPage = await openApp(producer, threadUrl);
  const searchPage = await openApp(producer, '/matches?zip=50010&headCount=2400');
  await expect(searchPage.getByText('Willow Creek')).toBeVisible();

  await changeDeal(ownerPage, 'Mark Under Contract');

  await expect(ownerPage.getByText('You marked this Under Contract')).toBeVisible();
  await expect(producerPage.getByText('Willow Creek marked this Under Contract')).toBeVisible();
  await expect(searchPage.getByText('No facilities match')).toBeVisible();
});

test('deleting a listing leaves a read-only thread with its history', async ({
  createMember,
  openApp,
}) => {
  const { owner, producer, facility, threadUrl } = await createThread(createMember);
  const ownerPage = await openApp(owner, threadUrl);
  const producerPage = await openApp(producer, threadUrl);
  await sendMessage(producerPage, 'Is the barn washed?');
  await expect(ownerPage.getByText('Is the barn washed?')).toBeVisible();

  await owner.api.delete(`/facilities/${facility.id}`);

  for (const page of [ownerPage, producerPage]) {
    await expect(page.getByText('This listing was deleted.')).toBeVisible();
    await expect(getHistory(page)).toContainText('Is the barn washed?');
    await expect(page.getByRole('textbox', { name: 'Message' })).toHaveCount(0);
  }
});

test('opening a thread clears its unread count and shows the sender "Read"', async ({
  createMember,
  openApp,
}) => {
  const { owner, producer, threadUrl } = await createThread(createMember);
  const ownerPage = await openApp(owner, '/chats');
  const producerPage = await openApp(producer, threadUrl);
  await sendMessage(producerPage, 'Is the barn washed?');
  await expect(ownerPage.getByRole('tab', { name: 'Chats, 2 unread' })).toBeVisible();

  await ownerPage.getByRole('button', { name: /^Otter Bend/ }).click();

  await expect(producerPage.getByLabel('You: Is the barn washed?, Read')).toBeVisible();
  await ownerPage.getByRole('button', { name: 'Back' }).click();
  await expect(ownerPage.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test("an owner updates the attached barn after a Wanted post's deal goes under contract", async ({
  createMember,
  openApp,
}) => {
  const { owner, producer, facility } = await createTradingPair(createMember);
  const wantedPost = await producer.api.post('/wanted-posts', {
    headCount: 2400,
    entryWeightLb: 50,
    targetWeightLb: 280,
    startDate: getFutureDate(10),
    durationWeeks: 17,
    zip: '50010',
    radiusMiles: 50,
  });
  const ownerPage = await openApp(owner, `/wanted-posts/${wantedPost.id}`);
  const producerPage = await openApp(producer, '/chats');
  await ownerPage.getByRole('button', { name: 'Start formal conversation' }).click();
  await ownerPage.getByRole('radio', { name: /^Home north/ }).click();
  await ownerPage.getByRole('button', { name: 'Continue' }).click();
  await ownerPage.getByRole('button', { name: 'Share and start' }).click();
  await producerPage.getByRole('button', { name: /^Willow Creek/ }).click();
  await expect(producerPage.getByText('Willow Creek attached a barn')).toBeVisible();

  await changeDeal(producerPage, 'Mark Under Contract');
  await ownerPage.getByRole('button', { name: 'Mark barn Under Contract' }).click();

  await expect(ownerPage.getByText('Home north is now Under Contract')).toBeVisible();
  expect((await owner.api.get(`/facilities/${facility.id}`)).status).toBe('under_contract');
});

test('a thread has no serious accessibility violation', async ({ createMember, openApp }) => {
  const { owner, threadUrl } = await createThread(createMember);
  const page = await openApp(owner, threadUrl);

  await sendMessage(page, 'The barn is washed.');
  await expect(page.getByLabel('You: The barn is washed., Sent')).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
