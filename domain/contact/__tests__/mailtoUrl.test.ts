import fc from 'fast-check';

import { buildMailtoUrl } from '../mailtoUrl';

test('an address without a subject gives a plain link', () => {
  expect(buildMailtoUrl('hello@naqous.example')).toBe('mailto:hello@naqous.example');
});

test('any address and subject give the subject as the only parameter', () => {
  fc.assert(
    fc.property(fc.emailAddress(), fc.string({ minLength: 1 }), (address, subject) => {
      const { searchParams } = new URL(buildMailtoUrl(address, subject));

      expect([...searchParams]).toEqual([['subject', subject]]);
    }),
  );
});
