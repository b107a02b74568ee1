import { FIRST_PASS, getNextPass } from '../loop';

function listPhases(settings) {
  const phases = [];
  for (let pass = FIRST_PASS; pass; pass = getNextPass(pass, settings)) phases.push(pass.phase);
  return phases;
}

test.each([1, 3, 5])('a repeat count of %i plays that many times', (repeatCount) => {
  const phases = listPhases({ repeatCount, hasSilenceInterval: false });

  expect(phases).toEqual(Array(repeatCount).fill('cantor'));
});

test('a silence follows every play, the last one included', () => {
  const phases = listPhases({ repeatCount: 3, hasSilenceInterval: true });

  expect(phases).toEqual(Array(3).fill(['cantor', 'silenceInterval']).flat());
});

test('an endless loop always has a next pass', () => {
  const settings = { repeatCount: 'endless', hasSilenceInterval: false };

  expect(getNextPass({ repetition: 999, phase: 'cantor' }, settings)).toEqual({
    repetition: 1000,
    phase: 'cantor',
  });
});

test('lowering the repeat count below the current repetition ends the loop', () => {
  const settings = { repeatCount: 3, hasSilenceInterval: false };

  expect(getNextPass({ repetition: 4, phase: 'cantor' }, settings)).toBeUndefined();
});
