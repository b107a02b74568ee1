import { TimeoutError } from '../timeout';

const FIRST_SNAPSHOT_TIMEOUT_MS = 15_000;
// A change of network or account also interrupts a listener, for well under this long.
const RECONNECTION_TIMEOUT_MS = 3000;

interface Snapshot {
  metadata: { fromCache: boolean };
}

interface Observer<Value> {
  next(value: Value): void;
  error(error: Error): void;
}

/**
 * Passes on only the snapshots that the server has confirmed. Without a network Firestore reports
 * no error and delivers a `fromCache` snapshot or nothing, so a timer reports the failure. The
 * listener stays attached after a `TimeoutError` and recovers by itself.
 */
export function listenWithWatchdog<Value extends Snapshot>(
  subscribe: (observer: Observer<Value>) => () => void,
  observer: Observer<Value>,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startTimer(timeoutMs: number) {
    timer ??= setTimeout(
      () => observer.error(new TimeoutError(`No server snapshot within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
  }

  function stopTimer() {
    clearTimeout(timer);
    timer = undefined;
  }

  startTimer(FIRST_SNAPSHOT_TIMEOUT_MS);
  const unsubscribe = subscribe({
    next(snapshot) {
      if (snapshot.metadata.fromCache) return startTimer(RECONNECTION_TIMEOUT_MS);
      stopTimer();
      observer.next(snapshot);
    },
    error(error) {
      stopTimer();
      observer.error(error);
    },
  });

  return () => {
    stopTimer();
    unsubscribe();
  };
}
