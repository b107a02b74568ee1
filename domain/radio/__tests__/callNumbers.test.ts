import { findCallNumber, toTelUrl } from '../callNumbers';

const station = { callNumbers: [{ country: 'US', number: '+1 201 555 0123' }] };

test('a listed region has a number', () => {
  expect(findCallNumber(station, 'US')).toBe('+1 201 555 0123');
});

test.each(['EG', null])('the region %s has no number', (regionCode) => {
  expect(findCallNumber(station, regionCode)).toBeUndefined();
});

test.each([
  ['+1 201 555 0123', 'tel:+12015550123'],
  ['(201) 555-0123', 'tel:2015550123'],
  ['+44 (0)20 7946 0123', 'tel:+442079460123'],
])('%s dials %s', (number, expectedUrl) => {
  expect(toTelUrl(number)).toBe(expectedUrl);
});
