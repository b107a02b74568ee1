import * as z from 'zod';

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** An IANA time zone name, such as `Africa/Cairo`. */
export const timeZoneSchema = z.string().min(1).refine(isTimeZone);
