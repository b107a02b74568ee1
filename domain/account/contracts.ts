import * as z from 'zod';

import { idSchema, languageSchema } from '../fields';
import { emailSchema, profileFormSchema, renameFormSchema } from './forms';

export const newProfileSchema = profileFormSchema.extend({ lang: languageSchema });
export type NewProfile = z.infer<typeof newProfileSchema>;

export const createProfileContract = {
  name: 'createProfile',
  input: newProfileSchema,
  output: z.void(),
};

export const renameProfileContract = {
  name: 'renameProfile',
  input: renameFormSchema,
  output: z.void(),
};

export const requestAccountDeletionContract = {
  name: 'requestAccountDeletion',
  input: z.object({}),
  output: z.void(),
};

/** An editor carries out a deletion request that came by e-mail. */
export const requestMemberDeletionContract = {
  name: 'requestMemberDeletion',
  input: z.object({ email: emailSchema }),
  output: z.void(),
};

export const grantEditorContract = {
  name: 'grantEditor',
  input: z.object({ email: emailSchema }),
  output: z.object({ displayName: z.string() }),
};

export const revokeEditorContract = {
  name: 'revokeEditor',
  input: z.object({ userId: idSchema }),
  output: z.void(),
};

/** The values of `details.reason` in the errors of these callables. */
export const refusalReasonSchema = z.enum([
  'accountNotFound',
  'emailNotVerified',
  'memberBanned',
  'lastEditor',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;
