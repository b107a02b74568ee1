import type { Firestore } from 'firebase-admin/firestore';

import { formatCopticDate, toCopticDate } from '@/domain/calendar/copticDate';
import { getLectionaryKey } from '@/domain/calendar/lectionaryKey';
import {
  dailyEntrySchema,
  getDailyEntryId,
  MAX_LENGTHS,
  type DailyEntry,
} from '@/domain/daily/schemas';
import { formatSynaxarium } from '@/domain/daily/synaxarium';
import { LANGUAGES, type Language } from '@/domain/fields';
import {
  buildReadings,
  listChapterIds,
  resolveRows,
  type ResolvedRow,
} from '@/domain/lectionary/buildReadings';
import {
  bookRowSchema,
  BOOKS_DOCUMENT_ID,
  getLectionaryDayId,
  getSynaxariumDayId,
  lectionaryRowSchema,
  storyRowSchema,
  verseRowSchema,
} from '@/domain/lectionary/sources';

import { extractParagraphs } from '../html/extractFromHtml';
import { readSources } from '../lectionary/readSources';

interface LectionaryDay {
  date: string;
  rows: ResolvedRow[];
}

async function readLectionaryDays(firestore: Firestore, dates: string[]): Promise<LectionaryDay[]> {
  const getDayId = (date: string) => getLectionaryDayId(getLectionaryKey(date));
  const [bookDocuments, rowsByDayId] = await Promise.all([
    readSources(firestore, 'books', [BOOKS_DOCUMENT_ID], bookRowSchema),
    readSources(firestore, 'lectionary', dates.map(getDayId), lectionaryRowSchema),
  ]);
  const books = bookDocuments.get(BOOKS_DOCUMENT_ID) ?? [];
  return dates.map((date) => ({
    date,
    rows: resolveRows(rowsByDayId.get(getDayId(date)) ?? [], books),
  }));
}

async function generateInLanguage(firestore: Firestore, days: LectionaryDay[], language: Language) {
  const getDayId = ({ date }: LectionaryDay) => getSynaxariumDayId(toCopticDate(date), language);
  const chapterIds = days.flatMap(({ rows }) => listChapterIds(rows));
  const [chapters, storiesByDayId] = await Promise.all([
    readSources(firestore, `bible-${language}`, chapterIds, verseRowSchema),
    readSources(firestore, 'synaxarium', days.map(getDayId), storyRowSchema),
  ]);

  return days.map((day) => {
    const stories = storiesByDayId.get(getDayId(day)) ?? [];
    const commemorations = stories.map(({ title, text }) => ({
      title,
      paragraphs: extractParagraphs(text),
    }));
    return dailyEntrySchema.parse({
      id: getDailyEntryId(day.date, language),
      date: day.date,
      lang: language,
      copticDate: formatCopticDate(toCopticDate(day.date), language),
      ...buildReadings(day.rows, chapters, language),
      synaxarium: formatSynaxarium(commemorations).slice(0, MAX_LENGTHS.synaxarium),
      source: 'lectionary',
    });
  });
}

/** The entries that the imported files give for `dates`, in both languages. */
export async function generateEntries(
  firestore: Firestore,
  dates: string[],
): Promise<DailyEntry[]> {
  const days = await readLectionaryDays(firestore, dates);
  const entries = LANGUAGES.map((language) => generateInLanguage(firestore, days, language));
  return (await Promise.all(entries)).flat();
}
