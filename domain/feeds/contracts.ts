import * as z from 'zod';

import type { CallableContract } from '../callable';
import { idSchema } from '../fields';
import { feedErrorSchema } from '../news/schemas';

/** With `insecureMedia`, `addedCount` counts the items whose audio was accepted. */
const feedImportResultSchema = z.object({ addedCount: z.int(), error: feedErrorSchema.optional() });
export type FeedImportResult = z.infer<typeof feedImportResultSchema>;

export const fetchFeedContract = {
  name: 'fetchFeed',
  input: z.object({ feedId: idSchema }),
  output: feedImportResultSchema,
} satisfies CallableContract;
