import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useSyncExternalStore } from 'react';

import { subscribeToClock } from '@/lib/calendar/clock';

export function getMinuteStartMs(): number {
  return Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute;
}

/** The start of the current minute. The caller renders once a minute. */
export function useCurrentMinute(): Date {
  const minuteStartMs = useSyncExternalStore(subscribeToClock, getMinuteStartMs);
  return useMemo(() => new Date(minuteStartMs), [minuteStartMs]);
}
