// Names the latitude and longitude cells around a point, so that the full-text index can narrow a
// search by area. A point lies in one cell of each size.
import range from 'lodash-es/range.js';
import { getBoundingBox } from '../geo/distance.js';

const CELL_SIZES_DEGREES = [0.125, 0.25, 0.5, 1, 2, 4];
// Smaller cells hold fewer rows outside the circle, but each is one more index lookup.
const MAX_CELL_COUNT = 20;

function listIndexes(minDegrees, maxDegrees, cellSize) {
  // The offset keeps indexes positive, since the tokenizer would split a name at a minus sign.
  const getIndex = (degrees) => Math.floor((degrees + 360) / cellSize);
  return range(getIndex(minDegrees), getIndex(maxDegrees) + 1);
}

function listBoxCells({ west, south, east, north }, level) {
  const cellSize = CELL_SIZES_DEGREES[level];
  return listIndexes(south, north, cellSize).flatMap((row) =>
    listIndexes(west, east, cellSize).map((column) => `${level}x${row}x${column}`),
  );
}

export function listPointCells({ lat, lng }) {
  const box = { west: lng, south: lat, east: lng, north: lat };
  return CELL_SIZES_DEGREES.flatMap((cellSize, level) => listBoxCells(box, level));
}

/** Cells of one size that together cover the circle. */
export function listCircleCells(center, radiusMiles) {
  const box = getBoundingBox(center, radiusMiles);
  const countCells = (cellSize) =>
    listIndexes(box.south, box.north, cellSize).length *
    listIndexes(box.west, box.east, cellSize).length;
  const level = CELL_SIZES_DEGREES.findIndex((cellSize) => countCells(cellSize) <= MAX_CELL_COUNT);
  return listBoxCells(box, level === -1 ? CELL_SIZES_DEGREES.length - 1 : level);
}
