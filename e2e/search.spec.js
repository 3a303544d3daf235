const { test, expect } = require('./support/fixtures');
const { findAccessibilityViolations, getFutureDate, setSlider } = require('./support/controls');

/** Lists a barn near Ames under a new owner, whose pseudonym identifies it in the results. */
async function createBarn(createMember, pseudonym, fields) {
  const owner = await createMember({ roles: ['owner'], pseudonym });
  const facility = await owner.api.post('/facilities', {
    label: 'North barn',
    zip: '50010',
    capacityHead: 2400,
    barnType: 'finisher',
    availableFrom: getFutureDate(7),
    ...fields,
  });
  return { owner, facility };
}

async function createThreeBarns(createMember) {
  const largeBarn = await createBarn(createMember, 'Large Site');
  await createBarn(createMember, 'Medium Site', { capacityHead: 1200, zip: '50248' });
  await createBarn(createMember, 'Small Site', { capacityHead: 1000, zip: '50201' });
  return largeBarn;
}

async function openFilterSheet(page, headCount) {
  await page.getByRole('button', { name: 'How many head?' }).click();
  await page.getByRole('textbox', { name: 'Head count' }).fill(headCount);
}

function submitSearch(page) {
  return page.getByRole('button', { name: 'Search', exact: true }).click();
}

test('lists a barn within the tolerance as an exact match', async ({ createMember, openApp }) => {
  await createThreeBarns(createMember);
  const page = await openApp(await createMember({ roles: ['producer'] }));

  await openFilterSheet(page, '2400');
  await setSlider(page, 'Tolerance', 5);
  await submitSearch(page);

  await expect(page.getByRole('heading', { name: 'One barn fits (1)' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Large Site' })).toContainText('exact fit');
  await expect(page.getByRole('heading', { name: 'Combine barns' })).toBeHidden();
});

test('combines two smaller barns when the large one is hidden', async ({
  createMember,
  openApp,
}) => {
  const { owner, facility } = await createThreeBarns(createMember);
  await owner.api.patch(`/facilities/${facility.id}`, { hidden: true });
  const page = await openApp(await createMember({ roles: ['producer'] }));

  await openFilterSheet(page, '2400');
  await expect(page.getByText('2,160 – 2,640 head')).toBeVisible();
  await submitSearch(page);

  await expect(page.getByRole('heading', { name: 'Combine barns (1)' })).toBeVisible();
  await expect(page.getByText('2,200', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Medium Site' })).toContainText('1,200');
  await expect(page.getByRole('button', { name: 'Small Site' })).toContainText('1,000');
  await expect(page.getByText('Large Site')).toBeHidden();
});

test('excludes a barn without a required biosecurity tag from the matches', async ({
  createMember,
  openApp,
}) => {
  await createBarn(createMember, 'Tagged Site', { biosecurity: ['shower-in'] });
  await createBarn(createMember, 'Untagged Barn');
  const page = await openApp(await createMember({ roles: ['producer'] }));

  await openFilterSheet(page, '2400');
  await page.getByRole('checkbox', { name: 'Shower-in' }).click();
  await submitSearch(page);

  await expect(page.getByRole('heading', { name: 'One barn fits (1)' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tagged Site' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Close, but not quite (1)' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Untagged Barn' })).toContainText('No shower-in');
});

test('finds the promised barns after a one-tap change', async ({ createMember, openApp }) => {
  await createBarn(createMember, 'Distant Site', { zip: '50511' });
  const page = await openApp(
    await createMember({ roles: ['producer'] }),
    '/matches?headCount=2400',
  );

  await page.getByRole('button', { name: 'Widen to 100 mi: 1 barn' }).click();

  await expect(page.getByRole('heading', { name: 'One barn fits (1)' })).toBeVisible();
});

test('lists the barns that share one map point', async ({ createMember, openApp }) => {
  const { owner, facility } = await createBarn(createMember, 'Twin Site');
  const { label, zip, barnType, availableFrom } = facility;
  await owner.api.post('/facilities', { label, zip, barnType, availableFrom, capacityHead: 1100 });
  const page = await openApp(await createMember({ roles: ['producer'] }));

  await page.getByRole('button', { name: '2 barns' }).click();

  await expect(page.getByRole('button', { name: 'Twin Site' })).toHaveCount(2);
});

test('goes from an empty search through an alert to a conversation', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember({ roles: ['producer'] }));
  await openFilterSheet(page, '2400');
  await submitSearch(page);
  await expect(page.getByText('No facilities match — widen radius or tolerance')).toBeVisible();
  await page.getByRole('button', { name: 'Save this search' }).click();
  await expect(page.getByRole('button', { name: 'Stop alerts for this search' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  const { owner, facility } = await createBarn(createMember, 'New Site');
  await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();
  await page.getByRole('button', { name: 'New Site' }).click();
  await page.getByRole('button', { name: 'Start formal conversation' }).click();
  await page.getByRole('button', { name: 'Share and start' }).click();

  await expect(page).toHaveURL(/\/conversations\//);
  const conversations = await owner.api.get('/conversations');
  expect(conversations.items).toMatchObject([{ listingId: facility.id }]);
});

test.describe('on the seeded market', () => {
  test.use({ seed: 'market' });

  test('the search screens have no serious accessibility violation', async ({
    signIn,
    openApp,
  }) => {
    const page = await openApp(await signIn('producer@example.com'));

    await expect(page.getByRole('button', { name: /^\d+ barns$/ }).first()).toBeVisible();
    expect(await findAccessibilityViolations(page)).toEqual([]);
    await openFilterSheet(page, '2400');
    expect(await findAccessibilityViolations(page)).toEqual([]);
    await submitSearch(page);
    const firstMatch = page.getByRole('button', { name: /exact fit|spare|short/ }).first();
    await expect(firstMatch).toBeVisible();
    expect(await findAccessibilityViolations(page)).toEqual([]);
    await firstMatch.click();
    await expect(page.getByRole('heading', { name: 'Availability' })).toBeVisible();
    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
});
