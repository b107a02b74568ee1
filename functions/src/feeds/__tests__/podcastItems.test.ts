import { UNKNOWN_DURATION_SEC } from '@/domain/feeds/duration';

import { getDurationSec, sortInSeriesOrder } from '../podcastItems';

function sortTitles(items) {
  return sortInSeriesOrder(items).map((item) => item.title);
}

test('numbered episodes are ordered by season and episode, whatever their dates', () => {
  const items = [
    { title: 'B', seasonNumber: 1, episodeNumber: 2, publishedAt: new Date('2026-01-02') },
    { title: 'A', seasonNumber: 1, episodeNumber: 1, publishedAt: new Date('2026-01-03') },
    { title: 'C', seasonNumber: 2, episodeNumber: 1, publishedAt: new Date('2026-01-01') },
  ];

  expect(sortTitles(items)).toEqual(['A', 'B', 'C']);
});

test('episodes are ordered by date when one has no number', () => {
  const items = [
    { title: 'A', episodeNumber: 9, publishedAt: new Date('2026-01-01') },
    { title: 'B', publishedAt: new Date('2026-01-02') },
  ];

  expect(sortTitles(items)).toEqual(['A', 'B']);
});

test('episodes without numbers or dates are in reverse feed order', () => {
  expect(sortTitles([{ title: 'B' }, { title: 'A' }])).toEqual(['A', 'B']);
});

test('a duration is rounded to whole seconds', () => {
  expect(getDurationSec({ durationSec: 90.4 })).toBe(90);
});

test.each([undefined, 0, 2_710_000])('a durationSec of %s is unknown', (durationSec) => {
  expect(getDurationSec({ durationSec })).toBe(UNKNOWN_DURATION_SEC);
});
