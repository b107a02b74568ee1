import { useMemo, useSyncExternalStore } from 'react';

import { subscribeToClock } from '@/lib/calendar/clock';

const MINUTE_MS = 60_000;

export function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The start of the current minute. The caller renders once a minute. */
export function useCurrentMinute(): Date {
  const minuteStartMs = useSyncExternalStore(subscribeToClock, getMinuteStartMs);
  return useMemo(() => new Date(minuteStartMs), [minuteStartMs]);
}
