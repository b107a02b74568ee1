import { JINKIM, startsWithCapital } from './copticLetters';

// The schwa is the short "e" that a jinkim puts before a consonant.
const VOWELS = ['a', 'e', 'i', 'o', 'ou', 'schwa'] as const;
export type Vowel = (typeof VOWELS)[number];

// prettier-ignore
export type Consonant =
  | 'b' | 'ch' | 'd' | 'dh' | 'f' | 'g' | 'gh' | 'h' | 'j' | 'k' | 'kh' | 'l' | 'm'
  | 'n' | 'p' | 'r' | 's' | 'sh' | 't' | 'th' | 'v' | 'x' | 'z';

export type Sound = Vowel | Consonant;

export interface Phoneme {
  sound: Sound;
  /** Whether the voice starts afresh here: at a jinkim, or at a capital inside a word. */
  hasBreakBefore: boolean;
  isCapital: boolean;
}

// prettier-ignore
const DEFAULT_SOUNDS: Record<string, Sound[]> = {
  ⲁ: ['a'], ⲃ: ['b'], ⲅ: ['gh'], ⲇ: ['dh'], ⲉ: ['e'], ⲍ: ['z'], ⲏ: ['i'], ⲑ: ['th'],
  ⲓ: ['i'], ⲕ: ['k'], ⲗ: ['l'], ⲙ: ['m'], ⲛ: ['n'], ⲝ: ['x'], ⲟ: ['o'], ⲡ: ['p'],
  ⲣ: ['r'], ⲥ: ['s'], ⲧ: ['t'], ⲩ: ['i'], ⲫ: ['f'], ⲭ: ['k'], ⲯ: ['p', 's'], ⲱ: ['o'],
  ϣ: ['sh'], ϥ: ['f'], ϧ: ['kh'], ϩ: ['h'], ϫ: ['g'], ϭ: ['ch'], ϯ: ['t', 'i'],
};

// Ⲭ is "k" only in native words, and spelling alone does not tell those from Greek loans.
const GREEK_KHI =
  /(?<=ⲁⲣ|ⲓⲥ|ⲯⲩ|ⲗⲩ|[ⲥϯⲓⲛ]ⲉⲩ|^ⲉⲩ|ⲙⲓ|ⲡⲁⲥ|ⲙⲟⲛⲁ|ⲙⲉⲗ|ⲧⲏ|ⲍⲁ|ⲅ)ⲭ|ⲭ(?=ⲉⲣ|ⲓ|ⲣ[ⲓⲏ]|ⲣⲟⲛ|ⲟⲙⲉⲛ|[ⲟⲱⲏ]ⲣ|ⲁⲣ[ⲓⲁ]|ⲙⲁⲗ)/;

/** The first pattern that matches at a letter replaces that letter's default sounds. */
const CONTEXT_RULES: [pattern: RegExp, sounds: Sound[]][] = [
  [/ⲟⲩ/y, ['ou']],
  [/(?<=ⲟ)ⲩ/y, []],
  [/(?<=[ⲁⲉ])ⲩ/y, ['v']],
  [/(?<=ⲓ)ⲏ|(?<=ⲏ)ⲓ/y, []],
  [/ⲃⲃ?[ⲁⲉⲏⲓⲟⲩⲱ]/y, ['v']],
  [/ⲅ[ⲅⲕⲝⲭ]/y, ['n']],
  [/ⲅ[ⲉⲏⲓⲩ]/y, ['g']],
  [/ϫ[ⲉⲏⲓⲩ]/y, ['j']],
  [/(?<=[ⲥϣ])ⲑ/y, ['t']],
  [/ⲥⲙ[ⲁⲟ]/y, ['z']],
  // Ⲇ is "d" in proper names.
  [/ⲇ(ⲁⲩⲓⲇ|ⲁⲛ[ⲓⲏ]|ⲁⲙ$|ⲣⲉⲁⲥ|ⲱⲣⲟⲥ)|(?<=ⲇⲁⲩⲓ|ⲓⲟⲩ|ⲝⲁⲛ)ⲇ/y, ['d']],
  [new RegExp(`(${GREEK_KHI.source})[ⲉⲏⲓⲩ]`, 'y'), ['sh']],
  [new RegExp(GREEK_KHI.source, 'y'), ['kh']],
];

// Books often leave out the jinkim of a first consonant that cannot be said without one.
const IMPLIED_JINKIM = /^([ⲙⲛ][^ⲁⲉⲏⲓⲟⲩⲱ]|[ⲡⲧⲫⲑ][^ⲁⲉⲏⲓⲟⲩⲱⲣⲗ]|ⲫⲓⲱⲧ)/;

export function isVowel(sound: Sound | undefined): sound is Vowel {
  return VOWELS.some((vowel) => vowel === sound);
}

function getLetterSounds(spelling: string, index: number): Sound[] {
  const rule = CONTEXT_RULES.find(([pattern]) => {
    pattern.lastIndex = index;
    return pattern.test(spelling);
  });
  return rule?.[1] ?? DEFAULT_SOUNDS[spelling.charAt(index)] ?? [];
}

/** Reads one unabbreviated word by the Greco-Bohairic rules. */
export function readPhonemes(word: string): Phoneme[] {
  const letters = word.match(/.[\u0300-\u036F\uFE20-\uFE2F]*/g) ?? [];
  const spelling = letters.map((letter) => letter.charAt(0).toLowerCase()).join('');

  return letters.flatMap((letter, index) => {
    const isCapital = startsWithCapital(letter);
    const startsWord = index === 0 || (isCapital && word !== word.toUpperCase());
    const hasJinkim =
      letter.includes(JINKIM) || (startsWord && IMPLIED_JINKIM.test(spelling.slice(index)));

    const letterSounds = getLetterSounds(spelling, index);
    const needsVowel = hasJinkim && letterSounds.length > 0 && !isVowel(letterSounds[0]);
    const sounds: Sound[] = needsVowel ? ['schwa', ...letterSounds] : letterSounds;

    return sounds.map((sound, soundIndex) => ({
      sound,
      hasBreakBefore: soundIndex === 0 && (startsWord || hasJinkim),
      isCapital: soundIndex === 0 && isCapital,
    }));
  });
}
