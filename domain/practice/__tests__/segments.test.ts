import { coversVerse, findSegmentAt, removeDuplicateSegments } from '../segments';

const FIRST = { startSec: 0, endSec: 60, firstVerse: 2, lastVerse: 3 };
const SECOND = { startSec: 60, endSec: 75, firstVerse: 4 };

function listCoveredVerses(segment) {
  return [1, 2, 3, 4, 5].filter((verseNumber) => coversVerse(segment, verseNumber));
}

test('a position on a boundary belongs to the segment that starts there', () => {
  expect(findSegmentAt([FIRST, SECOND], 60)).toBe(SECOND);
});

test('a segment covers both ends of its verse range', () => {
  expect(listCoveredVerses(FIRST)).toEqual([2, 3]);
});

test('a segment without a last verse covers only its first', () => {
  expect(listCoveredVerses(SECOND)).toEqual([4]);
});

test('of two segments with equal times the first is kept', () => {
  expect(removeDuplicateSegments([SECOND, { startSec: 60, endSec: 75 }])).toEqual([SECOND]);
});
