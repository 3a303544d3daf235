import { listCircleCells } from './grid.js';

/** Each word must begin a word of the title or body. Quoting keeps FTS5 operators out. */
function listTextConditions(text) {
  const words = text.normalize('NFC').match(/[\p{Letter}\p{Number}]+/gu) ?? [];
  // The index has no prefixes of one character.
  return words.map((word) => `{title body}: "${word}"${word.length > 1 ? '*' : ''}`);
}

/** The FTS5 query on `classified_index` for the filters; empty when there are none. */
export function buildMatchExpression({ text = '', category, center, maxDistanceMiles }) {
  const conditions = listTextConditions(text);
  if (category) conditions.push(`category: "${category}"`);
  if (maxDistanceMiles) {
    conditions.push(`grid_cells: (${listCircleCells(center, maxDistanceMiles).join(' OR ')})`);
  }
  return conditions.join(' AND ');
}
