import { getReviewIntervalDays, listDueMarks } from '../review';

function buildMark(updatedAt, reviewCount) {
  return { updatedAt: new Date(updatedAt), reviewCount };
}

test('the interval grows with each review up to half a year', () => {
  const intervals = Array.from({ length: 9 }, (_, count) => getReviewIntervalDays(count));

  expect(intervals).toEqual([1, 3, 7, 14, 30, 60, 120, 180, 180]);
});

test('a hymn is not due on the day on which it was marked', () => {
  const mark = buildMark('2027-01-09T00:05', 0);

  expect(listDueMarks([mark], new Date('2027-01-09T23:59'))).toEqual([]);
});

test('a hymn becomes due at local midnight', () => {
  const mark = buildMark('2027-01-09T21:00', 1);

  expect(listDueMarks([mark], new Date('2027-01-12T00:00'))).toEqual([mark]);
});

test('the longest overdue hymn comes first', () => {
  const dueOnEighth = buildMark('2027-01-01T12:00', 2);
  const dueOnSixth = buildMark('2027-01-05T12:00', 0);

  const dueMarks = listDueMarks([dueOnEighth, dueOnSixth], new Date('2027-01-09T12:00'));

  expect(dueMarks).toEqual([dueOnSixth, dueOnEighth]);
});
