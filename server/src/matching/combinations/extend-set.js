/** Branch and bound over a pool of sites that are too close together to be split into regions. */
import { addSite } from './ranking.js';
import { partitionRareSites } from './rare-sites.js';
import { getChordLength, haveOverlappingWindows } from './sites.js';
import { filterViableSites, getCapacityBounds, getCapacityScale } from './viable-sites.js';

/** A pool up to this size is enumerated faster than it is filtered. */
export const SMALL_POOL_SIZE = 32;

/** The sites from `pool[startIndex]` on that can be in one set with `site`. */
function getPartners(site, pool, startIndex, { min, max }, maxSpread) {
  const partners = [];
  for (let index = startIndex; index < pool.length; index += 1) {
    const other = pool[index];
    if (
      other.capacity >= min &&
      other.capacity <= max &&
      getChordLength(site, other) <= maxSpread &&
      haveOverlappingWindows(site, other)
    ) {
      partners.push(other);
    }
  }
  return partners;
}

/** Tries each of the first `branchCount` sites as the next member, with the sites after it. */
function branchOnSites(ranking, set, pool, target, branchCount) {
  const scale = getCapacityScale(pool);
  for (let index = 0; index < branchCount; index += 1) {
    const site = pool[index];
    const remainder = {
      siteCount: target.siteCount - 1,
      min: target.min - site.capacity,
      max: target.max - site.capacity,
    };
    const extendedSet = addSite(set, site);
    if (ranking.canAccept(extendedSet)) {
      const bounds = getCapacityBounds(remainder, scale);
      const partners = getPartners(site, pool, index + 1, bounds, ranking.maxSpread);
      extendSet(ranking, extendedSet, partners, remainder);
    }
  }
}

/**
 * When every solution needs one of a few sites, trying those first leaves a pool that the next
 * filter empties, instead of a search from each of the common sites.
 */
function branchOnRareSitesFirst(ranking, set, pool, target) {
  if (pool.length === 0) return;
  const [rareSites, otherSites] = partitionRareSites(pool);
  branchOnSites(ranking, set, [...rareSites, ...otherSites], target, rareSites.length);
  extendSet(ranking, set, otherSites, target);
}

/**
 * Offers `ranking` every completion of `set` by `target.siteCount` sites of `pool` that could enter.
 *
 * @param {import('./ranking.js').Ranking} ranking
 * @param {import('./ranking.js').SiteSet} set
 * @param {import('./sites.js').Site[]} pool Sites whose windows overlap those of `set`. When one
 *   site is missing, each of them completes the total.
 * @param {import('./viable-sites.js').Target} target What is still missing.
 */
export function extendSet(ranking, set, pool, target) {
  if (pool.length < target.siteCount) return;

  if (target.siteCount === 1) {
    for (const site of pool) ranking.add(addSite(set, site));
  } else if (pool.length <= SMALL_POOL_SIZE) {
    branchOnSites(ranking, set, pool, target, pool.length);
  } else {
    const viableSites = filterViableSites(pool, target);
    branchOnRareSitesFirst(ranking, set, viableSites, target);
  }
}
