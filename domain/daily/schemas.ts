import * as z from 'zod';

import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  isoDateSchema,
  languageSchema,
  type Language,
} from '../fields';

export const readingSchema = z.object({
  /** The service that the reading belongs to, such as Vespers, in the entry's language. */
  service: createOptionalTextSchema(100),
  label: createTextSchema(100),
  ref: createTextSchema(500),
  text: createOptionalTextSchema(200_000),
});
export type Reading = z.infer<typeof readingSchema>;

export const dailyEntrySchema = z.object({
  id: idSchema,
  date: isoDateSchema,
  lang: languageSchema,
  copticDate: createOptionalTextSchema(100),
  verseRef: createOptionalTextSchema(200),
  verseText: createOptionalTextSchema(3000),
  contemplation: createOptionalTextSchema(10_000),
  readings: z.array(readingSchema).max(120).default([]),
  /** Paragraphs separated by an empty line. One that starts with "# " titles a commemoration. */
  synaxarium: createOptionalTextSchema(100_000),
  /** The daily fill replaces only entries whose source is `lectionary`. */
  source: z.enum(['editor', 'lectionary']).default('editor'),
});
export type DailyEntry = z.infer<typeof dailyEntrySchema>;

export function getDailyEntryId(isoDate: string, language: Language): string {
  return `${isoDate}_${language}`;
}
