import * as z from 'zod';

import { countrySchema, displayNameSchema } from './user';

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const emailFormSchema = z.object({ email: emailSchema });

export const signInFormSchema = emailFormSchema.extend({ password: z.string().min(1) });
export type Credentials = z.infer<typeof signInFormSchema>;

export const renameFormSchema = z.object({ displayName: displayNameSchema });

export const profileFormSchema = renameFormSchema.extend({
  country: countrySchema,
  hasAcceptedTerms: z.boolean().refine(Boolean, { params: { reason: 'termsRequired' } }),
});
export type ProfileFormValues = z.infer<typeof profileFormSchema>;

export const signUpFormSchema = profileFormSchema.extend({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH).max(128),
});
