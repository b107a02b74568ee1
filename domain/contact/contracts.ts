import * as z from 'zod';

import { idSchema } from '../fields';
import { CONTACT_STATUSES, contactFormSchema } from './schemas';

/** Fails with the reason `dailyLimit`. Repeating a `messageId` sends nothing twice. */
export const sendContactMessageContract = {
  name: 'sendContactMessage',
  input: contactFormSchema.extend({ messageId: idSchema }),
  output: z.void(),
};

export const setContactStatusContract = {
  name: 'setContactStatus',
  input: z.object({ messageId: idSchema, status: z.enum(CONTACT_STATUSES) }),
  output: z.void(),
};
