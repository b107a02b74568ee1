import fc from 'fast-check';

import { getFilterSortKey, getSeriesSortKey, getSermonEntryId } from '../sortKeys';

const isoDate = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

function expectAscending(keys) {
  expect([...keys].sort()).toEqual(keys);
}

test('the entry id of a later sermon sorts first', () => {
  fc.assert(
    fc.property(isoDate, isoDate, (...dates) => {
      const newestFirst = dates.sort().reverse();
      expectAscending(newestFirst.map((publishedAt) => getSermonEntryId({ id: 'a', publishedAt })));
    }),
  );
});

test('a series is ordered by seriesIndex, with unnumbered sermons last by date', () => {
  const sermons = [
    { id: 'd', seriesIndex: 2, publishedAt: '2026-04-01' },
    { id: 'c', seriesIndex: 10, publishedAt: '2026-03-01' },
    { id: 'b', publishedAt: '2026-01-01' },
    { id: 'a', publishedAt: '2026-02-01' },
  ];

  expectAscending(sermons.map(getSeriesSortKey));
});

test('speakers are ordered by rank and then by name', () => {
  const speakers = [
    { name: 'Zacharias', rank: 'pope' },
    { name: 'andrew', rank: 'priest' },
    { name: 'Basil', rank: 'priest' },
  ];

  expectAscending(speakers.map((speaker) => getFilterSortKey(speaker, 'en')));
});

test('Bible teaching comes before other series, and numbers in names are in numeric order', () => {
  const series = [
    { name: 'Psalm 2', isBibleTeaching: true },
    { name: 'Psalm 10', isBibleTeaching: true },
    { name: 'Almsgiving', isBibleTeaching: false },
  ];

  expectAscending(series.map((entry) => getFilterSortKey(entry, 'en')));
});
