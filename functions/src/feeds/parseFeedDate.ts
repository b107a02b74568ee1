import { millisecondsInMinute } from 'date-fns/constants';

import { toAsciiDigits } from '@/domain/digits';
import { isoDateSchema } from '@/domain/fields';
import { MONTH_NAME_PATTERNS } from '@/domain/monthNames';
import { foldText } from '@/domain/search/foldText';
import { toInstant } from '@/domain/timeZone';

const MAX_DATE_LENGTH = 200;

const MONTH_PATTERNS = MONTH_NAME_PATTERNS.map(
  (names) => new RegExp(`\\b(?:(\\d\\d?) (?:${names})|(?:${names}) (\\d\\d?)) (\\d{4})`),
);

const ISO_DATE = /\b(\d{4})[-/](\d\d?)[-/](\d\d?)/;
const TIME = /(?<!\d)([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?\s*(.*)/s;
const BEFORE_NOON = /^(am\b|ص)/i;
const AFTER_NOON = /^(pm\b|مساء|م(?!\p{L}))/iu;
const NUMERIC_OFFSET = /(?<!\d)([+-])(\d\d?):?(\d\d)?/;

const ZONE_OFFSET_HOURS: Record<string, number> = {
  Z: 0,
  UT: 0,
  UTC: 0,
  GMT: 0,
  CET: 1,
  CEST: 2,
  EET: 2,
  EEST: 3,
  EST: -5,
  EDT: -4,
  CST: -6,
  CDT: -5,
  MST: -7,
  MDT: -6,
  PST: -8,
  PDT: -7,
};

function joinTwoDigitParts(parts: unknown[], separator: string): string {
  return parts.map((part) => String(part).padStart(2, '0')).join(separator);
}

function findIsoDate(text: string): string | undefined {
  const isoMatch = ISO_DATE.exec(text);
  if (isoMatch) return joinTwoDigitParts(isoMatch.slice(1), '-');

  const foldedText = foldText(text);
  for (const [monthIndex, pattern] of MONTH_PATTERNS.entries()) {
    const [, dayBeforeMonth, dayAfterMonth, year] = pattern.exec(foldedText) ?? [];
    if (year)
      return joinTwoDigitParts([year, monthIndex + 1, dayBeforeMonth ?? dayAfterMonth], '-');
  }
  return undefined;
}

function convertTo24Hour(hour: number, timeSuffix: string): number {
  if (AFTER_NOON.test(timeSuffix)) return (hour % 12) + 12;
  return BEFORE_NOON.test(timeSuffix) ? hour % 12 : hour;
}

function findOffsetMinutes(timeSuffix: string): number | undefined {
  const [, sign, hours, minutes = 0] = NUMERIC_OFFSET.exec(timeSuffix) ?? [];
  if (sign) return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));

  const zoneHours = ZONE_OFFSET_HOURS[/[A-Z]+$/.exec(timeSuffix.trim())?.[0] ?? ''];
  return zoneHours === undefined ? undefined : zoneHours * 60;
}

/**
 * Reads an RFC 822, ISO 8601 or Arabic date. One without an offset is in `timeZone`. `Date.parse`
 * would use the server's zone for it, and finds a date in text such as "episode 12".
 */
export function parseFeedDate(text: string, timeZone: string): Date | undefined {
  const asciiText = toAsciiDigits(text.slice(0, MAX_DATE_LENGTH));
  const isoDate = isoDateSchema.safeParse(findIsoDate(asciiText)).data;
  // Publishing systems write year 1 or 1970 for an item that has no date.
  if (!isoDate || isoDate <= '1970-01-01') return undefined;

  const [, hour = 0, minute = 0, second = 0, timeSuffix = ''] = TIME.exec(asciiText) ?? [];
  const clockTime = joinTwoDigitParts([convertTo24Hour(Number(hour), timeSuffix), minute], ':');
  const offsetMinutes = findOffsetMinutes(timeSuffix);
  const instant = toInstant({ isoDate, clockTime }, offsetMinutes === undefined ? timeZone : 'UTC');
  return new Date(
    instant.getTime() + Number(second) * 1000 - (offsetMinutes ?? 0) * millisecondsInMinute,
  );
}
