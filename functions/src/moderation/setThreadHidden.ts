import { HttpsError } from 'firebase-functions/https';

import type { AdminClients } from '../serverContext';

export function setThreadHidden(
  { firestore }: AdminClients,
  { threadId, isHidden }: { threadId: string; isHidden: boolean },
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const thread = await transaction.get(firestore.doc(`threads/${threadId}`));
    if (!thread.exists) throw new HttpsError('not-found', `${thread.ref.path} does not exist`);
    transaction.update(thread.ref, { hidden: isHidden });
  });
}
