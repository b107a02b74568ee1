import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

import { listBroadcasts } from '../radio/schedule';
import type { ScheduledStation, ScheduleSlot } from '../radio/schemas';

export const REMINDER_LEAD_MINUTES = 5;

// iOS keeps 64 pending notifications for an app and discards the rest.
const MAX_NOTIFICATION_COUNT = 60;
const MAX_WEEK_COUNT = 26;

/** One broadcast of a slot for which the user set a reminder. */
export interface ShowReminder {
  station: ScheduledStation;
  slot: ScheduleSlot;
  startsAt: Date;
  notifyAt: Date;
}

function listReminders(
  stations: ScheduledStation[],
  slotIds: string[],
  now: Date,
  weekCount: number,
): ShowReminder[] {
  const leadMs = REMINDER_LEAD_MINUTES * millisecondsInMinute;
  const from = new Date(now.getTime() + leadMs);
  const to = new Date(from.getTime() + weekCount * millisecondsInWeek);

  return stations
    .flatMap((station) => {
      const slots = station.slots.filter((slot) => slotIds.includes(slot.id));
      return listBroadcasts({ ...station, slots }, from, to).map(({ slot, startsAt }) => ({
        station,
        slot,
        startsAt,
        notifyAt: new Date(startsAt.getTime() - leadMs),
      }));
    })
    .sort((a, b) => a.startsAt.getTime() - b.startsAt.getTime());
}

/** The next reminder of each slot, earliest first. A slot that no longer exists has none. */
export function listNextReminders(stations: ScheduledStation[], slotIds: string[], now: Date) {
  // A week in which the clocks go back is longer than millisecondsInWeek.
  const reminders = listReminders(stations, slotIds, now, 2);
  return reminders.filter(
    (reminder) => reminder === reminders.find(({ slot }) => slot === reminder.slot),
  );
}

/**
 * The reminders to hand to the system. Each has its own instant: a weekly trigger follows the
 * phone's clock, which does not change to summer time on the same day as the station's.
 */
export function listPendingReminders(stations: ScheduledStation[], slotIds: string[], now: Date) {
  const slotCount = listNextReminders(stations, slotIds, now).length;
  const weekCount = Math.min(MAX_WEEK_COUNT, Math.ceil(MAX_NOTIFICATION_COUNT / slotCount));
  return listReminders(stations, slotIds, now, weekCount).slice(0, MAX_NOTIFICATION_COUNT);
}
