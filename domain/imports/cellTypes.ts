import * as z from 'zod';

import { RefusalError } from '../content/refusal';
import { toLookupKey } from '../csv/findHeader';
import { readingSchema } from '../daily/schemas';
import { toAsciiDigits } from '../digits';
import { loopSegmentSchema } from '../hymns/schemas';
import { stationSchema } from '../radio/schemas';
import { parseClockTime, parseDate, parseDateTime, type DateOrder } from './dates';
import { formatSeconds, parseNumber, parseSeconds } from './numbers';

/** Converts between the text of a cell and the value of a field. */
export interface CellType {
  /** Receives text that is not empty. Throws `RefusalError`. */
  parseCell(text: string, dateOrder: DateOrder): unknown;
  formatCell(value: unknown): string;
}

function matchOrRefuse(pattern: RegExp, text: string): (string | undefined)[] {
  const match = pattern.exec(text);
  if (!match) throw new RefusalError('invalid');
  return match.slice(1);
}

function splitList(text: string): string[] {
  return toAsciiDigits(text)
    .split(/[;؛\n]/)
    .map((part) => part.trim())
    .filter(Boolean);
}

/** Each entry is a value followed by its other accepted spellings. */
export function createChoiceCell(
  choices: [value: string | number | boolean, ...string[]][],
): CellType {
  const valuesByKey = new Map(
    choices.flatMap((choice) =>
      choice.map((spelling) => [toLookupKey(String(spelling)), choice[0]] as const),
    ),
  );
  return {
    parseCell(text) {
      const value = valuesByKey.get(toLookupKey(text));
      if (value === undefined) throw new RefusalError('invalid');
      return value;
    },
    formatCell: String,
  };
}

export const textCell: CellType = { parseCell: (text) => text, formatCell: String };
export const numberCell: CellType = { parseCell: parseNumber, formatCell: String };
export const dateCell: CellType = { parseCell: parseDate, formatCell: String };
export const clockTimeCell: CellType = { parseCell: parseClockTime, formatCell: String };
export const durationCell: CellType = {
  parseCell: (text) => Math.round(parseSeconds(text)),
  formatCell: String,
};
export const dateTimeCell: CellType = {
  parseCell: parseDateTime,
  formatCell: (value) => z.date().parse(value).toISOString(),
};

export const booleanCell = createChoiceCell([
  [true, 'yes', 'y', '1', 'x', 'نعم'],
  [false, 'no', 'n', '0', 'لا'],
]);

/** One address a line. */
export const urlListCell: CellType = {
  parseCell: (text) => text.split(/[;,]?\s+|[;,](?=http)/),
  formatCell: (value) => z.array(z.string()).parse(value).join('\n'),
};

/** `US +1 201 555 0123; CA +1 416 555 0199` */
export const callNumbersCell: CellType = {
  parseCell: (text) =>
    splitList(text).map((part) => {
      const [country = '', number] = matchOrRefuse(/^([a-z]{2})[\s:]+(.+)$/i, part);
      return { country: country.toUpperCase(), number };
    }),
  formatCell: (value) =>
    stationSchema.shape.callNumbers
      .parse(value)
      .map(({ country, number }) => `${country} ${number}`)
      .join('; '),
};

function parseSegment(text: string) {
  const [start = '', end = '', firstVerse, lastVerse] = matchOrRefuse(
    /^([\d:.]+)\s*[-–]\s*([\d:.]+)(?:\s*\((\d+)?(?:[-–](\d+))?\))?$/,
    text,
  );
  return {
    startSec: Number(parseSeconds(start).toFixed(3)),
    endSec: Number(parseSeconds(end).toFixed(3)),
    firstVerse: firstVerse && Number(firstVerse),
    lastVerse: lastVerse && Number(lastVerse),
  };
}

/** `0:00-0:24 (1-2); 0:24-1:05 (3)`, with the verses in parentheses. */
export const segmentsCell: CellType = {
  parseCell: (text) => splitList(text).map(parseSegment),
  formatCell: (value) =>
    z
      .array(loopSegmentSchema)
      .parse(value)
      .map(({ startSec, endSec, firstVerse, lastVerse }) => {
        const verses = `${firstVerse ?? ''}${lastVerse ? `-${lastVerse}` : ''}`;
        return `${formatSeconds(startSec)}-${formatSeconds(endSec)}${verses && ` (${verses})`}`;
      })
      .join('; '),
};

/** Each reading is a line `# Service | Label | Reference` followed by its text. */
export const readingsCell: CellType = {
  parseCell: (cell) =>
    cell.split(/\n(?=#.*\|.*\|)/).map((block) => {
      const [service, label, ref, text] = matchOrRefuse(/^#(.*?)\|(.*?)\|(.*)([^]*)$/, block);
      return { service, label, ref, text };
    }),
  formatCell: (value) =>
    z
      .array(readingSchema)
      .parse(value)
      .map(({ service, label, ref, text }) => `# ${service} | ${label} | ${ref}\n${text}`)
      .join('\n\n'),
};
