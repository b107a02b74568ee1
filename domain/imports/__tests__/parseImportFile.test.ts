import { parseImportFile } from '../parseImportFile';

function parseSermons(...rows) {
  return parseImportFile(
    'sermons',
    Buffer.from(['title,speaker,topic,audio_url,duration,date', ...rows].join('\n')),
  );
}

const ROW = 'Hope,Fr A,Prayer,https://example.org/1.mp3,45:10,2020-12-31';

test('an empty required cell refuses its row and keeps the others', () => {
  const file = parseSermons(ROW.replace('Fr A', ''), ROW);

  expect(file).toMatchObject({
    refusals: [{ rowNumber: 2, reason: 'required', field: 'speakerId' }],
    rows: [{ rowNumber: 3 }],
  });
});

test('an unquoted comma refuses the row instead of shifting its cells', () => {
  expect(parseSermons(`Faith, ${ROW}`).refusals).toMatchObject([{ reason: 'extraCells' }]);
});

test('a repeated row names the row that it repeats', () => {
  expect(parseSermons(ROW, ROW).refusals).toMatchObject([
    { rowNumber: 3, reason: 'repeatedRow', value: '2' },
  ]);
});

test('two recordings with the same title, speaker and date are two sermons', () => {
  const { rows } = parseSermons(ROW, ROW.replace('1.mp3', '2.mp3'));

  expect(rows).toMatchObject([{ isKeyShared: true }, { isKeyShared: true }]);
});
