import { addDays } from 'date-fns/addDays';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../serverContext';
import { getMediaRecords, getObjectKey, MEDIA_STAGES } from './mediaRecords';

/**
 * Stops a file from being served. The record stays, without its owner, until the orphan job has
 * deleted the objects again: a deletion can fail, and an upload URL can outlive it.
 */
export function markMediaDeleted(
  context: ServerContext,
  transaction: Transaction,
  mediaName: string,
): void {
  transaction.update(getMediaRecords(context).doc(mediaName), {
    stage: 'deleted',
    ownerId: FieldValue.delete(),
    uploadId: FieldValue.delete(),
    orphanCheckAt: addDays(new Date(), 1),
  });
}

export async function deleteMediaObjects(context: ServerContext, mediaName: string): Promise<void> {
  await Promise.all(
    MEDIA_STAGES.map((stage) => context.mediaStorage.deleteObject(getObjectKey(stage, mediaName))),
  );
}

/** Deletes a user's report uploads. Catalogue files belong to the publisher and only lose their owner. */
export async function purgeMedia(context: ServerContext, userId: string): Promise<void> {
  const { docs } = await getMediaRecords(context).where('ownerId', '==', userId).get();
  for (const snapshot of docs) {
    if (snapshot.get('purpose') === 'content') {
      await snapshot.ref.update({ ownerId: FieldValue.delete() });
      continue;
    }
    await deleteMediaObjects(context, snapshot.id);
    await context.firestore.runTransaction(async (transaction) =>
      markMediaDeleted(context, transaction, snapshot.id),
    );
  }
}
