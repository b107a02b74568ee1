import fc from 'fast-check';

import { findOverlappingSlot } from '../overlap';

function buildSlot(id, weekday, start, end, stationId = 'hymns') {
  return { id, stationId, title: 'Praises', weekday, start, end };
}

test('a slot that starts when another ends does not overlap it', () => {
  const other = buildSlot('other', 1, '08:00', '09:00');

  expect(findOverlappingSlot(buildSlot('new', 1, '09:00', '10:00'), [other])).toBeUndefined();
});

test('a Saturday night slot overlaps one early on Sunday', () => {
  const other = buildSlot('other', 0, '03:00', '05:00');

  expect(findOverlappingSlot(buildSlot('new', 6, '23:00', '04:00'), [other])).toBe(other);
});

test('a slot does not overlap its own earlier version', () => {
  const earlierVersion = buildSlot('same', 1, '08:00', '09:00');

  expect(
    findOverlappingSlot(buildSlot('same', 1, '08:30', '09:30'), [earlierVersion]),
  ).toBeUndefined();
});

test('slots of different stations do not overlap', () => {
  const other = buildSlot('other', 1, '08:00', '09:00', 'youth');

  expect(findOverlappingSlot(buildSlot('new', 1, '08:00', '09:00'), [other])).toBeUndefined();
});

test('two slots overlap exactly when they share an hour of the week', () => {
  const ranges = fc.record({ firstHour: fc.nat(167), hourCount: fc.integer({ min: 1, max: 24 }) });
  const toClockTime = (hour) => `${String(hour % 24).padStart(2, '0')}:00`;
  const toSlot = (id, { firstHour, hourCount }) =>
    buildSlot(
      id,
      Math.floor(firstHour / 24),
      toClockTime(firstHour),
      toClockTime(firstHour + hourCount),
    );
  const listHours = ({ firstHour, hourCount }) =>
    Array.from({ length: hourCount }, (_, index) => (firstHour + index) % 168);

  fc.assert(
    fc.property(ranges, ranges, (first, second) => {
      const sharesHour = listHours(first).some((hour) => listHours(second).includes(hour));

      const overlappingSlot = findOverlappingSlot(toSlot('a', first), [toSlot('b', second)]);

      expect(overlappingSlot !== undefined).toBe(sharesHour);
    }),
    { numRuns: 1000 },
  );
});
