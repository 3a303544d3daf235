import { formatShortArea } from './facilityFormatters';
import { formatNumber } from './formatters';

/** Badge props for each value of a `fit` field. */
export const FIT_BADGES = {
  exact: { label: 'Exact fit', tone: 'green', icon: 'check-circle-outline' },
  partial: { label: 'Partial fit', tone: 'blue', icon: 'circle-half-full' },
};

/** "Wanted in Story Co." */
export function formatWantedPostName({ areaName }) {
  return `Wanted in ${formatShortArea(areaName)}`;
}

/** "50–280 lb" */
export function formatWeightRange({ entryWeightLb, targetWeightLb }) {
  return `${entryWeightLb}–${targetWeightLb} lb`;
}

/** The head of an own post that no contract covers yet. */
export function getRemainingHeadCount({ headCount, contractedHeadCount }) {
  return Math.max(headCount - contractedHeadCount, 0);
}

/** "2,400 of 4,800 head under contract" */
export function formatPlacement({ headCount, contractedHeadCount }) {
  return `${formatNumber(contractedHeadCount)} of ${formatNumber(headCount)} head under contract`;
}
