import fc from 'fast-check';

import { detectExtension } from '../fileFormat';

test.each([
  ['mp3', 'audio', 'ID3\x04\x00'],
  ['mp3', 'audio', '\xFF\xFB\x90\x64'],
  ['mp3', 'audio', '\x00\x00\x00\x00\xFF\xFB'],
  ['aac', 'audio', '\xFF\xF1\x50\x80'],
  ['m4a', 'audio', '\x00\x00\x00\x20ftypM4A '],
  ['wav', 'audio', 'RIFF\x0A\x00\x00\x00WAVE'],
  ['pdf', 'map', '%PDF-1.7'],
  ['png', 'map', '\x89PNG\r\n'],
  ['jpg', 'map', '\xFF\xD8\xFF\xE0'],
  ['svg', 'map', '<?xml version="1.0"?>\n<svg>'],
])('a header is detected as %s (%s, case %#)', (expectedExtension, expectedType, header) => {
  expect(detectExtension(Buffer.from(header, 'latin1'), expectedType)).toBe(expectedExtension);
});

test.each([
  ['an empty body', ''],
  ['an Arabic page with a byte order mark', '\uFEFF\n <html>سجّل الدخول</html>'],
  ['a JSON error', '{"error":"quota exceeded"}'],
  ['a playlist', '#EXTM3U\n#EXTINF:10,\nsegment.ts'],
])('%s is not audio', (_name, body) => {
  expect(detectExtension(Buffer.from(body), 'audio')).toBeUndefined();
});

test('no HTML page is accepted as audio', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(detectExtension(Buffer.from(`<!doctype html>${text}`), 'audio')).toBeUndefined();
    }),
  );
});

test('audio is not accepted as a map', () => {
  expect(detectExtension(Buffer.from('ID3\x04\x00'), 'map')).toBeUndefined();
});
