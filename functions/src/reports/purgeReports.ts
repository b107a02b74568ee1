import { purgeMedia } from '../media/deleteMedia';
import type { ServerContext } from '../serverContext';
import { getQuotaReference } from './quotas';
import { withdrawReport } from './retractReport';

/** Deletes a user's reports with their public copies, comments and media, and the user's quota. */
export async function purgeReports(context: ServerContext, userId: string): Promise<void> {
  const reports = context.firestore.collection('reports').where('userId', '==', userId);
  // Each report is deleted after what depends on it, so an interrupted run finds it again.
  for (const { id: reportId, ref } of (await reports.select().get()).docs) {
    await withdrawReport(context, { reportId }, { id: userId });
    await ref.delete();
  }
  await purgeMedia(context, userId);
  await getQuotaReference(context, userId).delete();
}
