import * as z from 'zod';

import { dateTimeSchema, idSchema, nameFields } from '../fields';

/** The latest check of a station or channel. The document exists only while the stream is dead. */
export const streamCheckSchema = z.object({
  id: z.string(),
  contentType: z.enum(['stations', 'channels']),
  itemId: idSchema,
  ...nameFields,
  url: z.string(),
  failure: z.enum(['unreachable', 'errorStatus', 'notMedia', 'insecure']).catch('unreachable'),
  checkedAt: dateTimeSchema,
  failingSince: dateTimeSchema,
});
export type StreamCheck = z.infer<typeof streamCheckSchema>;

export function getStreamCheckId(contentType: StreamCheck['contentType'], itemId: string): string {
  return `${contentType}_${itemId}`;
}
