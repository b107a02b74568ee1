import * as z from 'zod';

import type { CallableContract } from '../callable';
import { idSchema, languageSchema } from '../fields';
import { emailSchema, profileFormSchema, renameFormSchema } from './forms';

export const newProfileSchema = profileFormSchema.extend({ lang: languageSchema });
export type NewProfile = z.infer<typeof newProfileSchema>;

export const CREATE_PROFILE = {
  name: 'createProfile',
  input: newProfileSchema,
  output: z.void(),
} satisfies CallableContract;

export const RENAME_PROFILE = {
  name: 'renameProfile',
  input: renameFormSchema,
  output: z.void(),
} satisfies CallableContract;

export const REQUEST_ACCOUNT_DELETION = {
  name: 'requestAccountDeletion',
  input: z.object({}),
  output: z.void(),
} satisfies CallableContract;

/** An editor carries out a deletion request that came by e-mail. */
export const REQUEST_MEMBER_DELETION = {
  name: 'requestMemberDeletion',
  input: z.object({ email: emailSchema }),
  output: z.void(),
} satisfies CallableContract;

export const GRANT_EDITOR = {
  name: 'grantEditor',
  input: z.object({ email: emailSchema }),
  output: z.object({ displayName: z.string() }),
} satisfies CallableContract;

export const REVOKE_EDITOR = {
  name: 'revokeEditor',
  input: z.object({ userId: idSchema }),
  output: z.void(),
} satisfies CallableContract;

/** The values of `details.reason` in the errors of these callables. */
export const refusalReasonSchema = z.enum([
  'accountNotFound',
  'emailNotVerified',
  'memberBanned',
  'lastEditor',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;
