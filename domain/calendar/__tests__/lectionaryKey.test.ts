import { getLectionaryKey } from '../lectionaryKey';

test.each([
  ['25 Amshir in Lent', 'movable:-39', '2026-03-04'],
  ['25 Amshir before Lent', 'annual:6:25', '2027-03-04'],
  ['the Saturday before Lent', 'movable:-57', '2027-03-06'],
  ['Jonah’s Feast', 'movable:-66', '2027-02-25'],
  ['the Feast of the Cross in Lent', 'annual:7:10', '2027-03-19'],
  ['the Annunciation in Lent', 'annual:7:29', '2027-04-07'],
  ['29 Baramhat in Holy Week', 'movable:-5', '2026-04-07'],
  ['the Nativity on 28 Kiahk', 'annual:4:29', '2028-01-07'],
  ['the first of three days of the Nativity Paramoun', 'annual:4:28', '2030-01-04'],
  ['the first of three days of the Theophany Paramoun', 'annual:5:10', '2026-01-16'],
  ['an ordinary Sunday', 'sunday:3:3', '2026-11-29'],
  ['Sunday 29 Baba', 'annual:7:29', '2026-11-08'],
  ['Sunday 29 Toba', 'sunday:5:5', '2022-02-06'],
  ['a last Sunday of Hator that Kiahk needs', 'sunday:4:1', '2029-12-09'],
  ['the Sunday after a Nayrouz on Sunday', 'sunday:1:1', '2022-09-18'],
])('%s reads %s', (_description, expectedKey, isoDate) => {
  expect(getLectionaryKey(isoDate)).toBe(expectedKey);
});
