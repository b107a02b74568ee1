import * as z from 'zod';

import { idSchema } from '@/domain/fields';
import { hymnEntrySchema } from '@/domain/hymns/catalogue';
import { loopSegmentSchema } from '@/domain/hymns/schemas';
import { loopSettingsSchema } from '@/domain/practice/loop';

import type { StoreDefinition } from '../storage/deviceStorage';

const practiceRecordingSchema = z.object({
  fileName: z.string(),
  durationSec: z.number(),
  levels: z.array(z.number()),
});

const practiceDataSchema = loopSettingsSchema.extend({
  lastHymn: hymnEntrySchema.optional(),
  /** By hymn id. */
  chosenRecordingIds: z.record(idSchema, idSchema).default({}),
  /** The segments that the user marked, by recording id. */
  ownSegments: z.record(idSchema, z.array(loopSegmentSchema)).default({}),
  /** The user's own voice, by recording id and segment key. */
  practiceRecordings: z.record(z.string(), practiceRecordingSchema).default({}),
});

/** What practice keeps on the phone. None of it is sent to the server. */
export const PRACTICE_STORE: StoreDefinition<z.infer<typeof practiceDataSchema>> = {
  name: 'practice',
  schema: practiceDataSchema,
  initialState: practiceDataSchema.parse({}),
};
