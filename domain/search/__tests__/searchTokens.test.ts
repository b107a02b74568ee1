import fc from 'fast-check';

import { foldText } from '../foldText';
import { buildSearchTokens, matchesSearchQuery, parseSearchQuery } from '../searchTokens';

const arabicWord = fc.string({ unit: fc.constantFrom(...'اأآلبوفكهةرصمتيى'), minLength: 1 });

function isFound(query, title) {
  return matchesSearchQuery(title, parseSearchQuery(query));
}

test.each([
  ['الانبا شنوده', 'الأَنْبَا شنودة'],
  ['التوبه', 'بالتوبة'],
  ['التوبه', 'توبة أهل نينوى'],
  ['توبه', 'وللتوبة'],
  ['اعتراف', 'والاعتراف'],
  ['حمل', 'كالحمل'],
  ['ايمان', 'فبالإيمان'],
  ['موسي', 'موسى'],
  ['رويا', 'رؤيا'],
  ['فضايل', 'الفضائل'],
  ['اباء', 'ٱلآباء'],
  ['صلاه', 'الصـــلاة'],
  ['الله', 'الشكر لله'],
  ['لله', 'محبة الله'],
  ['الله', 'الثقة بالله'],
  ['الرب', 'رنموا للرب'],
  ['للرب', 'يوم الرب'],
  ['الرب', 'افرحوا بالرب'],
  ['رب', 'يوم الرب'],
  ['حب', 'الحب الإلهي'],
  ['الاب', 'نسجد للآب'],
  ['مزمور 50', 'مزمور ٥٠'],
  ['therese', 'THÉRÈSE'],
  ["god's", 'God’s love'],
  ['thanks life', 'The Life of Thanksgiving'],
  ['transfiguration', 'The Transfiguration'],
  ['ⲧⲉⲛⲟⲩⲱϣⲧ', 'Ⲧⲉⲛⲟⲩⲱϣⲧ'],
])('"%s" finds "%s"', (query, title) => {
  expect(isFound(query, title)).toBe(true);
});

test.each([
  ['صوم', 'خصومة'],
  ['الله', 'لهيب النار'],
  ['الرب', 'ربط وحل'],
  ['giving', 'Thanksgiving'],
  ['life prayer', 'The Life of Thanksgiving'],
])('"%s" does not find "%s"', (query, title) => {
  expect(isFound(query, title)).toBe(false);
});

test('a query of punctuation has no tokens', () => {
  expect(parseSearchQuery(' ؟!. ')).toEqual([]);
});

test('a title is found at every keystroke while it is typed', () => {
  fc.assert(
    fc.property(fc.array(arabicWord, { minLength: 1 }), fc.nat(60), (words, length) => {
      const title = words.join(' ');
      const query = title.slice(0, length);
      // These two are whole words, not the beginning of a longer one.
      fc.pre(!/(لله|للرب)$/.test(foldText(query)));
      expect(isFound(query, title)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

test('every token is a valid Firestore field name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      for (const token of buildSearchTokens(text)) expect(token).toMatch(/^[^\s./[\]*~`_]{1,12}$/);
    }),
  );
});

test('folding folded text changes nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(foldText(foldText(text))).toBe(foldText(text));
    }),
  );
});
