const { chooseDate, getFutureDate } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

const BARNS = [
  { pseudonym: 'Willow Bend', capacityHead: 2400, expectedProgress: '2,400 of 4,800' },
  { pseudonym: 'North Forty', capacityHead: 1250, expectedProgress: '3,650 of 4,800' },
  { pseudonym: 'Maple Grove', capacityHead: 1150, expectedProgress: '4,800 of 4,800' },
];

async function createOwnerWithBarn(createMember, { pseudonym, capacityHead }) {
  const owner = await createMember({ roles: ['owner'], pseudonym });
  await owner.api.post('/facilities', {
    label: 'Home north',
    zip: '50010',
    capacityHead,
    barnType: 'finisher',
    availableFrom: getFutureDate(7),
  });
  return owner;
}

async function searchAndPostWanted(page) {
  await page.getByRole('button', { name: /Filters$/ }).click();
  await page.getByLabel('Head count').fill('4,800');
  await chooseDate(page, 'Pigs in', getFutureDate(30));
  await page.getByRole('button', { name: 'Search', exact: true }).click();

  await page.getByRole('button', { name: /Wanted/ }).click();
  await page.getByLabel('Entry weight').fill('50');
  await page.getByLabel('Target weight').fill('280');
  await page.getByRole('button', { name: 'Post', exact: true }).click();
}

async function contactAllOwners(page) {
  await page.getByRole('button', { name: 'Find matching barns' }).click();
  await page.getByRole('button', { name: 'Contact all 3 owners' }).click();
  await page.getByRole('button', { name: 'Send 3 messages' }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: /^Share/ })
    .click();
}

async function markUnderContract(ownerPage) {
  await ownerPage.getByRole('button', { name: /Elm Crossing/ }).click();
  await ownerPage.getByRole('button', { name: 'Update deal' }).click();
  await ownerPage.getByRole('button', { name: 'Mark Under Contract' }).click();
  await ownerPage
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Mark Under Contract' })
    .click();
}

test('places 4,800 head across three barns, from search to every contract', async ({
  createMember,
  openApp,
}) => {
  test.slow();
  const owners = await Promise.all(BARNS.map((barn) => createOwnerWithBarn(createMember, barn)));
  const producer = await createMember({ pseudonym: 'Elm Crossing' });
  const page = await openApp(producer, '/');

  await searchAndPostWanted(page);
  await expect(page.getByText('0 of 4,800 head under contract')).toBeVisible();
  await contactAllOwners(page);
  await page.getByRole('tab', { name: 'Listings' }).click();
  await page.getByRole('button', { name: /^Wanted in/ }).click();

  for (const [index, { pseudonym, expectedProgress }] of BARNS.entries()) {
    await markUnderContract(await openApp(owners[index], '/chats'));

    await expect(page.getByRole('button', { name: pseudonym })).toContainText('Under Contract');
    await expect(page.getByText(expectedProgress).filter({ visible: true })).toBeVisible();
  }
  await page.getByRole('button', { name: 'Close this post' }).click();

  await expect(page.getByText('Wanted post closed')).toBeVisible();
  expect((await producer.api.get('/wanted-posts')).items).toMatchObject([
    { status: 'closed', contractedHeadCount: 4800 },
  ]);
});
