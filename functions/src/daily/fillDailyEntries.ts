import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { listDates, toLocalIsoDate } from '@/domain/calendar/isoDate';
import { splitIntoBatches } from '@/domain/collections';
import { hasContent } from '@/domain/daily/readings';
import { dailyEntrySchema, type DailyEntry } from '@/domain/daily/schemas';
import { parseDocument } from '@/domain/documents';
import { fillInBatches, getComingRange } from '@/domain/lectionary/batches';
import type { FillRange, FillResult } from '@/domain/lectionary/contracts';

import { haveSameContent } from '../content/compareItems';
import { stageChanges } from '../content/contentWrites';
import type { AdminClients } from '../serverContext';
import { generateEntries } from './generateEntries';
import { mergeEntry } from './mergeEntry';

const TRANSACTION_LIMITS = { maxItemCount: 32, maxJsonLength: 1_500_000 };

/** Resolves to the dates that changed. The transaction keeps what an editor saves meanwhile. */
async function stageEntries(
  firestore: Firestore,
  transaction: Transaction,
  generatedEntries: DailyEntry[],
): Promise<string[]> {
  const readSnapshots = (collectionName: string) =>
    transaction.getAll(
      ...generatedEntries.map(({ id }) => firestore.doc(`${collectionName}/${id}`)),
    );
  const entrySnapshots = await readSnapshots('dailyEntries');
  const hashSnapshots = await readSnapshots('dailyEntryHashes');

  const changes: { before?: DailyEntry; after: DailyEntry }[] = [];
  for (const [index, generatedEntry] of generatedEntries.entries()) {
    const snapshot = entrySnapshots[index];
    const before = snapshot && parseDocument(snapshot, dailyEntrySchema);
    const { entry, hashes } = mergeEntry(
      before,
      hashSnapshots[index]?.data() ?? {},
      generatedEntry,
    );

    const isChanged = before ? !haveSameContent(before, entry) : hasContent(entry);
    const isUnreadable = snapshot?.exists && !before;
    if (!isChanged || isUnreadable) continue;
    changes.push({ before, after: entry });
    transaction.set(firestore.doc(`dailyEntryHashes/${entry.id}`), hashes);
  }

  await stageChanges(firestore, transaction, 'dailyEntries', changes);
  return changes.map(({ after }) => after.date);
}

export async function fillDailyEntries(
  { firestore }: AdminClients,
  { startDate, dayCount }: FillRange,
): Promise<FillResult> {
  const entries = await generateEntries(firestore, listDates(startDate, dayCount));
  const changedDates: string[] = [];
  for (const batch of splitIntoBatches(entries, TRANSACTION_LIMITS)) {
    const dates = await firestore.runTransaction((transaction) =>
      stageEntries(firestore, transaction, batch),
    );
    changedDates.push(...dates);
  }
  return { changedDayCount: new Set(changedDates).size };
}

export function fillComingDays(clients: AdminClients, now = new Date()): Promise<FillResult> {
  return fillInBatches(getComingRange(toLocalIsoDate(now)), {
    sendBatch: (range) => fillDailyEntries(clients, range),
  });
}
