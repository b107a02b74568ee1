import { FILE, LIVE, playStream } from './streamFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a stall that the player does not report ends as unavailable after 15 s', () => {
  const { getStatus } = playStream(FILE);

  jest.advanceTimersByTime(15_000);

  expect(getStatus()).toBe('unavailable');
});

test('a jump of the clock does not stop a playing stream', () => {
  const { session, getStatus } = playStream(FILE);

  jest.setSystemTime(Date.now() + 3_600_000);
  jest.advanceTimersByTime(1000);
  session.reportProgress();

  expect(getStatus()).toBe('playing');
});

test('buffered audio keeps playing when the connection is lost', () => {
  const { setAccess, getStatus } = playStream(FILE);

  setAccess('offline');

  expect(getStatus()).toBe('playing');
});

test('a stream reloads by itself after a 10 s outage', () => {
  const { player, setAccess, getStatus } = playStream(LIVE);
  setAccess('offline');
  jest.advanceTimersByTime(10_000);
  expect(getStatus()).toBe('noConnection');

  setAccess('allowed');

  expect(player.load).toHaveBeenCalledTimes(1);
});

test('a stream stays silent after an outage of more than ten minutes', () => {
  const { setAccess, getStatus } = playStream(LIVE);
  setAccess('offline');
  jest.advanceTimersByTime(11 * 60_000);

  setAccess('allowed');

  expect(getStatus()).toBe('paused');
});

test('failed reconnections do not extend the ten minutes', () => {
  const { setAccess, getStatus } = playStream(LIVE);
  setAccess('offline');
  jest.advanceTimersByTime(6 * 60_000);
  setAccess('allowed');
  jest.advanceTimersByTime(6 * 60_000);

  setAccess('allowed');

  expect(getStatus()).toBe('paused');
});

test('a silent live stream is reloaded after a 10 s outage that NetInfo did not report', () => {
  const { player } = playStream(LIVE);
  jest.advanceTimersByTime(10_000);
  player.load.mockClear();

  jest.advanceTimersByTime(4000);

  expect(player.load).toHaveBeenCalledTimes(1);
});

test('an error during playback reloads without a timer', () => {
  const { session, player } = playStream(FILE);

  session.reportError();

  expect(player.load).toHaveBeenCalledTimes(1);
});

test('repeated errors reload at most once a second', () => {
  const { session, player } = playStream(FILE);

  for (let index = 0; index < 30; index += 1) {
    session.reportError();
    jest.advanceTimersByTime(90);
  }

  expect(player.load).toHaveBeenCalledTimes(3);
});

test('repeated errors end as unavailable after 15 s with timers stopped', () => {
  const { session, getStatus } = playStream(FILE);

  for (let index = 0; index < 6; index += 1) {
    session.reportError();
    jest.setSystemTime(Date.now() + 4000);
  }

  expect(getStatus()).toBe('unavailable');
});

test('the first stall after leaving Wi-Fi reloads without a timer', () => {
  const { session, player, setAccess } = playStream(LIVE);
  setAccess('allowed');

  session.reportStall();

  expect(player.load).toHaveBeenCalledTimes(1);
});

test('a live stream that ends is reloaded', () => {
  const { session, player } = playStream(LIVE);

  session.reportEnd();

  expect(player.load).toHaveBeenCalledTimes(1);
});
