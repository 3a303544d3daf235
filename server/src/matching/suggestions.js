import { listCandidates } from './candidates.js';
import { getCapacityRange } from './fit.js';

const RADIUS_STEPS_MILES = [25, 50, 100, 150, 200, 300];
const TOLERANCE_STEPS_PERCENT = [5, 10, 15, 20, 25, 30];

const CLEARED_CRITERIA_BY_CHANGE = {
  dates: { startDate: null, endDate: null },
  biosecurity: { biosecurity: [] },
  barn_types: { barnTypes: [] },
};

/** The changes to one criterion that would find exact matches, each with its count. */
export function listSuggestions(facilities, criteria, today) {
  function countExactMatches(changes) {
    const changedCriteria = { ...criteria, ...changes };
    const capacityRange = getCapacityRange(changedCriteria);
    return listCandidates(facilities, changedCriteria, capacityRange, today).length;
  }

  function suggestSmallestStep(change, field, steps) {
    for (const value of steps.filter((step) => step > criteria[field])) {
      const matchCount = countExactMatches({ [field]: value });
      if (matchCount > 0) return { change, [field]: value, matchCount };
    }
    return null;
  }

  function suggestClearing([change, clearedCriteria]) {
    const isSet = Object.keys(clearedCriteria).some((field) => criteria[field]?.length > 0);
    const matchCount = isSet ? countExactMatches(clearedCriteria) : 0;
    return matchCount > 0 ? { change, matchCount } : null;
  }

  return [
    suggestSmallestStep('radius', 'radiusMiles', RADIUS_STEPS_MILES),
    suggestSmallestStep('tolerance', 'tolerancePercent', TOLERANCE_STEPS_PERCENT),
    ...Object.entries(CLEARED_CRITERIA_BY_CHANGE).map(suggestClearing),
  ].filter(Boolean);
}
