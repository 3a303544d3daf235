import { contract } from '../contract.js';

export const MONTHS_PER_YEAR = 12;

const UNITS_BY_CATEGORY = contract.components.schemas.PriceCategory['x-accepted-units'];

export function getAcceptedUnits(category) {
  return UNITS_BY_CATEGORY[category];
}

export function getSummaryUnit(category) {
  return UNITS_BY_CATEGORY[category][0];
}

export function isSpaceCategory(category) {
  return getSummaryUnit(category) === 'per_head_month';
}
