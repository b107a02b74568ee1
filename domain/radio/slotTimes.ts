import type { ScheduleSlot } from './schemas';

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

type SlotTimes = Pick<ScheduleSlot, 'weekday' | 'start' | 'end'>;

function toMinuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

/** Whether `slot` is on at `clockTime` of `weekday`. It may cross midnight and the week's end. */
export function coversTime(slot: SlotTimes, weekday: number, clockTime: string): boolean {
  const startMinute = toMinuteOfDay(slot.start);
  const endMinute = toMinuteOfDay(slot.end) + (endsOnNextDay(slot) ? DAY_MINUTES : 0);
  const minute = (weekday - slot.weekday) * DAY_MINUTES + toMinuteOfDay(clockTime);
  const elapsedMinutes = (minute - startMinute + WEEK_MINUTES) % WEEK_MINUTES;
  return elapsedMinutes < endMinute - startMinute;
}

export function endsOnNextDay(slot: SlotTimes): boolean {
  return slot.end <= slot.start;
}
