import { FILE_FORMATS } from '../fileFormats';
import { parseLectionaryFile } from '../parseLectionaryFile';

function parseLines(fileType, ...lines) {
  const text = [FILE_FORMATS[fileType].columnNames.join(), ...lines].join('\n');
  return parseLectionaryFile(fileType, Buffer.from(text));
}

test('verses are grouped by chapter wherever they stand in the file', () => {
  const { documents } = parseLines('bible-en', '1,1,1,A', '1,2,1,B', '١,١,٢,C');

  expect(documents).toMatchObject([
    { id: '1_1', rowNumbers: [2, 4] },
    { id: '1_2', rowNumbers: [3] },
  ]);
});

test.each([
  ['books', '1,Genesis,', { reason: 'required', field: 'name_ar' }],
  ['bible-en', '1,one,1,Text', { reason: 'invalid', field: 'chapter', value: 'one' }],
  ['bible-en', '1,1,1,Text, unquoted', { reason: 'extraCells' }],
  ['lectionary', 'annual:14:1,Matins,Psalm,Ps 1:1', { reason: 'invalid', field: 'lectionary_key' }],
  ['lectionary', 'annual:1:1,Matins,Psalm,Ps 1:9-2', { reason: 'invalid', field: 'reference' }],
  ['synaxarium', '1,1,1,fr,Title,Text', { reason: 'invalid', field: 'language' }],
])('the %s row "%s" is refused with %j', (fileType, line, expectedRefusal) => {
  expect(parseLines(fileType, line)).toMatchObject({
    documents: [],
    refusals: [{ rowNumber: 2, ...expectedRefusal }],
  });
});

test('a verse with a glossary appended to it is refused as too long', () => {
  const { refusals } = parseLines('bible-en', `66,22,21,${'word '.repeat(3000)}`);

  expect(refusals).toMatchObject([{ reason: 'tooLong', field: 'text' }]);
});

test('a repeated verse is refused with the number of its first row', () => {
  const { refusals } = parseLines('bible-en', '1,1,1,A', '1,1,1,B');

  expect(refusals).toMatchObject([{ rowNumber: 3, reason: 'repeatedRow', value: '2' }]);
});

test('a file of another type is refused with the columns that it lacks', () => {
  const books = Buffer.from('book_id,name_en,name_ar\n1,Genesis,تكوين');

  expect(() => parseLectionaryFile('bible-en', books)).toThrow('chapter, verse, text');
});

test('an English verse is refused in the Arabic Bible', () => {
  const { refusals } = parseLines('bible-ar', '1,1,1,In the beginning');

  expect(refusals).toMatchObject([{ reason: 'invalid', field: 'text' }]);
});

test('an Arabic verse that starts with an English note is accepted', () => {
  expect(parseLines('bible-ar', '41,16,9,(note) وبعدما قام').refusals).toEqual([]);
});
