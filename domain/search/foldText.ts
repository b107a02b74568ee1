import { toAsciiDigits } from '../digits';

// Latin accents, Coptic jinkim and overlines, tashkeel, hamza marks, tatweel and apostrophes.
const IGNORED_MARKS = /[\u0300-\u036F\u064B-\u065F\u0670\u06D6-\u06ED\uFE20-\uFE2F]|[\u0640'’`]/g;
const WORD =
  /[a-z0-9\u00DF-\u00F6\u00F8-\u024F\u0370-\u04FF\u0621-\u064A\u0671-\u06D3\u2C80-\u2CEE]+/g;

const LETTER_REPLACEMENTS: Record<string, string> = { ٱ: 'ا', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك' };

/** The words of `text` without the differences that people leave out when they type. */
export function splitFoldedWords(text: string): string[] {
  // Decomposition splits أ إ آ ؤ ئ into a base letter and a mark.
  const folded = toAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(/[ٱةىیک]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
  return folded.match(WORD) ?? [];
}

/** Two names are the same name when their folded forms are equal. */
export function foldText(text: string): string {
  return splitFoldedWords(text).join(' ');
}
