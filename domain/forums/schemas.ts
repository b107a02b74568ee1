import * as z from 'zod';

import { createTextSchema, idSchema, titleFields } from '../fields';

export const forumSchema = z.object({
  id: idSchema,
  ...titleFields,
  descriptionAr: createTextSchema(300).optional(),
  descriptionEn: createTextSchema(300).optional(),
  sortOrder: z.int().default(0),
});
export type Forum = z.infer<typeof forumSchema>;
