import * as z from 'zod';

import { idSchema } from '../fields';
import { MESSAGE_COLLECTIONS } from '../forums/discussion';

const messageKeySchema = z.object({
  collectionName: z.enum(MESSAGE_COLLECTIONS),
  messageId: idSchema,
});
export type MessageKey = z.infer<typeof messageKeySchema>;

export const flagMessageContract = {
  name: 'flagMessage',
  input: messageKeySchema,
  output: z.void(),
};

export const restoreMessageContract = {
  name: 'restoreMessage',
  input: messageKeySchema,
  output: z.void(),
};

export const removeMessageContract = {
  name: 'removeMessage',
  input: messageKeySchema,
  output: z.void(),
};

export const setThreadHiddenContract = {
  name: 'setThreadHidden',
  input: z.object({ threadId: idSchema, isHidden: z.boolean() }),
  output: z.void(),
};

/** Banning an editor fails with the reason `isEditor`. */
export const setMemberBannedContract = {
  name: 'setMemberBanned',
  input: z.object({ userId: idSchema, isBanned: z.boolean() }),
  output: z.void(),
};
