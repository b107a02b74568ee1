import * as z from 'zod';

import {
  createTextSchema,
  durationSecSchema,
  idSchema,
  nameFields,
  titleFields,
  webUrlSchema,
} from '../fields';

/** An empty string stands for an item without a picture. */
const pictureUrlSchema = webUrlSchema.or(z.literal('')).default('');

export const channelSchema = z.object({
  id: idSchema,
  ...nameFields,
  hlsUrl: webUrlSchema,
  logoUrl: pictureUrlSchema,
  active: z.boolean().default(true),
});
export type Channel = z.infer<typeof channelSchema>;

export const MOVIE_CATEGORIES = [
  'oldTestament',
  'newTestament',
  'saints',
  'martyrs',
  'other',
] as const;

export const movieSchema = z.object({
  id: idSchema,
  ...titleFields,
  descriptionAr: createTextSchema(2000).optional(),
  descriptionEn: createTextSchema(2000).optional(),
  category: z.enum(MOVIE_CATEGORIES),
  videoUrl: webUrlSchema,
  posterUrl: pictureUrlSchema,
  durationSec: durationSecSchema,
});
export type Movie = z.infer<typeof movieSchema>;
