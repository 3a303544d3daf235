import { selectListings } from '../matching/browse.js';
import { clusterListings } from './cluster-listings.js';

/** Runs in the search worker. */
export function listClusters(market, { bounds, zoom, ...selection }) {
  const { index, isIncluded } = selectListings(market, selection);
  return clusterListings(index.listInBounds(bounds, isIncluded), { bounds, zoom });
}
