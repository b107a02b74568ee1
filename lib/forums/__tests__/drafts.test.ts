import fc from 'fast-check';

import { getUnsentText } from '../drafts';

test('an unchanged draft leaves no text', () => {
  fc.assert(fc.property(fc.string(), (text) => getUnsentText(text, text) === ''));
});

test('text typed after the sent text is kept without it', () => {
  expect(getUnsentText('Amen. One more thing', 'Amen.')).toBe('One more thing');
});

test('a draft rewritten during the send is kept whole', () => {
  expect(getUnsentText('Thank you', 'Amen.')).toBe('Thank you');
});
