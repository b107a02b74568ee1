import { toCopticDate } from '@/domain/calendar/copticDate';
import { addDays, listDates, toLocalIsoDate } from '@/domain/calendar/isoDate';
import { getLectionaryKey } from '@/domain/calendar/lectionaryKey';
import { getDailyEntryId } from '@/domain/daily/schemas';
import { LANGUAGES } from '@/domain/fields';
import {
  BOOKS_DOCUMENT_ID,
  getChapterId,
  getLectionaryDayId,
  getSynaxariumDayId,
  type LectionaryFileType,
  type SourceRow,
} from '@/domain/lectionary/sources';
import { writeContent } from '@/functions/src/content/writeContent';
import { fillDailyEntries } from '@/functions/src/daily/fillDailyEntries';
import { importLectionaryBatch } from '@/functions/src/lectionary/importLectionaryBatch';

import type { SeedContext } from '../seedContext';
import { BOOKS, CHAPTERS } from './passages';
import { CONTEMPLATIONS, STORIES } from './texts';

const PAST_DAY_COUNT = 3;
const DAY_COUNT = 24;
/** Later days have no contemplation, which leaves the editor something to attend to. */
const CONTEMPLATION_DAY_COUNT = 14;

/** Days from today to a day with a reading that the seeded Bible lacks. */
export const MISSING_PASSAGE_OFFSET = 5;

function addIndexes(rows: object[]): SourceRow[] {
  return rows.map((row, index) => ({ ...row, index }));
}

function listReadings(psalm: string, hasMissingPassage: boolean): SourceRow[] {
  const readings = [
    ['Vespers', 'Psalm', 'Psalms 34:8'],
    ['Vespers', 'Gospel', 'Matthew 11:28-30'],
    ...(hasMissingPassage ? [['Matins', 'Prophecy', 'Sirach 2:1-9']] : []),
    ['Matins', 'Psalm', 'Psalms 118:24'],
    ['Matins', 'Gospel', 'Matthew 5:3-5'],
    ['Liturgy', 'Pauline', 'Philippians 4:4-6'],
    ['Liturgy', 'Catholic', '1 John 4:7-8'],
    ['Liturgy', 'Acts', 'Acts 2:42'],
    ['Liturgy', 'Psalm', psalm],
    ['Liturgy', 'Gospel', 'John 1:1-5'],
  ];
  return addIndexes(readings.map(([service, label, reference]) => ({ service, label, reference })));
}

/** Imports a short invented lectionary and fills the days around today from it. */
export async function seedDaily(context: SeedContext): Promise<void> {
  const today = toLocalIsoDate(new Date());
  const startDate = addDays(today, -PAST_DAY_COUNT);
  const days = listDates(startDate, DAY_COUNT).flatMap((date, index) => {
    const contemplation = CONTEMPLATIONS.at((index - PAST_DAY_COUNT) % CONTEMPLATIONS.length);
    return contemplation ? [{ date, contemplation }] : [];
  });

  function importRows(fileType: LectionaryFileType, entries: [id: string, rows: SourceRow[]][]) {
    // The days of a Paramoun share one id.
    const documents = [...new Map(entries)].map(([id, rows]) => ({
      id,
      rows,
      rowNumbers: [],
      isPartial: false,
    }));
    return importLectionaryBatch(context, { fileType, documents, isDryRun: false });
  }

  const missingPassageKey = getLectionaryKey(addDays(today, MISSING_PASSAGE_OFFSET));
  await importRows('books', [[BOOKS_DOCUMENT_ID, BOOKS]]);
  await importRows(
    'lectionary',
    days.map(({ date, contemplation }) => {
      const key = getLectionaryKey(date);
      return [
        getLectionaryDayId(key),
        listReadings(contemplation.psalm, key === missingPassageKey),
      ];
    }),
  );

  for (const lang of LANGUAGES) {
    await importRows(
      `bible-${lang}`,
      CHAPTERS.map(({ bookId, chapter, verses }) => [
        getChapterId(bookId, chapter),
        verses.map(([index, en, ar]) => ({ index, text: { en, ar }[lang] })),
      ]),
    );
    await importRows(
      'synaxarium',
      days.map(({ date }) => [
        getSynaxariumDayId(toCopticDate(date), lang),
        addIndexes(STORIES[lang]),
      ]),
    );
    await writeContent(
      context.firestore,
      'dailyEntries',
      days.slice(0, CONTEMPLATION_DAY_COUNT).map(({ date, contemplation }) => ({
        id: getDailyEntryId(date, lang),
        date,
        lang,
        contemplation: contemplation[lang],
      })),
    );
  }
  await fillDailyEntries(context, { startDate, dayCount: DAY_COUNT });
}
