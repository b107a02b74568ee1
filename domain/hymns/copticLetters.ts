/** The combining grave accent, which gives its letter a syllable of its own. */
export const JINKIM = '\u0300';

/** The combining line over an abbreviation or a numeral. */
export const OVERLINE = '\u0305';

/** Bohairic letters with their combining marks. */
export const COPTIC_WORD = /(?:[\u03E2-\u03EF\u2C80-\u2CB1\u2CEA][\u0300-\u036F\uFE20-\uFE2F]*)+/g;

export function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

export function startsWithCapital(word: string): boolean {
  return word.charAt(0) !== word.charAt(0).toLowerCase();
}
