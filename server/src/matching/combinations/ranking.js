/**
 * @typedef {object} SiteSet
 * @property {import('./sites.js').Site[]} sites Farthest from the search's center first.
 * @property {number} spread The longest chord between two of the sites.
 */
import { compareSites, getChordLength } from './sites.js';

/** @type {SiteSet} */
export const EMPTY_SET = { sites: [], spread: 0 };

/** @returns {SiteSet} */
export function addSite({ sites, spread }, site) {
  let position = 0;
  let extendedSpread = spread;
  for (const member of sites) {
    if (compareSites(member, site) > 0) position += 1;
    extendedSpread = Math.max(extendedSpread, getChordLength(member, site));
  }
  return { sites: sites.toSpliced(position, 0, site), spread: extendedSpread };
}

/**
 * Orders by spread, then by farthest site, then by next farthest. Adding a site never moves a set
 * forward in this order, so a partial set that ranks last rules out every set that contains it.
 */
function compareSets(first, second) {
  if (first.spread !== second.spread) return first.spread - second.spread;
  const position = first.sites.findIndex((site, index) => site !== second.sites[index]);
  return position === -1
    ? first.sites.length - second.sites.length
    : compareSites(first.sites[position], second.sites[position]);
}

/** The best `limit` sets found so far, all of one size. */
export class Ranking {
  /** @type {SiteSet[]} */
  sets = [];

  /** No set with a larger spread can still enter. */
  maxSpread = Infinity;

  constructor(limit) {
    this.limit = limit;
  }

  get isFull() {
    return this.sets.length === this.limit;
  }

  /** False when neither this set nor any set that contains it can still enter. */
  canAccept(set) {
    return !this.isFull || compareSets(set, this.sets.at(-1)) < 0;
  }

  /** Once every kept set is on one point, only sites that win the tie can still enter. */
  filterContenders(sites) {
    if (this.maxSpread > 0) return sites;
    const [farthestSite] = this.sets.at(-1).sites;
    return sites.filter((site) => compareSites(site, farthestSite) <= 0);
  }

  /** Regions overlap, so the same set can be offered more than once. */
  add(set) {
    if (!this.canAccept(set) || this.sets.some((kept) => compareSets(kept, set) === 0)) return;
    this.sets = [...this.sets, set].sort(compareSets).slice(0, this.limit);
    if (this.isFull) this.maxSpread = this.sets.at(-1).spread;
  }
}
