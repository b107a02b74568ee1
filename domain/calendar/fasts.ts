import { isFixedDay, isMovableDay, OFFSETS, type ChurchDate } from './churchDate';
import { MONTHS } from './copticDate';
import { hasEvent } from './events';
import { WEEKDAYS } from './isoDate';

export type Fast =
  | 'paramoun'
  | 'nativity'
  | 'jonah'
  | 'greatLent'
  | 'holyWeek'
  | 'apostles'
  | 'stMary'
  | 'wednesday'
  | 'friday';

const FASTS_WITH_FISH: Fast[] = ['nativity', 'apostles', 'stMary'];

function isBefore(date: ChurchDate, month: number, day: number): boolean {
  return date.month < month || (date.month === month && date.day < day);
}

function getWeeklyFast(date: ChurchDate): Fast | undefined {
  if (date.weekday === WEEKDAYS.wednesday) return 'wednesday';
  return date.weekday === WEEKDAYS.friday ? 'friday' : undefined;
}

export function getFast(date: ChurchDate): Fast | undefined {
  if (isMovableDay(date, 'resurrection', 'pentecost')) return undefined;
  if (hasEvent(date, 'nativity', 'theophany', 'jonahFeast')) return undefined;

  if (date.isNativityParamoun || date.isTheophanyParamoun) return 'paramoun';
  if (!isBefore(date, MONTHS.hator, 16) && date.nativityOffset < 0) return 'nativity';
  if (isMovableDay(date, 'jonahFastStart', 'jonahFeast')) return 'jonah';
  if (isMovableDay(date, 'greatLentStart', 'palmSunday')) return 'greatLent';
  if (isMovableDay(date, 'holyWeekStart', 'brightSaturday')) return 'holyWeek';
  if (date.resurrectionOffset > OFFSETS.pentecost && isBefore(date, MONTHS.epep, 5)) {
    return 'apostles';
  }
  if (isFixedDay(date, MONTHS.mesra, 1, 15)) return 'stMary';
  return getWeeklyFast(date);
}

export function allowsFish(date: ChurchDate): boolean {
  const fast = getFast(date);
  return fast === undefined || (FASTS_WITH_FISH.includes(fast) && !getWeeklyFast(date));
}
