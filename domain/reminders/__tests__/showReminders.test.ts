import { toWallClock } from '../../timeZone';
import { listNextReminders, listPendingReminders } from '../showReminders';

const MONDAY_MORNING = new Date('2027-03-01T08:00:00Z');

const slots = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  id: `weekday-${weekday}`,
  weekday,
  start: '20:00',
  end: '21:00',
}));
const stations = [{ id: 'hymns', timeZone: 'Africa/Cairo', slots }];

test('a reminder is due five minutes before its show', () => {
  const [reminder] = listPendingReminders(stations, ['weekday-5'], MONDAY_MORNING);

  expect(reminder.notifyAt).toEqual(new Date('2027-03-05T19:55+02:00'));
});

test("reminders follow the station's clock through both countries' changes to summer time", () => {
  const reminders = listPendingReminders(stations, ['weekday-5'], MONDAY_MORNING);

  expect(reminders.map(({ notifyAt }) => toWallClock(notifyAt, 'America/New_York'))).toEqual(
    expect.arrayContaining([
      { isoDate: '2027-03-05', clockTime: '12:55' },
      { isoDate: '2027-03-19', clockTime: '13:55' },
      { isoDate: '2027-04-30', clockTime: '12:55' },
    ]),
  );
});

test('a show that starts in two minutes gets its first reminder next week', () => {
  const now = new Date('2027-03-05T19:58+02:00');

  const [reminder] = listPendingReminders(stations, ['weekday-5'], now);

  expect(reminder.notifyAt).toEqual(new Date('2027-03-12T19:55+02:00'));
});

test('one show is scheduled 26 weeks ahead', () => {
  expect(listPendingReminders(stations, ['weekday-5'], MONDAY_MORNING)).toHaveLength(26);
});

test('many shows keep only the 60 earliest reminders', () => {
  const slotIds = slots.map((slot) => slot.id);

  const reminders = listPendingReminders(stations, slotIds, MONDAY_MORNING);

  expect(reminders).toHaveLength(60);
  expect(reminders.at(-1).startsAt).toEqual(new Date('2027-04-29T20:00+02:00'));
});

test('a deleted slot has no reminder', () => {
  expect(listPendingReminders(stations, ['deleted'], MONDAY_MORNING)).toEqual([]);
});

test('the next reminders name each slot once, earliest first', () => {
  const reminders = listNextReminders(stations, ['weekday-0', 'weekday-2'], MONDAY_MORNING);

  expect(reminders.map(({ slot }) => slot.id)).toEqual(['weekday-2', 'weekday-0']);
});
