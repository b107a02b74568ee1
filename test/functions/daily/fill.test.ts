import { deleteContent } from '@/functions/src/content/writeContent';
import { fillComingDays, fillDailyEntries } from '@/functions/src/daily/fillDailyEntries';
import { admin, readDocument } from '@/test/support/backend';
import {
  ANNUAL_DATE,
  importAllFiles,
  importLines,
  LECTIONARY_LINES,
  saveDailyEntries,
} from '@/test/support/fixtures/daily';

const EXPECTED_ENGLISH_ENTRY = {
  id: `${ANNUAL_DATE}_en`,
  date: ANNUAL_DATE,
  lang: 'en',
  copticDate: '25 Amshir 1737',
  verseRef: 'Psalms 23:1',
  verseText: 'The Lord is my shepherd',
  contemplation: '',
  readings: [
    { service: 'Matins', label: 'Prophecy', ref: 'Tobit 1:1', text: '1 The book of Tobit' },
    { service: 'Liturgy', label: 'Psalm', ref: 'Psalms 23:1', text: '1 The Lord is my shepherd' },
    { service: 'Liturgy', label: 'Gospel', ref: 'John 11:35', text: '35 Jesus wept' },
  ],
  synaxarium: '# A martyr\n\nFirst & last.\n\nAmen.',
  source: 'lectionary',
};

function fillDay() {
  return fillDailyEntries(admin, { startDate: ANNUAL_DATE, dayCount: 1 });
}

function readEntry(language = 'en') {
  return readDocument(`dailyEntries/${ANNUAL_DATE}_${language}`);
}

async function readSummary(language) {
  return (await readDocument('lectionaryStatus/2021-03')).entries[`${ANNUAL_DATE}_${language}`];
}

test('nothing is written before any file is imported', async () => {
  await fillDay();

  expect(await admin.firestore.listCollections()).toEqual([]);
});

test('files imported in reverse order, with a fill after each, give the same entry', async () => {
  for (const fileType of Object.keys(LECTIONARY_LINES).reverse()) {
    await importLines(fileType);
    await fillDay();
  }

  expect(await readEntry()).toEqual(EXPECTED_ENGLISH_ENTRY);
});

describe('with every file imported', () => {
  beforeEach(() => importAllFiles());

  test('a day gets its verse, readings and Synaxarium', async () => {
    await fillDay();

    expect(await readEntry()).toEqual(EXPECTED_ENGLISH_ENTRY);
  });

  test('the Arabic entry comes from the Arabic files', async () => {
    await fillDay();

    expect(await readEntry('ar')).toMatchObject({
      verseText: 'الرب راعي',
      synaxarium: '# شهيد\n\nآمين.',
    });
  });

  test('filling again changes no day', async () => {
    expect(await fillDay()).toEqual({ changedDayCount: 1 });
    expect(await fillDay()).toEqual({ changedDayCount: 0 });
  });

  test('an entry with only a contemplation gains everything else', async () => {
    await saveDailyEntries([{ verseText: '', contemplation: 'Be still.' }]);

    await fillDay();

    expect(await readEntry()).toEqual({
      ...EXPECTED_ENGLISH_ENTRY,
      contemplation: 'Be still.',
      source: 'editor',
    });
  });

  test('a verse that an editor wrote first does not get the reference of the psalm', async () => {
    await saveDailyEntries([{ verseText: 'God is love' }]);

    await fillDay();

    expect(await readEntry()).toMatchObject({ verseText: 'God is love', verseRef: '' });
  });

  test.each([
    { verseText: 'God is love' },
    { synaxarium: 'Our own text' },
    { readings: EXPECTED_ENGLISH_ENTRY.readings.slice(1) },
  ])('the change %j to a filled entry is kept', async (change) => {
    await fillDay();
    await saveDailyEntries([{ ...EXPECTED_ENGLISH_ENTRY, ...change }]);

    await fillDay();

    expect(await readEntry()).toMatchObject(change);
  });

  test('a corrected Bible reaches the parts that an editor left alone', async () => {
    await fillDay();
    await saveDailyEntries([
      { ...EXPECTED_ENGLISH_ENTRY, verseText: 'God is love', source: 'editor' },
    ]);
    await importLines('bible-en', ['43,11,35,Jesus wept.']);

    await fillDay();

    expect((await readEntry()).readings.at(-1).text).toBe('35 Jesus wept.');
  });

  test('a passage that one Bible lacks is listed for that language', async () => {
    await fillDay();

    expect((await readSummary('ar')).missingRefs).toEqual(['طوبيا ١: ١']);
    expect((await readSummary('en')).missingRefs).toEqual([]);
  });

  test('a missing passage leaves the list once its verses are imported', async () => {
    await fillDay();
    await importLines('bible-ar', ['68,1,1,سفر طوبيا']);

    await fillDay();

    expect((await readSummary('ar')).missingRefs).toEqual([]);
  });

  test('a deleted entry leaves the summary of its month', async () => {
    await fillDay();

    await deleteContent(admin.firestore, 'dailyEntries', [EXPECTED_ENGLISH_ENTRY.id]);

    expect(await readSummary('en')).toBeUndefined();
  });

  test('the scheduled fill reaches 60 days ahead', async () => {
    await fillComingDays(admin, new Date('2021-01-03T01:00:00Z'));

    expect(await readEntry()).toEqual(EXPECTED_ENGLISH_ENTRY);
  });
});
