const { readFileSync } = require('node:fs');
const path = require('node:path');
const { test, expect } = require('./support/fixtures');

const IMAGE = readFileSync(path.join(__dirname, '../assets/icon.png'));
const TITLE = 'Stainless feeders';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getFeedCard = (page) => page.getByRole('button', { name: new RegExp(`^${TITLE}`) });

async function addPhotos(page, buffers) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photos from the library').click();
  const files = buffers.map((buffer, index) => ({
    name: `photo-${index}.png`,
    mimeType: 'image/png',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
}

async function fillClassified(page) {
  await page.getByRole('textbox', { name: 'Title' }).fill(TITLE);
  await page.getByRole('textbox', { name: 'Price' }).fill('$1,250');
  await page.getByRole('textbox', { name: 'Details' }).fill('Twelve, washed and ready to load.');
}

async function expectDecodedImage(image) {
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}

test('acceptance check 8: the average appears with the third reporter', async ({
  createMember,
  openApp,
}) => {
  const yesterday = new Date(Date.now() - 24 * 60 * 60 * 1000).toISOString().slice(0, 10);
  for (const amountCents of [3600, 3900]) {
    const reporter = await createMember({ roles: ['owner'] });
    await reporter.api.post('/price-reports', {
      state: 'IA',
      category: 'finishing_space',
      unit: 'per_head_year',
      amountCents,
      observedOn: yesterday,
    });
  }
  const thirdReporter = await createMember({ roles: ['producer'] });
  const page = await openApp(thirdReporter, '/market', { timezoneId: 'America/Chicago' });
  await page.getByRole('radio', { name: 'Prices' }).click();
  await expect(page.getByText('Not enough data')).toBeVisible();

  await getButton(page, 'Report a price').click();
  await page.getByRole('textbox', { name: 'Price' }).fill('$48');
  await getButton(page, 'Send report').click();

  await expect(page.getByText('about $41 per space per year')).toBeVisible();
  await expect(page.getByText('$3.42').first()).toBeVisible();
  await expect(page.getByText('Not enough data')).toBeHidden();
});

test('acceptance check 10: the feed reflects a classified from posting to sold', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember({ roles: ['owner'] }), '/market');

  await getButton(page, 'Post a classified').click();
  await addPhotos(page, [IMAGE, IMAGE, IMAGE]);
  await expect(page.getByText('3 of 6')).toBeVisible();
  await fillClassified(page);
  await getButton(page, 'Post').click();
  await expectDecodedImage(page.getByRole('img', { name: 'Photo 1 of 3' }));
  await getButton(page, 'Back').click();
  await expect(getFeedCard(page)).toContainText('$1,250');
  await expectDecodedImage(getFeedCard(page).locator('img'));

  await getFeedCard(page).click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Price' }).fill('999.50');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Show photo 3')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getFeedCard(page)).toContainText('$999.50');

  await getFeedCard(page).click();
  await getButton(page, 'Mark sold').click();
  await expect(getButton(page, 'Relist')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getFeedCard(page).getByText('Sold')).toBeVisible();
});

test('a file that is not an image is refused and the draft is kept', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember({ roles: ['owner'] }), '/classifieds/new');
  await fillClassified(page);

  await addPhotos(page, [Buffer.from('Not an image')]);

  await expect(page.getByText("1 file couldn't be read as a photo.")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(TITLE);
});

test('"Message seller" opens a thread under pseudonyms', async ({ createMember, openApp }) => {
  const seller = await createMember({ roles: ['owner'], pseudonym: 'Willow Bend' });
  const fields = { category: 'equipment', title: TITLE, body: 'Twelve.', zip: '50010' };
  await seller.api.post('/classifieds', fields);
  const page = await openApp(await createMember({ roles: ['producer'] }), '/market');
  await getFeedCard(page).click();

  await getButton(page, 'Message seller').click();

  await expect(page).toHaveURL(/\/conversations\//);
  const { items } = await seller.api.get('/conversations');
  expect(items).toMatchObject([{ listingType: 'classified', otherIdentity: null }]);
});
