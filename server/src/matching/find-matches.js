import { listCandidates } from './candidates.js';
import { findCombinations } from './combinations/find-combinations.js';
import { getCapacityRange, isInRange } from './fit.js';
import { findNearMatches } from './near-matches.js';
import { compareNeighbors, isAfterKey, toPageEntry } from './replica/neighbors.js';
import { listSuggestions } from './suggestions.js';

function pageExactMatches(matches, page) {
  return {
    exactMatchCount: matches.length,
    exactMatches: matches
      .filter((match) => isAfterKey(match, page.afterKey))
      .sort(compareNeighbors)
      .slice(0, page.limit)
      .map(toPageEntry),
  };
}

/** The number of exact matches, and up to `page.limit` of them after `page.afterKey`. */
export function findExactMatches({ facilities }, { criteria, today, page }) {
  const matches = listCandidates(facilities, criteria, getCapacityRange(criteria), today);
  return pageExactMatches(matches, page);
}

export function findExactAndCombinedMatches({ facilities }, { criteria, today, page }) {
  const capacityRange = getCapacityRange(criteria);
  const candidates = listCandidates(
    facilities,
    criteria,
    { min: 1, max: capacityRange.max },
    today,
  );
  const matches = candidates.filter(({ listing }) =>
    isInRange(listing.capacityHead, capacityRange),
  );
  return {
    ...pageExactMatches(matches, page),
    combinedMatches: findCombinations(candidates, capacityRange).map((sites) =>
      sites.map(({ id }) => id),
    ),
  };
}

/** The whole result of a search, with facilities as ids. */
export function findMatches(market, { criteria, today, page }) {
  const matches = findExactAndCombinedMatches(market, { criteria, today, page });
  const isEmpty = matches.exactMatchCount === 0 && matches.combinedMatches.length === 0;
  return {
    ...matches,
    nearMatches: findNearMatches(market.facilities, criteria, today),
    suggestions: isEmpty ? listSuggestions(market.facilities, criteria, today) : [],
  };
}
