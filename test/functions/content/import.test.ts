import { execFile } from 'node:child_process';
import { mkdtemp, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { contentTypeSchema } from '@/domain/content/contentTypes';
import { buildTemplateCsv } from '@/domain/imports/exportFile';
import { exportContent } from '@/functions/src/content/exportContent';
import { admin, saveContent } from '@/test/support/backend';
import {
  buildSermonsCsv,
  importCsv,
  listItems,
  SERMON_HEADER,
} from '@/test/support/fixtures/content';
import { serverContext } from '@/test/support/server';

const SERMON_CSV = `${SERMON_HEADER}\nالتوبة,الانبا مرقس,Prayer,https://example.org/1.mp3,45:10,2020-12-31`;
const PARENT_TYPES = { scheduleSlots: 'stations', episodes: 'stations', recordings: 'hymns' };

async function importTemplate(contentType) {
  if (PARENT_TYPES[contentType]) await importTemplate(PARENT_TYPES[contentType]);
  return importCsv(contentType, buildTemplateCsv(contentType));
}

function runScript(name, ...args) {
  return promisify(execFile)('npm', ['run', '--silent', name, '--', ...args], { env: process.env });
}

async function createCsvPath() {
  return path.join(await mkdtemp(path.join(tmpdir(), 'naqous-csv-')), 'content.csv');
}

describe.each(contentTypeSchema.options)('%s', (contentType) => {
  test('the template imports as one new item', async () => {
    expect(await importTemplate(contentType)).toMatchObject({ newRowNumbers: [2], refusals: [] });
  });

  test('an export imports back unchanged', async () => {
    await importTemplate(contentType);

    const result = await importCsv(contentType, await exportContent(admin.firestore, contentType));

    expect(result).toEqual({
      newRowNumbers: [],
      changedRowNumbers: [],
      unchangedCount: 1,
      refusals: [],
      addedNames: [],
    });
  });
});

test('a row is stored with its duration in seconds and the language of its title', async () => {
  await importCsv('sermons', SERMON_CSV);

  expect(await listItems('sermons')).toMatchObject([
    { title: 'التوبة', durationSec: 2710, lang: 'ar', publishedAt: '2020-12-31' },
  ]);
});

test('a dry run stores nothing', async () => {
  const result = await importCsv('sermons', SERMON_CSV, { isDryRun: true });

  expect(result.newRowNumbers).toEqual([2]);
  expect(await admin.firestore.listCollections()).toEqual([]);
});

test('a speaker is matched by folded name in either language', async () => {
  await saveContent('speakers', [{ id: 'markos', name: 'Bishop Markos', nameAr: 'الأَنْبَا مرقس' }]);

  await importCsv('sermons', SERMON_CSV);

  expect(await listItems('sermons')).toMatchObject([{ speakerId: 'markos' }]);
});

test('importing again keeps a speaker that an editor has renamed', async () => {
  await importCsv('sermons', SERMON_CSV);
  const [speaker] = await listItems('speakers');
  await saveContent('speakers', [{ ...speaker, name: 'Bishop Markos' }]);

  await importCsv('sermons', SERMON_CSV);

  expect(await listItems('speakers')).toMatchObject([{ name: 'Bishop Markos' }]);
});

test('a corrected audio address changes the sermon instead of adding one', async () => {
  await importCsv('sermons', SERMON_CSV);

  await importCsv('sermons', SERMON_CSV.replace('1.mp3', '2.mp3'));

  expect(await listItems('sermons')).toMatchObject([{ audioUrl: 'https://example.org/2.mp3' }]);
});

test('a column that the file lacks keeps its stored value', async () => {
  await saveContent('speakers', [{ id: 'markos', name: 'Markos', rank: 'bishop' }]);

  await importCsv('speakers', 'name,name_ar\nMarkos,مرقس');

  expect(await listItems('speakers')).toEqual([
    { id: 'markos', name: 'Markos', nameAr: 'مرقس', rank: 'bishop' },
  ]);
});

test('an edit that is saved while a batch is being checked is kept', async () => {
  await saveContent('speakers', [{ id: 'markos', name: 'Markos' }]);
  jest.spyOn(admin.firestore, 'runTransaction').mockImplementationOnce(async (update) => {
    await saveContent('speakers', [{ id: 'markos', name: 'Markos', rank: 'bishop' }]);
    return admin.firestore.runTransaction(update);
  });

  await importCsv('speakers', 'name,name_ar\nMarkos,مرقس');

  expect(await listItems('speakers')).toMatchObject([{ nameAr: 'مرقس', rank: 'bishop' }]);
});

test('http media is refused with its row, column and reason', async () => {
  const { refusals } = await importCsv('sermons', SERMON_CSV.replace('https', 'http'));

  expect(refusals).toEqual([
    {
      rowNumber: 2,
      field: 'audio_url',
      reason: 'insecureMedia',
      value: 'http://example.org/1.mp3',
    },
  ]);
});

test('a refused row adds no speaker', async () => {
  await importCsv('sermons', SERMON_CSV.replace('https', 'http'));

  expect(await listItems('speakers')).toEqual([]);
});

test('an id that addresses another path is refused', async () => {
  const { refusals } = await importCsv('topics', 'name,id\nPrayer,../users/x');

  expect(refusals).toMatchObject([{ field: 'id', reason: 'invalid' }]);
});

test('an episode of an unknown station is refused', async () => {
  const { refusals } = await importCsv('episodes', buildTemplateCsv('episodes'));

  expect(refusals).toMatchObject([{ field: 'station', reason: 'unknownReference' }]);
});

test('of two overlapping slots in one file the second is refused', async () => {
  await importTemplate('stations');

  const { refusals } = await importCsv(
    'scheduleSlots',
    'station,weekday,start,end,title\nHymns station,Sat,23:00,04:00,Vigil\nHymns station,Sun,03:00,05:00,Dawn',
  );

  expect(refusals).toMatchObject([{ rowNumber: 3, reason: 'overlappingSlot', value: 'Vigil' }]);
});

test('an interrupted import finishes when it is run again', async () => {
  const text = buildSermonsCsv(520);
  const interruptImport = () => {
    throw new Error('Interrupted');
  };
  await expect(importCsv('sermons', text, { onProgress: interruptImport })).rejects.toThrow(
    'Interrupted',
  );

  const result = await importCsv('sermons', text);

  expect([result.unchangedCount, result.newRowNumbers.length]).toEqual([500, 20]);
});

test('the public pages serve a template', async () => {
  const response = await fetch(`${serverContext.publicBaseUrl}/templates/topics.csv`);

  expect(await response.text()).toContain('"name","name_ar"');
});

test('import:content names a refused row and exits with code 1', async () => {
  const csvPath = await createCsvPath();
  await writeFile(csvPath, SERMON_CSV.replace('2020-12-31', '01/02/2024'));

  await expect(runScript('import:content', 'sermons', csvPath)).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('Row 2: date "01/02/2024" could be day first or month first'),
  });
});

test('export:content writes a title that looks like a formula as text', async () => {
  await saveContent('topics', [{ id: 'sum', name: '=1+1' }]);
  const csvPath = await createCsvPath();

  await runScript('export:content', 'topics', csvPath);

  expect(await readFile(csvPath, 'utf8')).toContain(`"'=1+1"`);
});
