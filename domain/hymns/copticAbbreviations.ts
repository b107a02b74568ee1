import { capitalizeWord, startsWithCapital } from './copticLetters';

const OVERLINES = /[\u0304\u0305\u033F\uFE24-\uFE26]/g;

/** Applied to a word that had an overline. Books differ in which of its letters carry the line. */
const OVERLINED_ABBREVIATIONS: [abbreviation: RegExp, expansion: string][] = [
  [/ⲓⲏ?ⲥ$/i, 'ⲓⲏⲥⲟⲩⲥ'],
  [/ⲡ̀?ⲭⲣ?ⲥ$/i, 'ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ'],
  [/ⲭⲣ?ⲥ$/i, 'ⲭ̀ⲣⲓⲥⲧⲟⲥ'],
  [/[ⲟϭ]ⲥ$/i, 'ϭⲟⲓⲥ'],
  [/ⲡⲛⲁ/i, 'ⲡ̀ⲛⲉⲩⲙⲁ'],
  [/ⲉⲑⲩ?$/i, 'ⲉⲑⲟⲩⲁⲃ'],
  [/ⲓⲗⲏⲙ$/i, 'ⲓⲉⲣⲟⲩⲥⲁⲗⲏⲙ'],
  [/ⲓⲥⲗ$/i, 'ⲓⲥⲣⲁⲏⲗ'],
  [/ⲥⲱⲣ$/i, 'ⲥⲱⲧⲏⲣ'],
  [/ⲇⲁⲇ$/i, 'ⲇⲁⲩⲓⲇ'],
  [/ⲓⲱⲁ$/i, 'ⲓⲱⲁⲛⲛⲏⲥ'],
  [/ⲡⲁⲣⲑ?$/i, 'ⲡⲁⲣⲑⲉⲛⲟⲥ'],
  [/^ⲁⲗ$/i, 'ⲁⲗⲗⲏⲗⲟⲩⲓⲁ'],
  [/^ⲭⲉ$/i, 'ⲭⲉⲣⲉ'],
  [/^ⲕⲉ$/i, 'ⲕⲩⲣⲓⲉ'],
  [/^ⲕⲥ$/i, 'ⲕⲩⲣⲓⲟⲥ'],
  [/^ⲑⲥ$/i, 'ⲑⲉⲟⲥ'],
  [/^ⲩⲥ$/i, 'ⲩ̀ⲓⲟⲥ'],
];

const PLAIN_ABBREVIATIONS: typeof OVERLINED_ABBREVIATIONS = [
  [/ⲫ̀?ϯ$/i, 'ⲫ̀ⲛⲟⲩϯ'],
  [/⳪/, 'ϭⲟⲓⲥ'],
];

// Nine units, nine tens and eight hundreds.
const NUMERAL_LETTERS = 'ⲁⲃⲅⲇⲉⲋⲍⲏⲑⲓⲕⲗⲙⲛⲝⲟⲡϥⲣⲥⲧⲩⲫⲭⲯⲱ';
const NUMERAL = /^([ⲣⲥⲧⲩⲫⲭⲯⲱ]\u0305)?([ⲓⲕⲗⲙⲛⲝⲟⲡϥ]\u0305)?([ⲁⲃⲅⲇⲉⲋⲍⲏⲑ]\u0305)?$/;

/** Writes out an abbreviated word. Any other word is returned unchanged. */
export function expandAbbreviation(word: string): string {
  const plainWord = word.replace(OVERLINES, '');
  const candidates =
    plainWord === word ? PLAIN_ABBREVIATIONS : [...OVERLINED_ABBREVIATIONS, ...PLAIN_ABBREVIATIONS];
  const match = candidates.find(([abbreviation]) => abbreviation.test(plainWord));
  if (!match) return word;

  const [abbreviation, expansion] = match;
  return plainWord.replace(abbreviation, (letters) =>
    startsWithCapital(letters) ? capitalizeWord(expansion) : expansion,
  );
}

/** The value of overlined letters such as ⲣ̅ⲛ̅ (150), or `undefined` if `word` is not a numeral. */
export function parseNumeral(word: string): number | undefined {
  const numeral = word.toLowerCase();
  if (!NUMERAL.test(numeral)) return undefined;
  return [...numeral.replace(OVERLINES, '')]
    .map((letter) => NUMERAL_LETTERS.indexOf(letter))
    .reduce((sum, index) => sum + ((index % 9) + 1) * 10 ** Math.floor(index / 9), 0);
}
