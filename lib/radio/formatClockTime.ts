import { shapeDigits } from '@/domain/digits';
import type { Language } from '@/domain/fields';
import { toWallClock } from '@/domain/timeZone';

/** Writes an `HH:mm` time for display, such as `9:45`. */
export function formatClockTime(clockTime: string, language: Language): string {
  return shapeDigits(clockTime.replace(/^0/, ''), language);
}

export function formatTimeInZone(instant: Date, timeZone: string, language: Language): string {
  return formatClockTime(toWallClock(instant, timeZone).clockTime, language);
}
