import * as z from 'zod';

import { CHURCH_SEASONS } from '../calendar/churchSeason';
import { createOptionalTextSchema, idSchema, titleSchema, webUrlSchema } from '../fields';

export const seasonSchema = z.object({
  id: idSchema,
  nameAr: titleSchema,
  nameEn: titleSchema,
  sortOrder: z.int(),
  /** The period of the church year in which this season's hymns are sung. */
  churchSeason: z.enum(CHURCH_SEASONS).default('annual'),
});
export type Season = z.infer<typeof seasonSchema>;

/** Verses are separated by an empty line. */
const hymnTextSchema = createOptionalTextSchema(60_000);

export const MAX_HYMN_SORT_ORDER = 9999;

export const hymnSchema = z.object({
  id: idSchema,
  seasonId: idSchema,
  titleAr: titleSchema,
  titleEn: titleSchema,
  textCoptic: hymnTextSchema,
  textAr: hymnTextSchema,
  textEn: hymnTextSchema,
  /** An empty string stands for a hymn without a map. */
  mapUrl: webUrlSchema.or(z.literal('')).default(''),
  mapType: z.enum(['image', 'pdf']).default('image'),
  lessonVideoUrls: z.array(webUrlSchema).max(50).default([]),
  inCourse: z.boolean().default(false),
  /** The position in its season's list. Hymns without one follow, by title. */
  sortOrder: z.int().min(0).max(MAX_HYMN_SORT_ORDER).optional(),
});
export type Hymn = z.infer<typeof hymnSchema>;

export const loopSegmentSchema = z
  .object({
    startSec: z.number().min(0),
    endSec: z.number().min(0),
    /** The verses that the segment covers, counted from 1, both ends included. */
    firstVerse: z.int().min(1).optional(),
    lastVerse: z.int().min(1).optional(),
  })
  .refine((segment) => segment.endSec > segment.startSec, {
    path: ['endSec'],
    params: { reason: 'endBeforeStart' },
  });
export type LoopSegment = z.infer<typeof loopSegmentSchema>;

export const recordingSchema = z.object({
  id: idSchema,
  hymnId: idSchema,
  cantor: titleSchema,
  cantorAr: titleSchema.optional(),
  cantorEn: titleSchema.optional(),
  audioUrl: webUrlSchema,
  segments: z.array(loopSegmentSchema).max(200).default([]),
});
export type Recording = z.infer<typeof recordingSchema>;
