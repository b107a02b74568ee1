import { drainQuery } from '../firestore/drainQuery';
import { deleteMessageWithFlags } from '../moderation/flags';
import type { AdminClients } from '../serverContext';

/** Idempotent. Delete the report's news item first, so that the rules refuse new comments. */
export function deleteReportComments({ firestore }: AdminClients, reportId: string): Promise<void> {
  const comments = firestore.collection('comments').where('reportId', '==', reportId);
  return drainQuery(comments.select('flagged'), deleteMessageWithFlags);
}
