import { parseISO } from 'date-fns/parseISO';

import { RefusalError } from '../content/refusal';
import { toAsciiDigits } from '../digits';
import { isoDateSchema } from '../fields';
import { MONTH_NAME_PATTERNS } from '../monthNames';
import { foldText } from '../search/foldText';
import { toInstant } from '../timeZone';

/** The order of the first two numbers in dates such as 03/04/2024. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'unknown';

/** The zone of a time without an offset. It is fixed, so that every device imports the same. */
const DEFAULT_TIME_ZONE = 'Africa/Cairo';

const MONTH_NAMES = MONTH_NAME_PATTERNS.map(
  (names) => new RegExp(`(^|[ \\d])(${names})($|[ \\d])`),
);

const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d\d)$/;
const SPREADSHEET_SERIAL = /^\d{5}$/;
const TIME_SUFFIX =
  /(?:^|[T,\s]+)(\d{1,2}):(\d\d)(?::(\d\d(?:\.\d+)?))?\s*(am|pm|ص|م)?\s*(z|utc|gmt|[+-]\d\d:?\d\d)?$/i;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function matchNumbers(pattern: RegExp, text: string): number[] | undefined {
  return pattern.exec(text)?.slice(1).filter(Boolean).map(Number);
}

function removeTime(text: string): string {
  // An Arabic locale writes a direction mark before each separator.
  return toAsciiDigits(text)
    .replace(/[\u200E\u200F]/g, '')
    .replace(TIME_SUFFIX, '');
}

function buildIsoDate(year = NaN, month = NaN, day = NaN): string {
  // Sermons from the 1960s are common, so a two-digit year from 50 is in the last century.
  const century = year < 50 ? 2000 : 1900;
  const isoDate = `${year < 100 ? century + year : year}-${padNumber(month)}-${padNumber(day)}`;
  if (!isoDateSchema.safeParse(isoDate).success) throw new RefusalError('invalid');
  return isoDate;
}

/** A column's order is known when some date has a day over 12 and none contradicts it. */
export function detectDateOrder(cells: string[]): DateOrder {
  const dates = cells.map((cell) => matchNumbers(YEAR_LAST, removeTime(cell)) ?? []);
  const hasDayFirst = dates.some(([first = 0]) => first > 12);
  const hasMonthFirst = dates.some(([, second = 0]) => second > 12);
  if (hasDayFirst === hasMonthFirst) return 'unknown';
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Reads the common spellings of a date as `YYYY-MM-DD`. Throws `RefusalError`. */
export function parseDate(cell: string, order: DateOrder): string {
  const text = removeTime(cell);

  const yearFirst = matchNumbers(YEAR_FIRST, text);
  if (yearFirst) return buildIsoDate(...yearFirst);

  const yearLast = matchNumbers(YEAR_LAST, text);
  if (yearLast) {
    const [first = 0, second = 0, year] = yearLast;
    if (first > 12 || first === second) return buildIsoDate(year, second, first);
    if (second > 12 || order === 'monthFirst') return buildIsoDate(year, first, second);
    if (order === 'dayFirst') return buildIsoDate(year, second, first);
    throw new RefusalError('ambiguousDate');
  }

  if (SPREADSHEET_SERIAL.test(text)) {
    return new Date(Date.UTC(1899, 11, 30 + Number(text))).toISOString().slice(0, 10);
  }

  const month = MONTH_NAMES.findIndex((name) => name.test(foldText(text))) + 1;
  const [first, second, ...others] = text.match(/\d+/g) ?? [];
  if (others.length > 0) throw new RefusalError('invalid');
  const [day, year] = first?.length === 4 ? [second, first] : [first, second];
  return buildIsoDate(Number(year), month, Number(day));
}

function matchTime(cell: string) {
  const match = TIME_SUFFIX.exec(toAsciiDigits(cell));
  if (!match) return undefined;

  const [, hourText, minuteText, secondText = '0', period, zone] = match;
  const isAfternoon = period !== undefined && /pm|م/i.test(period);
  const hours = period ? (Number(hourText) % 12) + (isAfternoon ? 12 : 0) : Number(hourText);
  const minutes = Number(minuteText);
  if (minutes > 59 || hours * 60 + minutes > 24 * 60) throw new RefusalError('invalid');
  return {
    hours,
    minutes,
    milliseconds: Math.round(Number(secondText) * 1000),
    zone,
  };
}

/** Reads `20:00`, `8:00 PM` or `24:00` as `HH:mm`. Throws `RefusalError`. */
export function parseClockTime(cell: string): string {
  const time = matchTime(cell);
  if (!time) throw new RefusalError('invalid');
  return `${padNumber(time.hours % 24)}:${padNumber(time.minutes)}`;
}

/** Reads a date with an optional time as an ISO instant. A date alone is read as its noon. */
export function parseDateTime(cell: string, order: DateOrder): string {
  const isoDate = parseDate(cell, order);
  const { hours = 12, minutes = 0, milliseconds = 0, zone } = matchTime(cell) ?? {};
  const clockTime = `${padNumber(hours)}:${padNumber(minutes)}`;
  const instant = zone
    ? parseISO(`${isoDate}T${clockTime}${zone.replace(/^[a-z]+$/i, 'Z')}`)
    : toInstant({ isoDate, clockTime }, DEFAULT_TIME_ZONE);
  if (Number.isNaN(instant.getTime())) throw new RefusalError('invalid');
  return new Date(instant.getTime() + milliseconds).toISOString();
}
