import fc from 'fast-check';

import { MAX_FILE_BYTES } from '../csvFileError';
import { readCsvTable } from '../readCsvTable';
import { writeCsv } from '../writeCsv';

const COLUMNS = [{ name: 'title', isRequired: true }, { name: 'audio_url' }];

const readTable = (content) => readCsvTable(Buffer.from(content), COLUMNS);

test.each([
  ['a byte order mark', '\uFEFFtitle,audio_url\nالتوبة,a\n'],
  ['semicolons', 'title;audio_url\r\nالتوبة;a\r\n'],
  ['tabs', 'title\taudio_url\nالتوبة\ta'],
  ['carriage returns alone', 'title,audio_url\rالتوبة,a\r'],
  ['header case and spaces', ' Title , Audio URL\nالتوبة , a\n'],
  ['a title row', 'Sermons, 2026;\n\ntitle;audio_url\nالتوبة;a\n'],
  ['a separator hint', 'sep=;\ntitle;audio_url\nالتوبة;a\n'],
  ['empty rows', 'title,audio_url\n\n,\nالتوبة,a\n , \n'],
  ['a repeated header', 'title,audio_url\nالتوبة,a\ntitle,audio_url\n'],
  ['direction marks', 'title,audio_url\n\u200Fالتوبة,a\u200E\n'],
])('a file with %s reads as the clean file', (_name, content) => {
  expect(readTable(content).rows.map((row) => row.cells)).toEqual([
    { title: 'التوبة', audio_url: 'a' },
  ]);
});

test('row numbers count title rows and empty rows, and a quoted line break once', () => {
  const { rows } = readTable('Sermons\ntitle\n"a\nb"\n\nc\n');

  expect(rows.map((row) => row.rowNumber)).toEqual([3, 5]);
});

test('unknown headers are reported', () => {
  expect(readTable('title,Notes\na,b').ignoredHeaders).toEqual(['Notes']);
});

test.each([
  ['Windows-1256', Buffer.from([0x74, 0x0a, 0xc7, 0xe1, 0xca]), 'not UTF-8'],
  ['UTF-16', Buffer.from('title\na', 'utf16le'), 'not UTF-8'],
  ['no data rows', 'title,audio_url\n', 'no data rows'],
  ['no bytes', '', 'no data rows'],
  ['a missing column', 'audio_url\na', 'lacks required columns: title'],
  ['a repeated column', 'title,Title\na,b', 'repeats a column: title'],
  ['an unclosed quote', 'title\na\n"b\nc', 'not closed in row: 3'],
  ['100,001 rows', `title\n${'a\n'.repeat(100_001)}`, 'more than 100000 rows'],
  ['more than 50 MB', new Uint8Array(MAX_FILE_BYTES + 1), 'larger than'],
])('a file with %s is refused with its cause', (_name, content, expectedMessage) => {
  expect(() => readTable(content)).toThrow(expectedMessage);
});

const cellArbitrary = fc
  .string({ unit: fc.constantFrom(...`=+-@'",;\n aب`) })
  .map((text) => text.trim())
  .filter(Boolean);

test('any written cell reads back unchanged', () => {
  fc.assert(
    fc.property(cellArbitrary, (cell) => {
      const { rows } = readTable(
        writeCsv([
          ['title', 'audio_url'],
          [cell, 'a'],
        ]),
      );
      expect(rows[0].cells.title).toBe(cell);
    }),
  );
});

test('no written cell starts a formula', () => {
  fc.assert(
    fc.property(cellArbitrary, (cell) => {
      expect(writeCsv([[cell]])).not.toMatch(/^\uFEFF"[=+\-@]/);
    }),
  );
});
