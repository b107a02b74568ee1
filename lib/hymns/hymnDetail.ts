import { collection, limit, query, where, type Firestore } from 'firebase/firestore';
import * as z from 'zod';

import { idSchema } from '@/domain/fields';
import { hymnSchema, recordingSchema } from '@/domain/hymns/schemas';

import { fetchDocument, fetchDocuments } from '../firebase/reads';

const MAX_RECORDING_COUNT = 50;

export const hymnDetailSchema = z.object({
  hymn: hymnSchema,
  recordings: z.array(recordingSchema),
});
export type HymnDetail = z.infer<typeof hymnDetailSchema>;

/** Resolves to `null` when the hymn does not exist. `hymnId` may come from a link. */
export async function fetchHymnDetail(
  firestore: Firestore,
  hymnId: string,
): Promise<HymnDetail | null> {
  if (!idSchema.safeParse(hymnId).success) return null;

  const recordingsQuery = query(
    collection(firestore, 'recordings'),
    where('hymnId', '==', hymnId),
    limit(MAX_RECORDING_COUNT),
  );
  const [hymn, recordings] = await Promise.all([
    fetchDocument(firestore, `hymns/${hymnId}`, hymnSchema),
    fetchDocuments(recordingsQuery, recordingSchema),
  ]);
  return hymn && { hymn, recordings };
}
