import { buildFacility, buildMember, buildPage, buildZipCode } from '../support/fixtures';
import { getRequests } from '../support/mockApi';

export const STORY_CITY = buildZipCode({ zip: '50248', town: 'Story City', lat: 42.19 });

export function buildPin(overrides) {
  return {
    lat: 42.06,
    lng: -93.57,
    count: 1,
    listingId: 'facility-1',
    headCount: 2400,
    isOwn: false,
    ...overrides,
  };
}

/** A facility as a search returns it, with its own id and owner. */
export function buildMatch(pseudonym, overrides) {
  return buildFacility({
    id: `facility-${pseudonym.toLowerCase()}`,
    ownerId: `user-${pseudonym}`,
    owner: buildMember({ id: `user-${pseudonym}`, pseudonym }),
    distanceMiles: 15,
    headDifference: 0,
    ...overrides,
  });
}

export function buildCombinedMatch(overrides) {
  return {
    facilities: [
      buildMatch('Alder', { capacityHead: 1200 }),
      buildMatch('Birch', { capacityHead: 1000 }),
    ],
    totalCapacityHead: 2200,
    headDifference: -200,
    spreadMiles: 5,
    distanceMiles: 15,
    availableFrom: '2099-03-01',
    availableUntil: null,
    hasMixedBarnTypes: false,
    estimatedCostCents: null,
    ...overrides,
  };
}

export function buildMatches({ exactMatches = [], nextCursor = null, ...overrides } = {}) {
  return {
    center: buildZipCode(),
    minCapacityHead: 2160,
    maxCapacityHead: 2640,
    exactMatchCount: exactMatches.length,
    exactMatches: buildPage(exactMatches, nextCursor),
    combinedMatches: [],
    nearMatches: [],
    suggestions: [],
    ...overrides,
  };
}

export function buildSavedSearch(overrides) {
  return {
    id: 'search-1',
    zip: '50010',
    center: buildZipCode(),
    radiusMiles: 50,
    headCount: 2400,
    tolerancePercent: 10,
    startDate: null,
    endDate: null,
    biosecurity: [],
    barnTypes: [],
    createdAt: Date.now(),
    ...overrides,
  };
}

export function getLastParams(url) {
  return getRequests('get', url).at(-1)?.params;
}
