const REAL_TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** Sets the phone's clock, which keeps running. Timers stay real: faked ones stall Firestore. */
export function setDeviceClock(instant) {
  jest.useFakeTimers({
    now: new Date(instant).getTime(),
    advanceTimers: true,
    doNotFake: REAL_TIMER_APIS,
  });
}
