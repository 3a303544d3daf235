import { listCandidates } from './candidates.js';
import { findCombinations } from './combinations/find-combinations.js';
import { getCapacityRange } from './fit.js';
import { findNearMatches } from './near-matches.js';
import { compareNeighbors, isAfterKey, toPageEntry } from './replica/listing-index.js';
import { listSuggestions } from './suggestions.js';

/** The number of exact matches, and up to `page.limit` of them after `page.afterKey`. */
export function findExactMatches({ facilities }, { criteria, today, page }) {
  const matches = listCandidates(facilities, criteria, getCapacityRange(criteria), today);
  return {
    exactMatchCount: matches.length,
    exactMatches: matches
      .filter((match) => isAfterKey(match, page.afterKey))
      .sort(compareNeighbors)
      .slice(0, page.limit)
      .map(toPageEntry),
  };
}

/** Candidates are passed nearest first, so among equal spreads the nearer combination wins. */
export function findCombinedMatches(facilities, criteria, today) {
  const capacityRange = getCapacityRange(criteria);
  const smallerCapacities = { min: 1, max: capacityRange.min - 1 };
  const candidates = listCandidates(facilities, criteria, smallerCapacities, today)
    .sort(compareNeighbors)
    .map(({ listing }) => listing);
  return findCombinations(candidates, capacityRange).map((sites) => sites.map(({ id }) => id));
}

/** The whole result of a search, with facilities as ids. */
export function findMatches(market, { criteria, today, page }) {
  const { facilities } = market;
  const { exactMatchCount, exactMatches } = findExactMatches(market, { criteria, today, page });
  const combinedMatches = findCombinedMatches(facilities, criteria, today);
  const hasMatches = exactMatchCount > 0 || combinedMatches.length > 0;
  return {
    exactMatchCount,
    exactMatches,
    combinedMatches,
    nearMatches: findNearMatches(facilities, criteria, today),
    suggestions: hasMatches ? [] : listSuggestions(facilities, criteria, today),
  };
}
