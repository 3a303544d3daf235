const { expect, test } = require('./support/fixtures');

test('a test login signs in with its mailed code', async ({ openApp, inbox }) => {
  const page = await openApp(null);

  await page.getByRole('button', { name: 'Test logins' }).click();
  await page.getByRole('button', { name: 'Producer', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  expect(await inbox.listMail('producer@example.com')).toHaveLength(1);
});

test('the test logins are not offered to a signed-in member', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember(), '/profile');

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Test logins' })).toBeHidden();
});

test('the map labels the towns that come into view when it is dragged', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember({ homeZip: '50010' }));
  await expect(page.getByText('Des Moines', { exact: true })).toBeVisible();

  await page.mouse.move(380, 600);
  await page.mouse.down();
  await page.mouse.move(10, 600, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByText('Cedar Rapids', { exact: true })).toBeVisible();
});

test('the map shows more distant cities after zooming out', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember({ homeZip: '50010' }));
  await expect(page.getByText('Des Moines', { exact: true })).toBeVisible();

  const map = page.getByRole('group', { name: 'Map of barns' });
  await map.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 3 });

  await expect(page.getByText('Minneapolis', { exact: true })).toBeVisible();
});
