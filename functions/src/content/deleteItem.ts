import { HttpsError } from 'firebase-functions/https';
import type * as z from 'zod';

import { getContentSchema } from '@/domain/content/contentTypes';
import type { deleteItemContract, Usage } from '@/domain/content/contract';
import { getItemTitles } from '@/domain/content/editorEntry';
import { REFERENCES, type Reference } from '@/domain/content/references';
import { isPublishedReport } from '@/domain/content/validateItem';
import { parseDocument } from '@/domain/documents';

import type { ServerContext } from '../serverContext';
import { stageChanges } from './contentWrites';
import { deleteContent } from './writeContent';

/** Deletes an item with its parts, unless other items refer to it. */
export async function deleteItem(
  { firestore }: ServerContext,
  { contentType, id }: z.output<typeof deleteItemContract.input>,
): Promise<{ usages: Usage[] }> {
  const references = REFERENCES.filter(({ target }) => target === contentType);
  const buildReferrerQuery = ({ source, field }: Reference) =>
    firestore.collection(source).where(field, '==', id);

  const usages = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(`${contentType}/${id}`));
    const before = parseDocument(snapshot, getContentSchema(contentType));
    if (isPublishedReport(before)) {
      throw new HttpsError('failed-precondition', `newsItems/${id} is a report; unpublish it`);
    }

    const foundUsages: Usage[] = [];
    for (const reference of references.filter(({ isOwned }) => !isOwned)) {
      const [example] = (await transaction.get(buildReferrerQuery(reference).limit(1))).docs;
      if (!example) continue;
      const { count } = (await buildReferrerQuery(reference).count().get()).data();
      const exampleTitle = getItemTitles({ ...example.data(), id: example.id }).title;
      foundUsages.push({ source: reference.source, count, exampleTitle });
    }
    if (before && foundUsages.length === 0)
      await stageChanges(firestore, transaction, contentType, [{ before }]);
    return foundUsages;
  });
  if (usages.length > 0) return { usages };

  for (const reference of references) {
    if (!reference.isOwned || reference.source === 'threads') continue;
    const { docs } = await buildReferrerQuery(reference).select().get();
    await deleteContent(
      firestore,
      reference.source,
      docs.map((part) => part.id),
    );
  }
  return { usages };
}
