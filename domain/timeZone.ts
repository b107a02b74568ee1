import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import * as z from 'zod';

const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

/** Throws a `RangeError` for an unknown `timeZone`. */
function getDateTimeFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    dateTimeFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  dateTimeFormats.set(timeZone, format);
  return format;
}

function isTimeZone(timeZone: string): boolean {
  try {
    getDateTimeFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** An IANA time zone name, such as `Africa/Cairo`. */
export const timeZoneSchema = z.string().min(1).refine(isTimeZone);

/** Parses formatted text, because `formatToParts` and `longOffset` are unreliable on Hermes. */
function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  const text = getDateTimeFormat(timeZone).format(epochMs);
  const [month = NaN, day, year = NaN, hour = NaN, minute] = text.split(/\D+/).map(Number);
  // With `hour12: false`, some engines write midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(epochMs / millisecondsInMinute) * millisecondsInMinute;
}

/** What a calendar and a clock show in some time zone. */
interface WallClock {
  /** `YYYY-MM-DD`. */
  isoDate: string;
  /** `HH:mm`. */
  clockTime: string;
}

export function toWallClock(instant: Date, timeZone: string): WallClock {
  const epochMs = instant.getTime();
  const text = new Date(epochMs + getUtcOffsetMs(epochMs, timeZone)).toISOString();
  return { isoDate: text.slice(0, 10), clockTime: text.slice(11, 16) };
}

/**
 * A `clockTime` that a change of the clocks repeats gives its first instant. One that the change
 * skips moves forward by the length of the gap.
 */
export function toInstant({ isoDate, clockTime }: WallClock, timeZone: string): Date {
  const wallClockMs = Date.parse(`${isoDate}T${clockTime}:00Z`);
  const offsetBeforeMs = getUtcOffsetMs(wallClockMs - millisecondsInDay, timeZone);
  const isInEffect = (offsetMs: number) =>
    getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs;
  if (isInEffect(offsetBeforeMs)) return new Date(wallClockMs - offsetBeforeMs);

  const offsetAfterMs = getUtcOffsetMs(wallClockMs + millisecondsInDay, timeZone);
  return new Date(wallClockMs - (isInEffect(offsetAfterMs) ? offsetAfterMs : offsetBeforeMs));
}
