import { getRecentFigures } from '../prices/summaries.js';
import { countDaysBetween } from '../time.js';

const DAYS_PER_YEAR = 365;

const PRICE_CATEGORY_BY_BARN_TYPE = {
  finisher: 'finishing_space',
  nursery: 'nursery_space',
  'wean-to-finish': 'wean_to_finish_space',
};

function estimateCostCents({ askingRateCents, capacityHead }, { startDate, endDate }) {
  if (askingRateCents === null || !startDate || !endDate) return null;
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Math.round((askingRateCents * capacityHead * dayCount) / DAYS_PER_YEAR);
}

function getStateMedianRateCents(context, { askingRateCents, state, barnType }) {
  const category = PRICE_CATEGORY_BY_BARN_TYPE[barnType];
  if (askingRateCents === null || !category) return null;
  return getRecentFigures(context, { state, category }).yearlyMedianCents;
}

/** What a search or the detail route adds to a facility's asking rate. */
export function getRateFields(context, facility, dates) {
  return {
    estimatedCostCents: estimateCostCents(facility, dates),
    stateMedianRateCents: getStateMedianRateCents(context, facility),
  };
}
