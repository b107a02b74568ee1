import * as z from 'zod';

import {
  durationSecSchema,
  idSchema,
  isoDateSchema,
  languageSchema,
  nameFields,
  titleFields,
  webUrlSchema,
} from '../fields';

export const SPEAKER_RANKS = ['pope', 'bishop', 'priest', 'other'] as const;

export const speakerSchema = z.object({
  id: idSchema,
  ...nameFields,
  rank: z.enum(SPEAKER_RANKS).default('other'),
});
export type Speaker = z.infer<typeof speakerSchema>;

export const topicSchema = z.object({ id: idSchema, ...nameFields });
export type Topic = z.infer<typeof topicSchema>;

export const seriesSchema = z.object({
  id: idSchema,
  ...nameFields,
  isBibleTeaching: z.boolean().default(false),
});
export type Series = z.infer<typeof seriesSchema>;

export const sermonSchema = z.object({
  id: idSchema,
  ...titleFields,
  lang: languageSchema,
  speakerId: idSchema,
  /** The id of a document in `topics`. */
  topic: idSchema,
  seriesId: idSchema.optional(),
  /** The position in the series, from 1. */
  seriesIndex: z.int().min(1).optional(),
  audioUrl: webUrlSchema,
  durationSec: durationSecSchema,
  publishedAt: isoDateSchema,
});
export type Sermon = z.infer<typeof sermonSchema>;

/** What a list row reads from a document in `sermonSearchEntries`. `id` is that document's id. */
export const sermonEntrySchema = sermonSchema.extend({
  id: z.string(),
  sermonId: idSchema,
  /** Missing when `speakerId` names no speaker. */
  speaker: z.object(nameFields).optional(),
});
export type SermonEntry = z.infer<typeof sermonEntrySchema>;

/** The fields of a sermon by which the list can be filtered. */
export const SERMON_FACETS = ['speakerId', 'topic', 'seriesId'] as const;
export type SermonFacet = (typeof SERMON_FACETS)[number];

/** What a filter sheet reads from a document in `sermonFilterEntries`. */
export const filterEntrySchema = z.object({
  /** The id of the speaker, topic or series. */
  value: idSchema,
  ...nameFields,
  rank: z.enum(SPEAKER_RANKS).optional(),
  isBibleTeaching: z.boolean().optional(),
});
export type FilterEntry = z.infer<typeof filterEntrySchema>;
