import { isValid } from 'date-fns/isValid';
import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import contract from '../api/contract.json';
import { parseCalendarDate } from './dates';

/**
 * @typedef {object} SearchCriteria The query of GET /matches.
 * @property {string | null} zip null is the home ZIP code.
 * @property {number} radiusMiles
 * @property {number | null} headCount null browses without matching.
 * @property {number} tolerancePercent
 * @property {string | null} startDate
 * @property {string | null} endDate
 * @property {string[]} biosecurity
 * @property {string[]} barnTypes
 */

/** @type {SearchCriteria} */
export const DEFAULT_CRITERIA = {
  zip: null,
  radiusMiles: contract.SearchRadiusMiles.default,
  headCount: null,
  tolerancePercent: contract.TolerancePercent.default,
  startDate: null,
  endDate: null,
  biosecurity: [],
  barnTypes: [],
};

/** The criteria fields of any record that has them, such as a saved search or a Wanted post. */
export function pickCriteria(record) {
  return { ...DEFAULT_CRITERIA, ...pick(record, Object.keys(DEFAULT_CRITERIA)) };
}

function parseIntegerParam(param, { minimum, maximum, default: defaultValue = null }) {
  const value = /^\d+$/.test(param) ? Number(param) : NaN;
  return value >= minimum && value <= maximum ? value : defaultValue;
}

function parseDateParam(param) {
  return /^\d{4}-\d{2}-\d{2}$/.test(param) && isValid(parseCalendarDate(param)) ? param : null;
}

// A list arrives as one comma-separated value or as a repeated key, and String() joins the latter.
function parseListParam(param, allowedValues) {
  return intersection(allowedValues, String(param).split(','));
}

/**
 * Reads route params. A missing or malformed one, as in a mistyped link, takes its default.
 *
 * @returns {SearchCriteria}
 */
export function parseSearchParams(params) {
  return {
    zip: new RegExp(contract.Zip.pattern).test(params.zip) ? params.zip : null,
    radiusMiles: parseIntegerParam(params.radiusMiles, contract.SearchRadiusMiles),
    headCount: parseIntegerParam(params.headCount, contract.HeadCount),
    tolerancePercent: parseIntegerParam(params.tolerancePercent, contract.TolerancePercent),
    startDate: parseDateParam(params.startDate),
    endDate: parseDateParam(params.endDate),
    biosecurity: parseListParam(params.biosecurity, contract.BiosecurityTag.enum),
    barnTypes: parseListParam(params.barnTypes, contract.BarnType.enum),
  };
}

/** Route params for `values`. An empty value becomes undefined, which `setParams` removes. */
export function toSearchParams(values) {
  return mapValues(values, (value) => String(value ?? '') || undefined);
}

export function isSameSearch(first, second) {
  const normalize = (search) => parseSearchParams(toSearchParams(pickCriteria(search)));
  return isEqual(normalize(first), normalize(second));
}
