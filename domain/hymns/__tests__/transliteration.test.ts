import fc from 'fast-check';

import { transliterateCoptic } from '../transliteration';

describe('in Latin letters', () => {
  test.each([
    ['a jinkim puts "e" before a consonant', 'ⲛ̀ⲧⲉ', 'ente'],
    ['a jinkim makes a vowel its own syllable', 'ⲛⲓⲉ̀ⲛⲉϩ', 'ni-eneh'],
    ['a missing jinkim on an article is supplied', 'Ⲡϭⲟⲓⲥ', 'Epchois'],
    ['a capital inside a word starts a new part', 'ⲙ̀Ⲫⲓⲱⲧ', 'em-Efiot'],
    ['vita is "v" before a vowel and "b" otherwise', 'ⲛⲓⲃⲉⲛ ⲛⲟⲩⲃ', 'niven noub'],
    ['gamma is "gh", "g" or "n" by the next letter', 'ⲅⲁⲣ ⲁⲅⲓⲟⲥ ⲁⲅⲅⲉⲗⲟⲥ', 'ghar agios angelos'],
    ['delta is "d" only in names', 'Ⲇⲟⲝⲁ Ⲇⲁⲩⲓⲇ', 'Dhoxa David'],
    ['thita is "t" after sima', 'ⲑⲱⲕ ⲥ̀ⲑⲟⲓ', 'thok estoi'],
    ['epsilon is "v", "ou" or "i" by the letter before', 'ⲙⲁⲩ ⲛⲟⲩϯ ⲧⲩⲡⲟⲥ', 'mav nouti tipos'],
    ['khi is "k" in a native word', 'Ⲭⲏⲙⲓ', 'Kimi'],
    ['khi is "sh" or "kh" in a Greek word', 'ⲭⲉⲣⲉ ⲭⲟⲣⲟⲥ', 'shere khoros'],
    ['janja is "j" before a front vowel and "g" otherwise', 'ϫⲉ ϫⲟⲙ', 'je gom'],
    ['sima is voiced before mi', 'ⲕⲟⲥⲙⲟⲥ', 'kozmos'],
    ['vowels that would read as one are separated', 'Ⲧⲉⲛⲟⲩⲱϣⲧ', 'Tenou-osht'],
    ['a word in capitals is one word', 'ⲀⲘⲎⲚ', 'Amin'],
    ['overlined numerals become digits', 'ⲣ̅ⲙ̅ⲑ̅ (ⲅ̅)', '149 (3)'],
    ['choir signs, punctuation and line breaks stay', '+ ⲛⲁⲓ:\nⲛⲁⲛ.', '+ nai:\nnan.'],
  ])('%s', (_, coptic, expected) => {
    expect(transliterateCoptic(coptic, 'latin')).toBe(expected);
  });

  test.each([
    ['Ⲡⲭ̅ⲥ̅', 'Pi-ekhristos'],
    ['Ⲓⲏ̅ⲥ̅', 'Isous'],
    ['ⲡⲉⲛⲟ̅ⲥ̅', 'penchois'],
    ['Ⲡ⳪', 'Epchois'],
    ['Ⲡⲓⲡ̅ⲛ̅ⲁ̅', 'Pi-epnevma'],
    ['ⲉ̅ⲑ̅ⲩ̅', 'ethouab'],
    ['Ⲫϯ', 'Efnouti'],
    ['ⲁ̅ⲗ̅', 'allilouia'],
    ['Ⲭ̅ⲉ̅', 'Shere'],
  ])('the abbreviation %s is read in full', (coptic, expected) => {
    expect(transliterateCoptic(coptic, 'latin')).toBe(expected);
  });
});

describe('in Arabic letters', () => {
  test.each([
    ['a jinkim is a hamza below an alef', 'ⲛ̀ⲑⲟⲕ', 'إنثوك'],
    ['a first vowel stands on an alef', 'ⲱⲛϧ', 'أونخ'],
    ['a final "e" differs from a final "i"', 'ⲛⲉ ⲛⲓ', 'نى ني'],
    ['a hamza separates two vowels', 'ⲗⲁⲟⲥ', 'لاؤس'],
    ['tav is emphatic before alpha', 'ⲕⲁⲧⲁ', 'كاطا'],
    ['an abbreviation is read in full', 'Ⲡⲭ̅ⲥ̅', 'بي إخريستوس'],
    ['a numeral has Arabic-Indic digits', 'ⲣ̅ⲛ̅', '١٥٠'],
  ])('%s', (_, coptic, expected) => {
    expect(transliterateCoptic(coptic, 'arabic')).toBe(expected);
  });
});

test.each([
  ['latin', /^[A-Za-z\d -]*$/],
  ['arabic', /^[ء-ي٠-٩ ]*$/],
])('any Coptic text gives only %s characters', (script, expectedPattern) => {
  const letter = fc
    .tuple(
      fc.constantFrom(...'ⲁⲃⲅⲇⲉⲋⲍⲏⲑⲓⲕⲗⲙⲛⲝⲟⲡⲣⲥⲧⲩⲫⲭⲯⲱϣϥϧϩϫϭϯⲠⲪⲀ⳪'),
      fc.constantFrom('', '', '', ' ', '\u0300', '\u0305'),
    )
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(fc.string({ unit: letter }), (text) => {
      expect(transliterateCoptic(text, script)).toMatch(expectedPattern);
    }),
  );
});
