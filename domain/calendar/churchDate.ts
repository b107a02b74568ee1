import { copticDateToEpochDay, MONTHS, toCopticDate, type CopticDate } from './copticDate';
import { getEpochDayWeekday, toEpochDay, WEEKDAYS } from './isoDate';

/** The movable days, as days from the Resurrection. */
export const OFFSETS = {
  jonahFastStart: -69,
  jonahFeast: -66,
  preparationSaturday: -57,
  greatLentStart: -55,
  lastFridayOfLent: -9,
  lazarusSaturday: -8,
  palmSunday: -7,
  holyWeekStart: -6,
  covenantThursday: -3,
  goodFriday: -2,
  brightSaturday: -1,
  resurrection: 0,
  thomasSunday: 7,
  ascension: 39,
  pentecost: 49,
  apostlesFastStart: 50,
} as const;
export type MovableDay = keyof typeof OFFSETS;

/** A date with the facts that the calendar rules test. */
export interface ChurchDate extends CopticDate {
  /** Sunday is 0. */
  weekday: number;
  /** Days from the Resurrection of the same Coptic year. */
  resurrectionOffset: number;
  /** Days from the first day of the Nativity of the same Coptic year. */
  nativityOffset: number;
  /** Days from the first day of the Nativity Paramoun. */
  nativityParamounOffset: number;
  isNativityParamoun: boolean;
  isTheophanyParamoun: boolean;
}

/** The Julian computus: the Sunday after the first full moon on or after 25 Baramhat. */
function getResurrectionEpochDay(year: number): number {
  const lunarCycleIndex = (year + 284) % 19;
  const equinox = copticDateToEpochDay({ year, month: MONTHS.baramhat, day: 25 });
  const fullMoon = equinox + ((19 * lunarCycleIndex + 15) % 30);
  return fullMoon + 7 - getEpochDayWeekday(fullMoon);
}

/** After a Coptic leap year, 7 January is 28 Kiahk, and the feast lasts through 29 Kiahk. */
function getNativityEpochDay(year: number): number {
  return copticDateToEpochDay({ year, month: MONTHS.kiahk, day: year % 4 === 0 ? 28 : 29 });
}

/** Saturday and Sunday have no abstinence, so a Paramoun that falls on them starts on Friday. */
function getParamounEpochDay(feastEpochDay: number): number {
  const weekday = getEpochDayWeekday(feastEpochDay);
  if (weekday === WEEKDAYS.sunday) return feastEpochDay - 2;
  return weekday === WEEKDAYS.monday ? feastEpochDay - 3 : feastEpochDay - 1;
}

export function toChurchDate(isoDate: string): ChurchDate {
  const epochDay = toEpochDay(isoDate);
  const { year, month, day } = toCopticDate(isoDate);
  const nativity = getNativityEpochDay(year);
  const theophany = copticDateToEpochDay({ year, month: MONTHS.toba, day: 11 });
  const isParamounOf = (feast: number) =>
    epochDay >= getParamounEpochDay(feast) && epochDay < feast;

  return {
    year,
    month,
    day,
    weekday: getEpochDayWeekday(epochDay),
    resurrectionOffset: epochDay - getResurrectionEpochDay(year),
    nativityOffset: epochDay - nativity,
    nativityParamounOffset: epochDay - getParamounEpochDay(nativity),
    isNativityParamoun: isParamounOf(nativity),
    isTheophanyParamoun: isParamounOf(theophany),
  };
}

/** Whether `date` is in `month`, from `firstDay` through `lastDay`. */
export function isFixedDay(date: CopticDate, month: number, firstDay: number, lastDay = firstDay) {
  return date.month === month && date.day >= firstDay && date.day <= lastDay;
}

/** Whether `date` is from `firstDay` through `lastDay`. */
export function isMovableDay(date: ChurchDate, firstDay: MovableDay, lastDay = firstDay) {
  const offset = date.resurrectionOffset;
  return offset >= OFFSETS[firstDay] && offset <= OFFSETS[lastDay];
}
