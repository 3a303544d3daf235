import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

const TILE_SIZE_POINTS = 256;

/** The distance between two pins' centers at which neither covers the other. */
const MIN_CLEARANCE_POINTS = 42;

const DIRECTION_COUNT = 12;

// In order of preference: no offset, then rings of growing radius.
const OFFSETS = [0, 15, 30, 45].flatMap((radius) =>
  range(DIRECTION_COUNT).map((index) => {
    const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
    return { x: radius * Math.sin(angle), y: radius * Math.cos(angle) };
  }),
);

function findClearPosition(pin, obstacles, zoom) {
  const lngPerPoint = 360 / (TILE_SIZE_POINTS * 2 ** zoom);
  const latPerPoint = lngPerPoint * Math.cos((pin.lat * Math.PI) / 180);
  const getDistancePoints = (first, second) =>
    Math.hypot((first.lng - second.lng) / lngPerPoint, (first.lat - second.lat) / latPerPoint);
  const getClearance = (position) =>
    Math.min(...obstacles.map((obstacle) => getDistancePoints(position, obstacle)));

  const positions = OFFSETS.map(({ x, y }) => ({
    lat: pin.lat + y * latPerPoint,
    lng: pin.lng + x * lngPerPoint,
  }));
  return (
    positions.find((position) => getClearance(position) >= MIN_CLEARANCE_POINTS) ??
    maxBy(positions, getClearance)
  );
}

/**
 * Returns `pins`, each with the `markerPosition` nearest to its point at which it covers neither
 * one of `fixedPins` nor an earlier pin. The server clusters each layer alone, so layers can overlap.
 */
export function positionPins(pins, fixedPins, zoom) {
  const obstacles = [...fixedPins];
  return pins.map((pin) => {
    const markerPosition = findClearPosition(pin, obstacles, zoom);
    obstacles.push(markerPosition);
    return { ...pin, markerPosition };
  });
}
