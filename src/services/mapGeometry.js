export const METERS_PER_MILE = 1609.344;

const TILE_SIZE = 256;
const MILES_PER_DEGREE_OF_LATITUDE = 69.09;
const FIT_MARGIN = 1.1;
const OUTLINE_SEGMENT_COUNT = 60;
const NO_INSETS = { top: 0, bottom: 0 };

/**
 * @typedef {object} MapRegion A centre and a span in degrees, as react-native-maps takes them.
 * @property {number} latitude
 * @property {number} longitude
 * @property {number} latitudeDelta
 * @property {number} longitudeDelta
 */

/** The length of a degree of longitude at `latitude`, relative to a degree of latitude. */
function getLongitudeScale(latitude) {
  return Math.cos((latitude * Math.PI) / 180);
}

/**
 * A closed ring of points on the edge of `area`.
 *
 * @param {import('./interfaces').MapArea} area
 */
export function getOutline({ latitude, longitude, radiusMiles }) {
  const radiusDegrees = radiusMiles / MILES_PER_DEGREE_OF_LATITUDE;

  return Array.from({ length: OUTLINE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / OUTLINE_SEGMENT_COUNT;
    return {
      latitude: latitude + radiusDegrees * Math.cos(angle),
      longitude: longitude + (radiusDegrees * Math.sin(angle)) / getLongitudeScale(latitude),
    };
  });
}

/**
 * The region that centres `area` in the part of the map that `insets` leave uncovered.
 *
 * @param {import('./interfaces').MapArea} area
 * @param {{ width: number, height: number }} size The map's size in points.
 * @returns {MapRegion}
 */
export function getFittedRegion(area, size, insets = NO_INSETS) {
  const uncoveredHeight = Math.max(size.height - insets.top - insets.bottom, size.height / 3);
  const diameterDegrees = (2 * area.radiusMiles) / MILES_PER_DEGREE_OF_LATITUDE;
  const degreesPerPoint = (FIT_MARGIN * diameterDegrees) / Math.min(size.width, uncoveredHeight);

  return {
    latitude: area.latitude + (degreesPerPoint * (insets.top - insets.bottom)) / 2,
    longitude: area.longitude,
    latitudeDelta: degreesPerPoint * size.height,
    longitudeDelta: (degreesPerPoint * size.width) / getLongitudeScale(area.latitude),
  };
}

/**
 * @param {MapRegion} region
 * @param {number} width The map's width in points.
 * @returns {import('./interfaces').MapViewport}
 */
export function getViewport({ latitude, longitude, latitudeDelta, longitudeDelta }, width) {
  // Android reports east minus west, which is negative when the view crosses the antimeridian.
  const longitudeSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;

  return {
    bounds: {
      north: Math.min(latitude + latitudeDelta / 2, 90),
      south: Math.max(latitude - latitudeDelta / 2, -90),
      east: Math.min(longitude + longitudeSpan / 2, 180),
      west: Math.max(longitude - longitudeSpan / 2, -180),
    },
    zoom: Math.log2((360 * width) / (TILE_SIZE * longitudeSpan)),
  };
}
