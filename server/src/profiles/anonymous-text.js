import { createValidationError } from '../errors.js';
import { listStreetAddresses } from '../facilities/queries.js';
import { foldText } from '../text.js';
import { listPublishedTexts } from './public-text-queries.js';

const LEGAL_SUFFIX = / (llc|l l c|llp|lp|inc|ltd|corp|co)$/;
// What people without a company type into the required field.
const PLACEHOLDER_COMPANY = /^(n a|na|none|self|self employed|independent|individual|farmer)$/;
const STREET_TYPE = '(st|street|ave|avenue|rd|road|dr|drive|ln|lane|blvd|ct|court|way|trail)';
const NUMBER_AND_STREET_NAME = new RegExp(`^\\d+ .+?(?= ${STREET_TYPE}\\b|$)`);
const LOCAL_PHONE_DIGIT_COUNT = 7;
// A shorter value would also occur inside unrelated words, as "Al Lin" does in "calling".
const MIN_EMBEDDED_LENGTH = 8;

/** The runs of letters and of digits in `text`, folded and separated by single spaces. */
function normalizeWords(text) {
  return (foldText(text).match(/\p{Letter}+|\p{Number}+/gu) ?? []).join(' ');
}

/** Finds `words` as whole words ("eric halls", not "generic hallway") or run together. */
function createWordPattern(words) {
  const wholeWords = `(^| )${words.replaceAll(' ', ' ?')}s?( |$)`;
  const joinedWords = words.replaceAll(' ', '');
  const isEmbeddable = joinedWords.length >= MIN_EMBEDDED_LENGTH;
  return new RegExp(isEmbeddable ? `${wholeWords}|${joinedWords}` : wholeWords);
}

function getCompanyWords(company) {
  const words = normalizeWords(company);
  if (PLACEHOLDER_COMPANY.test(words)) return '';
  // Without its suffix, a one-word company such as "Pork LLC" would be an ordinary word.
  const stem = words.replace(LEGAL_SUFFIX, '');
  return stem.includes(' ') ? stem : words;
}

/** "Barn 2, 1234 Oak Ave, Ames" gives "1234 oak", which also finds "1234 Oak Avenue". */
function getStreetWords(address) {
  const streetWords = address
    .split(/[,\n]/)
    .map((part) => normalizeWords(part).match(NUMBER_AND_STREET_NAME)?.[0])
    .find(Boolean);
  return streetWords ?? normalizeWords(address);
}

/** Returns `[privateField, pattern]` pairs, whose patterns apply to `normalizeWords` output. */
function listPrivatePatterns(user, streetAddresses) {
  const patterns = [
    ['realName', normalizeWords(user.realName)],
    ['company', getCompanyWords(user.company)],
    ['email', normalizeWords(user.email)],
    ...streetAddresses.filter(Boolean).map((address) => ['streetPrivate', getStreetWords(address)]),
  ]
    .filter(([, words]) => words)
    .map(([privateField, words]) => [privateField, createWordPattern(words)]);
  if (!user.phone) return patterns;

  const localDigits = user.phone.match(/\d/g).slice(-LOCAL_PHONE_DIGIT_COUNT);
  return [...patterns, ['phone', new RegExp(localDigits.join(' ?'))]];
}

/**
 * Refuses public text that would identify its author, whatever its case and punctuation.
 *
 * @param {Record<string, string | null | undefined>} textByField
 * @param {string | null} [newStreetAddress] An address that is being saved with the text.
 */
export function assertAnonymousText(database, user, textByField, newStreetAddress) {
  const publicTexts = Object.entries(textByField)
    .filter(([, text]) => text)
    .map(([field, text]) => [field, normalizeWords(text)]);
  if (publicTexts.length === 0) return;

  const streetAddresses = [newStreetAddress, ...listStreetAddresses(database, user.id)];
  for (const [privateField, pattern] of listPrivatePatterns(user, streetAddresses)) {
    const [field] = publicTexts.find(([, words]) => pattern.test(words)) ?? [];
    if (field) {
      const message = `${field} contains the author's ${privateField}`;
      throw createValidationError(field, message, 'contains_identity');
    }
  }
}

/**
 * The reverse check: refuses a new private value that text published earlier already contains.
 *
 * @param {string[]} changedFields Among realName, company, phone and streetPrivate.
 * @param {object} [facility] The facility that is being saved with a new streetPrivate.
 */
export function assertValuesUnpublished(database, user, changedFields, facility) {
  const texts = [user.pseudonym, ...listPublishedTexts(database, user.id, facility?.id)];
  const normalizedTexts = texts.map(normalizeWords);
  for (const [field, pattern] of listPrivatePatterns(user, [facility?.streetPrivate])) {
    if (changedFields.includes(field) && normalizedTexts.some((words) => pattern.test(words))) {
      const message = `${field} occurs in the author's pseudonym or in one of their listings`;
      throw createValidationError(field, message, 'already_public');
    }
  }
}
