import { JINKIM, OVERLINE } from './copticLetters';

// The "CS" fonts draw a Coptic letter for each ASCII character. Both strings have the same order.
const LEGACY_CHARACTERS = 'abgde^zy;iklmnxoprctuv,\'wsfqhj[]ABGDEZY:IKLMNXOPRCTUV<"WSFQHJ{}@&¡';
const UNICODE_CHARACTERS = 'ⲁⲃⲅⲇⲉⲋⲍⲏⲑⲓⲕⲗⲙⲛⲝⲟⲡⲣⲥⲧⲩⲫⲭⲯⲱϣϥϧϩϫϭϯⲀⲂⲄⲆⲈⲌⲎⲐⲒⲔⲖⲘⲚⲜⲞⲠⲢⲤⲦⲨⲪⲬⲮⲰϢϤϦϨϪϬϮ:;⳪';

const LEGACY_MARKS: Record<string, string> = { '`': JINKIM, '~': JINKIM, '=': OVERLINE };

const UNICODE_LETTER = /[\u03E2-\u03EF\u2C80-\u2CB1\u0621-\u064A]/;

// A mark before a letter, or punctuation where only a letter can stand.
const LEGACY_SPELLING = /[`~=][a-z;:,<[\]{}]|[;,<][a-z]|[a-z][[\]][a-z]|[a-z]@(\s|$)|\bqen\b/i;

function isLegacyLine(line: string): boolean {
  return !UNICODE_LETTER.test(line) && LEGACY_SPELLING.test(line);
}

function convertLine(line: string): string {
  // A mark precedes its letter in the legacy fonts and follows it in Unicode.
  return line.replace(/([`~=]?)([^`~=])/g, (_, mark: string, character: string) => {
    const letter = UNICODE_CHARACTERS[LEGACY_CHARACTERS.indexOf(character)] ?? character;
    return letter + (LEGACY_MARKS[mark] ?? '');
  });
}

/** Whether any line of `text` looks like Coptic typed in a legacy "CS" font. */
export function isLegacyCoptic(text: string): boolean {
  return text.split('\n').some(isLegacyLine);
}

/** Converts to Unicode. A line that already has Coptic or Arabic letters is left as it is. */
export function convertLegacyCoptic(text: string): string {
  return text
    .split('\n')
    .map((line) => (UNICODE_LETTER.test(line) ? line : convertLine(line)))
    .join('\n');
}
