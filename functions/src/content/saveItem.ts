import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type * as z from 'zod';

import {
  getContentSchema,
  type ContentRecord,
  type ContentType,
} from '@/domain/content/contentTypes';
import type { saveItemContract } from '@/domain/content/contract';
import { listReferencesFrom } from '@/domain/content/references';
import { RefusalError } from '@/domain/content/refusal';
import { validateItem } from '@/domain/content/validateItem';
import { parseDocument } from '@/domain/documents';

import type { ServerContext } from '../serverContext';
import { getServerFields, haveSameContent } from './compareItems';
import { stageChanges } from './contentWrites';
import { createOverlapCheck } from './scheduleOverlaps';

type SaveRequest = z.output<typeof saveItemContract.input>;
type SaveResult = z.output<typeof saveItemContract.output>;

async function assertReferencesExist(
  firestore: Firestore,
  transaction: Transaction,
  contentType: ContentType,
  item: ContentRecord,
): Promise<void> {
  for (const { field, target } of listReferencesFrom(contentType)) {
    if (item[field] === undefined) continue;
    const snapshot = await transaction.get(firestore.doc(`${target}/${item[field]}`));
    if (!snapshot.exists) throw new RefusalError('unknownReference', field, String(item[field]));
  }
}

async function stageSave(
  { firestore, acceptedMediaOrigins }: ServerContext,
  transaction: Transaction,
  { contentType, item, baseItem }: SaveRequest,
): Promise<SaveResult> {
  const { id } = validateItem(contentType, item, acceptedMediaOrigins);
  const snapshot = await transaction.get(firestore.doc(`${contentType}/${id}`));
  const before = parseDocument(snapshot, getContentSchema(contentType));
  const after = validateItem(
    contentType,
    { ...item, ...getServerFields(contentType, before) },
    acceptedMediaOrigins,
  );

  // A retry after a lost response finds its own change already stored.
  if (haveSameContent(before, after)) return { status: 'saved' };
  if (!haveSameContent(before, baseItem)) return { status: 'conflict', storedItem: before ?? null };

  await assertReferencesExist(firestore, transaction, contentType, after);
  const assertNoOverlap = await createOverlapCheck(firestore, contentType, transaction);
  assertNoOverlap(after);
  await stageChanges(firestore, transaction, contentType, [{ before, after }]);
  return { status: 'saved' };
}

export async function saveItem(context: ServerContext, request: SaveRequest): Promise<SaveResult> {
  try {
    return await context.firestore.runTransaction((transaction) =>
      stageSave(context, transaction, request),
    );
  } catch (error) {
    if (error instanceof RefusalError) return { status: 'refused', refusal: error.refusal };
    throw error;
  }
}
