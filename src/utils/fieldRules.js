import isEmpty from 'lodash/isEmpty';
import { getErrorMessage } from './errorMessages';
import { formatMoney, formatNumber } from './formatters';
import { parseInteger, parseMoney, parseZip } from './parsers';

/**
 * A rule turns a field's input into `{ value }` or `{ error }`. Every factory takes `required`, the
 * message for an empty input; without it an empty input gives null. Limits have the names that
 * contract.json uses, so that one of its entries can be spread into the options.
 *
 * @typedef {(input: unknown, context: object) => import('./parsers').ParseResult<unknown>} Rule
 */

/** @returns {Rule} A rule that runs `parse` on the trimmed text. */
export function createRule(parse, { required } = {}) {
  return (input, context) => {
    const text = String(input ?? '').trim();
    if (text) return parse(text, context);
    return required ? { error: required } : { value: null };
  };
}

function createRangeRule(parse, formatLimit, { minimum, maximum, ...options }) {
  return createRule((text) => {
    const result = parse(text);
    if (result.value < minimum) return { error: `Enter ${formatLimit(minimum)} or more` };
    if (result.value > maximum) return { error: `Enter ${formatLimit(maximum)} or less` };
    return result;
  }, options);
}

/** Counts code points, as the server does, so that an emoji is not two characters. */
function countCharacters(text) {
  return [...text].length;
}

export function createTextRule({ minLength, maxLength, ...options } = {}) {
  return createRule((text) => {
    const length = countCharacters(text);
    if (length < minLength) return { error: `Use at least ${minLength} characters` };
    if (length > maxLength) {
      const counts = `${formatNumber(maxLength)} characters (now ${formatNumber(length)})`;
      return { error: `Keep it to ${counts}` };
    }
    return { value: text };
  }, options);
}

export function createIntegerRule(options = {}) {
  return createRangeRule(parseInteger, formatNumber, options);
}

/** The value, `minimum` and `maximum` are in cents. */
export function createMoneyRule(options = {}) {
  return createRangeRule(parseMoney, formatMoney, options);
}

export function createZipRule({ required = 'Enter a ZIP code' } = {}) {
  const parseKnownZip = (text, { isUnknownZip }) => {
    const result = parseZip(text);
    return isUnknownZip(result.value)
      ? { error: getErrorMessage({ code: 'zip_not_found' }) }
      : result;
  };
  return createRule(parseKnownZip, { required });
}

/** For a date, a single choice, or a multiple choice that needs at least one value. */
export function createRequiredRule(message) {
  return (input) => (isEmpty(input) ? { error: message } : { value: input });
}

/** @returns {{ values: object, messages: Record<string, string> }} */
export function applyFieldRules(inputs, rules, validate, context) {
  const values = { ...inputs };
  const messages = {};

  for (const [name, rule] of Object.entries(rules)) {
    const result = rule(inputs[name], context);
    if (result.error) messages[name] = result.error;
    else values[name] = result.value;
  }
  return { values, messages: isEmpty(messages) ? (validate?.(values) ?? {}) : messages };
}
