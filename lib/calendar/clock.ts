import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/**
 * Calls `listener` at the start of every minute. Timers stop in the background, so it is also
 * called on a return to the foreground.
 */
export function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    timer = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }

  scheduleTick();
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
