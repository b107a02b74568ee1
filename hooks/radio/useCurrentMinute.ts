import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

export function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function subscribeToMinutes(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function notifyAndRestartTimer() {
    listener();
    clearTimeout(timer);
    timer = setTimeout(notifyAndRestartTimer, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  notifyAndRestartTimer();
  // Timers stop while the app is in the background.
  const subscription = AppState.addEventListener('change', notifyAndRestartTimer);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The start of the current minute. The caller renders once a minute. */
export function useCurrentMinute(): Date {
  const minuteStartMs = useSyncExternalStore(subscribeToMinutes, getMinuteStartMs);
  return useMemo(() => new Date(minuteStartMs), [minuteStartMs]);
}
