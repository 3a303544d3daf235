import { describe, expect, it } from 'vitest';
import { PAGE_SIZE } from '../../src/http/pagination.js';
import { DAY_MS } from '../../src/time.js';
import { createFacility, createUser, signInUser } from '../support/factories.js';
import { getIds, IOWA_BOUNDS, listAll, startMarket } from './market.js';

describe('GET /nearby-facilities', () => {
  it('lists facilities of any capacity within the radius, nearest first', async () => {
    const { producer, addFacility } = await startMarket();
    const far = await addFacility({ milesNorth: 29, capacityHead: 9000 });
    const near = await addFacility({ milesNorth: 3, capacityHead: 100 });
    await addFacility({ milesNorth: 31 });

    const items = await listAll(producer, '/nearby-facilities', { radiusMiles: 25 });

    expect(getIds(items)).toEqual([near.id, far.id]);
  });

  it('applies the search filters', async () => {
    const { producer, addFacility } = await startMarket();
    const nursery = await addFacility({ barnType: 'nursery' });
    await addFacility({ barnType: 'finisher' });

    const items = await listAll(producer, '/nearby-facilities', { barnTypes: ['nursery'] });

    expect(getIds(items)).toEqual([nursery.id]);
  });

  it.each([
    ['radius', {}],
    ['bounds', IOWA_BOUNDS],
  ])(
    'pages by %s through facilities on one point without a gap or a repeat',
    async (_title, query) => {
      const { producer, addFacility, addSeveral } = await startMarket();
      const facilities = await addSeveral(2 * PAGE_SIZE + 10, () => addFacility({ milesNorth: 7 }));

      const items = await listAll(producer, '/nearby-facilities', query);

      expect(getIds(items)).toEqual(getIds(facilities));
    },
  );

  it('replaces the radius with the bounds', async () => {
    const { producer, addFacility } = await startMarket();
    await addFacility();
    const { id, latPublic, lngPublic } = await addFacility({ milesNorth: 120 });
    const bounds = { west: lngPublic, south: latPublic, east: lngPublic, north: latPublic };

    expect(getIds(await listAll(producer, '/nearby-facilities', bounds))).toEqual([id]);
  });

  it('returns 400 when only some bounds are given', async () => {
    const { producer } = await startMarket();

    const { body } = await producer.get('/nearby-facilities', { west: -94, south: 41 }).expect(400);

    expect(body.error.field).toBe('east');
  });

  it("lists only the caller's facilities in the own scope, hidden ones too", async () => {
    const { server, owner, addFacility } = await startMarket();
    const hidden = await addFacility({ hidden: true });
    await createFacility(createUser(server));

    expect(getIds(await listAll(owner, '/nearby-facilities', { scope: 'own' }))).toEqual([
      hidden.id,
    ]);
  });

  it('includes the label in the own scope', async () => {
    const { owner, addFacility } = await startMarket();
    await addFacility({ label: 'Home north' });

    const facilities = await listAll(owner, '/nearby-facilities', { scope: 'own' });

    expect(facilities).toMatchObject([{ label: 'Home north' }]);
  });

  it('returns 403 for the market scope without the producer role', async () => {
    const { owner } = await startMarket();

    const { body } = await owner.get('/nearby-facilities').expect(403);

    expect(body.error.code).toBe('forbidden');
  });
});

describe('GET /nearby-wanted-posts', () => {
  it('lists open posts within the radius, nearest first', async () => {
    const { owner, addWantedPost } = await startMarket();
    const far = await addWantedPost({ milesNorth: 40, radiusMiles: 5 });
    const near = await addWantedPost({ milesNorth: 3 });
    await addWantedPost({ milesNorth: 60 });
    await addWantedPost({ status: 'closed' });
    await addWantedPost({ hidden: true });

    expect(getIds(await listAll(owner, '/nearby-wanted-posts'))).toEqual([near.id, far.id]);
  });

  it('keeps the posts that accept a requested barn type', async () => {
    const { owner, addWantedPost } = await startMarket();
    const anyType = await addWantedPost({ barnTypes: [] });
    const nursery = await addWantedPost({ barnTypes: ['nursery', 'wean-to-finish'] });
    await addWantedPost({ barnTypes: ['finisher'] });

    const items = await listAll(owner, '/nearby-wanted-posts', { barnTypes: ['nursery'] });

    expect(getIds(items)).toEqual([anyType.id, nursery.id]);
  });

  it('excludes a post whose last day has passed', async () => {
    const { server, owner, addWantedPost } = await startMarket();
    await addWantedPost({ startDate: '2030-03-01', durationWeeks: 1 });
    server.clock.advance(7 * DAY_MS);

    expect(await listAll(signInUser(server, owner), '/nearby-wanted-posts')).toEqual([]);
  });
});
