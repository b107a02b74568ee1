import { isFixedDay, isMovableDay, toChurchDate, type ChurchDate } from './churchDate';
import { MONTHS } from './copticDate';
import { hasEvent } from './events';
import { WEEKDAYS } from './isoDate';

const KIAHK_SUNDAY_COUNT = 4;

function isMovableFeast(date: ChurchDate): boolean {
  return (
    isMovableDay(date, 'lazarusSaturday', 'resurrection') ||
    hasEvent(date, 'thomasSunday', 'ascension', 'pentecost')
  );
}

/** These days keep their own readings even on a Sunday or in a movable season. */
function isFixedFeast(date: ChurchDate): boolean {
  return (
    isFixedDay(date, MONTHS.kiahk, 29, 30) ||
    isFixedDay(date, MONTHS.toba, 11, 13) ||
    hasEvent(date, 'nayrouz', 'crossTout', 'circumcision', 'presentation') ||
    hasEvent(date, 'crossBaramhat', 'annunciation', 'entryIntoEgypt', 'transfiguration')
  );
}

function isInMovableSeason(date: ChurchDate): boolean {
  return (
    isMovableDay(date, 'jonahFastStart', 'jonahFeast') ||
    isMovableDay(date, 'preparationSaturday', 'pentecost')
  );
}

function getSundayKey(date: ChurchDate): string {
  // Kiahk always has four Sundays before the Paramoun, so it may borrow the last one of Hator.
  const kiahkIndex = KIAHK_SUNDAY_COUNT + 1 + Math.floor(date.nativityParamounOffset / 7);
  if (kiahkIndex >= 1 && kiahkIndex <= KIAHK_SUNDAY_COUNT) {
    return `sunday:${MONTHS.kiahk}:${kiahkIndex}`;
  }
  if (hasEvent(date, 'monthlyCommemoration')) return `annual:${MONTHS.baramhat}:29`;

  const wasNayrouzSunday = date.month === MONTHS.tout && date.day % 7 === 1;
  return `sunday:${date.month}:${Math.ceil(date.day / 7) - (wasNayrouzSunday ? 1 : 0)}`;
}

/** The day of the Katameros to read: `annual:MONTH:DAY`, `sunday:MONTH:N` or `movable:OFFSET`. */
export function getLectionaryKey(isoDate: string): string {
  const date = toChurchDate(isoDate);
  const annualKey = `annual:${date.month}:${date.day}`;
  const movableKey = `movable:${date.resurrectionOffset}`;

  if (isMovableFeast(date)) return movableKey;
  if (hasEvent(date, 'nativity')) return `annual:${MONTHS.kiahk}:29`;
  if (date.isNativityParamoun) return `annual:${MONTHS.kiahk}:28`;
  if (date.isTheophanyParamoun) return `annual:${MONTHS.toba}:10`;
  if (isFixedFeast(date)) return annualKey;
  if (isInMovableSeason(date)) return movableKey;
  return date.weekday === WEEKDAYS.sunday ? getSundayKey(date) : annualKey;
}
