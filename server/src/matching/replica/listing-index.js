import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { getBoundingBox, getDistanceMiles, getPublicPoint } from '../../geo/distance.js';

const KILOMETERS_PER_MILE = 1.609344;

/** Absorbs the difference between geokdbush's distances and ours, and rounding at a box's edge. */
const RADIUS_MARGIN = 1.001;
const MIN_RADIUS_MILES = 0.001;

/** @typedef {{ listing: object, distanceMiles: number }} Neighbor */

/** The cursor key, `[distanceMiles, rowId]`, that precedes every neighbor. */
export const FIRST_NEIGHBOR_KEY = [-1, 0];

/** Orders neighbors by distance. The row id keeps listings on one point in a stable order. */
export function compareNeighbors(first, second) {
  return first.distanceMiles - second.distanceMiles || first.listing.rowId - second.listing.rowId;
}

/** What the main thread needs to load a listing and to continue the page after it. */
export function toPageEntry({ listing, distanceMiles }) {
  return { id: listing.id, key: [distanceMiles, listing.rowId] };
}

export function isAfterKey(neighbor, [distanceMiles, rowId]) {
  return compareNeighbors(neighbor, { distanceMiles, listing: { rowId } }) > 0;
}

/** @returns {Neighbor} */
export function toNeighbor(center, listing) {
  return { listing, distanceMiles: getDistanceMiles(center, getPublicPoint(listing)) };
}

/** Listings of one type in memory, indexed by public point. */
export class ListingIndex {
  #listingsByRowId = new Map();

  /** KDBush is immutable, so a change discards the tree and the next query rebuilds it. */
  #snapshot = null;

  /** Adds or replaces a listing, or removes it when `listing` is null. */
  set(rowId, listing) {
    if (listing) this.#listingsByRowId.set(rowId, listing);
    else this.#listingsByRowId.delete(rowId);
    this.#snapshot = null;
  }

  #getSnapshot() {
    if (!this.#snapshot) {
      const listings = [...this.#listingsByRowId.values()];
      const tree = new KDBush(listings.length);
      for (const listing of listings) tree.add(listing.lngPublic, listing.latPublic);
      this.#snapshot = { listings, tree: tree.finish() };
    }
    return this.#snapshot;
  }

  /** Bounds whose `west` is greater than their `east` cross the antimeridian. */
  listInBounds(bounds, isIncluded) {
    const { west, south, east, north } = bounds;
    if (west > east) {
      return [{ east: 180 }, { west: -180 }].flatMap((edge) =>
        this.listInBounds({ ...bounds, ...edge }, isIncluded),
      );
    }
    const { listings, tree } = this.#getSnapshot();
    return tree
      .range(west, south, east, north)
      .map((position) => listings[position])
      .filter(isIncluded);
  }

  /** @returns {Neighbor[]} In no particular order. */
  listWithin(center, maxMiles, isIncluded) {
    const box = getBoundingBox(center, maxMiles * RADIUS_MARGIN + MIN_RADIUS_MILES);
    return this.listInBounds(box, isIncluded)
      .map((listing) => toNeighbor(center, listing))
      .filter(({ distanceMiles }) => distanceMiles <= maxMiles);
  }

  /**
   * Reads outward from `center` only as far as it takes to find `limit` listings.
   *
   * @returns {Neighbor[]} In the order of `compareNeighbors`.
   */
  listNearest(center, maxMiles, limit, isIncluded) {
    const { listings, tree } = this.#getSnapshot();
    const maxKilometers = maxMiles * KILOMETERS_PER_MILE * RADIUS_MARGIN;
    const nearest = around(tree, center.lng, center.lat, limit, maxKilometers, (position) =>
      isIncluded(listings[position]),
    ).map((position) => toNeighbor(center, listings[position]));

    // The limit can fall among listings on one point, which `around` returns in any order.
    const neighbors =
      nearest.length < limit
        ? nearest
        : this.listWithin(center, nearest.at(-1).distanceMiles * RADIUS_MARGIN, isIncluded);
    return neighbors
      .filter(({ distanceMiles }) => distanceMiles <= maxMiles)
      .sort(compareNeighbors)
      .slice(0, limit);
  }
}
