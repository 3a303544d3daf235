export const EARTH_RADIUS_MILES = 3958.8;
export const BLUR_RADIUS_MILES = 5;

const SHOWN_DISTANCE_STEP_MILES = 5;

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Haversine distance between two `{ lat, lng }` points. */
export function getDistanceMiles(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(haversine));
}

export function roundDistanceMiles(distanceMiles) {
  return Math.round(distanceMiles / SHOWN_DISTANCE_STEP_MILES) * SHOWN_DISTANCE_STEP_MILES;
}

export function getPublicPoint(listing) {
  return { lat: listing.latPublic, lng: listing.lngPublic };
}

/** The distance that members see: to the listing's public point, rounded. */
export function getShownDistanceMiles(center, listing) {
  return roundDistanceMiles(getDistanceMiles(center, getPublicPoint(listing)));
}

/** The point reached by travelling `distanceMiles` along a great circle. */
export function offsetPoint({ lat, lng }, bearingRadians, distanceMiles) {
  const angle = distanceMiles / EARTH_RADIUS_MILES;
  const startLat = toRadians(lat);
  const endLat = Math.asin(
    Math.sin(startLat) * Math.cos(angle) +
      Math.cos(startLat) * Math.sin(angle) * Math.cos(bearingRadians),
  );
  const lngOffset = Math.atan2(
    Math.sin(bearingRadians) * Math.sin(angle) * Math.cos(startLat),
    Math.cos(angle) - Math.sin(startLat) * Math.sin(endLat),
  );
  return { lat: toDegrees(endLat), lng: lng + toDegrees(lngOffset) };
}

/** The smallest latitude and longitude box that holds the circle. */
export function getBoundingBox({ lat, lng }, radiusMiles) {
  const angle = radiusMiles / EARTH_RADIUS_MILES;
  const latSpan = toDegrees(angle);
  const lngSpan = toDegrees(Math.asin(Math.min(1, Math.sin(angle) / Math.cos(toRadians(lat)))));
  return { west: lng - lngSpan, south: lat - latSpan, east: lng + lngSpan, north: lat + latSpan };
}
