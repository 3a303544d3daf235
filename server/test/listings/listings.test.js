import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { advanceDeal, setUpFacilityThread } from '../support/conversations.js';
import { createFacility, createUser, createWantedPost, signInUser } from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

const PRIVATE_FIELDS = ['label', 'zip', 'streetPrivate', 'latExact', 'lngExact'];

describe.each([
  { listPath: '/facilities', createListing: createFacility, authorRole: 'owner' },
  { listPath: '/wanted-posts', createListing: createWantedPost, authorRole: 'producer' },
])('$listPath', ({ listPath, createListing, authorRole }) => {
  async function setUpListing(fields) {
    const server = await startTestServer();
    const author = createUser(server);
    const listing = await createListing(author, fields);
    return { server, author, viewer: createUser(server), path: `${listPath}/${listing.id}` };
  }

  it('omits the private fields for another member', async () => {
    const { viewer, path } = await setUpListing();

    const listing = await viewer.read(path);

    expect(PRIVATE_FIELDS.filter((field) => field in listing)).toEqual([]);
  });

  it('returns 403 to a member who has only the same role as the author', async () => {
    const { server, path } = await setUpListing();

    const response = await createUser(server, { roles: [authorRole] }).get(path);

    expect(response).toBeApiError(403, 'forbidden');
  });

  it('returns 404 for a hidden listing until it is shown', async () => {
    const { author, viewer, path } = await setUpListing({ hidden: true });
    await viewer.get(path).expect(404);

    await author.patch(path, { hidden: false }).expect(200);

    expect((await viewer.get(path)).status).toBe(200);
  });

  it.each(['patch', 'delete'])('returns 404 when another member sends %s', async (method) => {
    const { viewer, path } = await setUpListing();

    expect(await viewer[method](path, { hidden: true })).toBeApiError(404, 'not_found');
  });

  it('sets the manual status', async () => {
    const { author, path } = await setUpListing();

    const { body } = await author.patch(path, { status: 'reserved' });

    expect(body).toMatchObject({ status: 'reserved', manualStatus: 'reserved' });
  });

  it('deletes a listing', async () => {
    const { author, path } = await setUpListing();

    await author.delete(path).expect(204);

    expect((await author.get(path)).status).toBe(404);
  });

  it('keeps the listing when a change has an unknown ZIP', async () => {
    const { author, path } = await setUpListing();

    const response = await author.patch(path, { zip: '00000', hidden: true });

    expect(response).toBeApiError(400, 'zip_not_found', { field: 'zip' });
    expect(await author.read(path)).toMatchObject({ zip: '50010', hidden: false });
  });

  it("lists only the caller's own, also while pending", async () => {
    const { author, viewer } = await setUpListing();
    await createListing(viewer);
    await author.patch('/profile', { realName: 'Sample Renamed' }).expect(200);

    expect((await author.read(listPath)).items).toMatchObject([{ isOwn: true }]);
  });

  it.each([
    { dayCount: 29, hidden: false, expected: false },
    { dayCount: 30, hidden: false, expected: true },
    { dayCount: 30, hidden: true, expected: false },
  ])(
    'has needsConfirmation $expected after $dayCount days when hidden is $hidden',
    async ({ dayCount, hidden, expected }) => {
      const { server, author, path } = await setUpListing({ hidden });
      server.clock.advance(dayCount * DAY_MS);

      expect((await signInUser(server, author).read(path)).needsConfirmation).toBe(expected);
    },
  );

  it('confirms a listing whose dates have passed', async () => {
    const { server, author, path } = await setUpListing();
    server.clock.advance(60 * DAY_MS);

    const { body } = await signInUser(server, author).post(`${path}/confirmation`);

    expect(body).toMatchObject({ needsConfirmation: false, confirmedAt: server.clock.now() });
  });
});

describe('a hidden listing with a thread', () => {
  it('returns 404 to a member outside the thread', async () => {
    const { server, owner, facility } = await setUpFacilityThread();

    await owner.patch(`/facilities/${facility.id}`, { hidden: true }).expect(200);

    expect((await createUser(server).get(`/facilities/${facility.id}`)).status).toBe(404);
  });
});

describe('the next open date', () => {
  it.each([
    ['closed', true],
    ['cancelled', false],
  ])('after a contract is %s, needsNextOpenDate is %s', async (status, expected) => {
    const { owner, facility, conversation } = await setUpFacilityThread();

    await advanceDeal(owner, conversation, 'under_contract', status);

    expect((await owner.read(`/facilities/${facility.id}`)).needsNextOpenDate).toBe(expected);
  });

  it.each([
    [{ availableFrom: '2030-09-01' }, false],
    [{ notes: 'Washed' }, true],
  ])('after the change %j, needsNextOpenDate is %s', async (changes, expected) => {
    const { owner, facility, conversation } = await setUpFacilityThread();
    await advanceDeal(owner, conversation, 'under_contract', 'closed');

    const { body } = await owner.patch(`/facilities/${facility.id}`, changes);

    expect(body.needsNextOpenDate).toBe(expected);
  });
});

describe('the listing summary', () => {
  it('totals open and contracted capacity and the head count of open posts', async () => {
    const user = createUser(await startTestServer());
    await createFacility(user, { capacityHead: 1000 });
    await createFacility(user, { capacityHead: 200, hidden: true });
    await createFacility(user, { capacityHead: 30, status: 'under_contract' });
    await createWantedPost(user, { headCount: 500 });
    await createWantedPost(user, { headCount: 60, status: 'closed' });

    expect(await user.read('/listing-summary')).toEqual({
      facilityCount: 3,
      openSpaceCount: 1000,
      contractedSpaceCount: 30,
      wantedPostCount: 2,
      wantedHeadCount: 500,
    });
  });
});
