import fc from 'fast-check';

import { toWallClock } from '../../timeZone';
import {
  findBroadcastOnAir,
  findSlotOnAir,
  getBroadcastProgress,
  listDaySchedule,
} from '../schedule';

const CAIRO = 'Africa/Cairo';
const NEW_YORK = 'America/New_York';
const NOW = new Date('2027-01-04T12:00:00Z');
const [SUNDAY, FRIDAY, SATURDAY] = [0, 5, 6];

function buildSlot(weekday, start, end) {
  return { id: `${weekday}-${start}`, stationId: 'hymns', title: 'Praises', weekday, start, end };
}

function buildSchedule(...slots) {
  return { slots, timeZone: CAIRO };
}

describe('a slot from Saturday 23:00 to 04:00', () => {
  const slot = buildSlot(SATURDAY, '23:00', '04:00');

  test.each(['2027-01-09T23:00', '2027-01-09T23:30', '2027-01-10T03:59'])(
    'is on air at %s',
    (time) => {
      expect(findSlotOnAir([slot], CAIRO, new Date(`${time}+02:00`))).toBe(slot);
    },
  );

  test.each(['2027-01-09T03:00', '2027-01-09T22:59', '2027-01-10T04:00', '2027-01-10T23:30'])(
    'is not on air at %s',
    (time) => {
      expect(findSlotOnAir([slot], CAIRO, new Date(`${time}+02:00`))).toBeUndefined();
    },
  );

  test('is three fifths over on Sunday at 02:00', () => {
    const instant = new Date('2027-01-10T02:00+02:00');

    const broadcast = findBroadcastOnAir(buildSchedule(slot), instant);

    expect(getBroadcastProgress(broadcast, instant)).toBe(0.6);
  });
});

test('a slot whose end equals its start lasts 24 hours', () => {
  const slot = buildSlot(SATURDAY, '06:00', '06:00');

  expect(findSlotOnAir([slot], CAIRO, new Date('2027-01-10T05:59+02:00'))).toBe(slot);
});

test('a schedule without gaps has a broadcast around every instant', () => {
  const slots = [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => [
    buildSlot(weekday, '06:00', '21:30'),
    buildSlot(weekday, '21:30', '06:00'),
  ]);
  const instants = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(instants, (instant) => {
      const { startsAt, endsAt } = findBroadcastOnAir(buildSchedule(...slots), instant);

      return startsAt <= instant && instant < endsAt;
    }),
  );
});

test.each([
  ['2027-03-05', '13:00'],
  ['2027-03-19', '14:00'],
  ['2027-04-30', '13:00'],
])('a Friday show at 20:00 in Cairo is listed in New York on %s at %s', (isoDate, clockTime) => {
  const schedule = buildSchedule(buildSlot(FRIDAY, '20:00', '21:00'));

  const [broadcast] = listDaySchedule(schedule, isoDate, NEW_YORK, NOW);

  expect(toWallClock(broadcast.startsAt, NEW_YORK)).toEqual({ isoDate, clockTime });
});

test('a show early on Sunday in Cairo is listed on Saturday in New York', () => {
  const schedule = buildSchedule(buildSlot(SUNDAY, '05:00', '08:00'));

  const broadcastCounts = ['2027-01-09', '2027-01-10'].map(
    (isoDate) => listDaySchedule(schedule, isoDate, NEW_YORK, NOW).length,
  );

  expect(broadcastCounts).toEqual([1, 0]);
});

test("a day's broadcasts are in order of their start", () => {
  const slots = [buildSlot(SUNDAY, '01:00', '02:00'), buildSlot(SATURDAY, '20:00', '21:00')];

  const broadcasts = listDaySchedule(buildSchedule(...slots), '2027-01-09', NEW_YORK, NOW);

  expect(broadcasts.map(({ slot }) => slot.start)).toEqual(['20:00', '01:00']);
});

test('a slot in the hour that daylight saving time skips is not listed on that day', () => {
  const schedule = buildSchedule(buildSlot(FRIDAY, '00:00', '01:00'));

  expect(listDaySchedule(schedule, '2027-04-30', CAIRO, NOW)).toEqual([]);
});

test("yesterday's night show is listed today only while it is on air", () => {
  const schedule = buildSchedule(buildSlot(SATURDAY, '23:00', '04:00'));

  const broadcastCounts = ['2027-01-10T03:59+02:00', '2027-01-10T04:00+02:00'].map(
    (time) => listDaySchedule(schedule, '2027-01-10', CAIRO, new Date(time)).length,
  );

  expect(broadcastCounts).toEqual([1, 0]);
});
