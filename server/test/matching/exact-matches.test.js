import { describe, expect, it } from 'vitest';
import { PAGE_SIZE } from '../../src/http/pagination.js';
import { DAY_MS } from '../../src/time.js';
import { createFacility, createUser, signInUser } from '../support/factories.js';
import { getIds, startMarket } from './market.js';

describe('GET /matches exact matches', () => {
  it('lists the 2,400 facility for 2,400 head ±5%', async () => {
    const { addFacility, search } = await startMarket();
    const facility = await addFacility({ capacityHead: 2400 });
    await addFacility({ capacityHead: 1200 });
    await addFacility({ capacityHead: 1000 });

    const { exactMatches } = await search({ tolerancePercent: 5 });

    expect(getIds(exactMatches.items)).toEqual([facility.id]);
  });

  it('excludes a facility without the required shower-in tag', async () => {
    const { addFacility, search } = await startMarket();
    const tagged = await addFacility({ biosecurity: ['shower-in', 'truck-wash'] });
    await addFacility({ biosecurity: ['truck-wash'] });

    const { exactMatches } = await search({ biosecurity: ['shower-in'] });

    expect(getIds(exactMatches.items)).toEqual([tagged.id]);
  });

  it('defaults to the home ZIP, 50 miles plus the blur, and ±10%', async () => {
    const { producer, addFacility } = await startMarket();
    const inside = await addFacility({ milesNorth: 54.9, capacityHead: 2640 });
    await addFacility({ milesNorth: 55.1 });
    await addFacility({ capacityHead: 2641 });

    const { body } = await producer.get('/matches', { headCount: 2400 }).expect(200);

    expect(getIds(body.exactMatches.items)).toEqual([inside.id]);
  });

  it('orders by distance and rounds it to 5 miles', async () => {
    const { addFacility, search } = await startMarket();
    for (const milesNorth of [33, 2, 14]) await addFacility({ milesNorth });

    const { exactMatches } = await search();

    expect(exactMatches.items.map(({ distanceMiles }) => distanceMiles)).toEqual([0, 15, 35]);
  });

  it('states the spare head', async () => {
    const { addFacility, search } = await startMarket();
    await addFacility({ capacityHead: 2480 });

    const { exactMatches } = await search();

    expect(exactMatches.items[0].headDifference).toBe(80);
  });

  it('estimates the cost for the searched dates', async () => {
    const { addFacility, search } = await startMarket();
    await addFacility({ askingRateCents: 3650 });

    const { exactMatches } = await search({ startDate: '2030-04-01', endDate: '2030-04-10' });

    expect(exactMatches.items[0].estimatedCostCents).toBe(2400 * 10 * 10);
  });

  it('pages through facilities on one point without a gap or a repeat', async () => {
    const { addFacility, addSeveral, search } = await startMarket();
    const facilities = await addSeveral(PAGE_SIZE + 5, () => addFacility());

    const firstPage = (await search()).exactMatches;
    const secondPage = (await search({ cursor: firstPage.nextCursor })).exactMatches;

    expect(getIds([...firstPage.items, ...secondPage.items])).toEqual(getIds(facilities));
  });

  it('counts the matches beyond the first page', async () => {
    const { addFacility, addSeveral, search } = await startMarket();
    await addSeveral(PAGE_SIZE + 5, () => addFacility());

    expect((await search()).exactMatchCount).toBe(PAGE_SIZE + 5);
  });

  it('excludes a window that has ended from a search without dates', async () => {
    const { server, producer, addFacility } = await startMarket();
    await addFacility({ availableFrom: '2030-03-01', availableUntil: '2030-03-02' });
    server.clock.advance(2 * DAY_MS);

    const { body } = await signInUser(server, producer).get('/matches', { headCount: 2400 });

    expect(body.exactMatchCount).toBe(0);
  });

  it("marks the searcher's own facility", async () => {
    const { server } = await startMarket();
    const user = createUser(server);
    await createFacility(user);

    const { body } = await user.get('/matches', { headCount: 2400 }).expect(200);

    expect(body.exactMatches.items).toMatchObject([{ isOwn: true }]);
  });
});

describe('GET /matches refusals', () => {
  it.each([
    ['an unknown zip', { zip: '00000' }, { code: 'zip_not_found', field: 'zip' }],
    [
      'an endDate before the startDate',
      { startDate: '2030-05-02', endDate: '2030-05-01' },
      { field: 'endDate', reason: 'date_order' },
    ],
    ['a malformed cursor', { cursor: 'abc' }, { code: 'validation_failed', field: 'cursor' }],
  ])('returns 400 for %s', async (_title, query, expectedError) => {
    const { producer } = await startMarket();

    const { body } = await producer.get('/matches', { headCount: 2400, ...query }).expect(400);

    expect(body.error).toMatchObject(expectedError);
  });

  it('returns 429 past the search rate limit', async () => {
    const { producer, search } = await startMarket({ rateLimitMultiplier: 0.001 });
    await search();

    const { body } = await producer.get('/matches', { headCount: 2400 }).expect(429);

    expect(body.error.code).toBe('rate_limited');
  });
});
