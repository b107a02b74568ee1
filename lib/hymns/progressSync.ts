import {
  collection,
  doc,
  query,
  runTransaction,
  serverTimestamp,
  where,
  type Firestore,
} from 'firebase/firestore';

import { parseDocument } from '@/domain/documents';
import { dateTimeSchema } from '@/domain/fields';
import {
  hymnMarkSchema,
  listUnsentMarks,
  mergeServerMarks,
  redateFutureMarks,
  supersedesMark,
  type HymnMark,
  type Progress,
} from '@/domain/hymns/progress';

import { awaitServerResponse } from '../firebase/connection';
import { fetchDocuments } from '../firebase/reads';
import type { PersistedStore } from '../storage/deviceStorage';
import { getProgress, setProgress, type DeviceProgress } from './progressStore';

const serverMarkSchema = hymnMarkSchema.extend({ syncedAt: dateTimeSchema });

interface SyncContext {
  firestore: Firestore;
  store: PersistedStore<DeviceProgress>;
  userId: string;
}

function getProgressCollection({ firestore, userId }: SyncContext) {
  return collection(firestore, 'users', userId, 'hymnProgress');
}

/** A response that arrives after sign-out must not bring the erased progress back. */
function updateProgress({ store, userId }: SyncContext, update: (progress: Progress) => Progress) {
  return store.updateState((state) => {
    const progress = state.accounts[userId];
    return progress ? setProgress(state, userId, update(progress)) : state;
  });
}

/** Merges the marks that reached the server since this phone last asked. */
export async function pullMarks(context: SyncContext): Promise<void> {
  const { syncedAt = new Date(0) } = getProgress(context.store.getState(), context.userId);
  const serverMarks = await fetchDocuments(
    query(getProgressCollection(context), where('syncedAt', '>', syncedAt)),
    serverMarkSchema,
  );
  // An inequality filter orders the result by its field.
  await updateProgress(context, (progress) => ({
    ...mergeServerMarks(progress, serverMarks),
    syncedAt: serverMarks.at(-1)?.syncedAt ?? syncedAt,
  }));
}

/** Resolves to the mark that the server holds afterwards: `mark`, or a newer one. */
function pushMark(context: SyncContext, mark: HymnMark): Promise<HymnMark> {
  const { firestore, userId } = context;
  const reference = doc(getProgressCollection(context), mark.hymnId);
  const request = runTransaction(firestore, async (transaction) => {
    const serverMark = parseDocument(await transaction.get(reference), hymnMarkSchema);
    if (serverMark && !supersedesMark(mark, serverMark)) return serverMark;
    transaction.set(reference, { ...mark, userId, syncedAt: serverTimestamp() });
    return mark;
  });
  return awaitServerResponse(firestore, request);
}

/** Sends every unsent mark. It rejects if any of them is still unsent, and is safe to repeat. */
export async function pushMarks(context: SyncContext): Promise<void> {
  const progress = getProgress(context.store.getState(), context.userId);
  const now = new Date();
  const results = await Promise.allSettled(
    listUnsentMarks(redateFutureMarks(progress, now)).map((mark) => pushMark(context, mark)),
  );

  const serverMarks = results.flatMap((result) =>
    result.status === 'fulfilled' ? result.value : [],
  );
  await updateProgress(context, (latestProgress) =>
    mergeServerMarks(redateFutureMarks(latestProgress, now), serverMarks),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
