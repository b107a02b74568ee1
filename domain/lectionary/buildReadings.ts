import { MAX_LENGTHS, MAX_READING_COUNT, type DailyEntry, type Reading } from '../daily/schemas';
import { getServiceKind, translateTerm } from '../daily/terms';
import { shapeDigits } from '../digits';
import type { Language } from '../fields';
import { findBook, translateBookName } from './books';
import { formatReference, parseReference, type Passage, type VerseRange } from './reference';
import { getChapterId, type BookRow, type LectionaryRow, type VerseRow } from './sources';

/** With the longest Synaxarium and contemplation, an entry stays under Firestore's 1 MiB. */
const MAX_READINGS_BYTES = 600_000;
const MIN_PRESENT_FRACTION = 1 / 3;

/** A row of the lectionary whose books have been looked up. */
export interface ResolvedRow extends LectionaryRow {
  passages: (Passage & { book?: BookRow })[];
}

/** The verses of one Bible, by the id from `getChapterId`. */
type Chapters = Map<string, VerseRow[]>;

interface Excerpt {
  row: LectionaryRow;
  passages: Passage[];
  /** Empty when the Bible lacks the passages. */
  verses: VerseRow[];
}

/** Puts the hours of Holy Week's eve after the services of the day, which the source mixes. */
export function resolveRows(rows: LectionaryRow[], books: BookRow[]): ResolvedRow[] {
  const isEveHour = (row: LectionaryRow) => getServiceKind(row.service) === 'eveHour';
  return [...rows.filter((row) => !isEveHour(row)), ...rows.filter(isEveHour)].map((row) => ({
    ...row,
    passages: (parseReference(row.reference) ?? []).map((passage) => ({
      ...passage,
      book: findBook(books, passage.bookName),
    })),
  }));
}

export function listChapterIds(rows: ResolvedRow[]): string[] {
  return rows
    .flatMap((row) => row.passages)
    .flatMap(({ book, ranges }) =>
      book ? ranges.map(({ chapter }) => getChapterId(book.index, chapter)) : [],
    );
}

/**
 * A translation may omit a verse and a reference may run past its chapter. If far more verses are
 * absent than present, the reference follows another numbering and the rest is the wrong text.
 */
function selectVerses(bookId: number, ranges: VerseRange[], chapters: Chapters): VerseRow[] {
  const verses: VerseRow[] = [];
  let expectedCount = 0;
  for (const range of ranges) {
    const chapterVerses = chapters.get(getChapterId(bookId, range.chapter)) ?? [];
    const lastStoredVerse = chapterVerses.at(-1);
    if (!lastStoredVerse) return [];

    const { firstVerse, lastVerse = lastStoredVerse.index } = range;
    verses.push(...chapterVerses.filter(({ index }) => index >= firstVerse && index <= lastVerse));
    expectedCount += Math.max(1, lastVerse - firstVerse + 1);
  }
  return verses.length >= expectedCount * MIN_PRESENT_FRACTION ? verses : [];
}

/** One excerpt, or several when the Bible has only some of the row's passages. */
function listExcerpts(row: ResolvedRow, chapters: Chapters, language: Language): Excerpt[] {
  const excerpts: Excerpt[] = [];
  for (const { book, bookName, locator, ranges } of row.passages) {
    const passage = { bookName: translateBookName(book, bookName, language), locator, ranges };
    const verses = book ? selectVerses(book.index, ranges, chapters) : [];
    const previous = excerpts.at(-1);
    if (previous && (previous.verses.length === 0) === (verses.length === 0)) {
      previous.passages.push(passage);
      previous.verses.push(...verses);
    } else {
      excerpts.push({ row, passages: [passage], verses });
    }
  }
  return excerpts;
}

function toReading({ row, passages, verses }: Excerpt, language: Language): Reading {
  const lines = verses.map(
    ({ index, text }) => `${shapeDigits(String(index), language)} ${text.replace(/\s+/g, ' ')}`,
  );
  return {
    service: translateTerm(row.service, language),
    label: translateTerm(row.label, language),
    ref: formatReference(passages, language).slice(0, MAX_LENGTHS.readingRef),
    text: lines.join('\n'),
  };
}

/** A reading that does not fit in the entry keeps only its reference. */
function limitSize(readings: Reading[]): Reading[] {
  let freeByteCount = MAX_READINGS_BYTES;
  return readings.slice(0, MAX_READING_COUNT).map((reading) => {
    const byteCount = new TextEncoder().encode(reading.text).length;
    if (byteCount > freeByteCount || reading.text.length > MAX_LENGTHS.readingText) {
      return { ...reading, text: '' };
    }
    freeByteCount -= byteCount;
    return reading;
  });
}

/** The Liturgy's psalm, or the first psalm of a day that has no Liturgy. */
function findVerseOfDay(excerpts: Excerpt[]): Excerpt | undefined {
  const psalms = excerpts.filter(
    ({ row, verses }) => translateTerm(row.label, 'en') === 'Psalm' && verses.length > 0,
  );
  return psalms.find(({ row }) => translateTerm(row.service, 'en') === 'Liturgy') ?? psalms[0];
}

export function buildReadings(
  rows: ResolvedRow[],
  chapters: Chapters,
  language: Language,
): Pick<DailyEntry, 'readings' | 'verseRef' | 'verseText'> {
  const excerpts = rows.flatMap((row) => listExcerpts(row, chapters, language));
  const { passages = [], verses = [] } = findVerseOfDay(excerpts) ?? {};
  const verseText = verses.map(({ text }) => text).join(' ');
  return {
    readings: limitSize(excerpts.map((excerpt) => toReading(excerpt, language))),
    verseRef: formatReference(passages, language).slice(0, MAX_LENGTHS.verseRef),
    verseText: verseText.slice(0, MAX_LENGTHS.verseText),
  };
}
