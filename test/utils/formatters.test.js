import { addCalendarDays } from '../../src/utils/dates';
import {
  formatDateRange,
  formatDistance,
  formatMemberRecord,
  formatMoney,
} from '../../src/utils/formatters';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 15) });
});

it.each([
  [4100, '$41'],
  [4250, '$42.50'],
  [125005, '$1,250.05'],
])('formats %d cents as %s', (cents, expectedText) => {
  expect(formatMoney(cents)).toBe(expectedText);
});

it.each([
  [0, 'under 5 mi'],
  [15, 'about 15 mi'],
])('formats %d miles as %j', (miles, expectedText) => {
  expect(formatDistance(miles)).toBe(expectedText);
});

it.each([
  ['2027-03-08', '2027-07-05', 'Mar 8 – Jul 5'],
  ['2027-11-01', '2028-02-29', 'Nov 1, 2027 – Feb 29, 2028'],
  ['2027-03-01', null, 'Mar 1 – open-ended'],
  [null, null, 'any dates'],
])('formats the range from %j to %j as %j', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate)).toBe(expectedText);
});

it('adds calendar days across a month boundary', () => {
  expect(addCalendarDays('2027-02-27', 16)).toBe('2027-03-15');
});

it.each([
  [0, 'Member since Mar 2026'],
  [1, 'Member since Mar 2026 · 1 closed deal'],
])('formats the record of a member with %d closed deals', (closedDealCount, expectedText) => {
  expect(formatMemberRecord({ memberSince: '2026-03', closedDealCount })).toBe(expectedText);
});
