import fc from 'fast-check';

import { html } from '../html';

test('no text can open a tag or close an attribute', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(html`${text}`.markup).not.toMatch(/[<>"']/);
    }),
  );
});

test('text that looks like an entity stays literal', () => {
  expect(html`${'&lt;'}`.markup).toBe('&amp;lt;');
});

test('nested templates are escaped once', () => {
  const items = ['a&b', 'c'].map((text) => html`<b>${text}</b>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><b>a&amp;b</b><b>c</b></p>');
});

test('absent values render nothing, unlike zero', () => {
  expect(html`${false}${null}${undefined}${0}`.markup).toBe('0');
});
