import fc from 'fast-check';

import { computeReportQuota } from '../quota';

const HOUR_MS = 60 * 60_000;
const NOW = new Date('2027-01-10T12:00:00Z');

function computeQuotaForAges(ageHours) {
  return computeReportQuota(
    ageHours.map((age) => new Date(NOW.getTime() - age * HOUR_MS)),
    NOW,
  );
}

test('each recent submission uses one of five reports', () => {
  expect(computeQuotaForAges([1, 23])).toEqual({ remainingCount: 3 });
});

test('a submission stops counting after exactly 24 hours', () => {
  expect(computeQuotaForAges([1, 2, 3, 4, 24])).toEqual({ remainingCount: 1 });
});

test('at the limit the next report is available 24 hours after the oldest', () => {
  expect(computeQuotaForAges([1, 20, 3, 4, 5, 30])).toEqual({
    remainingCount: 0,
    nextAvailableAt: new Date('2027-01-10T16:00:00Z'),
  });
});

test('no 24 hours hold more than five accepted submissions', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(8 * HOUR_MS), { minLength: 30 }), (delaysMs) => {
      const acceptedTimes = [];
      let now = NOW;
      for (const delayMs of delaysMs) {
        now = new Date(now.getTime() + delayMs);
        if (computeReportQuota(acceptedTimes, now).remainingCount > 0) acceptedTimes.push(now);
      }
      return acceptedTimes
        .slice(5)
        .every((time, index) => time - acceptedTimes[index] >= 24 * HOUR_MS);
    }),
  );
});
