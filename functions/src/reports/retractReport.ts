import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { getReportState, type Report } from '@/domain/reports/schemas';

import { deleteReportComments } from '../forums/deleteReportComments';
import { buildTombstone, deleteMediaObjects } from '../media/deleteMedia';
import { getMediaName, getMediaRecords } from '../media/mediaRecords';
import { deleteNewsItem } from '../news/projections';
import type { ServerContext } from '../serverContext';
import { getReportReference, requireReport } from './readReport';

function stageRemoval(context: ServerContext, transaction: Transaction, report: Report): void {
  const state = getReportState(report);
  if (state === 'withdrawn' || state === 'unpublished') return;
  if (state === 'published') deleteNewsItem(context.firestore, transaction, report.id);
  transaction.update(getMediaRecords(context).doc(getMediaName(report.mediaUrl)), buildTombstone());
}

/**
 * Ends access to a report's page, news item and media in one commit, then deletes its files and
 * comments. Calling it again finishes an interrupted call. `getChanges` throws to refuse.
 */
async function retractReport(
  context: ServerContext,
  reportId: string,
  getChanges: (report: Report) => Partial<Report>,
): Promise<void> {
  const { mediaUrl } = await context.firestore.runTransaction(async (transaction) => {
    const report = await requireReport(context, transaction, reportId);
    transaction.update(getReportReference(context, reportId), getChanges(report));
    stageRemoval(context, transaction, report);
    return report;
  });
  await Promise.all([
    deleteMediaObjects(context, getMediaName(mediaUrl)),
    deleteReportComments(context, reportId),
  ]);
}

/** Erases `body` and `place`. `title` stays, so that the reporter can identify the report. */
export function withdrawReport(
  context: ServerContext,
  { reportId }: { reportId: string },
  caller: { id: string },
): Promise<void> {
  return retractReport(context, reportId, (report) => {
    if (report.userId !== caller.id) {
      throw new HttpsError('permission-denied', `Report ${reportId} is not the caller's`);
    }
    return { withdrawnAt: report.withdrawnAt ?? new Date(), body: '', place: '' };
  });
}

export function unpublishReport(
  context: ServerContext,
  { reportId }: { reportId: string },
): Promise<void> {
  return retractReport(context, reportId, (report) => {
    if (report.status !== 'published') {
      throw new HttpsError('failed-precondition', `Report ${reportId} is ${report.status}`);
    }
    return { unpublishedAt: report.unpublishedAt ?? new Date() };
  });
}
