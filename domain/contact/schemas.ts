import * as z from 'zod';

import { createTextSchema, dateTimeSchema, idSchema } from '../fields';

export const MAX_SUBJECT_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 3000;
/** Counted over any 24 hours. */
export const MAX_MESSAGES_PER_DAY = 5;

export const CONTACT_STATUSES = ['open', 'handled'] as const;
export type ContactStatus = (typeof CONTACT_STATUSES)[number];

export const contactFormSchema = z.object({
  // The subject becomes a mail header, which is a single line.
  subject: z
    .string()
    .overwrite((subject) => subject.replace(/\s+/g, ' '))
    .pipe(createTextSchema(MAX_SUBJECT_LENGTH)),
  message: createTextSchema(MAX_MESSAGE_LENGTH),
});
export type ContactFormValues = z.infer<typeof contactFormSchema>;

export const contactMessageSchema = z.object({
  id: idSchema,
  userId: idSchema.optional(),
  email: z.string(),
  subject: z.string(),
  message: z.string(),
  createdAt: dateTimeSchema,
  status: z.enum(CONTACT_STATUSES),
  /** The earliest time of the next SMTP attempt. Removed once the mail has been accepted. */
  mailDueAt: dateTimeSchema.optional(),
});
export type ContactMessage = z.infer<typeof contactMessageSchema>;
