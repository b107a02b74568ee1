import * as z from 'zod';

import { clockTimeSchema } from '@/domain/fields';

import type { StoreDefinition } from '../storage/deviceStorage';

const remindersSchema = z.object({
  isDailyEnabled: z.boolean().default(false),
  /** On the phone's clock. */
  dailyTime: clockTimeSchema.default('07:00'),
  /** The ids of the `ScheduleSlot`s that have a weekly reminder. */
  slotIds: z.array(z.string()).default([]),
});
export type Reminders = z.infer<typeof remindersSchema>;

export const REMINDERS_STORE: StoreDefinition<Reminders> = {
  name: 'reminders',
  schema: remindersSchema,
  initialState: remindersSchema.parse({}),
};
