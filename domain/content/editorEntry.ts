import * as z from 'zod';

import { dateTimeSchema } from '../fields';
import { newsSectionSchema } from '../news/schemas';
import { foldText } from '../search/foldText';
import { SPEAKER_RANKS } from '../sermons/schemas';
import { MOVIE_CATEGORIES } from '../watch/schemas';
import type { ContentRecord, ContentType } from './contentTypes';

/** The short fields that an editor's list shows under a title, where the item has them. */
export const entryDetailsSchema = z
  .object({
    date: z.string(),
    section: newsSectionSchema,
    publishedAt: dateTimeSchema,
    airedAt: dateTimeSchema,
    durationSec: z.number(),
    weekday: z.number(),
    start: z.string(),
    end: z.string(),
    category: z.enum(MOVIE_CATEGORIES),
    rank: z.enum(SPEAKER_RANKS),
    active: z.boolean(),
    inCourse: z.boolean(),
    sortOrder: z.number(),
  })
  .partial();

/**
 * A document of `editorSearchEntries`, which lists and searches every content type but daily
 * entries and sermons, whose public entries serve editors too. Queries filter on `contentType`,
 * `parentId` and `tokens.TOKEN`, and the id gives the order.
 */
export const editorEntrySchema = z.object({
  id: z.string(),
  itemId: z.string(),
  title: z.string(),
  titleAr: z.string().optional(),
  titleEn: z.string().optional(),
  /** The station, season or hymn that the item belongs to. */
  parentId: z.string().optional(),
  details: entryDetailsSchema,
});
export type EditorEntry = z.infer<typeof editorEntrySchema>;

export function findText(item: ContentRecord, ...fields: string[]): string | undefined {
  return fields.map((field) => item[field]).find((value) => typeof value === 'string');
}

export function getItemTitles(item: ContentRecord) {
  return {
    title: findText(item, 'title', 'name', 'cantor', 'date', 'titleEn', 'nameEn') ?? item.id,
    titleAr: findText(item, 'titleAr', 'nameAr', 'cantorAr'),
    titleEn: findText(item, 'titleEn', 'nameEn', 'cantorEn'),
  };
}

/** Equal for two spellings of one name. A name in a script without folding is kept as it is. */
export function getNameKey(contentType: ContentType, name: string): string {
  return `${contentType}:${foldText(name) || name}`;
}
