import * as z from 'zod';

import { countrySchema } from '../account/user';
import {
  clockTimeSchema,
  dateTimeSchema,
  durationSecSchema,
  idSchema,
  nameFields,
  titleFields,
  webUrlSchema,
} from '../fields';
import { timeZoneSchema } from '../timeZone';

const callNumberSchema = z.object({
  country: countrySchema,
  number: z
    .string()
    .trim()
    .regex(/^\+?[\d\s().-]{4,25}$/),
});

export const stationSchema = z.object({
  id: idSchema,
  ...nameFields,
  streamUrl: webUrlSchema,
  callNumbers: z.array(callNumberSchema).max(100).default([]),
  /** The zone in which the station's schedule is written. */
  timeZone: timeZoneSchema.default('Africa/Cairo'),
  sortOrder: z.int().default(0),
});
export type Station = z.infer<typeof stationSchema>;

export const scheduleSlotSchema = z.object({
  id: idSchema,
  stationId: idSchema,
  /** Sunday is 0. */
  weekday: z.int().min(0).max(6),
  start: clockTimeSchema,
  /** Exclusive. An `end` at or before `start` is on the next day. */
  end: clockTimeSchema,
  ...titleFields,
});
export type ScheduleSlot = z.infer<typeof scheduleSlotSchema>;

/** `stationSchedules/{stationId}`: a copy of the station's slots by id, which costs one read. */
export const stationScheduleSchema = z.object({
  id: idSchema,
  slots: z.record(z.string(), scheduleSlotSchema).default({}),
});

export const scheduledStationSchema = stationSchema.extend({ slots: z.array(scheduleSlotSchema) });
export type ScheduledStation = z.infer<typeof scheduledStationSchema>;

export const episodeSchema = z.object({
  id: idSchema,
  stationId: idSchema,
  ...titleFields,
  audioUrl: webUrlSchema,
  durationSec: durationSecSchema,
  airedAt: dateTimeSchema,
});
export type Episode = z.infer<typeof episodeSchema>;
