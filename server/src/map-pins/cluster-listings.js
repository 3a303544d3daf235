/**
 * Clusters in two steps. A grid of small cells reduces any number of listings to at most a few
 * thousand groups in one pass, and supercluster merges the groups whose pins would overlap. A
 * supercluster index of all listings would have to be rebuilt for every filter and every write.
 */
import Supercluster from 'supercluster';

const TILE_SIZE_POINTS = 256;
const CELL_SIZE_POINTS = 16;
const CLUSTER_RADIUS_POINTS = 56;

/** Beyond this many listings, the zoom is lowered until the viewport has a screen's size. */
const MAX_UNCLUSTERED_COUNT = 500;
const MAX_VIEWPORT_POINTS = 2048;

/** A Web Mercator degree of latitude is at most this many degrees of longitude long in the US. */
const MAX_LATITUDE_STRETCH = 2;

function limitZoom(zoom, { west, south, east, north }) {
  const lngSpan = west <= east ? east - west : east - west + 360;
  const worldFraction = Math.max(lngSpan, north - south) / 360;
  const maxZoom = Math.floor(Math.log2(MAX_VIEWPORT_POINTS / TILE_SIZE_POINTS / worldFraction));
  return Math.min(zoom, maxZoom);
}

function createGroup(listing) {
  const { latPublic: lat, lngPublic: lng } = listing;
  return {
    listing,
    count: 1,
    latSum: lat,
    lngSum: lng,
    west: lng,
    south: lat,
    east: lng,
    north: lat,
  };
}

function mergeGroup(group, other) {
  group.count += other.count;
  group.latSum += other.latSum;
  group.lngSum += other.lngSum;
  group.west = Math.min(group.west, other.west);
  group.south = Math.min(group.south, other.south);
  group.east = Math.max(group.east, other.east);
  group.north = Math.max(group.north, other.north);
}

function groupByCell(listings, zoom) {
  const columnCount = (2 ** zoom * TILE_SIZE_POINTS) / CELL_SIZE_POINTS;
  const columnsPerDegree = columnCount / 360;
  const groupsByCell = new Map();
  for (const listing of listings) {
    const column = Math.floor((listing.lngPublic + 180) * columnsPerDegree);
    const row = Math.floor((listing.latPublic + 90) * columnsPerDegree * MAX_LATITUDE_STRETCH);
    const cell = row * columnCount + column;
    const group = groupsByCell.get(cell);
    if (group) mergeGroup(group, createGroup(listing));
    else groupsByCell.set(cell, createGroup(listing));
  }
  return [...groupsByCell.values()];
}

function toFeature(group) {
  const coordinates = [group.lngSum / group.count, group.latSum / group.count];
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties: group };
}

/** Supercluster merges greedily. Largest first, the clusters stay the same while the map pans. */
function compareGroups(first, second) {
  return second.count - first.count || first.west - second.west || first.south - second.south;
}

function mergeOverlappingGroups(groups, zoom) {
  return new Supercluster({
    minZoom: zoom,
    maxZoom: zoom,
    extent: TILE_SIZE_POINTS,
    radius: CLUSTER_RADIUS_POINTS,
    map: (group) => ({ ...group }),
    reduce: mergeGroup,
  })
    .load(groups.sort(compareGroups).map(toFeature))
    .getClusters([-180, -90, 180, 90], zoom)
    .map((feature) => feature.properties);
}

function toCluster({ listing, count, latSum, lngSum, west, south, east, north }) {
  const point = { lat: latSum / count, lng: lngSum / count, count };
  return count === 1 ? { ...point, listing } : { ...point, bounds: { west, south, east, north } };
}

/**
 * @returns {Array<{ lat: number, lng: number, count: number, listing?: object, bounds?: object }>}
 *   A cluster of one has its `listing`, and a larger one the `bounds` of its listings.
 */
export function clusterListings(listings, { bounds, zoom: requestedZoom }) {
  const zoom =
    listings.length > MAX_UNCLUSTERED_COUNT ? limitZoom(requestedZoom, bounds) : requestedZoom;
  return mergeOverlappingGroups(groupByCell(listings, zoom), zoom).map(toCluster);
}
