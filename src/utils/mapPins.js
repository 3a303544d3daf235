import clamp from 'lodash/clamp';
import contract from '../api/contract.json';
import { formatCount, formatNumber } from './formatters';

const MILES_PER_DEGREE_OF_LATITUDE = 69;
const MAX_ZOOM = 22;

// Rounding the zoom down merges pins that have room, and rounding it to the nearest overlaps them.
const ZOOM_ROUNDING_BIAS = 0.4;

/** Zooming in separates nothing beyond this level, or inside this radius, given the 5-mile blur. */
const MAX_SEPARATING_ZOOM = 10;
const MIN_FIT_RADIUS_MILES = 4;

const MAX_FIT_RADIUS_MILES = 1000;
const CLUSTER_FIT_MARGIN = 1.4;
const ZOOM_OUT_SCALE = 1.5;

// Fitting this fraction of the map's width zooms in slightly, so that no pin joins a cluster.
const REVEAL_WIDTH_FRACTION = 0.8;

/**
 * The viewport parameters of GET /map-pins. The bounds are widened to a grid of half tiles, so
 * that a small pan repeats a cached request.
 *
 * @param {import('../services/interfaces').MapViewport} viewport
 */
export function toViewportParams({ bounds, zoom: fractionalZoom }) {
  const zoom = clamp(Math.floor(fractionalZoom + ZOOM_ROUNDING_BIAS), 0, MAX_ZOOM);
  const step = 180 / 2 ** zoom;
  const snap = (degrees, roundToInteger, { minimum, maximum }) =>
    clamp(roundToInteger(degrees / step) * step, minimum, maximum);

  return {
    zoom,
    west: snap(bounds.west, Math.floor, contract.Longitude),
    south: snap(bounds.south, Math.floor, contract.Latitude),
    east: snap(bounds.east, Math.ceil, contract.Longitude),
    north: snap(bounds.north, Math.ceil, contract.Latitude),
  };
}

function getEnclosingArea({ west, south, east, north }, scale) {
  const latitude = (south + north) / 2;
  const width = (east - west) * Math.cos((latitude * Math.PI) / 180);
  const radiusMiles = (Math.hypot(width, north - south) * MILES_PER_DEGREE_OF_LATITUDE) / 2;
  return { latitude, longitude: (west + east) / 2, radiusMiles: radiusMiles * scale };
}

/** The area that spreads a cluster's listings over the map, or null when only a list can show them. */
export function getClusterArea(bounds, zoom) {
  const area = getEnclosingArea(bounds, CLUSTER_FIT_MARGIN);
  return zoom < MAX_SEPARATING_ZOOM && area.radiusMiles >= MIN_FIT_RADIUS_MILES ? area : null;
}

/**
 * The area that brings `pin` above the middle of the map, or null when the bottom `coveredFraction`
 * of `bounds` does not contain it.
 */
export function getRevealArea(pin, { west, south, east, north }, coveredFraction) {
  if (pin.lat - south >= (north - south) * coveredFraction) return null;

  const { radiusMiles } = getEnclosingArea(
    { west, east, south: pin.lat, north: pin.lat },
    REVEAL_WIDTH_FRACTION,
  );
  const latitude = pin.lat - radiusMiles / MILES_PER_DEGREE_OF_LATITUDE / 4;
  return { latitude, longitude: pin.lng, radiusMiles };
}

export function getZoomedOutArea(bounds) {
  const area = getEnclosingArea(bounds, ZOOM_OUT_SCALE);
  return { ...area, radiusMiles: Math.min(area.radiusMiles, MAX_FIT_RADIUS_MILES) };
}

/** "3 barns", "1 Wanted post" or "3 of your barns". */
export function formatListingCount(count, { listingType, scope }) {
  if (scope === 'own') return `${formatNumber(count)} of your barns`;
  return formatCount(count, listingType === 'wanted' ? 'Wanted post' : 'barn');
}

/** "Barn, 2,400 head" for one listing, and the count for a cluster or an anonymous pin. */
export function formatPinLabel(pin) {
  if (!pin.listingId) return formatListingCount(pin.count, pin);
  const labels = pin.isOwn
    ? { facility: 'Your barn', wanted: 'Your Wanted post' }
    : { facility: 'Barn', wanted: 'Wanted post' };
  return `${labels[pin.listingType]}, ${formatNumber(pin.headCount)} head`;
}
