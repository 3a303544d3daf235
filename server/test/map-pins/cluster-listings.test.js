import sumBy from 'lodash-es/sumBy.js';
import times from 'lodash-es/times.js';
import { describe, expect, it } from 'vitest';
import { clusterListings } from '../../src/map-pins/cluster-listings.js';

const BOUNDS = { west: -100, south: 38, east: -90, north: 46 };

/** 50,000 listings on a 250 × 200 lattice that fills BOUNDS. */
const LISTINGS = times(50_000, (index) => ({
  lngPublic: BOUNDS.west + (index % 250) * 0.04,
  latPublic: BOUNDS.south + Math.floor(index / 250) * 0.04,
}));

describe('clusterListings', () => {
  it('counts every listing once', () => {
    expect(sumBy(clusterListings(LISTINGS, { bounds: BOUNDS, zoom: 6 }), 'count')).toBe(50_000);
  });

  it('reduces 50,000 listings on a screen to under 100 pins', () => {
    expect(clusterListings(LISTINGS, { bounds: BOUNDS, zoom: 6 }).length).toBeLessThan(100);
  });

  it('limits the pins when the zoom is too high for the viewport', () => {
    expect(clusterListings(LISTINGS, { bounds: BOUNDS, zoom: 22 }).length).toBeLessThan(2000);
  });

  it('merges neighbors on either side of a cell edge', () => {
    const listings = [-90.0001, -89.9999].map((lngPublic) => ({ lngPublic, latPublic: 42 }));

    expect(clusterListings(listings, { bounds: BOUNDS, zoom: 10 })).toMatchObject([
      { count: 2, bounds: { west: -90.0001, south: 42, east: -89.9999, north: 42 } },
    ]);
  });
});
