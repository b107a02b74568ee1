import * as z from 'zod';

import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  isoDateSchema,
  languageSchema,
  type Language,
} from '../fields';

export const MAX_READING_COUNT = 120;
export const MAX_LENGTHS = {
  readingRef: 500,
  readingText: 200_000,
  verseRef: 200,
  verseText: 3000,
  synaxarium: 100_000,
};

export const readingSchema = z.object({
  /** The service that the reading belongs to, such as Vespers, in the entry's language. */
  service: createOptionalTextSchema(100),
  label: createTextSchema(100),
  ref: createTextSchema(MAX_LENGTHS.readingRef),
  /** One verse or paragraph a line. A line may start with its verse number. */
  text: createOptionalTextSchema(MAX_LENGTHS.readingText),
});
export type Reading = z.infer<typeof readingSchema>;

export const dailyEntrySchema = z.object({
  id: idSchema,
  date: isoDateSchema,
  lang: languageSchema,
  copticDate: createOptionalTextSchema(100),
  verseRef: createOptionalTextSchema(MAX_LENGTHS.verseRef),
  verseText: createOptionalTextSchema(MAX_LENGTHS.verseText),
  contemplation: createOptionalTextSchema(10_000),
  readings: z.array(readingSchema).max(MAX_READING_COUNT).default([]),
  /** Paragraphs separated by an empty line. One that starts with "# " titles a commemoration. */
  synaxarium: createOptionalTextSchema(MAX_LENGTHS.synaxarium),
  /** Who created the entry. The daily fill keeps an editor's changes whatever its value. */
  source: z.enum(['editor', 'lectionary']).default('editor'),
});
export type DailyEntry = z.infer<typeof dailyEntrySchema>;

export function getDailyEntryId(isoDate: string, language: Language): string {
  return `${isoDate}_${language}`;
}
