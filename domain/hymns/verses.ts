import type { Hymn } from './schemas';

export type HymnTexts = Pick<Hymn, 'textCoptic' | 'textAr' | 'textEn'>;

/** A language that the verse lacks is an empty string. */
export interface Verse extends HymnTexts {
  id: string;
  /** Counted from 1. Unset for a paragraph of a translation that could not be aligned. */
  verseNumber?: number;
}

const INCIPIT_WORD_COUNT = 6;
const MAX_INCIPIT_LENGTH = 120;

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
 * Pairs the paragraphs of texts that have equally many. A text with another count would stand
 * beside the wrong verses, so it follows them instead.
 */
export function alignVerses(texts: HymnTexts): Verse[] {
  const columns = TEXT_FIELDS.map((field) => ({
    field,
    paragraphs: splitParagraphs(texts[field]),
  })).filter(({ paragraphs }) => paragraphs.length > 0);
  const paragraphCounts = [...new Set(columns.map(({ paragraphs }) => paragraphs.length))];

  return paragraphCounts.flatMap((paragraphCount, groupIndex) =>
    Array.from({ length: paragraphCount }, (_, index) => {
      const verseNumber = groupIndex === 0 ? index + 1 : undefined;
      const verse: Verse = { ...NO_TEXTS, id: `${groupIndex}-${index}`, verseNumber };
      for (const { field, paragraphs } of columns) {
        if (paragraphs.length === paragraphCount) verse[field] = paragraphs[index] ?? '';
      }
      return verse;
    }),
  );
}

/** The first words of the first verse, by which a hymn is known. */
export function getIncipit(text: string): string {
  const words = splitParagraphs(text)[0]?.match(/[^\s+:.,;،]+/g) ?? [];
  return words.slice(0, INCIPIT_WORD_COUNT).join(' ').slice(0, MAX_INCIPIT_LENGTH);
}
