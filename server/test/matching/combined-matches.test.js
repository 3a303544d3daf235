import { describe, expect, it } from 'vitest';
import { getIds, startMarket } from './market.js';

const TEN_DAYS = { startDate: '2030-04-01', endDate: '2030-04-10' };

async function findCombination(firstFields, secondFields, query) {
  const { addFacility, search } = await startMarket();
  await addFacility({ capacityHead: 1200, ...firstFields });
  await addFacility({ capacityHead: 1000, ...secondFields });
  return (await search(query)).combinedMatches[0];
}

describe('GET /matches combined matches', () => {
  it('combines 1,200 and 1,000 for 2,400 head ±10% while the 2,400 facility is hidden', async () => {
    const { addFacility, search } = await startMarket();
    await addFacility({ capacityHead: 2400, hidden: true });
    const sites = [
      await addFacility({ capacityHead: 1200 }),
      await addFacility({ capacityHead: 1000 }),
    ];

    const { exactMatches, combinedMatches } = await search({ tolerancePercent: 10 });

    expect(exactMatches.items).toEqual([]);
    expect(combinedMatches.map(({ facilities }) => getIds(facilities))).toEqual([getIds(sites)]);
  });

  it('states the total and the shortfall', async () => {
    expect(await findCombination()).toMatchObject({
      totalCapacityHead: 2200,
      headDifference: -200,
    });
  });

  it('states the spread and the distance to the farthest site', async () => {
    const combination = await findCombination({ milesNorth: 22 }, { milesNorth: 31 });

    expect(combination).toMatchObject({ spreadMiles: 10, distanceMiles: 30 });
  });

  it("intersects the sites' windows", async () => {
    const combination = await findCombination(
      { availableFrom: '2030-04-01', availableUntil: '2030-09-01' },
      { availableFrom: '2030-05-01' },
    );

    expect(combination).toMatchObject({
      availableFrom: '2030-05-01',
      availableUntil: '2030-09-01',
    });
  });

  it('does not combine windows that never overlap', async () => {
    const combination = await findCombination(
      { availableUntil: '2030-04-30' },
      { availableFrom: '2030-05-01' },
    );

    expect(combination).toBeUndefined();
  });

  it.each([
    { barnType: 'nursery', expected: true },
    { barnType: 'finisher', expected: false },
  ])(
    'sets hasMixedBarnTypes to $expected for a finisher and a $barnType',
    async ({ barnType, expected }) => {
      const combination = await findCombination({ barnType: 'finisher' }, { barnType });

      expect(combination.hasMixedBarnTypes).toBe(expected);
    },
  );

  it('sums the estimated cost when every site has a rate', async () => {
    const combination = await findCombination(
      { askingRateCents: 3650 },
      { askingRateCents: 7300 },
      TEN_DAYS,
    );

    expect(combination.estimatedCostCents).toBe(1200 * 100 + 1000 * 200);
  });

  it('has no estimated cost when a site has no rate', async () => {
    const combination = await findCombination({ askingRateCents: 3650 }, {}, TEN_DAYS);

    expect(combination.estimatedCostCents).toBeNull();
  });

  it('ranks the nearer of two combinations with the same spread first', async () => {
    const { addFacility, search } = await startMarket();
    for (const milesNorth of [40, 40, 10, 10])
      await addFacility({ capacityHead: 1200, milesNorth });

    const { combinedMatches } = await search();

    expect(combinedMatches.slice(0, 2)).toMatchObject([
      { spreadMiles: 0, distanceMiles: 10 },
      { spreadMiles: 0, distanceMiles: 40 },
    ]);
  });
});
