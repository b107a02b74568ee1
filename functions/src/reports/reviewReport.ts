import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { REPORT_CONTENT_TYPES } from '@/domain/reports/mediaLimits';
import { getReportState, type Report } from '@/domain/reports/schemas';

import { getMediaName, getMediaRecords, getObjectKey } from '../media/mediaRecords';
import { setNewsItem } from '../news/projections';
import type { ServerContext } from '../serverContext';
import { buildPublicCopy } from './buildPublicCopy';
import { getReportReference, requireReport } from './readReport';
import { readReporterName } from './reporterName';

async function requireSubmittedReport(
  context: ServerContext,
  transaction: Transaction,
  reportId: string,
): Promise<Report> {
  const report = await requireReport(context, transaction, reportId);
  const state = getReportState(report);
  if (state !== 'submitted') {
    throw new HttpsError('failed-precondition', `Report ${reportId} is already ${state}`, {
      reason: 'alreadyDecided',
    });
  }
  return report;
}

export async function publishReport(
  context: ServerContext,
  { reportId }: { reportId: string },
): Promise<void> {
  const { firestore, mediaStorage } = context;

  const copiedKey = await firestore.runTransaction(async (transaction) => {
    const report = await requireSubmittedReport(context, transaction, reportId);
    const displayName = await readReporterName(context, transaction, report.userId);

    const mediaName = getMediaName(report.mediaUrl);
    const privateKey = getObjectKey('private', mediaName);
    const contentType = REPORT_CONTENT_TYPES[report.mediaType];
    await mediaStorage.copyObject(privateKey, getObjectKey('public', mediaName), contentType);

    transaction.update(getMediaRecords(context).doc(mediaName), { stage: 'public' });
    transaction.update(getReportReference(context, reportId), { status: 'published' });
    setNewsItem(firestore, transaction, buildPublicCopy(report, displayName));
    return privateKey;
  });

  await mediaStorage.deleteObject(copiedKey);
}

export async function rejectReport(
  context: ServerContext,
  { reportId, reason }: { reportId: string; reason: string },
): Promise<void> {
  await context.firestore.runTransaction(async (transaction) => {
    await requireSubmittedReport(context, transaction, reportId);
    transaction.update(getReportReference(context, reportId), {
      status: 'rejected',
      rejectReason: reason,
    });
  });
}
