import * as z from 'zod';

import { createTextSchema, dateTimeSchema, idSchema, languageSchema } from '../fields';

// Zero-width characters would allow a blank name, and direction overrides reorder the text beside it.
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]/g;

export const displayNameSchema = z
  .string()
  .overwrite((name) => name.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' '))
  .pipe(createTextSchema(40, 2));

export const countrySchema = z.string().regex(/^[A-Z]{2}$/);

export const userSchema = z.object({
  id: idSchema,
  authId: z.string(),
  displayName: z.string(),
  role: z.enum(['member', 'editor']),
  lang: languageSchema,
  country: countrySchema,
  createdAt: dateTimeSchema,
  deletionRequestedAt: dateTimeSchema.optional(),
  bannedAt: dateTimeSchema.optional(),
});
export type User = z.infer<typeof userSchema>;
