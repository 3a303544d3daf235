/** The search worker: holds a copy of every listing's searchable fields and runs queries on it. */
import { listClusters } from '../../map-pins/list-clusters.js';
import { browseListings } from '../browse.js';
import { findExactMatches, findMatches } from '../find-matches.js';
import { countWantedFits, listWantedFits } from '../wanted-fits.js';
import { ListingIndex } from './listing-index.js';

const QUERIES = {
  browseListings,
  countWantedFits,
  findExactMatches,
  findMatches,
  listClusters,
  listWantedFits,
};

const market = { facilities: new ListingIndex(), wantedPosts: new ListingIndex() };
let appliedSequence = 0;

/**
 * Applies `changes`, which follow `afterSequence` in the change log, then runs `query` if given.
 * A worker that replaced a crashed one lacks the earlier changes, and answers with `resumeAfter`.
 */
export default function runTask({ afterSequence, changes, query }) {
  if (afterSequence > appliedSequence) return { resumeAfter: appliedSequence };

  for (const { sequence, listingType, rowId, listing } of changes) {
    if (sequence <= appliedSequence) continue;
    (listingType === 'facility' ? market.facilities : market.wantedPosts).set(rowId, listing);
    appliedSequence = sequence;
  }
  return { result: query && QUERIES[query.name](market, query.parameters) };
}
