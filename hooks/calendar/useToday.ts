import { useSyncExternalStore } from 'react';

import { toLocalIsoDate } from '@/domain/calendar/isoDate';
import { subscribeToClock } from '@/lib/calendar/clock';

function getToday(): string {
  return toLocalIsoDate(new Date());
}

/**
 * The local date as `YYYY-MM-DD`. It is checked every minute, not once at 00:00, because a day can
 * start at 01:00 and the time zone can change.
 */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
