import * as z from 'zod';

import { createTextSchema, dateTimeSchema, idSchema, titleFields, type Language } from '../fields';
import { pickTranslation } from '../localization';

export const forumSchema = z.object({
  id: idSchema,
  ...titleFields,
  descriptionAr: createTextSchema(300).optional(),
  descriptionEn: createTextSchema(300).optional(),
  sortOrder: z.int().default(0),
});
export type Forum = z.infer<typeof forumSchema>;

export function getForumDescription(forum: Forum, language: Language): string {
  return pickTranslation({ ar: forum.descriptionAr, en: forum.descriptionEn }, language);
}

/** The post that opens a thread has the thread's id. */
export const threadSchema = z.object({
  id: idSchema,
  forumId: idSchema,
  /** Missing once the author's account has been deleted. */
  userId: idSchema.optional(),
  title: z.string(),
  hidden: z.boolean(),
  /** Visible posts other than the opening post. */
  replyCount: z.int(),
  createdAt: dateTimeSchema,
  lastActivityAt: dateTimeSchema,
});
export type Thread = z.infer<typeof threadSchema>;

/** The fields that a thread's post and a report's comment share. */
export const messageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  text: z.string(),
  hidden: z.boolean(),
  createdAt: dateTimeSchema,
});
export type Message = z.infer<typeof messageSchema>;
