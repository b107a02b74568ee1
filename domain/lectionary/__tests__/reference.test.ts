import fc from 'fast-check';

import { findBook } from '../books';
import { formatReference, parseReference } from '../reference';

function describeRanges(reference) {
  return parseReference(reference)
    .flatMap(({ ranges }) => ranges)
    .map(({ chapter, firstVerse, lastVerse = 'end' }) => `${chapter}:${firstVerse}-${lastVerse}`);
}

test.each([
  ['Psalms 98:1', ['98:1-1']],
  ['Psalms 81:3,1,2', ['81:3-3', '81:1-1', '81:2-2']],
  ['Prov 4:4-27,5:1-4', ['4:4-27', '5:1-4']],
  ['2 Corinthians 6:14-7:16', ['6:14-end', '7:1-16']],
  ['3 John 1:10-end', ['1:10-end']],
  ['Exod 15', ['15:1-end']],
  ['Rev 1-3', ['1:1-end', '2:1-end', '3:1-end']],
  ['1Cor 5:7 – 13; 6:1', ['5:7-13', '6:1-1']],
  ['يوحنا ١: ١-٥، ١٤', ['1:1-5', '1:14-14']],
])('"%s" names the verses %j', (reference, expectedRanges) => {
  expect(describeRanges(reference)).toEqual(expectedRanges);
});

test.each(['John', '1:1-5', 'John 1:5-1', 'John 2:1-1:5', 'John 0:1', 'John 1-9999', 'John 1:1;'])(
  '"%s" is unreadable',
  (reference) => {
    expect(parseReference(reference)).toBeUndefined();
  },
);

test('a reference is formatted as it was parsed', () => {
  const number = fc.integer({ min: 1, max: 150 });
  fc.assert(
    fc.property(
      fc.constantFrom('John', '1 John'),
      number,
      number,
      number,
      (book, chapter, verse, length) => {
        const reference = `${book} ${chapter}:${verse}-${verse + length}`;
        expect(formatReference(parseReference(reference), 'en')).toBe(reference);
      },
    ),
  );
});

test('a book is named once for consecutive passages', () => {
  expect(formatReference(parseReference('Job 1:1; Job 2:1; Joel 1:1'), 'en')).toBe(
    'Job 1:1; 2:1; Joel 1:1',
  );
});

test.each([
  ['Psalms 27:4-4', 'Psalms 27:4'],
  ['Psalms 27:4-41', 'Psalms 27:4-41'],
  ['John 1:2-2:5', 'John 1:2-2:5'],
])('"%s" is shown as "%s"', (reference, expectedText) => {
  expect(formatReference(parseReference(reference), 'en')).toBe(expectedText);
});

describe('findBook', () => {
  const books = ['John', '1 John', 'Jonah', 'Philemon', 'Philippians', '1 Kings'].map((nameEn) => ({
    nameEn,
    nameAr: 'سفر',
  }));

  test.each([
    ['john', 'John'],
    ['Jn', 'John'],
    ['Jon.', 'Jonah'],
    ['Phil', 'Philippians'],
    ['1Kgs', '1 Kings'],
  ])('"%s" is %s', (name, expectedName) => {
    expect(findBook(books, name).nameEn).toBe(expectedName);
  });

  test('an abbreviation of two books is neither', () => {
    expect(findBook(books, 'Jo')).toBeUndefined();
  });
});
