import { toCopticDate } from '@/domain/calendar/copticDate';
import { toLocalIsoDate } from '@/domain/calendar/isoDate';
import {
  fillDailyEntriesContract,
  importLectionaryBatchContract,
} from '@/domain/lectionary/contracts';
import { importLectionaryFile } from '@/scripts/importLectionary';
import { admin, createEditor, createMember, readDocument } from '@/test/support/backend';
import {
  ANNUAL_DATE,
  buildLectionaryCsv,
  importLines,
  LECTIONARY_LINES,
} from '@/test/support/fixtures/daily';
import { callAs } from '@/test/support/server';

const CHAPTER_PATH = 'lectionarySources/bible-en_1_1';
const DAY_PATH = 'lectionarySources/lectionary_annual_6_25';

function buildBatch(row) {
  const document = { id: '1_1', rows: [row], rowNumbers: [2], isPartial: false };
  return { fileType: 'bible-en', documents: [document], isDryRun: false };
}

afterEach(() => jest.restoreAllMocks());

test('a dry run tells new, changed and unchanged rows apart', async () => {
  await importLines('bible-en', ['1,1,1,A', '1,1,2,B']);

  const result = await importLines('bible-en', ['1,1,1,A', '1,1,2,Other', '1,1,3,C'], {
    isDryRun: true,
  });

  expect(result).toMatchObject({ unchangedCount: 1, changedRowNumbers: [3], newRowNumbers: [4] });
});

test('a dry run stores nothing', async () => {
  await importLines('bible-en', ['1,1,1,A'], { isDryRun: true });

  expect(await admin.firestore.listCollections()).toEqual([]);
});

test('importing a file again changes nothing', async () => {
  await importLines('lectionary');

  const result = await importLines('lectionary');

  expect(result).toMatchObject({ unchangedCount: 3, changedRowNumbers: [], newRowNumbers: [] });
  expect(await readDocument('lectionaryStatus/sources')).toEqual({ rowCounts: { lectionary: 3 } });
});

test('a second Bible file adds its verses to a stored chapter', async () => {
  await importLines('bible-en', ['1,1,2,B']);

  await importLines('bible-en', ['1,1,1,A']);

  expect((await readDocument(CHAPTER_PATH)).rows).toMatchObject([{ text: 'A' }, { text: 'B' }]);
});

test('a second lectionary file replaces the readings of its day', async () => {
  await importLines('lectionary');

  await importLines('lectionary', LECTIONARY_LINES.lectionary.slice(0, 1));

  expect((await readDocument(DAY_PATH)).rows).toMatchObject([{ reference: 'Tobit 1:1' }]);
});

test('a day with a refused row keeps its stored readings', async () => {
  await importLines('lectionary');

  await importLines('lectionary', [LECTIONARY_LINES.lectionary[0], 'annual:6:25,Liturgy,Psalm,Ps']);

  expect((await readDocument(DAY_PATH)).rows).toHaveLength(3);
});

test('the command line import fills today', async () => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
  const today = toLocalIsoDate(new Date());
  const { month, day } = toCopticDate(today);
  const bytes = buildLectionaryCsv('synaxarium', [`${month},${day},1,en,A martyr,Amen.`]);

  await importLectionaryFile(admin, 'synaxarium', bytes);

  expect(await readDocument(`dailyEntries/${today}_en`)).toMatchObject({
    synaxarium: '# A martyr\n\nAmen.',
  });
});

test('the server checks the rows that an editor sends', async () => {
  const request = callAs(
    await createEditor(),
    importLectionaryBatchContract,
    buildBatch({ index: 1, text: '' }),
  );

  await expect(request).rejects.toMatchObject({ code: 'functions/invalid-argument' });
});

test.each([
  ['import', importLectionaryBatchContract, buildBatch({ index: 1, text: 'A' })],
  ['fill days', fillDailyEntriesContract, { startDate: ANNUAL_DATE, dayCount: 1 }],
])('a member cannot %s', async (_action, contract, input) => {
  const request = callAs(await createMember(), contract, input);

  await expect(request).rejects.toMatchObject({ code: 'functions/permission-denied' });
});
