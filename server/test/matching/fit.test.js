import { describe, expect, it } from 'vitest';
import {
  fitsSearch,
  getCapacityRange,
  getWantedPostFit,
  toSearchCriteria,
} from '../../src/matching/fit.js';

const TODAY = '2027-01-11';
const MILES_PER_DEGREE_OF_LATITUDE = 69.09;

const FACILITY = {
  latPublic: 42,
  lngPublic: -93,
  capacityHead: 2400,
  barnType: 'finisher',
  biosecurity: ['shower-in'],
  availableFrom: '2027-03-01',
  availableUntil: '2027-06-20',
};
const CRITERIA = { lat: 42, lng: -93, radiusMiles: 50, headCount: 2400, tolerancePercent: 10 };
const WANTED_POST = {
  latPublic: 42,
  lngPublic: -93,
  radiusMiles: 50,
  headCount: 2400,
  startDate: '2027-03-01',
  durationWeeks: 16,
  biosecurity: [],
  barnTypes: [],
};

describe('getCapacityRange', () => {
  it('includes 2,712 in 2,400 ±13%', () => {
    expect(getCapacityRange({ headCount: 2400, tolerancePercent: 13 })).toEqual({
      min: 2088,
      max: 2712,
    });
  });

  it('rounds fractional limits inward', () => {
    expect(getCapacityRange({ headCount: 1005, tolerancePercent: 10 })).toEqual({
      min: 905,
      max: 1105,
    });
  });
});

describe('fitsSearch', () => {
  it.each([
    ['the whole window', { startDate: '2027-03-01', endDate: '2027-06-20' }],
    ['a start date alone on the last day', { startDate: '2027-06-20' }],
    ['a tag that the facility has', { biosecurity: ['shower-in'] }],
    ['one of several barn types', { barnTypes: ['nursery', 'finisher'] }],
    ['a center 54 miles away', { lat: 42 + 54 / MILES_PER_DEGREE_OF_LATITUDE }],
  ])('accepts %s', (_title, overrides) => {
    expect(fitsSearch(FACILITY, { ...CRITERIA, ...overrides }, TODAY)).toBe(true);
  });

  it.each([
    ['a start before the window', { startDate: '2027-02-28', endDate: '2027-06-20' }],
    ['an end after the window', { startDate: '2027-03-01', endDate: '2027-06-21' }],
    ['a start date alone after the window', { startDate: '2027-06-21' }],
    ['a missing tag', { biosecurity: ['shower-in', 'truck-wash'] }],
    ['another barn type', { barnTypes: ['nursery'] }],
    ['a center 56 miles away', { lat: 42 + 56 / MILES_PER_DEGREE_OF_LATITUDE }],
    ['a head count outside the tolerance', { headCount: 2181 }],
  ])('rejects %s', (_title, overrides) => {
    expect(fitsSearch(FACILITY, { ...CRITERIA, ...overrides }, TODAY)).toBe(false);
  });

  it.each([
    { today: '2027-06-20', expected: true },
    { today: '2027-06-21', expected: false },
  ])('returns $expected without dates on $today', ({ today, expected }) => {
    expect(fitsSearch(FACILITY, CRITERIA, today)).toBe(expected);
  });
});

describe('toSearchCriteria', () => {
  it('ends on the last day of the last week', () => {
    expect(toSearchCriteria(WANTED_POST).endDate).toBe('2027-06-20');
  });
});

describe('getWantedPostFit', () => {
  it.each([
    { capacityHead: 2159, expected: 'partial' },
    { capacityHead: 2160, expected: 'exact' },
    { capacityHead: 2640, expected: 'exact' },
    { capacityHead: 2641, expected: null },
  ])('returns $expected for $capacityHead spaces and 2,400 head', ({ capacityHead, expected }) => {
    expect(getWantedPostFit({ ...FACILITY, capacityHead }, WANTED_POST)).toBe(expected);
  });

  it('returns null when the post outlasts the window', () => {
    expect(getWantedPostFit(FACILITY, { ...WANTED_POST, durationWeeks: 17 })).toBeNull();
  });
});
