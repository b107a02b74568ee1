import { shapeDigits } from '../digits';
import type { Language } from '../fields';
import { toEpochDay } from './isoDate';

export const MONTHS = {
  tout: 1,
  baba: 2,
  hator: 3,
  kiahk: 4,
  toba: 5,
  amshir: 6,
  baramhat: 7,
  baramouda: 8,
  bashans: 9,
  paona: 10,
  epep: 11,
  mesra: 12,
  nasie: 13,
} as const;

// The server writes these names into daily entries, so they are not in the locale files.
const MONTH_NAMES = [
  { en: 'Tout', ar: 'توت' },
  { en: 'Baba', ar: 'بابه' },
  { en: 'Hator', ar: 'هاتور' },
  { en: 'Kiahk', ar: 'كيهك' },
  { en: 'Toba', ar: 'طوبة' },
  { en: 'Amshir', ar: 'أمشير' },
  { en: 'Baramhat', ar: 'برمهات' },
  { en: 'Baramouda', ar: 'برمودة' },
  { en: 'Bashans', ar: 'بشنس' },
  { en: 'Paona', ar: 'بؤونة' },
  { en: 'Epep', ar: 'أبيب' },
  { en: 'Mesra', ar: 'مسرى' },
  { en: 'Nasie', ar: 'النسيء' },
];

/** 1 Tout of year 1: 29 August 284 in the Julian calendar. */
const FIRST_EPOCH_DAY = -615_558;
const DAYS_PER_MONTH = 30;
const DAYS_PER_FOUR_YEARS = 4 * 365 + 1;

export interface CopticDate {
  year: number;
  /** From 1 (Tout) to 13 (Nasie). */
  month: number;
  day: number;
}

export function copticDateToEpochDay({ year, month, day }: CopticDate): number {
  const leapDayCount = Math.floor(year / 4);
  return FIRST_EPOCH_DAY + 365 * (year - 1) + leapDayCount + DAYS_PER_MONTH * (month - 1) + day - 1;
}

export function toCopticDate(isoDate: string): CopticDate {
  const epochDay = toEpochDay(isoDate);
  // The 2 makes the third year of every four the leap year.
  const year = Math.floor((4 * (epochDay - FIRST_EPOCH_DAY) + 2) / DAYS_PER_FOUR_YEARS) + 1;
  const dayIndex = epochDay - copticDateToEpochDay({ year, month: 1, day: 1 });
  return {
    year,
    month: Math.floor(dayIndex / DAYS_PER_MONTH) + 1,
    day: (dayIndex % DAYS_PER_MONTH) + 1,
  };
}

/** The day and month, such as "30 Kiahk". */
export function formatCopticDay({ month, day }: CopticDate, language: Language): string {
  return shapeDigits(`${day} ${MONTH_NAMES[month - 1]?.[language]}`, language);
}

/** The day, month and year, such as "30 Kiahk 1743". */
export function formatCopticDate(date: CopticDate, language: Language): string {
  return shapeDigits(`${formatCopticDay(date, language)} ${date.year}`, language);
}
