import { shapeDigits } from '../digits';
import { expandAbbreviation, parseNumeral } from './copticAbbreviations';
import { capitalizeWord, COPTIC_WORD } from './copticLetters';
import {
  isVowel,
  readPhonemes,
  type Consonant,
  type Phoneme,
  type Sound,
  type Vowel,
} from './copticPhonemes';

type Script = 'latin' | 'arabic';

// prettier-ignore
const ARABIC_CONSONANTS: Record<Consonant, string> = {
  b: 'ب', ch: 'تش', d: 'د', dh: 'ذ', f: 'ف', g: 'ج', gh: 'غ', h: 'ه', j: 'ج', k: 'ك', kh: 'خ',
  l: 'ل', m: 'م', n: 'ن', p: 'ب', r: 'ر', s: 'س', sh: 'ش', t: 'ت', th: 'ث', v: 'ف', x: 'كس', z: 'ز',
};
const ARABIC_INITIAL_VOWELS: Record<Vowel, string> = {
  a: 'أ',
  e: 'إي',
  i: 'إي',
  o: 'أو',
  ou: 'أو',
  schwa: 'إ',
};
const ARABIC_VOWELS: Record<Vowel, string> = {
  a: 'ا',
  e: 'ي',
  i: 'ي',
  o: 'و',
  ou: 'و',
  schwa: 'إ',
};

/** Splits a word into the runs of sounds that are said without a break. */
function splitAtBreaks(phonemes: Phoneme[]): Phoneme[][] {
  const runs: Phoneme[][] = [];
  for (const phoneme of phonemes) {
    const currentRun = runs.at(-1);
    if (currentRun && !phoneme.hasBreakBefore) currentRun.push(phoneme);
    else runs.push([phoneme]);
  }
  return runs;
}

function spellInLatin(run: Phoneme[]): string {
  const spelling = run
    .map(({ sound }) => (sound === 'schwa' ? 'e' : sound))
    .join('')
    // An English reader would take "oo", "ee" or "ouo" for one vowel.
    .replace(/(ou?(?=o)|e(?=e)|i(?=[ie])|a(?=a))/g, '$1-');
  return run[0]?.isCapital ? capitalizeWord(spelling) : spelling;
}

function spellArabicVowel(vowel: Vowel, previous: Sound | undefined, isLast: boolean): string {
  // Service books tell a final "e" from "i" by leaving out the dots.
  if (vowel === 'e' && isLast) return previous ? 'ى' : 'إى';
  if (!previous) return ARABIC_INITIAL_VOWELS[vowel];

  // A hamza separates two vowels that do not glide into each other.
  const letter = ARABIC_VOWELS[vowel];
  if (letter === 'و' && isVowel(previous) && previous !== 'i') return 'ؤ';
  return vowel === 'e' && isVowel(previous) ? 'ئي' : letter;
}

function spellArabicSound(sound: Sound, index: number, sounds: Sound[]): string {
  const next = sounds[index + 1];
  if (isVowel(sound)) return spellArabicVowel(sound, sounds[index - 1], next === undefined);
  const isEmphatic = sound === 't' && next === 'a';
  return isEmphatic ? 'ط' : ARABIC_CONSONANTS[sound];
}

function spellInArabic(run: Phoneme[]): string {
  return run
    .map(({ sound }) => sound)
    .map(spellArabicSound)
    .join('');
}

function transliterateWord(word: string, script: Script): string {
  const fullWord = expandAbbreviation(word);
  const numeral = parseNumeral(fullWord);
  if (numeral !== undefined) return shapeDigits(String(numeral), script === 'arabic' ? 'ar' : 'en');

  const runs = splitAtBreaks(readPhonemes(fullWord));
  return script === 'latin' ? runs.map(spellInLatin).join('-') : runs.map(spellInArabic).join(' ');
}

/** Spells Coptic as the Church pronounces it today. Everything else in `text` is kept. */
export function transliterateCoptic(text: string, script: Script): string {
  return text.replace(COPTIC_WORD, (word) => transliterateWord(word, script));
}
