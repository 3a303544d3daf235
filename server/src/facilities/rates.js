import { countDaysBetween } from '../time.js';

const DAYS_PER_YEAR = 365;

function estimateCostCents({ askingRateCents, capacityHead }, { startDate, endDate }) {
  if (askingRateCents === null || !startDate || !endDate) return null;
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Math.round((askingRateCents * capacityHead * dayCount) / DAYS_PER_YEAR);
}

/** What a search or the detail route adds to a facility's asking rate. */
export function getRateFields(context, facility, dates) {
  return { estimatedCostCents: estimateCostCents(facility, dates) };
}
