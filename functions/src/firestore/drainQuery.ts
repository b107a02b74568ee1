import type { Query, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';

const DOCUMENTS_PER_BATCH = 500;

/**
 * Commits `addWrites` for each match of `query`, one batch at a time. The writes must make the
 * document stop matching, which is also what lets an interrupted run resume.
 */
export async function drainQuery(
  query: Query,
  addWrites: (batch: WriteBatch, document: QueryDocumentSnapshot) => void,
): Promise<void> {
  for (;;) {
    const { docs } = await query.limit(DOCUMENTS_PER_BATCH).get();
    if (docs.length === 0) return;

    const batch = query.firestore.batch();
    for (const document of docs) addWrites(batch, document);
    await batch.commit();
  }
}
