import { millisecondsInMinute } from 'date-fns/constants';

import { subscribeToForeground } from '@/lib/appState';

/**
 * Calls `listener` at the start of every minute. Timers stop in the background, so it is also
 * called on a return to the foreground.
 */
export function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    timer = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }

  scheduleTick();
  const unsubscribe = subscribeToForeground(listener);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
