import fc from 'fast-check';

import { highlightMatches } from '../highlightMatches';
import { parseSearchQuery } from '../searchTokens';

function listMatches(text, query) {
  return highlightMatches(text, parseSearchQuery(query))
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);
}

test('a match is the whole word as written, with its prefix and vowels', () => {
  expect(listMatches('ثمار تليق بِالتَّوْبَةِ', 'التوبه')).toEqual(['بِالتَّوْبَةِ']);
});

test('each query word is highlighted without the punctuation beside it', () => {
  expect(listMatches('Prayer, fasting (and alms)', 'alm pray')).toEqual(['Prayer', 'alms']);
});

test('the middle of a word is not highlighted', () => {
  expect(listMatches('خصومة', 'صوم')).toEqual([]);
});

test('the segments join to the original text', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (text, query) => {
      const segments = highlightMatches(text, parseSearchQuery(query));
      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
  );
});
