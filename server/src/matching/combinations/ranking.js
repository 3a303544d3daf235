/**
 * @typedef {object} SiteSet
 * @property {import('./sites.js').Site[]} sites In descending order of index.
 * @property {number} spread The longest chord between two of the sites.
 */
import { getChordLength } from './sites.js';

/** @type {SiteSet} */
export const EMPTY_SET = { sites: [], spread: 0 };

/** @returns {SiteSet} */
export function addSite({ sites, spread }, site) {
  let position = 0;
  let extendedSpread = spread;
  for (const member of sites) {
    if (member.index > site.index) position += 1;
    extendedSpread = Math.max(extendedSpread, getChordLength(member, site));
  }
  return { sites: sites.toSpliced(position, 0, site), spread: extendedSpread };
}

/**
 * Orders by spread, then by highest index, then by next highest. Adding a site never moves a set
 * forward in this order, so a partial set that ranks last rules out every set that contains it.
 */
function compareSets(first, second) {
  if (first.spread !== second.spread) return first.spread - second.spread;
  const position = first.sites.findIndex((site, index) => site !== second.sites[index]);
  return position === -1
    ? first.sites.length - second.sites.length
    : first.sites[position].index - second.sites[position].index;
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
    const maxIndex = this.sets.at(-1).sites[0].index;
    return sites.filter((site) => site.index <= maxIndex);
  }

  /** Regions overlap, so the same set can be offered more than once. */
  add(set) {
    if (!this.canAccept(set) || this.sets.some((kept) => compareSets(kept, set) === 0)) return;
    this.sets = [...this.sets, set].sort(compareSets).slice(0, this.limit);
    if (this.isFull) this.maxSpread = this.sets.at(-1).spread;
  }
}
