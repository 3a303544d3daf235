import { createValidationError } from '../errors.js';
import { listStreetAddresses } from '../facilities/queries.js';
import { foldText } from '../text.js';

const LEGAL_SUFFIX = /[ ,]+(llc|l\.l\.c|llp|lp|inc|ltd|corp|co)\.?$/i;
const PHONE_DIGIT_COUNT = 10;
// A shorter value would also occur inside unrelated words, as "Al" does in "all-in".
const MIN_EMBEDDED_LENGTH = 8;

function splitWords(text) {
  return foldText(text).match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}

function containsValue(text, value) {
  const textWords = splitWords(text);
  const valueWords = splitWords(value);
  if (valueWords.length === 0) return false;
  return valueWords.join('').length >= MIN_EMBEDDED_LENGTH
    ? textWords.join('').includes(valueWords.join(''))
    : ` ${textWords.join(' ')} `.includes(` ${valueWords.join(' ')} `);
}

function listPrivateValues(user, streetAddresses) {
  // Without its suffix, a one-word company such as "Pork LLC" would be an ordinary word.
  const companyStem = user.company.replace(LEGAL_SUFFIX, '');
  return [
    ['realName', user.realName],
    ['company', splitWords(companyStem).length > 1 ? companyStem : user.company],
    ['email', user.email],
    ['phone', user.phone?.replace(/\D/g, '').slice(-PHONE_DIGIT_COUNT)],
    ...streetAddresses.map((address) => ['streetPrivate', address?.split(',')[0]]),
  ].filter(([, value]) => value);
}

/**
 * Refuses public text that would identify its author, whatever its case and punctuation.
 *
 * @param {Record<string, string | null | undefined>} textByField
 * @param {string | null} [newStreetAddress] An address that is being saved with the text.
 */
export function assertAnonymousText(database, user, textByField, newStreetAddress) {
  const publicTexts = Object.entries(textByField).filter(([, text]) => text);
  if (publicTexts.length === 0) return;

  const streetAddresses = [newStreetAddress, ...listStreetAddresses(database, user.id)];
  for (const [privateField, value] of listPrivateValues(user, streetAddresses)) {
    const [field] = publicTexts.find(([, text]) => containsValue(text, value)) ?? [];
    if (field) {
      const message = `${field} contains the author's ${privateField}`;
      throw createValidationError(field, message, 'contains_identity');
    }
  }
}
