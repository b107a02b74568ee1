// Arithmetic on `YYYY-MM-DD` dates. It runs in UTC, where every day has 24 hours.
import { millisecondsInDay } from 'date-fns/constants';

import { isoDateSchema } from '../fields';

/** A date that has a Coptic year, and whose following years still have four digits. */
export const calendarDateSchema = isoDateSchema.refine((date) => date >= '1000' && date < '9000');

export const WEEKDAYS = {
  sunday: 0,
  monday: 1,
  tuesday: 2,
  wednesday: 3,
  thursday: 4,
  friday: 5,
  saturday: 6,
} as const;

/** The number of days since 1970-01-01. */
export function toEpochDay(isoDate: string): number {
  const epochDay = Date.parse(`${isoDate}T00:00:00Z`) / millisecondsInDay;
  // Date.parse reads 30 February as a day in March.
  if (Number.isNaN(epochDay) || fromEpochDay(epochDay) !== isoDate) {
    throw new RangeError(`isoDate must be a date as YYYY-MM-DD, received ${isoDate}`);
  }
  return epochDay;
}

function fromEpochDay(epochDay: number): string {
  return new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10);
}

export function addDays(isoDate: string, dayCount: number): string {
  return fromEpochDay(toEpochDay(isoDate) + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** `dayCount` consecutive dates, of which `startDate` is the first. */
export function listDates(startDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Sunday is 0. */
export function getEpochDayWeekday(epochDay: number): number {
  return new Date(epochDay * millisecondsInDay).getUTCDay();
}

/** The date of `instant` in the local time zone. */
export function toLocalIsoDate(instant: Date): string {
  return fromEpochDay(
    Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()) / millisecondsInDay,
  );
}
