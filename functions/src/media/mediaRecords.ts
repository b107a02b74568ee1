import { addDays } from 'date-fns/addDays';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { parseDocument } from '@/domain/documents';

import type { ServerContext } from '../serverContext';

const MEDIA_NAME = /^[0-9a-f]{32}\.[a-z0-9]{3,4}$/;
const ORPHAN_CHECK_INTERVAL_DAYS = 7;

/**
 * The prefixes of a file's object keys. A report's file is copied from each stage to the next: to
 * `private` so that its upload URL cannot replace what editors review, and to `public` so that its
 * Last-Modified header gives the time of publication instead of the time of upload.
 */
export const MEDIA_STAGES = ['incoming', 'private', 'public'] as const;
type MediaStage = (typeof MEDIA_STAGES)[number];

export const mediaRecordSchema = z.object({
  /** The random file name. */
  id: z.string(),
  /** As it was given to the uploader, so that it matches documents after `publicBaseUrl` changes. */
  mediaUrl: z.string(),
  purpose: z.enum(['report', 'content']),
  stage: z.enum([...MEDIA_STAGES, 'deleted']),
  contentType: z.string(),
  byteCount: z.int(),
  ownerId: z.string().optional(),
});
export type MediaRecord = z.infer<typeof mediaRecordSchema>;

export function getMediaRecords({ firestore }: ServerContext) {
  return firestore.collection('mediaRecords');
}

export function getObjectKey(stage: MediaStage, mediaName: string): string {
  return `${stage}/${mediaName}`;
}

export function getMediaName(mediaUrl: string): string {
  return mediaUrl.slice(mediaUrl.lastIndexOf('/') + 1);
}

/** The value of `orphanCheckAt`, which a record has unless a report uses its file. */
export function getNextOrphanCheck(now = new Date()): Date {
  return addDays(now, ORPHAN_CHECK_INTERVAL_DAYS);
}

/** `mediaName` may come from a request. */
export async function readMediaRecord(
  context: ServerContext,
  mediaName: string,
  transaction?: Transaction,
): Promise<MediaRecord | undefined> {
  if (!MEDIA_NAME.test(mediaName)) return undefined;
  const reference = getMediaRecords(context).doc(mediaName);
  return parseDocument(await (transaction?.get(reference) ?? reference.get()), mediaRecordSchema);
}
