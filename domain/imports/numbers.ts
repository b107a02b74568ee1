import { RefusalError } from '../content/refusal';
import { toAsciiDigits } from '../digits';

const GROUPED_THOUSANDS = /^\d{1,3}([,٬'\s]\d{3})+([.,٫]\d{1,2})?$/;
const DOT_GROUPED_WITH_DECIMALS = /^\d{1,3}(\.\d{3})+,\d+$/;
const DECIMAL_OR_THOUSANDS = /^[1-9]\d{0,2}\.\d{3}$/;
const MAX_UNAMBIGUOUS_HOURS = 4;

/** Reads `2710`, `٢٧١٠`, `2,710`, `2710.0` and `2710,0`. Throws `RefusalError`. */
export function parseNumber(text: string): number {
  let digits = toAsciiDigits(text);
  if (DECIMAL_OR_THOUSANDS.test(digits)) throw new RefusalError('ambiguousNumber');
  if (GROUPED_THOUSANDS.test(digits) || DOT_GROUPED_WITH_DECIMALS.test(digits)) {
    digits = digits.replace(/\D(?=\d{3})/g, '');
  }
  if (!/^[+-]?\d+([.,٫]\d+)?(E[+-]\d\d)?$/.test(digits)) throw new RefusalError('invalid');
  return Number(digits.replace(/[,٫]/, '.'));
}

/** Reads seconds, `m:ss` or `h:mm:ss` as seconds. Throws `RefusalError`. */
export function parseSeconds(text: string): number {
  if (!text.includes(':')) return parseNumber(text);

  const match = /^(?:(\d+):(?=[0-5]?\d:))?(\d+):([0-5]\d(?:\.\d+)?)$/.exec(toAsciiDigits(text));
  if (!match) throw new RefusalError('invalid');
  const [hours = 0, minutes = 0, seconds = 0] = match.slice(1).map((part) => Number(part ?? 0));

  // Excel takes a typed 45:10 for hours and minutes, and saves it as 45:10:00.
  if (seconds === 0 && hours >= 24) return hours * 60 + minutes;
  if (seconds === 0 && hours > MAX_UNAMBIGUOUS_HOURS) throw new RefusalError('ambiguousDuration');
  return hours * 3600 + minutes * 60 + seconds;
}

/** The inverse of `parseSeconds`, as `m:ss` with milliseconds where there are any. */
export function formatSeconds(seconds: number): string {
  const remainder = Number((seconds % 60).toFixed(3));
  return `${Math.floor(seconds / 60)}:${remainder < 10 ? '0' : ''}${remainder}`;
}
