import { startStallTimer } from '../stallTimer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a minute without progress is a stall', () => {
  const onStall = jest.fn();
  startStallTimer(onStall);

  jest.advanceTimersByTime(60_000);

  expect(onStall).toHaveBeenCalledTimes(1);
});

test('progress starts the minute again', () => {
  const onStall = jest.fn();
  const timer = startStallTimer(onStall);

  jest.advanceTimersByTime(55_000);
  timer.reset();
  jest.advanceTimersByTime(55_000);

  expect(onStall).not.toHaveBeenCalled();
});

test('the time that the app spends suspended does not count', () => {
  const onStall = jest.fn();
  startStallTimer(onStall);

  jest.setSystemTime(Date.now() + 10 * 60_000);
  jest.advanceTimersByTime(5000);

  expect(onStall).not.toHaveBeenCalled();
});
