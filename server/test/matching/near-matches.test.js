import { describe, expect, it } from 'vitest';
import { findNearMatches } from '../../src/matching/near-matches.js';
import { ListingIndex } from '../../src/matching/replica/listing-index.js';
import { offsetPoint } from '../../src/geo/distance.js';
import { startMarket } from './market.js';

const TODAY = '2030-03-01';
const CRITERIA = {
  lat: 42,
  lng: -93,
  radiusMiles: 50,
  headCount: 2400,
  tolerancePercent: 10,
  startDate: '2030-04-01',
  endDate: '2030-07-31',
  biosecurity: ['shower-in', 'truck-wash'],
  barnTypes: ['finisher'],
};

/** Each facility matches CRITERIA exactly, apart from its overrides. */
function createIndex(overridesByFacility) {
  const index = new ListingIndex();
  overridesByFacility.forEach(({ milesNorth = 0, ...overrides }, rowId) => {
    const { lat, lng } = offsetPoint(CRITERIA, 0, milesNorth);
    index.set(rowId, {
      rowId,
      id: rowId,
      isOnMarket: true,
      latPublic: lat,
      lngPublic: lng,
      capacityHead: 2400,
      barnType: 'finisher',
      biosecurity: CRITERIA.biosecurity,
      availableFrom: CRITERIA.startDate,
      availableUntil: null,
      ...overrides,
    });
  });
  return index;
}

describe('findNearMatches', () => {
  it.each([
    [{ availableFrom: '2030-04-22' }, { reason: 'opens_late', dayCount: 21 }],
    [{ availableUntil: '2030-07-10' }, { reason: 'ends_early', dayCount: 21 }],
    [{ capacityHead: 4800 }, { reason: 'capacity_over' }],
    [{ capacityHead: 1680 }, { reason: 'capacity_under' }],
    [{ milesNorth: 74.9 }, { reason: 'outside_radius', excessMiles: expect.closeTo(24.9) }],
    [{ biosecurity: ['shower-in'] }, { reason: 'missing_tag', tag: 'truck-wash' }],
  ])('gives the reason for %j', (overrides, expectedMiss) => {
    expect(findNearMatches(createIndex([overrides]), CRITERIA, TODAY)).toEqual([
      { id: 0, ...expectedMiss },
    ]);
  });

  it.each([
    ['an exact match', {}],
    ['opening 22 days late', { availableFrom: '2030-04-23' }],
    ['ending 22 days early', { availableUntil: '2030-07-09' }],
    ['a capacity above 200%', { capacityHead: 4801 }],
    ['a capacity below 70%', { capacityHead: 1679 }],
    ['over 25 miles outside the radius', { milesNorth: 75.1 }],
    ['two missing tags', { biosecurity: [] }],
    ['two narrow misses', { capacityHead: 3000, availableFrom: '2030-04-02' }],
    ['another barn type', { barnType: 'nursery', capacityHead: 3000 }],
    ['a facility off the market', { isOnMarket: false, capacityHead: 3000 }],
  ])('excludes %s', (_title, overrides) => {
    expect(findNearMatches(createIndex([overrides]), CRITERIA, TODAY)).toEqual([]);
  });

  it('excludes a window that ended before today', () => {
    const index = createIndex([{ availableFrom: '2030-01-01', availableUntil: '2030-02-28' }]);

    expect(
      findNearMatches(index, { ...CRITERIA, startDate: TODAY, endDate: TODAY }, TODAY),
    ).toEqual([]);
  });

  it('returns the nearest 10', () => {
    const distancesMiles = [12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1];
    const index = createIndex(
      distancesMiles.map((milesNorth) => ({ milesNorth, capacityHead: 3000 })),
    );

    const nearMatches = findNearMatches(index, CRITERIA, TODAY);

    expect(nearMatches.map(({ id }) => distancesMiles[id])).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
    ]);
  });
});

describe('GET /matches near matches', () => {
  it('returns the facility with its reason and the excess rounded to 5 miles', async () => {
    const { addFacility, search } = await startMarket();
    const { id } = await addFacility({ milesNorth: 64 });

    const { nearMatches } = await search();

    expect(nearMatches).toMatchObject([
      { facility: { id }, reason: 'outside_radius', excessMiles: 15 },
    ]);
  });

  it('states the spare head of a facility that is too large', async () => {
    const { addFacility, search } = await startMarket();
    await addFacility({ capacityHead: 3000 });

    const { nearMatches } = await search();

    expect(nearMatches).toMatchObject([
      { facility: { headDifference: 600 }, reason: 'capacity_over' },
    ]);
  });
});
