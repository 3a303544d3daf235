const { addDays, format, formatISO, parseISO } = require('date-fns');

const { findAccessibilityViolations, getFutureDate } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const { fillFacilityEditor, fillWantedPostEditor } = require('./support/listings');

const STREET_ADDRESS = '1234 Sample Road';
const MILES_PER_DEGREE = 69.09;
const AMES_VIEWPORT = { west: -94, south: 41.7, east: -93.2, north: 42.4, zoom: 10 };

// A flat projection, which is accurate to a few yards over 5 miles.
function getDistanceMiles(first, second) {
  const longitudeScale = Math.cos((first.lat * Math.PI) / 180);
  const degrees = Math.hypot(first.lat - second.lat, (first.lng - second.lng) * longitudeScale);
  return degrees * MILES_PER_DEGREE;
}

async function submitFacility(page) {
  await page.getByRole('button', { name: 'List barn' }).click();
  await expect(page.getByRole('switch', { name: 'Show Home north' })).toBeVisible();
}

test.describe('Facility Editor', () => {
  test('puts a barn with only the required fields on the map within 5 miles of its ZIP centroid', async ({
    createMember,
    openApp,
  }) => {
    const owner = await createMember({ roles: ['owner'] });
    const producer = await createMember();
    const ownerPage = await openApp(owner, '/listings');

    await ownerPage.getByRole('button', { name: 'New' }).click();
    await fillFacilityEditor(ownerPage);
    await submitFacility(ownerPage);

    const producerPage = await openApp(producer, '/');
    await expect(producerPage.getByRole('button', { name: /2,400 head/ })).toBeVisible();
    const { pins } = await producer.api.get('/map-pins', { params: AMES_VIEWPORT });
    const centroid = await producer.api.get('/zip-codes/50010');
    expect(pins).toHaveLength(1);
    expect(getDistanceMiles(centroid, pins[0])).toBeLessThan(5);
  });

  test('sends a street address to no other account', async ({ createMember, openApp }) => {
    const owner = await createMember({ roles: ['owner'], pseudonym: 'Willow Bend' });
    const producer = await createMember();
    const ownerPage = await openApp(owner, '/facilities/new');
    await fillFacilityEditor(ownerPage);
    await ownerPage.getByRole('button', { name: 'More details' }).click();
    await ownerPage.getByLabel('Street address').fill(STREET_ADDRESS);
    await submitFacility(ownerPage);
    const [facility] = (await owner.api.get('/facilities')).items;

    const producerPage = await openApp(producer, `/facilities/${facility.id}`);

    await expect(producerPage.getByRole('heading', { name: 'Willow Bend' })).toBeVisible();
    await expect(producerPage.getByText(STREET_ADDRESS)).toHaveCount(0);
    const responses = await Promise.all([
      producer.api.get(`/facilities/${facility.id}`),
      producer.api.get('/matches', { params: { headCount: 2400 } }),
      producer.api.get('/nearby-facilities'),
      producer.api.get('/map-pins', { params: AMES_VIEWPORT }),
    ]);
    expect(facility.streetPrivate).toBe(STREET_ADDRESS);
    expect(JSON.stringify(responses)).not.toContain(STREET_ADDRESS);
  });

  test('blocks saving with an unknown ZIP code', async ({ createMember, openApp }) => {
    const owner = await createMember({ roles: ['owner'] });
    const page = await openApp(owner, '/facilities/new');
    await fillFacilityEditor(page, { zip: '00000' });

    await page.getByRole('button', { name: 'List barn' }).click();

    await expect(page.getByText('ZIP code not found')).toBeInViewport();
    expect((await owner.api.get('/facilities')).items).toEqual([]);
  });

  test("scrolls to the server's error on a collapsed field", async ({ createMember, openApp }) => {
    const owner = await createMember({ roles: ['owner'], realName: 'Sample Owner' });
    const page = await openApp(owner, '/facilities/new');
    await fillFacilityEditor(page);
    await page.getByRole('button', { name: 'More details' }).click();
    await page.getByLabel('Notes').fill('Ask for Sample Owner');
    await page.getByRole('button', { name: 'More details' }).click();

    await page.getByRole('button', { name: 'List barn' }).click();

    await expect(page.getByText(/Leave out your real name/)).toBeInViewport();
  });

  test('creates no duplicate when the response is lost after the commit', async ({
    createMember,
    openApp,
  }) => {
    const owner = await createMember({ roles: ['owner'] });
    const page = await openApp(owner, '/facilities/new');
    await fillFacilityEditor(page);
    const dropResponse = async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    };
    await page.route('**/api/v1/facilities', dropResponse, { times: 1 });
    await page.getByRole('button', { name: 'List barn' }).click();
    await expect.poll(async () => (await owner.api.get('/facilities')).items).toHaveLength(1);

    await submitFacility(page);

    expect((await owner.api.get('/facilities')).items).toHaveLength(1);
  });
});

test.describe('Wanted Editor', () => {
  test('answers a pending account with "Awaiting verification"', async ({
    createMember,
    openApp,
  }) => {
    const applicant = await createMember({ verification: 'pending' });
    const page = await openApp(applicant, '/listings');

    await page.getByRole('button', { name: 'Post Wanted' }).click();

    await expect(page.getByRole('alertdialog')).toContainText('Awaiting verification');
    await expect(page.getByLabel('Head count')).toHaveCount(0);
  });

  test('blocks saving with ZIP code 00000', async ({ createMember, openApp }) => {
    const producer = await createMember();
    const page = await openApp(producer, '/wanted-posts/new');
    await fillWantedPostEditor(page, { zip: '00000' });

    await page.getByRole('button', { name: 'Post', exact: true }).click();

    await expect(page.getByText('ZIP code not found')).toBeInViewport();
    expect((await producer.api.get('/wanted-posts')).items).toEqual([]);
  });
});

for (const timezoneId of ['Pacific/Honolulu', 'America/Chicago', 'UTC']) {
  test.describe(`Dates in ${timezoneId}`, () => {
    const formatShownDate = (date) => format(parseISO(date), 'MMM d, yyyy');

    test("stores and shows a barn's date as chosen", async ({ createMember, openApp }) => {
      const availableFrom = getFutureDate(7);
      const owner = await createMember({ roles: ['owner'] });
      const page = await openApp(owner, '/facilities/new', { timezoneId });

      await fillFacilityEditor(page, { availableFrom });
      await submitFacility(page);
      await page.getByRole('button', { name: 'Edit Home north' }).click();

      await expect(page.getByRole('button', { name: 'Available from' })).toContainText(
        formatShownDate(availableFrom),
      );
      expect((await owner.api.get('/facilities')).items).toMatchObject([{ availableFrom }]);
    });

    test("stores and shows a Wanted post's dates as chosen", async ({ createMember, openApp }) => {
      const startDate = getFutureDate(30);
      const endDate = formatISO(addDays(parseISO(startDate), 17 * 7 - 1), {
        representation: 'date',
      });
      const producer = await createMember();
      const page = await openApp(producer, '/wanted-posts/new', { timezoneId });

      await fillWantedPostEditor(page, { startDate });
      await expect(page.getByText(`Pigs out ${formatShownDate(endDate)}`)).toBeVisible();
      await page.getByRole('button', { name: 'Post', exact: true }).click();

      await expect(page.getByRole('heading', { name: 'Your Wanted post' })).toBeVisible();
      await expect(page.getByText(formatShownDate(startDate))).toBeVisible();
      expect((await producer.api.get('/wanted-posts')).items).toMatchObject([
        { startDate, endDate },
      ]);
    });
  });
}

test.describe('Accessibility', () => {
  test.use({ seed: 'market' });

  for (const [email, route, loadedText] of [
    ['owner@example.com', '/listings', 'spaces open'],
    ['owner@example.com', '/facilities/new', 'What producers see'],
    ['producer@example.com', '/wanted-posts/new', 'Entry weight'],
  ]) {
    test(`finds no serious violation on ${route}`, async ({ signIn, openApp }) => {
      const page = await openApp(await signIn(email), route);

      await expect(page.getByText(loadedText, { exact: true })).toBeVisible();

      expect(await findAccessibilityViolations(page)).toEqual([]);
    });
  }
});
