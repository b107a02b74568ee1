import { findDailyGaps } from '../status';

const COMPLETE = { hasReadings: true, hasContemplation: true, missingRefs: [] };

test('a date whose entry exists in only one language has no readings', () => {
  const summaries = {
    '2027-03-04_ar': COMPLETE,
    '2027-03-04_en': COMPLETE,
    '2027-03-05_en': COMPLETE,
  };

  const gaps = findDailyGaps(['2027-03-04', '2027-03-05'], summaries);

  expect(gaps.datesWithoutReadings).toEqual(['2027-03-05']);
});

test('a date with readings is still listed for its missing contemplation', () => {
  const summaries = {
    '2027-03-04_ar': { ...COMPLETE, hasContemplation: false },
    '2027-03-04_en': COMPLETE,
  };

  expect(findDailyGaps(['2027-03-04'], summaries)).toEqual({
    datesWithoutReadings: [],
    datesWithoutContemplation: ['2027-03-04'],
    missingPassages: [],
  });
});
