import type { Hymn } from './schemas';

export type HymnTexts = Pick<Hymn, 'textCoptic' | 'textAr' | 'textEn'>;

/** A language that the verse lacks is an empty string. */
export interface Verse extends HymnTexts {
  id: string;
  /** Counted from 1. Unset for a paragraph of a translation that could not be aligned. */
  verseNumber?: number;
}

const TEXT_FIELDS = ['textCoptic', 'textEn', 'textAr'] as const;
const NO_TEXTS: HymnTexts = { textCoptic: '', textAr: '', textEn: '' };

function splitParagraphs(text: string): string[] {
  return text
    .replace(/\r\n?/g, '\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => paragraph !== '');
}

/**
 * Pairs the paragraphs of the three texts. The first text that exists sets the verse count. A text
 * with another count would stand beside the wrong verses, so its paragraphs follow by themselves.
 */
export function alignVerses(texts: HymnTexts): Verse[] {
  const columns = TEXT_FIELDS.map((field) => ({
    field,
    paragraphs: splitParagraphs(texts[field]),
  })).filter(({ paragraphs }) => paragraphs.length > 0);
  const verseCount = columns[0]?.paragraphs.length ?? 0;
  const alignedColumns = columns.filter(({ paragraphs }) => paragraphs.length === verseCount);
  const unalignedColumns = columns.filter(({ paragraphs }) => paragraphs.length !== verseCount);

  const alignedVerses = Array.from({ length: verseCount }, (_, index) => {
    const verse: Verse = { ...NO_TEXTS, id: `verse-${index}`, verseNumber: index + 1 };
    for (const { field, paragraphs } of alignedColumns) verse[field] = paragraphs[index] ?? '';
    return verse;
  });
  const unalignedVerses = unalignedColumns.flatMap(({ field, paragraphs }) =>
    paragraphs.map((paragraph, index) => ({
      ...NO_TEXTS,
      id: `${field}-${index}`,
      [field]: paragraph,
    })),
  );
  return [...alignedVerses, ...unalignedVerses];
}

/** The first `wordCount` words of the first verse, by which a hymn is known. */
export function getIncipit(text: string, wordCount: number): string {
  const words = splitParagraphs(text)[0]?.match(/[^\s+:.,;،]+/g) ?? [];
  return words.slice(0, wordCount).join(' ');
}
