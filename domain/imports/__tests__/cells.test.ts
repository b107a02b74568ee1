import fc from 'fast-check';

import { detectDateOrder, parseClockTime, parseDate, parseDateTime } from '../dates';
import { parseNumber, parseSeconds } from '../numbers';

test.each([
  '2020-12-31',
  '2020/12/31',
  '20201231',
  '31/12/2020',
  '12/31/20',
  '31.12.2020',
  '٣١\u200F/١٢\u200F/٢٠٢٠',
  '31 Dec 20',
  '31-Dec-2020',
  '31Dec2020',
  'Thursday, December 31st, 2020',
  '31 ديسمبر 2020',
  '31 كانون الأول 2020',
  '2020-12-31 00:00:00',
  '12/31/2020 12:00 AM',
  '44196',
])('the date %s is 2020-12-31', (cell) => {
  expect(parseDate(cell, 'unknown')).toBe('2020-12-31');
});

test.each(['2021-02-29', '31/31/2020', 'December 2020', 'soon', '2020'])(
  'the date %s is invalid',
  (cell) => {
    expect(() => parseDate(cell, 'dayFirst')).toThrow('invalid');
  },
);

test('a date that could be day first or month first is refused', () => {
  expect(() => parseDate('01/02/2024', detectDateOrder(['01/02/2024', '03/04/2024']))).toThrow(
    'ambiguousDate',
  );
});

test.each([
  ['25/02/2024', '2024-02-01'],
  ['02/25/2024', '2024-01-02'],
])('beside %s, 01/02/2024 is %s', (otherCell, expected) => {
  expect(parseDate('01/02/2024', detectDateOrder([otherCell]))).toBe(expected);
});

test('a column that mixes both orders has no order', () => {
  expect(detectDateOrder(['25/02/2024', '02/25/2024'])).toBe('unknown');
});

test.each([
  ['2027-01-09 20:00', '2027-01-09T18:00:00.000Z'],
  ['2027-07-09 8:00 PM', '2027-07-09T17:00:00.000Z'],
  ['2027-01-09T20:00:00-05:00', '2027-01-10T01:00:00.000Z'],
  ['2027-01-09', '2027-01-09T10:00:00.000Z'],
])('the time %s is the instant %s', (cell, expected) => {
  expect(parseDateTime(cell, 'unknown')).toBe(expected);
});

test('a time after 24:00 is invalid', () => {
  expect(() => parseDateTime('2027-01-09 24:30', 'unknown')).toThrow('reason invalid');
});

test('any exported instant reads back unchanged', () => {
  fc.assert(
    fc.property(
      fc.date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true }),
      (date) => {
        expect(parseDateTime(date.toISOString(), 'unknown')).toBe(date.toISOString());
      },
    ),
  );
});

test.each([
  ['6:00', '06:00'],
  ['8:30:00 PM', '20:30'],
  ['12:00 AM', '00:00'],
  ['٨:٠٠ م', '20:00'],
  ['24:00', '00:00'],
])('the clock time %s is %s', (cell, expected) => {
  expect(parseClockTime(cell)).toBe(expected);
});

test.each([
  '45:10',
  '0:45:10',
  '00:45:10',
  '45:10:00',
  '2710',
  '٢٧١٠',
  '٤٥:١٠',
  '2,710',
  '2 710',
  '2710.0',
  '2710,0',
  '2.710,0',
  '2.710E+03',
])('the duration %s is 2710 seconds', (cell) => {
  expect(parseSeconds(cell)).toBe(2710);
});

test('a duration that Excel may have turned from minutes into hours is refused', () => {
  expect(() => parseSeconds('12:30:00')).toThrow('ambiguousDuration');
});

test('a number that could be a decimal or thousands is refused', () => {
  expect(() => parseNumber('2.710')).toThrow('ambiguousNumber');
});
