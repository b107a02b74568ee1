import * as z from 'zod';

import { createTextSchema, dateTimeSchema, idSchema, languageSchema } from '../fields';

export const displayNameSchema = createTextSchema(40, 2);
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
