import fc from 'fast-check';

import { timeZoneSchema, toInstant, toWallClock } from '../timeZone';

const TIME_ZONES = [
  'Africa/Cairo',
  'America/New_York',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

test.each([
  ['2027-03-05', '13:00'],
  ['2027-03-19', '14:00'],
  ['2027-04-30', '13:00'],
])('20:00 in Cairo on %s is %s in New York', (isoDate, clockTime) => {
  const instant = toInstant({ isoDate, clockTime: '20:00' }, 'Africa/Cairo');

  expect(toWallClock(instant, 'America/New_York')).toEqual({ isoDate, clockTime });
});

test('midnight is hour 00 of the new date', () => {
  expect(toWallClock(new Date('2027-01-08T22:00:30Z'), 'Africa/Cairo')).toEqual({
    isoDate: '2027-01-09',
    clockTime: '00:00',
  });
});

test('a skipped clock time moves forward by the gap', () => {
  const instant = toInstant({ isoDate: '2027-04-30', clockTime: '00:30' }, 'Africa/Cairo');

  expect(toWallClock(instant, 'Africa/Cairo').clockTime).toBe('01:30');
});

test('a repeated clock time gives its first instant', () => {
  const instant = toInstant({ isoDate: '2027-10-28', clockTime: '23:30' }, 'Africa/Cairo');

  expect(instant).toEqual(new Date('2027-10-28T20:30:00Z'));
});

test('every wall clock reading converts back to an instant with the same reading', () => {
  const instants = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(instants, fc.constantFrom(...TIME_ZONES), (instant, timeZone) => {
      const wallClock = toWallClock(instant, timeZone);

      expect(toWallClock(toInstant(wallClock, timeZone), timeZone)).toEqual(wallClock);
    }),
  );
});

test('an unknown zone name is refused', () => {
  expect(timeZoneSchema.safeParse('Africa/Minya').success).toBe(false);
});
