/** The search worker: holds a copy of every listing's searchable fields and runs queries on it. */
import { listClusters } from '../../map-pins/list-clusters.js';
import { browseListings } from '../browse.js';
import { findExactMatches, findMatches } from '../find-matches.js';
import { countWantedFits, listWantedFits } from '../wanted-fits.js';
import { Market } from './market.js';

const QUERIES = {
  browseListings,
  countWantedFits,
  findExactMatches,
  findMatches,
  listClusters,
  listWantedFits,
};

const market = new Market();

/**
 * Applies `changes`, which follow `afterSequence` in the change log, then runs `query` if given.
 * A worker that replaced a crashed one lacks the earlier changes, and answers with `resumeAfter`.
 */
export default function runTask({ afterSequence, changes, query }) {
  if (afterSequence > market.sequence) return { resumeAfter: market.sequence };
  market.applyChanges(changes);
  return { result: query && QUERIES[query.name](market, query.parameters) };
}
