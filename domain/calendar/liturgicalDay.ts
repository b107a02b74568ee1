import { isFixedDay, isMovableDay, OFFSETS, toChurchDate, type ChurchDate } from './churchDate';
import type { ChurchSeason } from './churchSeason';
import { MONTHS, type CopticDate } from './copticDate';
import { getEventIds, hasEvent, type EventId } from './events';
import { allowsFish, getFast, type Fast } from './fasts';

type Tune = 'paschal' | 'shaanini' | 'festive' | 'lenten' | 'kiahk' | 'annual';

export interface LiturgicalDay {
  copticDate: CopticDate;
  eventIds: EventId[];
  season: ChurchSeason;
  /** From 1 to 7 in Great Lent and the Holy Fifty. Each week ends on its Sunday. */
  seasonWeek?: number;
  tune: Tune;
  isFastDay: boolean;
  fast?: Fast;
  isFishAllowed: boolean;
}

const FESTIVE_SEASONS: ChurchSeason[] = ['nayrouz', 'nativity', 'theophany', 'holyFifty'];
const FESTIVE_EVENT_IDS: EventId[] = [
  'presentation',
  'annunciation',
  'entryIntoEgypt',
  'transfiguration',
  'monthlyCommemoration',
];

function getSeason(date: ChurchDate): ChurchSeason {
  if (hasEvent(date, 'palmSunday')) return 'palmSunday';
  if (hasEvent(date, 'crossTout', 'crossBaramhat')) return 'cross';
  if (isMovableDay(date, 'jonahFastStart', 'jonahFeast')) return 'jonah';
  if (isMovableDay(date, 'resurrection', 'pentecost')) return 'holyFifty';
  if (isFixedDay(date, MONTHS.tout, 1, 16)) return 'nayrouz';
  if (date.month === MONTHS.kiahk && date.nativityParamounOffset < 0) return 'kiahk';
  if (date.month === MONTHS.kiahk && date.nativityOffset >= 0) return 'nativity';
  if (isFixedDay(date, MONTHS.toba, 1, 6)) return 'nativity';
  if (isFixedDay(date, MONTHS.toba, 11, 13)) return 'theophany';

  const fast = getFast(date);
  if (fast === 'greatLent' || fast === 'holyWeek') return fast;
  if (fast === 'nativity' || date.isNativityParamoun) return 'nativityFast';
  if (fast === 'apostles' || hasEvent(date, 'apostlesFeast')) return 'apostles';
  if (fast === 'stMary' || hasEvent(date, 'stMaryAssumption')) return 'stMary';
  return 'annual';
}

function getSeasonWeek(date: ChurchDate): number | undefined {
  const offset = date.resurrectionOffset;
  if (isMovableDay(date, 'greatLentStart', 'lastFridayOfLent')) {
    return Math.floor((offset - OFFSETS.greatLentStart) / 7) + 1;
  }
  return offset > 0 && offset <= OFFSETS.pentecost ? Math.ceil(offset / 7) : undefined;
}

function getTune(date: ChurchDate, season: ChurchSeason): Tune {
  if (season === 'holyWeek') return 'paschal';
  if (season === 'palmSunday' || season === 'cross') return 'shaanini';
  if (FESTIVE_SEASONS.includes(season) || hasEvent(date, ...FESTIVE_EVENT_IDS)) return 'festive';
  if (hasEvent(date, 'jonahFeast', 'lazarusSaturday')) return 'annual';
  if (season === 'jonah' || season === 'greatLent') return 'lenten';
  return season === 'kiahk' ? 'kiahk' : 'annual';
}

export function getLiturgicalDay(isoDate: string): LiturgicalDay {
  const date = toChurchDate(isoDate);
  const season = getSeason(date);
  const fast = getFast(date);
  return {
    copticDate: { year: date.year, month: date.month, day: date.day },
    eventIds: getEventIds(date),
    season,
    seasonWeek: getSeasonWeek(date),
    tune: getTune(date, season),
    isFastDay: fast !== undefined,
    fast,
    isFishAllowed: allowsFish(date),
  };
}
