import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { ReportSubmission } from '@/domain/reports/contracts';
import { REPORT_CONTENT_TYPES } from '@/domain/reports/mediaLimits';
import { filterRecentSubmissions } from '@/domain/reports/quota';
import type { Report } from '@/domain/reports/schemas';

import {
  getMediaName,
  getMediaRecords,
  getObjectKey,
  readMediaRecord,
  type MediaRecord,
} from '../media/mediaRecords';
import type { ServerContext } from '../serverContext';
import { assertQuotaAvailable, getQuotaReference, readSubmissionTimes } from './quotas';
import { getReportReference, readReport } from './readReport';

const COMPARED_FIELDS = ['title', 'body', 'place', 'isNameShown', 'mediaUrl'] as const;

/** A retry must not hide that the stored report lacks a later edit, such as hiding the name. */
function assertSameSubmission(report: Report, submission: ReportSubmission): void {
  const changedField = COMPARED_FIELDS.find((field) => report[field] !== submission[field]);
  if (!changedField) return;
  throw new HttpsError('already-exists', `reportId was submitted with another ${changedField}`, {
    reason: 'earlierVersionSent',
  });
}

async function requireUpload(
  context: ServerContext,
  transaction: Transaction,
  { mediaUrl, mediaType }: ReportSubmission,
  userId: string,
): Promise<MediaRecord> {
  const record = await readMediaRecord(context, getMediaName(mediaUrl), transaction);
  if (
    record?.mediaUrl === mediaUrl &&
    record.ownerId === userId &&
    record.stage === 'incoming' &&
    record.contentType === REPORT_CONTENT_TYPES[mediaType]
  ) {
    const byteCount = await context.mediaStorage.getObjectSize(getObjectKey('incoming', record.id));
    if (byteCount === record.byteCount) return record;
  }
  throw new HttpsError(
    'failed-precondition',
    `mediaUrl is not a finished and unused ${mediaType} upload of the caller`,
    { reason: 'uploadMissing' },
  );
}

/** Stores a report and counts it towards the quota. A repeated `reportId` does neither again. */
export async function submitReport(
  context: ServerContext,
  submission: ReportSubmission,
  { id: userId }: { id: string },
): Promise<Report> {
  const { firestore, mediaStorage } = context;
  const { reportId, ...fields } = submission;
  const mediaName = getMediaName(submission.mediaUrl);
  const incomingKey = getObjectKey('incoming', mediaName);

  const submittedReport = await firestore.runTransaction(async (transaction) => {
    const storedReport = await readReport(context, transaction, reportId);
    if (storedReport?.userId === userId) {
      assertSameSubmission(storedReport, submission);
      return storedReport;
    }
    // Publishing writes the news item that has the report's id.
    const newsItem = await transaction.get(firestore.doc(`newsItems/${reportId}`));
    if (storedReport || newsItem.exists) {
      throw new HttpsError('already-exists', `reportId ${reportId} is in use`);
    }
    const { contentType } = await requireUpload(context, transaction, submission, userId);
    const submissionTimes = await readSubmissionTimes(context, userId, transaction);
    assertQuotaAvailable(submissionTimes);

    await mediaStorage.copyObject(incomingKey, getObjectKey('private', mediaName), contentType);

    const createdAt = new Date();
    const report: Report = {
      ...fields,
      id: reportId,
      userId,
      status: 'submitted',
      createdAt,
      withdrawnAt: null,
    };
    transaction.create(getReportReference(context, reportId), report);
    transaction.set(getQuotaReference(context, userId), {
      submissionTimes: [...filterRecentSubmissions(submissionTimes, createdAt), createdAt],
    });
    transaction.update(getMediaRecords(context).doc(mediaName), {
      stage: 'private',
      orphanCheckAt: FieldValue.delete(),
    });
    return report;
  });

  await mediaStorage.deleteObject(incomingKey);
  return submittedReport;
}
