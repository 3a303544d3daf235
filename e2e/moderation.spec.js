const { getFutureDate } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

const NOTES = 'Wire a deposit today to hold this barn';

async function createListedFacility(createMember) {
  const owner = await createMember({ roles: ['owner'], pseudonym: 'Walnut Bend' });
  const facility = await owner.api.post('/facilities', {
    label: 'Home north',
    zip: '50010',
    capacityHead: 2400,
    barnType: 'finisher',
    availableFrom: getFutureDate(7),
    notes: NOTES,
  });
  return { owner, facility };
}

async function openFlaggedQueue(openApp, signIn) {
  const page = await openApp(await signIn('moderator@example.com'), '/review-queue');
  await page.getByRole('radio', { name: 'Flagged' }).click();
  await expect(page.getByText(NOTES)).toBeVisible();
  return page;
}

test('a flagged facility that a moderator removes is gone for other members', async ({
  createMember,
  openApp,
  signIn,
}) => {
  const { facility } = await createListedFacility(createMember);
  const page = await openApp(await createMember(), `/facilities/${facility.id}`);
  await page.getByRole('button', { name: 'Flag for a moderator' }).click();
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await page.getByRole('button', { name: 'Send to moderators' }).click();
  await expect(page.getByText('A moderator will take a look')).toBeVisible();

  const moderatorPage = await openFlaggedQueue(openApp, signIn);
  await moderatorPage.getByRole('button', { name: 'Remove' }).click();
  await moderatorPage.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
  await expect(moderatorPage.getByText('Nothing is flagged')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Not available')).toBeVisible();
});

test('a suspended member regains access when the suspension is lifted', async ({
  createMember,
  openApp,
  signIn,
}) => {
  const { owner, facility } = await createListedFacility(createMember);
  const reporter = await createMember();
  await reporter.api.post('/flags', {
    targetType: 'facility',
    targetId: facility.id,
    reason: 'Spam or scam',
  });
  const moderatorPage = await openFlaggedQueue(openApp, signIn);
  await moderatorPage.getByRole('button', { name: 'Suspend author' }).click();
  await moderatorPage.getByRole('radio', { name: 'Scam' }).click();
  await moderatorPage.getByRole('button', { name: 'Suspend member' }).click();
  await expect(moderatorPage.getByText('Walnut Bend is suspended')).toBeVisible();
  const ownerPage = await openApp(owner);
  await expect(ownerPage.getByText('Your account is suspended')).toBeVisible();

  await moderatorPage.getByRole('radio', { name: 'Suspended' }).click();
  await moderatorPage.getByRole('button', { name: 'Lift suspension of Walnut Bend' }).click();
  await moderatorPage.getByRole('alertdialog').getByRole('button', { name: 'Lift' }).click();
  await expect(moderatorPage.getByText('No one is suspended')).toBeVisible();
  await ownerPage.reload();

  await expect(ownerPage.getByRole('tab', { name: 'Profile' })).toBeVisible();
});
