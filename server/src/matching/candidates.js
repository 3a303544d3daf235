import { createRequirementCheck, getMaxDistanceMiles, isInRange } from './fit.js';

/**
 * The facilities on the market that meet `criteria` and have a capacity in `capacityRange`.
 *
 * @param {import('./replica/listing-index.js').ListingIndex} facilities
 * @returns {import('./replica/neighbors.js').Neighbor[]} In no particular order.
 */
export function listCandidates(facilities, criteria, capacityRange, today) {
  const meetsRequirements = createRequirementCheck(criteria, today);
  return facilities.listWithin(
    criteria,
    getMaxDistanceMiles(criteria),
    (facility) =>
      facility.isOnMarket &&
      isInRange(facility.capacityHead, capacityRange) &&
      meetsRequirements(facility),
  );
}
