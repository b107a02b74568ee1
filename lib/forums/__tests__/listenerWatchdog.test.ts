import { TimeoutError } from '../../timeout';
import { listenWithWatchdog } from '../listenerWatchdog';

const SERVER_SNAPSHOT = { metadata: { fromCache: false } };
const CACHED_SNAPSHOT = { metadata: { fromCache: true } };

let source;
let observer;
let stopListening;

beforeEach(() => {
  jest.useFakeTimers();
  observer = { next: jest.fn(), error: jest.fn() };
  stopListening = listenWithWatchdog((sourceObserver) => {
    source = sourceObserver;
    return () => {};
  }, observer);
});

afterEach(() => jest.useRealTimers());

test('a cached snapshot is not passed on', () => {
  source.next(CACHED_SNAPSHOT);

  expect(observer.next).not.toHaveBeenCalled();
});

test('a listener without a server snapshot fails after 15 seconds', () => {
  source.next(CACHED_SNAPSHOT);
  jest.advanceTimersByTime(14_999);
  expect(observer.error).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);

  expect(observer.error).toHaveBeenCalledWith(expect.any(TimeoutError));
});

test('a lost connection fails after 3 seconds', () => {
  source.next(SERVER_SNAPSHOT);
  source.next(CACHED_SNAPSHOT);

  jest.advanceTimersByTime(3000);

  expect(observer.error).toHaveBeenCalledWith(expect.any(TimeoutError));
});

test('a short interruption is not a failure', () => {
  for (const snapshot of [SERVER_SNAPSHOT, CACHED_SNAPSHOT, SERVER_SNAPSHOT]) source.next(snapshot);

  jest.runAllTimers();

  expect(observer.error).not.toHaveBeenCalled();
});

test('a server snapshot after a timeout is passed on', () => {
  jest.runAllTimers();

  source.next(SERVER_SNAPSHOT);

  expect(observer.next).toHaveBeenCalledWith(SERVER_SNAPSHOT);
});

test('an error from Firestore is not followed by a timeout', () => {
  const error = new Error('permission-denied');

  source.error(error);
  jest.runAllTimers();

  expect(observer.error.mock.calls).toEqual([[error]]);
});

test('a stopped listener does not time out', () => {
  stopListening();

  jest.runAllTimers();

  expect(observer.error).not.toHaveBeenCalled();
});
