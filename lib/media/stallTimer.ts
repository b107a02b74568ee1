const TICK_INTERVAL_MS = 5000;
const MAX_IDLE_TICK_COUNT = 12;

/**
 * Calls `onStall` after a minute without `reset`. It counts ticks instead of reading the clock,
 * because iOS suspends JavaScript in the background while an upload continues.
 */
export function startStallTimer(onStall: () => void) {
  let idleTickCount = 0;
  const interval = setInterval(() => {
    idleTickCount += 1;
    if (idleTickCount === MAX_IDLE_TICK_COUNT) onStall();
  }, TICK_INTERVAL_MS);

  return {
    reset() {
      idleTickCount = 0;
    },
    stop: () => clearInterval(interval),
  };
}
