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
