import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toLocalIsoDate } from '@/domain/calendar/isoDate';

const MINUTE_MS = 60_000;

// Checking on every minute, and not once at 00:00, also covers a day that starts at 01:00 and a
// change of time zone. Timers stop in the background, so a return to the foreground checks too.
function subscribeToClock(checkDate: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleCheck() {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    timer = setTimeout(() => {
      scheduleCheck();
      checkDate();
    }, delayMs);
  }

  scheduleCheck();
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function getToday(): string {
  return toLocalIsoDate(new Date());
}

/** The local date as `YYYY-MM-DD`. The component renders again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
