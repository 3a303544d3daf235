import { describe, expect, it } from 'vitest';
import { getIds, IOWA_BOUNDS, startMarket } from '../matching/market.js';
import { createFacility, createUser } from '../support/factories.js';

async function listPins(user, query) {
  return (await user.read('/map-pins', { ...IOWA_BOUNDS, zoom: 9, ...query })).pins;
}

describe('GET /map-pins', () => {
  it('puts a single facility on its public point', async () => {
    const { owner, producer } = await startMarket();
    const { id, latPublic, lngPublic } = await createFacility(owner, { capacityHead: 1200 });

    expect(await listPins(producer)).toEqual([
      { lat: latPublic, lng: lngPublic, count: 1, listingId: id, headCount: 1200, isOwn: false },
    ]);
  });

  it.each([
    { zoom: 5, expectedCounts: [2] },
    { zoom: 9, expectedCounts: [1, 1] },
  ])(
    'shows facilities 20 miles apart as $expectedCounts at zoom $zoom',
    async ({ zoom, expectedCounts }) => {
      const { producer, addFacility } = await startMarket();
      await addFacility();
      await addFacility({ milesNorth: 20 });

      const pins = await listPins(producer, { zoom });

      expect(pins.map(({ count }) => count)).toEqual(expectedCounts);
    },
  );

  it('gives facilities on one point bounds that list them', async () => {
    const { producer, addFacility } = await startMarket();
    const coLocated = [await addFacility(), await addFacility()];
    await addFacility({ milesNorth: 1 });
    const { bounds } = (await listPins(producer, { zoom: 22 })).find(({ count }) => count === 2);

    const { body } = await producer.get('/nearby-facilities', bounds).expect(200);

    expect(getIds(body.items)).toEqual(getIds(coLocated));
  });

  it.each([
    ['outside the viewport', { milesNorth: 200 }, {}],
    ['that is hidden', { hidden: true }, {}],
    ['that fails a filter', {}, { biosecurity: ['shower-in'] }],
  ])('leaves out a facility %s', async (_title, fields, query) => {
    const { producer, addFacility } = await startMarket();
    await addFacility(fields);

    expect(await listPins(producer, query)).toEqual([]);
  });

  it('reads a viewport that crosses the antimeridian', async () => {
    const { producer, addFacility } = await startMarket();
    await addFacility();

    expect(await listPins(producer, { west: 170, east: -60 })).toHaveLength(1);
  });

  it('shows Wanted posts to an owner', async () => {
    const { owner, addFacility, addWantedPost } = await startMarket();
    await addFacility();
    const { id } = await addWantedPost({ headCount: 4800 });

    expect(await listPins(owner, { listingType: 'wanted' })).toMatchObject([
      { listingId: id, headCount: 4800 },
    ]);
  });

  it("shows only the caller's facilities in the own scope, hidden ones too", async () => {
    const { server, owner, addFacility } = await startMarket();
    const { id } = await addFacility({ hidden: true });
    await createFacility(createUser(server));

    expect(await listPins(owner, { scope: 'own' })).toMatchObject([{ listingId: id, isOwn: true }]);
  });

  it.each([
    { role: 'owner', listingType: 'facility' },
    { role: 'producer', listingType: 'wanted' },
  ])(
    'returns 403 for $listingType pins with only the $role role',
    async ({ role, listingType }) => {
      const market = await startMarket();

      const { body } = await market[role]
        .get('/map-pins', { ...IOWA_BOUNDS, zoom: 9, listingType })
        .expect(403);

      expect(body.error.code).toBe('forbidden');
    },
  );
});

describe('GET /map-pins for a pending account', () => {
  it('returns only points and counts', async () => {
    const { server, addFacility } = await startMarket();
    for (const milesNorth of [0, 0, 60]) await addFacility({ milesNorth });

    const pins = await listPins(createUser(server, { verification: 'pending' }));

    const point = { lat: expect.any(Number), lng: expect.any(Number) };
    expect(pins).toEqual([
      { ...point, count: 2 },
      { ...point, count: 1 },
    ]);
  });

  it('ignores filters', async () => {
    const { server, addFacility } = await startMarket();
    await addFacility({ barnType: 'finisher' });

    const pins = await listPins(createUser(server, { verification: 'pending' }), {
      barnTypes: ['sow'],
    });

    expect(pins).toHaveLength(1);
  });
});
