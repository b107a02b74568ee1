import { shapeDigits, toAsciiDigits } from '../digits';
import type { Language } from '../fields';

/** Verses of one chapter. Without `lastVerse` it runs to the end of the chapter. */
export interface VerseRange {
  chapter: number;
  firstVerse: number;
  lastVerse?: number;
}

/** The part of a reference between two semicolons, such as `Psalms 65:11,12`. */
export interface Passage {
  bookName: string;
  /** The chapters and verses without spaces, and with a range such as `4-4` written as `4`. */
  locator: string;
  ranges: VerseRange[];
}

export const MAX_CHAPTER = 151;

const PASSAGE = /^(?:(\d?\s*[^\d\s:,-]\D*))?(\d[\d:,\s-]*(?:end)?)$/i;
const CHAPTERS = /^(\d+)(?:-(\d+))?$/;
const VERSES = /^(?:(\d+):)?(\d+)(?:-(?:(\d+):)?(\d+|end))?$/;
const SINGLE_VERSE_RANGE = /\b(\d+)-\1(?![\d:])/g;

interface Span {
  firstChapter: number;
  firstVerse: number;
  lastChapter: number;
  lastVerse?: number;
}

/** Returns one range per chapter, or `undefined` if the span ends before it starts. */
function splitSpan({ firstChapter, firstVerse, lastChapter, lastVerse }: Span) {
  const minLastVerse = firstChapter === lastChapter ? firstVerse : 1;
  const hasChapters =
    firstChapter >= 1 && firstChapter <= lastChapter && lastChapter <= MAX_CHAPTER;
  const hasVerses = firstVerse >= 1 && (lastVerse ?? minLastVerse) >= minLastVerse;
  if (!hasChapters || !hasVerses) return undefined;

  return Array.from({ length: lastChapter - firstChapter + 1 }, (_, index): VerseRange => {
    const chapter = firstChapter + index;
    return {
      chapter,
      firstVerse: chapter === firstChapter ? firstVerse : 1,
      lastVerse: chapter === lastChapter ? lastVerse : undefined,
    };
  });
}

/** An item without a chapter, as `12` in `65:11,12`, continues `previousChapter` if there is one. */
function parseItem(item: string, previousChapter: number | undefined): VerseRange[] | undefined {
  const chapters = previousChapter === undefined && CHAPTERS.exec(item);
  if (chapters) {
    const [, first, last = first] = chapters;
    return splitSpan({ firstChapter: Number(first), firstVerse: 1, lastChapter: Number(last) });
  }

  const verses = VERSES.exec(item);
  if (!verses) return undefined;
  const [, chapter = previousChapter, verse, lastChapter = chapter, lastVerse = verse] = verses;
  return splitSpan({
    firstChapter: Number(chapter),
    firstVerse: Number(verse),
    lastChapter: Number(lastChapter),
    lastVerse: lastVerse === 'end' ? undefined : Number(lastVerse),
  });
}

function parseLocator(locator: string): VerseRange[] | undefined {
  const ranges: VerseRange[] = [];
  for (const item of locator.split(',')) {
    const itemRanges = parseItem(item, ranges.at(-1)?.chapter);
    if (!itemRanges) return undefined;
    ranges.push(...itemRanges);
  }
  return ranges;
}

/**
 * Reads `John 1:1-17`, `Ps 13:3,13:5`, `Romans 1:26-2:7; 3:1-end` and `Rev 1-22`. Returns
 * `undefined` if any part of `reference` is unreadable.
 */
export function parseReference(reference: string): Passage[] | undefined {
  const text = toAsciiDigits(reference).replace(/[–—]/g, '-').replaceAll('،', ',');
  const passages: Passage[] = [];
  for (const part of text.split(/[;؛]/)) {
    const [, writtenName, writtenLocator = ''] = PASSAGE.exec(part.trim()) ?? [];
    const bookName = writtenName?.trim() ?? passages.at(-1)?.bookName;
    const locator = writtenLocator
      .replace(/\s/g, '')
      .replace(SINGLE_VERSE_RANGE, '$1')
      .toLowerCase();
    const ranges = parseLocator(locator);
    if (!bookName || !ranges) return undefined;
    passages.push({ bookName, locator, ranges });
  }
  return passages;
}

/** Names a book once for consecutive passages of it. */
export function formatReference(passages: Passage[], language: Language): string {
  const text = passages
    .map(({ bookName, locator }, index) =>
      bookName === passages[index - 1]?.bookName ? locator : `${bookName} ${locator}`,
    )
    .join('; ');
  if (language === 'en') return text;

  // Without the spaces, chapter and verse would be laid out as one left-to-right number.
  const arabicText = text
    .replaceAll(':', ': ')
    .replaceAll(',', '، ')
    .replaceAll(';', '؛')
    .replaceAll('-end', ' إلى آخره');
  return shapeDigits(arabicText, language);
}
