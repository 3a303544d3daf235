// A longer phrase might not fit on one line of a narrow phone, and would then break inside a word.
const MAX_UNBROKEN_LENGTH = 20;

const NO_BREAK_SPACE = '\u00A0';
// A line may break after a dash even before a no-break space, unless this character follows it.
const WORD_JOINER = '\u2060';

/** Makes a short `phrase`, such as "about 15 mi" or "Mar 8 – Jul 5", move to the next line whole. */
export function preventWrapping(phrase) {
  if (phrase.length > MAX_UNBROKEN_LENGTH) return phrase;
  return phrase.replaceAll(' ', NO_BREAK_SPACE).replaceAll('–', `–${WORD_JOINER}`);
}
