// A longer phrase might not fit on one line of a narrow phone, and would then break inside a word.
const MAX_UNBROKEN_LENGTH = 20;

/** Gives a short `phrase` no-break spaces, so that "about 15 mi" moves to the next line whole. */
export function preventWrapping(phrase) {
  return phrase.length <= MAX_UNBROKEN_LENGTH ? phrase.replaceAll(' ', '\u00A0') : phrase;
}
