import { describe, expect, it } from 'vitest';
import { startMarket } from './market.js';

describe('GET /matches suggestions', () => {
  it('suggests the smallest wider radius that finds facilities, with their count', async () => {
    const { addFacility, search } = await startMarket();
    for (const milesNorth of [120, 150, 190]) await addFacility({ milesNorth });

    const { suggestions } = await search({ radiusMiles: 50 });

    expect(suggestions).toEqual([{ change: 'radius', radiusMiles: 150, matchCount: 2 }]);
  });

  it('suggests the smallest wider tolerance that finds facilities', async () => {
    const { addFacility, search } = await startMarket();
    await addFacility({ capacityHead: 2000 });

    const { suggestions } = await search({ tolerancePercent: 10 });

    expect(suggestions).toEqual([{ change: 'tolerance', tolerancePercent: 20, matchCount: 1 }]);
  });

  it.each([
    ['dates', { startDate: '2030-03-02' }],
    ['biosecurity', { biosecurity: ['shower-in'] }],
    ['barn_types', { barnTypes: ['nursery'] }],
  ])('suggests clearing %s when only that excludes a facility', async (change, query) => {
    const { addFacility, search } = await startMarket();
    await addFacility();

    expect((await search(query)).suggestions).toEqual([{ change, matchCount: 1 }]);
  });

  it('suggests nothing when the search has a match', async () => {
    const { addFacility, search } = await startMarket();
    await addFacility();
    await addFacility({ milesNorth: 90 });

    expect((await search()).suggestions).toEqual([]);
  });

  it('suggests nothing in an empty market', async () => {
    const { search } = await startMarket();

    expect((await search()).suggestions).toEqual([]);
  });
});
