import fc from 'fast-check';

import { formatCopticDate, toCopticDate } from '../copticDate';
import { addDays, countDaysBetween, listDates, toLocalIsoDate } from '../isoDate';

test('every day of 1900 to 2100 equals the Coptic calendar of ICU', () => {
  const icuFormat = new Intl.DateTimeFormat('en-US-u-ca-coptic', { timeZone: 'UTC' });
  const dates = listDates('1900-01-01', countDaysBetween('1900-01-01', '2101-01-01'));

  const differingDates = dates.filter((isoDate) => {
    const { year, month, day } = toCopticDate(isoDate);
    return !icuFormat.format(Date.parse(isoDate)).startsWith(`${month}/${day}/${year}`);
  });

  expect(dates).toHaveLength(73_414);
  expect(differingDates).toEqual([]);
});

test('a leap year ends on 6 Nasie', () => {
  expect(toCopticDate('2027-09-11')).toEqual({ year: 1743, month: 13, day: 6 });
  expect(toCopticDate('2027-09-12')).toEqual({ year: 1744, month: 1, day: 1 });
});

test('an Arabic date has Arabic-Indic digits', () => {
  expect(formatCopticDate(toCopticDate('2027-03-17'), 'ar')).toBe('٨ برمهات ١٧٤٣');
});

test.each(['2027-02-30', '2027-1-1', ''])('"%s" is refused as a date', (text) => {
  expect(() => toCopticDate(text)).toThrow(RangeError);
});

test('countDaysBetween reverses addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -50_000, max: 50_000 }), (dayCount) => {
      expect(countDaysBetween('2027-04-30', addDays('2027-04-30', dayCount))).toBe(dayCount);
    }),
  );
});

test('the local date changes when Cairo skips from 23:59 to 01:00', () => {
  expect(toLocalIsoDate(new Date('2027-04-29T21:59:59Z'))).toBe('2027-04-29');
  expect(toLocalIsoDate(new Date('2027-04-29T22:00:00Z'))).toBe('2027-04-30');
});
