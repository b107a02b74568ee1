import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { CONTENT_SCHEMAS } from '@/domain/content/contentTypes';

import type { ServerContext } from '../serverContext';
import { buildTombstone, deleteMediaObjects } from './deleteMedia';
import { getMediaRecords, getNextOrphanCheck } from './mediaRecords';

const PAGE_SIZE = 20;

/** Taken from the schemas by name, so that a new media field is covered without a change here. */
const URL_FIELDS = Object.entries(CONTENT_SCHEMAS).flatMap(([collectionName, schema]) =>
  Object.keys(schema.shape)
    .filter((fieldName) => /urls?$|^link$/i.test(fieldName))
    .map((fieldName) => ({ collectionName, fieldName, isArray: fieldName.endsWith('s') })),
);

async function isUsedByCatalogue({ firestore }: ServerContext, url: string): Promise<boolean> {
  const results = await Promise.all(
    URL_FIELDS.map(({ collectionName, fieldName, isArray }) =>
      firestore
        .collection(collectionName)
        .where(fieldName, isArray ? 'array-contains' : '==', url)
        .select()
        .limit(1)
        .get(),
    ),
  );
  return results.some((result) => !result.empty);
}

async function checkRecord(
  context: ServerContext,
  snapshot: QueryDocumentSnapshot,
  now: Date,
): Promise<void> {
  const { stage, mediaUrl } = snapshot.data();
  if (stage === 'deleted') {
    await deleteMediaObjects(context, snapshot.id);
    await snapshot.ref.delete();
  } else if (stage === 'public' && (await isUsedByCatalogue(context, mediaUrl))) {
    await snapshot.ref.update({ orphanCheckAt: getNextOrphanCheck(now) });
  } else {
    // The precondition fails if a report has taken the file since the query.
    await snapshot.ref.update(buildTombstone(now), { lastUpdateTime: snapshot.updateTime });
    await deleteMediaObjects(context, snapshot.id);
  }
}

/** Deletes each file whose `orphanCheckAt` has passed, unless a catalogue document uses its URL. */
export async function removeOrphanedMedia(context: ServerContext, now = new Date()): Promise<void> {
  const dueRecords = getMediaRecords(context).where('orphanCheckAt', '<=', now).limit(PAGE_SIZE);
  for (let page = await dueRecords.get(); !page.empty; page = await dueRecords.get()) {
    await Promise.all(page.docs.map((snapshot) => checkRecord(context, snapshot, now)));
  }
}
