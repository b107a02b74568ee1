import { isFixedDay, isMovableDay, type ChurchDate, type MovableDay } from './churchDate';
import { MONTHS } from './copticDate';

/** `majorFeast` and `minorFeast` are the fourteen feasts of the Lord. */
type EventKind = 'majorFeast' | 'minorFeast' | 'feast' | 'fast' | 'holyDay';

interface EventRule {
  kind: EventKind;
  occursOn(date: ChurchDate): boolean;
}

function defineFixedEvent(kind: EventKind, month: number, day: number, lastDay = day): EventRule {
  return { kind, occursOn: (date) => isFixedDay(date, month, day, lastDay) };
}

function defineMovableEvent(kind: EventKind, day: MovableDay): EventRule {
  return { kind, occursOn: (date) => isMovableDay(date, day) };
}

/** The Annunciation and its monthly commemoration are omitted on these days, not moved. */
function omitsAnnunciation(date: ChurchDate): boolean {
  return isMovableDay(date, 'lastFridayOfLent', 'resurrection');
}

// Toba and Amshir have no commemoration; the 29th of Kiahk and of Baramhat are the feasts themselves.
function hasMonthlyCommemoration({ month }: ChurchDate): boolean {
  return month < MONTHS.kiahk || month > MONTHS.baramhat;
}

const EVENT_RULES = {
  nayrouz: defineFixedEvent('feast', MONTHS.tout, 1),
  crossTout: defineFixedEvent('feast', MONTHS.tout, 17, 19),
  nativityFastStart: defineFixedEvent('fast', MONTHS.hator, 16),
  nativityParamoun: { kind: 'fast', occursOn: (date) => date.isNativityParamoun },
  nativity: {
    kind: 'majorFeast',
    occursOn: (date) => date.nativityOffset === 0 || isFixedDay(date, MONTHS.kiahk, 29),
  },
  circumcision: defineFixedEvent('minorFeast', MONTHS.toba, 6),
  theophanyParamoun: { kind: 'fast', occursOn: (date) => date.isTheophanyParamoun },
  theophany: defineFixedEvent('majorFeast', MONTHS.toba, 11),
  weddingAtCana: defineFixedEvent('minorFeast', MONTHS.toba, 13),
  presentation: defineFixedEvent('minorFeast', MONTHS.amshir, 8),
  jonahFastStart: defineMovableEvent('fast', 'jonahFastStart'),
  jonahFeast: defineMovableEvent('feast', 'jonahFeast'),
  greatLentStart: defineMovableEvent('fast', 'greatLentStart'),
  crossBaramhat: defineFixedEvent('feast', MONTHS.baramhat, 10),
  annunciation: {
    kind: 'majorFeast',
    occursOn: (date) => isFixedDay(date, MONTHS.baramhat, 29) && !omitsAnnunciation(date),
  },
  lazarusSaturday: defineMovableEvent('holyDay', 'lazarusSaturday'),
  palmSunday: defineMovableEvent('majorFeast', 'palmSunday'),
  holyWeekStart: defineMovableEvent('fast', 'holyWeekStart'),
  covenantThursday: defineMovableEvent('minorFeast', 'covenantThursday'),
  goodFriday: defineMovableEvent('holyDay', 'goodFriday'),
  brightSaturday: defineMovableEvent('holyDay', 'brightSaturday'),
  resurrection: defineMovableEvent('majorFeast', 'resurrection'),
  thomasSunday: defineMovableEvent('minorFeast', 'thomasSunday'),
  ascension: defineMovableEvent('majorFeast', 'ascension'),
  pentecost: defineMovableEvent('majorFeast', 'pentecost'),
  stMark: defineFixedEvent('feast', MONTHS.baramouda, 30),
  entryIntoEgypt: defineFixedEvent('minorFeast', MONTHS.bashans, 24),
  apostlesFastStart: defineMovableEvent('fast', 'apostlesFastStart'),
  apostlesFeast: defineFixedEvent('feast', MONTHS.epep, 5),
  stMaryFastStart: defineFixedEvent('fast', MONTHS.mesra, 1),
  transfiguration: defineFixedEvent('minorFeast', MONTHS.mesra, 13),
  stMaryAssumption: defineFixedEvent('feast', MONTHS.mesra, 16),
  monthlyCommemoration: {
    kind: 'holyDay',
    occursOn: (date) =>
      date.day === 29 && hasMonthlyCommemoration(date) && !omitsAnnunciation(date),
  },
} satisfies Record<string, EventRule>;

export type EventId = keyof typeof EVENT_RULES;

const EVENT_IDS = Object.keys(EVENT_RULES) as EventId[];

export function getEventIds(date: ChurchDate): EventId[] {
  return EVENT_IDS.filter((eventId) => hasEvent(date, eventId));
}

/** Whether any of `eventIds` falls on `date`. */
export function hasEvent(date: ChurchDate, ...eventIds: EventId[]): boolean {
  return eventIds.some((eventId) => EVENT_RULES[eventId].occursOn(date));
}

export function getEventKind(eventId: EventId): EventKind {
  return EVENT_RULES[eventId].kind;
}
