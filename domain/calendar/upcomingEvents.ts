import { toChurchDate } from './churchDate';
import { getEventIds, hasEvent, type EventId } from './events';
import { addDays, listDates } from './isoDate';

export interface UpcomingEvent {
  id: string;
  eventId: EventId;
  isoDate: string;
}

/** The feasts and fasts whose first day is `isoDate`. */
function listEventsStartingOn(isoDate: string): UpcomingEvent[] {
  return getEventIds(toChurchDate(isoDate))
    .filter((eventId) => eventId !== 'monthlyCommemoration')
    .filter((eventId) => !hasEvent(toChurchDate(addDays(isoDate, -1)), eventId))
    .map((eventId) => ({ id: `${isoDate}_${eventId}`, eventId, isoDate }));
}

/** The feasts and fasts that start in the `dayCount` days after `isoDate`. */
export function listUpcomingEvents(isoDate: string, dayCount: number): UpcomingEvent[] {
  return listDates(addDays(isoDate, 1), dayCount).flatMap(listEventsStartingOn);
}

/** The first feast or fast that starts after `isoDate`. */
export function findNextEvent(isoDate: string): UpcomingEvent {
  const nextDate = addDays(isoDate, 1);
  return listEventsStartingOn(nextDate)[0] ?? findNextEvent(nextDate);
}
