import mapValues from 'lodash-es/mapValues.js';

/** Trims every string field; one that was blank becomes null. */
export function trimFields(fields) {
  return mapValues(fields, (value) => (typeof value === 'string' ? value.trim() || null : value));
}

/** A form of `text` that ignores letter case, accents, invisible characters and spacing. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\p{Mark}\p{Format}]/gu, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
