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
