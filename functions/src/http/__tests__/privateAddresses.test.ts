import fc from 'fast-check';

import { isPrivateAddress } from '../privateAddresses';

test.each([
  '0.0.0.0',
  '10.1.2.3',
  '127.0.0.1',
  '169.254.0.1',
  '172.31.0.1',
  '192.168.1.1',
  '::',
  '::1',
  'fd00::1',
  'fe80::1',
])('%s is private', (address) => {
  expect(isPrivateAddress(address)).toBe(true);
});

test.each(['172.32.0.1', '203.0.113.7', '2001:db8::1'])('%s is not private', (address) => {
  expect(isPrivateAddress(address)).toBe(false);
});

test('an IPv4-mapped address is classified as its IPv4 address', () => {
  fc.assert(
    fc.property(fc.ipV4(), (address) => {
      expect(isPrivateAddress(`::ffff:${address}`)).toBe(isPrivateAddress(address));
    }),
  );
});
