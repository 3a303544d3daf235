const { expect, test } = require('./support/fixtures');

const MODERATOR_EMAIL = 'moderator@example.com';

// An unverified account learns of a decision at its next poll of the profile.
const POLL_TIMEOUT = { timeout: 20_000 };

async function enterEmailedCode(page, inbox, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(await inbox.readSignInCode(email));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

async function pressAndConfirm(page, name) {
  await page.getByRole('button', { name }).click();
  await page.getByRole('alertdialog').getByRole('button', { name }).click();
}

test('a newcomer signs up with an emailed code and is approved without a restart', async ({
  inbox,
  openApp,
  signIn,
}) => {
  const page = await openApp(null);
  await enterEmailedCode(page, inbox, 'newcomer@example.com');
  await page.getByRole('checkbox', { name: 'Hog producer' }).click();
  await page.getByLabel('Pseudonym').fill('Walnut Bend');
  await page.getByLabel('Real name').fill('Sample Newcomer');
  await page.getByLabel('Farm or company').fill('Example Pork');
  await page.getByLabel('Home ZIP').fill('50010');
  await page.getByRole('button', { name: 'Ask to join' }).click();
  await expect(page.getByText('Awaiting verification').first()).toBeVisible();

  const moderatorPage = await openApp(await signIn(MODERATOR_EMAIL), '/review-queue');
  await moderatorPage.getByRole('button', { name: 'Approve Walnut Bend' }).click();

  await expect(page.getByText("You're approved")).toBeVisible(POLL_TIMEOUT);
  await expect(page.getByText('Awaiting verification')).toHaveCount(0);
});

test('a rejected applicant corrects the profile and is approved', async ({
  createMember,
  openApp,
  signIn,
}) => {
  const applicant = await createMember({ verification: 'pending', pseudonym: 'Walnut Bend' });
  const page = await openApp(applicant, '/profile');
  const moderatorPage = await openApp(await signIn(MODERATOR_EMAIL), '/review-queue');
  await moderatorPage.getByRole('button', { name: 'Reject Walnut Bend' }).click();
  await moderatorPage.getByRole('textbox', { name: 'Reason' }).fill('Give your full name.');
  await moderatorPage.getByRole('button', { name: 'Reject application' }).click();
  await expect(page.getByText('Give your full name.')).toBeVisible(POLL_TIMEOUT);

  await page.getByRole('button', { name: 'Correct and resubmit' }).click();
  await page.getByLabel('Real name').fill('Sample Q. Member');
  await page.getByRole('button', { name: 'Resubmit', exact: true }).click();
  await expect(page.getByText('Awaiting verification').first()).toBeVisible();
  await moderatorPage.reload();
  await expect(moderatorPage.getByText('Sample Q. Member')).toBeVisible();
  await moderatorPage.getByRole('button', { name: 'Approve Walnut Bend' }).click();

  await expect(page.getByText("You're approved")).toBeVisible(POLL_TIMEOUT);
});

test('changing the real name returns a verified account to pending', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember(), '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();

  await page.getByLabel('Real name').fill('Sample Successor');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByRole('button', { name: 'Save anyway' }).click();

  await expect(page.getByText('Sample Successor')).toBeVisible();
  await expect(page.getByText('Awaiting verification').first()).toBeVisible();
});

test('a notification setting survives a restart', async ({ createMember, openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/account/notifications');
  const getSettings = async () => (await member.api.get('/profile')).notificationSettings;

  await page.getByRole('switch', { name: 'Unread chats' }).click();
  await expect.poll(getSettings).toEqual({ ...member.notificationSettings, unreadEmail: false });
  await page.reload();

  await expect(page.getByRole('switch', { name: 'Unread chats' })).not.toBeChecked();
});

test('signing out revokes the session', async ({ createMember, openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/profile');

  await pressAndConfirm(page, 'Sign out');

  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await expect(member.api.get('/profile')).rejects.toThrow('401');
});

test('signing out offline revokes the session on reconnect', async ({ createMember, openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/profile');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await page.context().setOffline(true);
  await pressAndConfirm(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();

  await page.context().setOffline(false);

  await expect(() => expect(member.api.get('/profile')).rejects.toThrow('401')).toPass(
    POLL_TIMEOUT,
  );
});

test('a deleted account starts over at onboarding', async ({ createMember, inbox, openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/profile');

  await pressAndConfirm(page, 'Delete account');
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await enterEmailedCode(page, inbox, member.email);

  await expect(page.getByLabel('Real name')).toHaveValue('');
});
