import { describe, expect, it } from 'vitest';
import {
  buildFacilityFields,
  buildProfileFields,
  buildWantedPostFields,
  createFacility,
  createUser,
  createUserWithoutProfile,
} from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

const IDENTITY = {
  realName: 'Eric Hall',
  company: 'Example Ridge Farms, LLC',
  phone: '(515) 555-0100',
  email: 'sample.grower@example.com',
};
const STREET_ADDRESS = 'Barn 2, 1234 Sample Ave, Ames';

async function postNotes(notes, identity) {
  const owner = createUser(await startTestServer(), { ...IDENTITY, ...identity });
  return owner.post('/facilities', buildFacilityFields({ notes, streetPrivate: STREET_ADDRESS }));
}

const getRefusal = (field) => [400, 'validation_failed', { field, reason: 'contains_identity' }];

describe('public text', () => {
  it.each([
    'Ask for ERIC HALL.',
    "This is Eric  Hall's barn",
    'Éric Hall',
    'Find TheEricHall online',
    'Run by example ridge farms since 1990',
    'Call 515.555.0100',
    'Call +15155550100 today',
    'Call 555-0100',
    'Write to Sample.Grower@Example.com',
    'Come to 1234 Sample Avenue',
  ])('refuses the notes %j', async (notes) => {
    expect(await postNotes(notes)).toBeApiError(...getRefusal('notes'));
  });

  it.each([
    ['A generic hallway joins the rooms', {}],
    ['Barn 2 has new slats', {}],
    ['Built for 1234 head, 515 ft from the road', {}],
    ['Run all in, all out; calling ahead helps', { realName: 'Al Lin' }],
    ['Tiled fields take the manure', { realName: 'Ed Fields' }],
    ['Self feeders in every pen', { company: 'Self' }],
    ['Mortality: none last turn', { company: 'None' }],
    ['Pork quality assured', { company: 'Pork LLC' }],
  ])('accepts the notes %j from an author with %j', async (notes, identity) => {
    expect((await postNotes(notes, identity)).status).toBe(201);
  });

  it('refuses a short name that is run together', async () => {
    const response = await postNotes('Ask for JoeDoe', { realName: 'Joe Doe' });

    expect(response).toBeApiError(...getRefusal('notes'));
  });

  it("refuses a Wanted post that holds a facility's street", async () => {
    const user = createUser(await startTestServer());
    await createFacility(user, { streetPrivate: STREET_ADDRESS });

    const fields = buildWantedPostFields({ notes: 'Pigs load at 1234 sample ave' });

    expect(await user.post('/wanted-posts', fields)).toBeApiError(...getRefusal('notes'));
  });

  it('refuses a street that the stored notes hold', async () => {
    const owner = createUser(await startTestServer());
    const facility = await createFacility(owner, { notes: 'At 1234 Sample Ave' });

    const changes = { streetPrivate: STREET_ADDRESS };
    const response = await owner.patch(`/facilities/${facility.id}`, changes);

    expect(response).toBeApiError(...getRefusal('notes'));
  });

  it('refuses a pseudonym that holds the real name', async () => {
    const user = createUserWithoutProfile(await startTestServer());

    const fields = buildProfileFields({ pseudonym: 'erichall88', realName: 'Eric Hall' });

    expect(await user.post('/profile', fields)).toBeApiError(...getRefusal('pseudonym'));
  });

  it('refuses a company that the stored pseudonym holds', async () => {
    const user = createUser(await startTestServer(), { pseudonym: 'Prairie Pig' });

    const response = await user.patch('/profile', { company: 'Prairie Pig Inc.' });

    expect(response).toBeApiError(...getRefusal('pseudonym'));
  });

  it('accepts the real name in the private label', async () => {
    const owner = createUser(await startTestServer(), IDENTITY);

    const response = await owner.post('/facilities', buildFacilityFields({ label: 'Eric Hall' }));

    expect(response.status).toBe(201);
  });
});

describe('a private value that is already public', () => {
  const NOTES = 'Ask for Dana Sample at 555-0177, or stop at 88 Example Road.';
  const getPublishedRefusal = (field) => [
    400,
    'validation_failed',
    { field, reason: 'already_public' },
  ];

  it.each([
    ['realName', 'Dana Sample'],
    ['phone', '515-555-0177'],
  ])('refuses it as the new %s', async (field, value) => {
    const owner = createUser(await startTestServer());
    await createFacility(owner, { notes: NOTES });

    const response = await owner.patch('/profile', { [field]: value });

    expect(response).toBeApiError(...getPublishedRefusal(field));
  });

  it("refuses it as another facility's street address", async () => {
    const owner = createUser(await startTestServer());
    await createFacility(owner, { notes: NOTES });

    const fields = buildFacilityFields({ streetPrivate: '88 Example Rd' });

    expect(await owner.post('/facilities', fields)).toBeApiError(
      ...getPublishedRefusal('streetPrivate'),
    );
  });

  it('refuses a street address that the pseudonym holds', async () => {
    const owner = createUser(await startTestServer(), { pseudonym: '88 Example' });

    const response = await owner.post(
      '/facilities',
      buildFacilityFields({ streetPrivate: '88 Example Rd' }),
    );

    expect(response).toBeApiError(...getPublishedRefusal('streetPrivate'));
  });

  it('accepts a street address that the same save takes out of the notes', async () => {
    const owner = createUser(await startTestServer());
    const { id } = await createFacility(owner, { notes: NOTES });

    const changes = { notes: null, streetPrivate: '88 Example Rd' };

    expect((await owner.patch(`/facilities/${id}`, changes)).status).toBe(200);
  });
});
