import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findCombinations } from '../../src/matching/combinations/find-combinations.js';
import { getCapacityRange } from '../../src/matching/fit.js';
import { enumerateCombinations, toCandidates } from './enumerate-combinations.js';

const SEED = 20270111;
const OPEN_ENDED = { availableFrom: '2027-01-01', availableUntil: null };

function createFacility(capacityHead, overrides) {
  return { capacityHead, latPublic: 42, lngPublic: -93, ...OPEN_ENDED, ...overrides };
}

function findCapacities(facilities, capacityRange) {
  return findCombinations(toCandidates(facilities), capacityRange).map((sites) =>
    sites.map(({ capacityHead }) => capacityHead),
  );
}

describe('findCombinations', () => {
  it('combines facilities whose total is within the range', () => {
    const candidates = [createFacility(1200), createFacility(1000), createFacility(300)];

    const combinations = findCapacities(candidates, { min: 2160, max: 2400 });

    expect(combinations).toEqual([[1200, 1000]]);
  });

  it('leaves out a facility that reaches the range alone', () => {
    const candidates = [createFacility(2160), createFacility(100)];

    expect(findCapacities(candidates, { min: 2160, max: 2640 })).toEqual([]);
  });

  it('does not use a facility twice', () => {
    const candidates = [createFacility(1200), createFacility(500)];

    expect(findCapacities(candidates, { min: 2400, max: 2400 })).toEqual([]);
  });

  it('ranks two distant sites before three on one point', () => {
    const distantPair = [createFacility(1100), createFacility(1300, { latPublic: 44 })];
    const candidates = [createFacility(700), createFacility(800), createFacility(900)];

    const combinations = findCapacities([...candidates, ...distantPair], {
      min: 2400,
      max: 2400,
    });

    expect(combinations).toEqual([
      [1100, 1300],
      [700, 800, 900],
    ]);
  });

  it('measures spread over the ground, where a degree of longitude is the shorter', () => {
    const north = createFacility(1001, { latPublic: 43 });
    const east = createFacility(1002, { lngPublic: -91.8 });

    const combinations = findCapacities([createFacility(1400), north, east], {
      min: 2400,
      max: 2410,
    });

    expect(combinations).toEqual([
      [1400, 1002],
      [1400, 1001],
    ]);
  });

  it('breaks a tie between sites on one point by their row ids', () => {
    const candidates = [1201, 1202, 1203].map((capacityHead) => createFacility(capacityHead));

    const combinations = findCapacities(candidates, { min: 2400, max: 2410 });

    expect(combinations).toEqual([
      [1201, 1202],
      [1201, 1203],
      [1202, 1203],
    ]);
  });

  it.each([
    { availableFrom: '2027-03-31', expectedCount: 1 },
    { availableFrom: '2027-04-01', expectedCount: 0 },
  ])(
    'finds $expectedCount when one window ends 2027-03-31 and the other starts $availableFrom',
    ({ availableFrom, expectedCount }) => {
      const candidates = [
        createFacility(1200, { availableUntil: '2027-03-31' }),
        createFacility(1200, { availableFrom }),
      ];

      expect(findCapacities(candidates, { min: 2400, max: 2400 })).toHaveLength(expectedCount);
    },
  );
});

describe('findCombinations against exhaustive enumeration', () => {
  const toDate = (dayOffset) =>
    new Date(Date.UTC(2027, 0, 1 + dayOffset)).toISOString().slice(0, 10);
  const createPoints = (gridSize) =>
    fc.record({
      latPublic: fc.nat(gridSize).map((row) => 40 + (4 * row) / gridSize),
      lngPublic: fc.nat(gridSize).map((column) => -96 + (5 * column) / gridSize),
    });
  const createWindows = (maxDayCount) =>
    fc.tuple(fc.nat(120), fc.nat(maxDayCount)).map(([firstDay, dayCount]) => ({
      availableFrom: toDate(firstDay),
      availableUntil: toDate(firstDay + dayCount),
    }));

  const commonCapacities = fc.constantFrom(600, 1000, 1200, 1250, 2400, 2500);
  const defaults = {
    capacities: commonCapacities,
    points: createPoints(10_000),
    windows: fc.constant(OPEN_ENDED),
    tolerances: fc.integer({ min: 0, max: 30 }),
    offsets: fc.constant(0),
  };
  const noTolerance = fc.constant(0);

  it.each([
    ['common capacities', {}],
    ['0% tolerance', { tolerances: noTolerance }],
    ['distinct capacities', { capacities: fc.integer({ min: 1, max: 25_000 }) }],
    [
      'distinct capacities at 0% tolerance',
      { capacities: fc.integer({ min: 1000, max: 1400 }), tolerances: noTolerance },
    ],
    [
      'a rare odd capacity',
      {
        capacities: fc.oneof({ arbitrary: commonCapacities, weight: 20 }, fc.constant(1237)),
        tolerances: noTolerance,
      },
    ],
    [
      'capacities in two narrow bands',
      {
        capacities: fc.oneof(
          fc.integer({ min: 1000, max: 1200 }),
          fc.integer({ min: 4800, max: 5000 }),
        ),
        tolerances: fc.nat(1),
      },
    ],
    [
      'distinct multiples of 10 at 0% tolerance',
      {
        capacities: fc.integer({ min: 100, max: 160 }).map((tens) => tens * 10),
        tolerances: noTolerance,
      },
    ],
    ['impossible totals', { tolerances: noTolerance, offsets: fc.constantFrom(1, 50, 9000) }],
    ['co-located sites', { points: createPoints(2) }],
    ['sites on one point', { points: fc.constant({ latPublic: 42, lngPublic: -93 }) }],
    ['short windows', { windows: createWindows(12) }],
    ['one-day windows', { windows: createWindows(0), tolerances: noTolerance }],
    ['mixed windows', { windows: fc.oneof(createWindows(60), defaults.windows) }],
  ])('returns the same combinations for %s', (_title, overrides) => {
    const { capacities, points, windows, tolerances, offsets } = { ...defaults, ...overrides };
    const facilities = fc
      .tuple(capacities, points, windows)
      .map(([capacityHead, point, window]) => ({ capacityHead, ...point, ...window }));
    const searches = fc.record({
      facilities: fc.array(facilities, { minLength: 4, maxLength: 120, size: 'max' }),
      siteCount: fc.integer({ min: 2, max: 4 }),
      tolerancePercent: tolerances,
      offset: offsets,
    });

    const property = fc.property(searches, ({ siteCount, tolerancePercent, offset, ...search }) => {
      const candidates = toCandidates(search.facilities);
      const headCount = search.facilities
        .slice(0, siteCount)
        .reduce((total, { capacityHead }) => total + capacityHead, offset);
      const capacityRange = getCapacityRange({ headCount, tolerancePercent });

      expect(findCombinations(candidates, capacityRange)).toEqual(
        enumerateCombinations(candidates, capacityRange),
      );
    });

    fc.assert(property, { seed: SEED, numRuns: 40 });
  });
});
