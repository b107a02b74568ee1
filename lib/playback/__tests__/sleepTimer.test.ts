import { createMinutesTimer, getTimerRemainingSec, hasTimerExpired } from '../sleepTimer';

const TIMELINE = { positionSec: 3000, durationSec: 3600, rate: 2 };

test.each([
  [899_999, false],
  [900_000, true],
])('after %i ms a 15-minute timer has expired: %s', (now, expected) => {
  expect(hasTimerExpired(createMinutesTimer(15, 0), now)).toBe(expected);
});

test('ten minutes left at 2× are five minutes until the end of the item', () => {
  expect(getTimerRemainingSec({ type: 'endOfItem' }, TIMELINE, 0)).toBe(300);
});

test('the speed does not shorten a timer in minutes', () => {
  expect(getTimerRemainingSec(createMinutesTimer(15, 0), TIMELINE, 60_000)).toBe(840);
});
