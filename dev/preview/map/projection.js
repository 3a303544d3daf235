import { geoMercator } from 'd3-geo';

/** Geometry is projected once, onto a world of this many units. A d3-zoom transform maps it to points. */
export const WORLD_WIDTH = 2 ** 16;

export const projection = geoMercator()
  .scale(WORLD_WIDTH / (2 * Math.PI))
  .translate([0, 0]);

/** @returns {[number, number]} The position of a coordinate within the map, in points. */
export function getScreenPoint({ latitude, longitude }, transform) {
  return transform.apply(projection([longitude, latitude]));
}

/** @returns {import('../../../src/services/mapGeometry').MapRegion} */
export function getVisibleRegion(transform, { width, height }) {
  const [west, north] = projection.invert(transform.invert([0, 0]));
  const [, south] = projection.invert(transform.invert([width, height]));
  const longitudeDelta = (360 * width) / (WORLD_WIDTH * transform.k);

  return {
    latitude: (north + south) / 2,
    longitude: west + longitudeDelta / 2,
    latitudeDelta: north - south,
    longitudeDelta,
  };
}

export function isInside([x, y], { width, height }, margin) {
  return x >= margin && x <= width - margin && y >= margin && y <= height - margin;
}
