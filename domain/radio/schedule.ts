import { addDays, getEpochDayWeekday, toEpochDay } from '../calendar/isoDate';
import { toInstant, toWallClock } from '../timeZone';
import type { ScheduleSlot } from './schemas';
import { coversTime, endsOnNextDay } from './slotTimes';

/** One airing of a weekly slot. */
export interface Broadcast {
  slot: ScheduleSlot;
  startsAt: Date;
  endsAt: Date;
}

/** A station's slots with the zone in which their times are written. */
interface Schedule {
  slots: readonly ScheduleSlot[];
  timeZone: string;
}

function getWeekday(isoDate: string): number {
  return getEpochDayWeekday(toEpochDay(isoDate));
}

export function findSlotOnAir(
  slots: readonly ScheduleSlot[],
  timeZone: string,
  instant: Date,
): ScheduleSlot | undefined {
  const { isoDate, clockTime } = toWallClock(instant, timeZone);
  const weekday = getWeekday(isoDate);
  return slots.find((slot) => coversTime(slot, weekday, clockTime));
}

function createBroadcast(slot: ScheduleSlot, startDate: string, timeZone: string): Broadcast {
  const endDate = endsOnNextDay(slot) ? addDays(startDate, 1) : startDate;
  return {
    slot,
    startsAt: toInstant({ isoDate: startDate, clockTime: slot.start }, timeZone),
    endsAt: toInstant({ isoDate: endDate, clockTime: slot.end }, timeZone),
  };
}

export function findBroadcastOnAir(
  { slots, timeZone }: Schedule,
  instant: Date,
): Broadcast | undefined {
  const slot = findSlotOnAir(slots, timeZone, instant);
  if (!slot) return undefined;
  const { isoDate } = toWallClock(instant, timeZone);
  const startDate = slot.weekday === getWeekday(isoDate) ? isoDate : addDays(isoDate, -1);
  return createBroadcast(slot, startDate, timeZone);
}

/** The elapsed part of `broadcast`, from 0 to 1. */
export function getBroadcastProgress({ startsAt, endsAt }: Broadcast, instant: Date): number {
  const elapsedMs = instant.getTime() - startsAt.getTime();
  return Math.min(1, Math.max(0, elapsedMs / (endsAt.getTime() - startsAt.getTime())));
}

/** The broadcasts that start at or after `from` and before `to`, earliest first. */
export function listBroadcasts({ slots, timeZone }: Schedule, from: Date, to: Date): Broadcast[] {
  const firstDate = toWallClock(from, timeZone).isoDate;
  const lastDate = toWallClock(to, timeZone).isoDate;

  const broadcasts: Broadcast[] = [];
  for (let isoDate = firstDate; isoDate <= lastDate; isoDate = addDays(isoDate, 1)) {
    const weekday = getWeekday(isoDate);
    for (const slot of slots) {
      if (slot.weekday === weekday) broadcasts.push(createBroadcast(slot, isoDate, timeZone));
    }
  }
  return (
    broadcasts
      // A slot inside the hour that daylight saving time skips has no length on that day.
      .filter(({ startsAt, endsAt }) => from <= startsAt && startsAt < to && startsAt < endsAt)
      .sort((a, b) => a.startsAt.getTime() - b.startsAt.getTime())
  );
}

/**
 * The broadcasts that start on `isoDate` for a listener in `listenerTimeZone`. Today's list begins
 * with a broadcast from yesterday while that is still on air.
 */
export function listDaySchedule(
  schedule: Schedule,
  isoDate: string,
  listenerTimeZone: string,
  now: Date,
): Broadcast[] {
  const getMidnight = (date: string) =>
    toInstant({ isoDate: date, clockTime: '00:00' }, listenerTimeZone);
  const dayStart = getMidnight(isoDate);
  const dayEnd = getMidnight(addDays(isoDate, 1));

  const isToday = dayStart <= now && now < dayEnd;
  const onAirSince = isToday ? findBroadcastOnAir(schedule, now)?.startsAt : undefined;
  const from = onAirSince && onAirSince < dayStart ? onAirSince : dayStart;
  return listBroadcasts(schedule, from, dayEnd);
}
