import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ListingIndex } from '../../src/matching/replica/listing-index.js';
import { compareNeighbors, toNeighbor } from '../../src/matching/replica/neighbors.js';

const SEED = 20270111;
const CENTER = { lat: 42, lng: -93 };

const points = fc.record({
  latPublic: fc.nat(20).map((row) => 40 + row / 5),
  lngPublic: fc.nat(20).map((column) => -95 + column / 5),
});

/** A change without a point removes the listing. Rounds are long enough to rebuild the tree. */
const rounds = fc.record({
  changes: fc.array(fc.record({ rowId: fc.nat(600), point: fc.option(points) }), {
    maxLength: 500,
    size: 'max',
  }),
  maxMiles: fc.integer({ min: 5, max: 200 }),
  limit: fc.integer({ min: 1, max: 400 }),
});

describe('ListingIndex', () => {
  it('lists the same nearest listings as a full scan, through additions, moves and removals', () => {
    const property = fc.property(fc.array(rounds, { minLength: 6 }), (drawnRounds) => {
      const index = new ListingIndex();
      const listingsByRowId = new Map();

      for (const { changes, maxMiles, limit } of drawnRounds) {
        for (const { rowId, point } of changes) {
          const listing = point && { rowId, ...point };
          index.set(rowId, listing);
          listingsByRowId.set(rowId, listing);
        }

        const expected = [...listingsByRowId.values()]
          .filter(Boolean)
          .map((listing) => toNeighbor(CENTER, listing))
          .filter(({ distanceMiles }) => distanceMiles <= maxMiles)
          .sort(compareNeighbors)
          .slice(0, limit);
        expect(index.listNearest(CENTER, maxMiles, limit, () => true)).toEqual(expected);
      }
    });

    fc.assert(property, { seed: SEED, numRuns: 15 });
  });
});
