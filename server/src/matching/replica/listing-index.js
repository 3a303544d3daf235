import KDBush from 'kdbush';
import { getBoundingBox } from '../../geo/distance.js';
import { compareNeighbors, toNeighbor } from './neighbors.js';

const MAX_RECENT_COUNT = 200;
const RADIUS_DOUBLING_COUNT = 5;

/** Keeps rounding from dropping a listing at the edge of a bounding box. */
const EDGE_MARGIN_MILES = 0.001;

/** @typedef {import('./neighbors.js').Neighbor} Neighbor */

function isInBounds({ latPublic, lngPublic }, { west, south, east, north }) {
  return lngPublic >= west && lngPublic <= east && latPublic >= south && latPublic <= north;
}

function buildTree(listings) {
  const tree = new KDBush(listings.length);
  for (const listing of listings) tree.add(listing.lngPublic, listing.latPublic);
  return tree.finish();
}

/**
 * Listings of one type in memory, indexed by public point. KDBush is immutable, so changed listings
 * wait in a short list that every query also reads, and the tree is rebuilt when that list is full.
 */
export class ListingIndex {
  #tree = buildTree([]);

  /** By position in the tree; null where a listing has since been changed or removed. */
  #indexedListings = [];
  #positionsByRowId = new Map();
  #recentListingsByRowId = new Map();

  /** Adds or replaces a listing, or removes it when `listing` is null. */
  set(rowId, listing) {
    const position = this.#positionsByRowId.get(rowId);
    if (position !== undefined) this.#indexedListings[position] = null;
    if (listing) this.#recentListingsByRowId.set(rowId, listing);
    else this.#recentListingsByRowId.delete(rowId);
  }

  #rebuildIfDue() {
    if (this.#recentListingsByRowId.size <= MAX_RECENT_COUNT) return;
    const listings = [
      ...this.#indexedListings.filter(Boolean),
      ...this.#recentListingsByRowId.values(),
    ];
    // Copying in the tree's order puts neighbors next to each other in memory, as scans read them.
    this.#indexedListings = Array.from(buildTree(listings).ids, (id) => ({ ...listings[id] }));
    this.#tree = buildTree(this.#indexedListings);
    this.#positionsByRowId = new Map(
      this.#indexedListings.map(({ rowId }, position) => [rowId, position]),
    );
    this.#recentListingsByRowId.clear();
  }

  /** Bounds whose `west` is greater than their `east` cross the antimeridian. */
  listInBounds(bounds, isIncluded) {
    const { west, south, east, north } = bounds;
    if (west > east) {
      return [{ east: 180 }, { west: -180 }].flatMap((edge) =>
        this.listInBounds({ ...bounds, ...edge }, isIncluded),
      );
    }

    this.#rebuildIfDue();
    const listings = [...this.#recentListingsByRowId.values()].filter(
      (listing) => isInBounds(listing, bounds) && isIncluded(listing),
    );
    for (const position of this.#tree.range(west, south, east, north)) {
      const listing = this.#indexedListings[position];
      if (listing && isIncluded(listing)) listings.push(listing);
    }
    return listings;
  }

  /** @returns {Neighbor[]} In no particular order. */
  listWithin(center, maxMiles, isIncluded) {
    const box = getBoundingBox(center, maxMiles + EDGE_MARGIN_MILES);
    // Callers pass objects of many shapes, which would slow the property reads in the loop.
    const point = { lat: center.lat, lng: center.lng };
    return this.listInBounds(box, isIncluded)
      .map((listing) => toNeighbor(point, listing))
      .filter(({ distanceMiles }) => distanceMiles <= maxMiles);
  }

  /**
   * Doubles the radius until it holds `limit` listings, so that a dense market costs no more than a
   * sparse one.
   *
   * @returns {Neighbor[]} In the order of `compareNeighbors`.
   */
  listNearest(center, maxMiles, limit, isIncluded) {
    for (let miles = maxMiles / 2 ** RADIUS_DOUBLING_COUNT; ; miles *= 2) {
      const neighbors = this.listWithin(center, miles, isIncluded);
      if (neighbors.length >= limit || miles >= maxMiles) {
        return neighbors.sort(compareNeighbors).slice(0, limit);
      }
    }
  }
}
