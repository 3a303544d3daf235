/**
 * Parsers for text as people type it. Each takes non-empty text and returns the clean value, or a
 * message for the user that names the cause.
 *
 * @template T
 * @typedef {{ value: T } | { error: string }} ParseResult
 */

const DIGIT_GROUPS_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)$/;
const RANGE_PATTERN = /\d\s*(-|–|—|to)\s*\$?\d/i;
const UNIT_SUFFIX_PATTERN = /\s*(head|hd|pigs?|spaces?|lbs?|pounds?|weeks?|wks?|miles?|mi)\.?$/i;

/** @returns {ParseResult<number>} */
export function parseInteger(text) {
  const number = text.trim().replace(UNIT_SUFFIX_PATTERN, '');
  if (DIGIT_GROUPS_PATTERN.test(number)) return { value: Number(number.replaceAll(',', '')) };
  if (RANGE_PATTERN.test(number)) return { error: 'Enter one number, not a range' };
  if (/^-\d/.test(number)) return { error: "The number can't be negative" };
  if (/^[\d,]*\.[\d.,]*$/.test(number)) return { error: 'Enter a whole number, without a period' };
  if (/^[\d,]+$/.test(number)) return { error: 'Check the comma: write it like 2,400' };
  return { error: 'Use digits only' };
}

/** @returns {ParseResult<number>} The amount in cents. */
export function parseMoney(text) {
  const amount = text.trim().replace(/^\$\s*/, '');
  if (RANGE_PATTERN.test(amount)) return { error: 'Enter one amount, not a range' };
  if (amount.startsWith('-')) return { error: "The amount can't be negative" };

  const match = /^(?=.*\d)([\d,]*)(?:\.(\d*))?$/.exec(amount);
  if (!match) return { error: 'Enter an amount in dollars, like 42.50' };

  const [, dollars, cents = ''] = match;
  if (dollars && !DIGIT_GROUPS_PATTERN.test(dollars)) {
    return { error: 'Check the comma: write it like 1,250.50' };
  }
  if (cents.length > 2) return { error: 'Use at most two digits after the period' };
  return { value: Number(dollars.replaceAll(',', '')) * 100 + Number(cents.padEnd(2, '0')) };
}

/** @returns {ParseResult<string>} The five-digit code, without a ZIP+4 suffix. */
export function parseZip(text) {
  const match = /^(\d{5})([-\s]?\d{4})?$/.exec(text.trim());
  return match ? { value: match[1] } : { error: 'ZIP code must be 5 digits' };
}

/** @returns {ParseResult<string>} */
export function parseEmail(text) {
  const email = text.trim().toLowerCase();
  return /^[^\s@,]+@[^\s@.,]+(\.[^\s@.,]+)+$/.test(email)
    ? { value: email }
    : { error: 'Enter an email address like you@example.com' };
}

/** @returns {ParseResult<string>} */
export function parseSignInCode(text) {
  const code = text.replace(/[\s-]/g, '');
  return /^\d{6}$/.test(code) ? { value: code } : { error: 'The code has 6 digits' };
}

/** @returns {ParseResult<string>} A US number in the form (515) 555-0123. */
export function parsePhone(text) {
  const match = /^(?:\+?1)?(\d{3})(\d{3})(\d{4})$/.exec(text.replace(/[\s().-]/g, ''));
  return match
    ? { value: `(${match[1]}) ${match[2]}-${match[3]}` }
    : { error: 'Enter a 10-digit phone number, with the area code' };
}
