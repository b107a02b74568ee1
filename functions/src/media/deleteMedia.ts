import { addDays } from 'date-fns/addDays';
import { FieldValue } from 'firebase-admin/firestore';

import type { ServerContext } from '../serverContext';
import { getMediaRecords, getObjectKey, MEDIA_STAGES } from './mediaRecords';

/**
 * The update that stops a file from being served. Its record stays, without an owner, until the
 * orphan job has deleted the objects again: a deletion can fail, and an upload URL can outlive it.
 */
export function buildTombstone(now = new Date()) {
  return {
    stage: 'deleted',
    ownerId: FieldValue.delete(),
    uploadId: FieldValue.delete(),
    orphanCheckAt: addDays(now, 1),
  };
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
    await snapshot.ref.update(buildTombstone());
  }
}
