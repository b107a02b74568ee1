import fc from 'fast-check';

import { parseFeedDate } from '../parseFeedDate';

test.each([
  ['Wed, 18 Nov 2026 09:57:29 +0000', '2026-11-18T09:57:29Z'],
  ['Wed, 18 Nov 2026 09:57:29 -0330', '2026-11-18T13:27:29Z'],
  ['Wed, 18 Nov 2026 09:57 EST', '2026-11-18T14:57:00Z'],
  ['Wed Nov 18 2026 09:57:29 GMT+0300 (Arabian Standard Time)', '2026-11-18T06:57:29Z'],
  ['2017-06-15T10:29:47-07:00', '2017-06-15T17:29:47Z'],
  ['الأربعاء، 18 نوفمبر 2026 13:00 +0300', '2026-11-18T10:00:00Z'],
])('the offset of "%s" takes precedence over the zone', (text, expected) => {
  expect(parseFeedDate(text, 'Africa/Cairo')).toEqual(new Date(expected));
});

test.each([
  ['الأربعاء، 18 نوفمبر 2026 01:00 م', '2026-11-18T11:00:00Z'],
  ['الأربعاء، ١٨ نوفمبر ٢٠٢٦ ١٢:٣٠ ص', '2026-11-17T22:30:00Z'],
  ['5 أغسطس 2026 - 12:15 مساءً', '2026-08-05T09:15:00Z'],
  ['18 تشرين الثاني 2026 13:00', '2026-11-18T11:00:00Z'],
  ['01:00 م الأربعاء 18 نوفمبر 2026', '2026-11-18T11:00:00Z'],
  ['13:00 2026-11-18', '2026-11-18T11:00:00Z'],
  ['November 18, 2026 1:00 PM', '2026-11-18T11:00:00Z'],
  ['2026-11-18', '2026-11-17T22:00:00Z'],
])('"%s" is read in Cairo time', (text, expected) => {
  expect(parseFeedDate(text, 'Africa/Cairo')).toEqual(new Date(expected));
});

test("a date without an offset is in the feed's zone and not in the server's", () => {
  expect(parseFeedDate('2026-11-18T13:00:00', 'America/New_York')).toEqual(
    new Date('2026-11-18T18:00:00Z'),
  );
});

test.each(['', 'yesterday', 'episode 12', '31 Feb 2026', '03/04/2026', '0001-01-01T00:00:00Z'])(
  '"%s" is not a readable date',
  (text) => {
    expect(parseFeedDate(text, 'Africa/Cairo')).toBeUndefined();
  },
);

test('RFC 822 and ISO 8601 text gives back its instant', () => {
  fc.assert(
    fc.property(fc.integer({ min: 86_400, max: 4_000_000_000 }), (epochSec) => {
      const expected = new Date(epochSec * 1000);
      expect(parseFeedDate(expected.toUTCString(), 'Asia/Tokyo')).toEqual(expected);
      expect(parseFeedDate(expected.toISOString(), 'Asia/Tokyo')).toEqual(expected);
    }),
  );
});
