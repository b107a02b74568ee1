import { findPartToContinue } from '../findPartToContinue';

const SERMON_IDS = ['a', 'b', 'c'];

test('a series that was never played has no part to continue', () => {
  expect(findPartToContinue(SERMON_IDS, [{ itemId: 'other', isFinished: false }])).toBeUndefined();
});

test('the most recently played part is continued', () => {
  const progressList = ['b', 'c'].map((itemId) => ({ itemId, isFinished: false }));

  expect(findPartToContinue(SERMON_IDS, progressList)).toBe(1);
});

test('a finished part is continued by the next one', () => {
  expect(findPartToContinue(SERMON_IDS, [{ itemId: 'b', isFinished: true }])).toBe(2);
});

test('a series whose last part is finished has no part to continue', () => {
  expect(findPartToContinue(SERMON_IDS, [{ itemId: 'c', isFinished: true }])).toBeUndefined();
});
