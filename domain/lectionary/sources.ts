// What the editor imports, as it is stored in `lectionarySources`. A document holds the rows that
// are read together: all books, a day of the lectionary or the Synaxarium, or a Bible chapter.
import * as z from 'zod';

import type { CopticDate } from '../calendar/copticDate';
import { MAX_LENGTHS, readingSchema } from '../daily/schemas';
import { createTextSchema, titleSchema, type Language } from '../fields';
import { parseReference } from './reference';

export const LECTIONARY_FILE_TYPES = [
  'books',
  'lectionary',
  'bible-ar',
  'bible-en',
  'synaxarium',
] as const;
export type LectionaryFileType = (typeof LECTIONARY_FILE_TYPES)[number];

export const rowIndexSchema = z.int().min(0).max(999);

/** `index` identifies and orders a row in its document. */
export const sourceRowSchema = z.looseObject({ index: rowIndexSchema });
export type SourceRow = z.infer<typeof sourceRowSchema>;

/** `index` is the book's id in the Bible files. */
export const bookRowSchema = z.object({
  index: rowIndexSchema,
  nameEn: createTextSchema(60),
  nameAr: createTextSchema(60),
});
export type BookRow = z.infer<typeof bookRowSchema>;

export const lectionaryRowSchema = z.object({
  index: rowIndexSchema,
  service: createTextSchema(100),
  label: readingSchema.shape.label,
  reference: createTextSchema(MAX_LENGTHS.readingRef).pipe(z.string().refine(parseReference)),
});
export type LectionaryRow = z.infer<typeof lectionaryRowSchema>;

/** `index` is the verse number. */
export const verseRowSchema = z.object({ index: rowIndexSchema, text: createTextSchema(10_000) });
export type VerseRow = z.infer<typeof verseRowSchema>;

/** `text` is HTML or plain text. */
export const storyRowSchema = z.object({
  index: rowIndexSchema,
  title: titleSchema,
  text: createTextSchema(30_000),
});

export const BOOKS_DOCUMENT_ID = 'all';

export function getLectionaryDayId(lectionaryKey: string): string {
  return lectionaryKey.replaceAll(':', '_');
}

export function getChapterId(bookId: number, chapter: number): string {
  return `${bookId}_${chapter}`;
}

export function getSynaxariumDayId({ month, day }: Omit<CopticDate, 'year'>, language: Language) {
  return `${language}_${month}_${day}`;
}

export function getSourcePath(fileType: LectionaryFileType, documentId: string): string {
  return `lectionarySources/${fileType}_${documentId}`;
}
