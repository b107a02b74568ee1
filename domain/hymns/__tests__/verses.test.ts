import fc from 'fast-check';

import { alignVerses, getIncipit } from '../verses';

function listRows(texts) {
  return alignVerses({ textCoptic: '', textAr: '', textEn: '', ...texts }).map((verse) => [
    verse.verseNumber,
    verse.textCoptic,
    verse.textEn,
    verse.textAr,
  ]);
}

test('paragraphs at the same index form one verse', () => {
  expect(listRows({ textCoptic: 'ⲁ\n\nⲃ', textEn: 'a\n\nb', textAr: 'أ\n\nب' })).toEqual([
    [1, 'ⲁ', 'a', 'أ'],
    [2, 'ⲃ', 'b', 'ب'],
  ]);
});

test('a single line break stays inside its verse', () => {
  expect(listRows({ textCoptic: 'ⲁ\nⲃ' })).toEqual([[1, 'ⲁ\nⲃ', '', '']]);
});

test('Windows line ends and several blank lines separate two verses', () => {
  expect(listRows({ textCoptic: 'ⲁ\r\n \r\n\r\nⲃ\r\n' })).toEqual([
    [1, 'ⲁ', '', ''],
    [2, 'ⲃ', '', ''],
  ]);
});

test('a hymn without Coptic aligns its other two texts', () => {
  expect(listRows({ textEn: 'a', textAr: 'أ' })).toEqual([[1, '', 'a', 'أ']]);
});

test('a text with another paragraph count follows the aligned verses', () => {
  expect(listRows({ textCoptic: 'ⲁ\n\nⲃ', textEn: 'a b', textAr: 'أ\n\nب' })).toEqual([
    [1, 'ⲁ', '', 'أ'],
    [2, 'ⲃ', '', 'ب'],
    [undefined, '', 'a b', ''],
  ]);
});

test('two translations that differ from the Coptic still align with each other', () => {
  expect(listRows({ textCoptic: 'ⲁ ⲃ', textEn: 'a\n\nb', textAr: 'أ\n\nب' })).toEqual([
    [1, 'ⲁ ⲃ', '', ''],
    [undefined, '', 'a', 'أ'],
    [undefined, '', 'b', 'ب'],
  ]);
});

test('every paragraph appears once and in order', () => {
  const text = fc.array(fc.stringMatching(/^[a-z]+$/)).map((paragraphs) => paragraphs.join('\n\n'));
  fc.assert(
    fc.property(fc.record({ textCoptic: text, textEn: text, textAr: text }), (texts) => {
      for (const [field, expected] of Object.entries(texts)) {
        const paragraphs = alignVerses(texts).map((verse) => verse[field]);
        expect(paragraphs.filter(Boolean).join('\n\n')).toBe(expected);
      }
    }),
  );
});

test('an incipit has no choir sign or punctuation and ends with the first verse', () => {
  expect(getIncipit('+ Ⲁ̀ⲙⲏⲛ: ⲁⲗⲗⲏⲗⲟⲩⲓⲁ.\n\nⲆⲟⲝⲁ')).toBe('Ⲁ̀ⲙⲏⲛ ⲁⲗⲗⲏⲗⲟⲩⲓⲁ');
});
