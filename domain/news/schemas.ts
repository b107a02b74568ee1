import * as z from 'zod';

import {
  createOptionalTextSchema,
  createTextSchema,
  dateTimeSchema,
  idSchema,
  languageSchema,
  titleSchema,
  webUrlSchema,
} from '../fields';
import { timeZoneSchema } from '../timeZone';

export const MAX_NEWS_SUMMARY_LENGTH = 1000;
export const MAX_NEWS_BODY_LENGTH = 50_000;

export const NEWS_SECTIONS = [
  'egyptChurch',
  'europeChurch',
  'naChurch',
  'egyptPolitics',
  'world',
  'reports',
] as const;
export const newsSectionSchema = z.enum(NEWS_SECTIONS);
export type NewsSection = z.infer<typeof newsSectionSchema>;

export const newsItemSchema = z.object({
  id: idSchema,
  section: newsSectionSchema,
  lang: languageSchema,
  title: titleSchema,
  summary: createOptionalTextSchema(MAX_NEWS_SUMMARY_LENGTH),
  body: createTextSchema(MAX_NEWS_BODY_LENGTH).optional(),
  link: webUrlSchema.optional(),
  imageUrl: webUrlSchema.optional(),
  publishedAt: dateTimeSchema,
  source: z.enum(['editor', 'feed', 'report']).default('editor'),
  /** The publication that the item is credited to. */
  sourceName: titleSchema.optional(),
});
export type NewsItem = z.infer<typeof newsItemSchema>;

/** A document in `newsHeadlines`: what a list shows of the news item with the same id. */
export const headlineSchema = newsItemSchema.pick({
  id: true,
  section: true,
  lang: true,
  title: true,
  imageUrl: true,
  publishedAt: true,
  source: true,
  sourceName: true,
});
export type Headline = z.infer<typeof headlineSchema>;

export const feedErrorSchema = z.enum([
  'unreachable',
  'timeout',
  'tooLarge',
  'malformed',
  'privateAddress',
  'insecureMedia',
  'noAudio',
  'incompleteSettings',
]);
export type FeedErrorReason = z.infer<typeof feedErrorSchema>;

export const feedSchema = z.object({
  id: idSchema,
  name: titleSchema,
  url: webUrlSchema,
  lang: languageSchema,
  /** The zone of dates that the feed writes without an offset. */
  timeZone: timeZoneSchema.default('Africa/Cairo'),
  /** `news` needs `section`, `sermons` needs `speakerId`, `topic` and `seriesId`, `episodes` needs `stationId`. */
  target: z.enum(['news', 'sermons', 'episodes']).default('news'),
  section: newsSectionSchema.exclude(['reports']).optional(),
  speakerId: idSchema.optional(),
  topic: idSchema.optional(),
  seriesId: idSchema.optional(),
  stationId: idSchema.optional(),
  lastFetchedAt: dateTimeSchema.optional(),
  lastError: feedErrorSchema.optional(),
});
export type Feed = z.infer<typeof feedSchema>;
