import * as z from 'zod';

import { dailyEntrySchema } from '../daily/schemas';
import { forumSchema } from '../forums/schemas';
import { hymnSchema, recordingSchema, seasonSchema } from '../hymns/schemas';
import { feedSchema, newsItemSchema } from '../news/schemas';
import { episodeSchema, scheduleSlotSchema, stationSchema } from '../radio/schemas';
import { seriesSchema, sermonSchema, speakerSchema, topicSchema } from '../sermons/schemas';
import { channelSchema, movieSchema } from '../watch/schemas';

/** Everything that editors manage, keyed by its Firestore collection. */
export const CONTENT_SCHEMAS = {
  newsItems: newsItemSchema,
  feeds: feedSchema,
  dailyEntries: dailyEntrySchema,
  stations: stationSchema,
  scheduleSlots: scheduleSlotSchema,
  episodes: episodeSchema,
  channels: channelSchema,
  movies: movieSchema,
  speakers: speakerSchema,
  topics: topicSchema,
  series: seriesSchema,
  sermons: sermonSchema,
  seasons: seasonSchema,
  hymns: hymnSchema,
  recordings: recordingSchema,
  forums: forumSchema,
};

export type ContentType = keyof typeof CONTENT_SCHEMAS;
export type ContentItem<Type extends ContentType> = z.output<(typeof CONTENT_SCHEMAS)[Type]>;
export type ContentInput<Type extends ContentType> = z.input<(typeof CONTENT_SCHEMAS)[Type]>;

/** An item of any content type, for code that treats them all alike. */
export type ContentRecord = { id: string } & Record<string, unknown>;

export const contentTypeSchema = z.enum(Object.keys(CONTENT_SCHEMAS) as ContentType[]);

export function getContentSchema<Type extends ContentType>(contentType: Type) {
  // TypeScript cannot relate the schema under a generic key to the item type under the same key.
  return CONTENT_SCHEMAS[contentType] as unknown as z.ZodType<ContentItem<Type>>;
}
