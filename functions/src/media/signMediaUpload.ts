import { randomBytes } from 'node:crypto';

import { HttpsError } from 'firebase-functions/https';

import { parseDocuments } from '@/domain/documents';
import { FILE_EXTENSIONS, type UploadRequest } from '@/domain/media/contracts';

import { assertQuotaAvailable, readSubmissionTimes } from '../reports/quotas';
import type { ServerContext } from '../serverContext';
import {
  getMediaRecords,
  getNextOrphanCheck,
  getObjectKey,
  mediaRecordSchema,
  type MediaRecord,
} from './mediaRecords';

// A server checks the expiry when a request starts, so a slow upload may take longer than this.
const UPLOAD_URL_LIFETIME_SEC = 10 * 60;

/** Bounds the storage that one account can fill without submitting a report. */
export const MAX_UNSUBMITTED_UPLOAD_COUNT = 30;

const UPLOAD_STAGES = { report: 'incoming', content: 'public' } as const;

async function findRecord(context: ServerContext, request: UploadRequest, ownerId: string) {
  const { docs } = await getMediaRecords(context)
    .where('ownerId', '==', ownerId)
    .where('uploadId', '==', request.uploadId)
    .get();
  return parseDocuments(docs, mediaRecordSchema).find(
    ({ purpose, contentType, byteCount }) =>
      purpose === request.purpose &&
      contentType === request.contentType &&
      byteCount === request.byteCount,
  );
}

async function createRecord(
  context: ServerContext,
  request: UploadRequest,
  ownerId: string,
): Promise<MediaRecord> {
  const unsubmittedUploads = await getMediaRecords(context)
    .where('ownerId', '==', ownerId)
    .where('stage', '==', 'incoming')
    .count()
    .get();
  const { count } = unsubmittedUploads.data();
  if (request.purpose === 'report' && count >= MAX_UNSUBMITTED_UPLOAD_COUNT) {
    throw new HttpsError('resource-exhausted', `The caller has ${count} unsubmitted uploads`, {
      reason: 'tooManyUploads',
    });
  }

  const id = `${randomBytes(16).toString('hex')}.${FILE_EXTENSIONS[request.contentType]}`;
  const mediaUrl = `${context.publicBaseUrl}/media/${id}`;
  const record = { ...request, id, mediaUrl, ownerId, stage: UPLOAD_STAGES[request.purpose] };
  await getMediaRecords(context)
    .doc(id)
    .create({ ...record, orphanCheckAt: getNextOrphanCheck() });
  return record;
}

/** A repeated `uploadId` gives the same `mediaUrl`, and no `uploadUrl` once the file has arrived. */
export async function signMediaUpload(
  context: ServerContext,
  request: UploadRequest,
  owner: { id: string },
): Promise<{ mediaUrl: string; uploadUrl?: string }> {
  if (request.purpose === 'report') {
    assertQuotaAvailable(await readSubmissionTimes(context, owner.id));
  }
  const record =
    (await findRecord(context, request, owner.id)) ??
    (await createRecord(context, request, owner.id));
  const { mediaUrl } = record;

  const uploadStage = UPLOAD_STAGES[request.purpose];
  const key = getObjectKey(uploadStage, record.id);
  const hasArrived =
    record.stage !== uploadStage ||
    (await context.mediaStorage.getObjectSize(key)) === record.byteCount;
  if (hasArrived) return { mediaUrl };

  const uploadUrl = await context.mediaStorage.signUploadUrl(key, record, UPLOAD_URL_LIFETIME_SEC);
  return { mediaUrl, uploadUrl };
}
