import { resampleLevels, toLevel } from '../voiceRecording';

test.each([
  [-160, 0],
  [undefined, 0],
  [-27.5, 0.5],
  [3, 1],
])('metering of %s dB is level %s', (decibels, expectedLevel) => {
  expect(toLevel(decibels)).toBe(expectedLevel);
});

test.each([2, 1800])('the waveform of %i levels spans the whole recording', (levelCount) => {
  const levels = Array(levelCount)
    .fill(0)
    .fill(1, levelCount / 2);

  expect(resampleLevels(levels)).toEqual(Array(32).fill(0).fill(1, 16));
});

test('a recording without levels has a flat waveform', () => {
  expect(resampleLevels([])).toEqual(Array(32).fill(0));
});
