import {
  collection,
  endAt,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';

import {
  seriesSchema,
  sermonEntrySchema,
  sermonSchema,
  type SermonEntry,
} from '@/domain/sermons/schemas';
import { getSeriesSortKey } from '@/domain/sermons/sortKeys';

import { fetchCount, fetchDocument, fetchDocuments } from '../firebase/reads';

/** A count query costs one read up to this many matches. */
export const MAX_SERMON_COUNT = 1000;

function buildOrderedSeriesQuery(firestore: Firestore, seriesId: string): Query {
  return query(
    collection(firestore, 'sermonSearchEntries'),
    where('seriesId', '==', seriesId),
    orderBy('seriesSortKey'),
  );
}

/** The sermons that follow `sermonId` in its series, in order. Empty if it is in no series. */
export async function fetchFollowingSermons(
  firestore: Firestore,
  sermonId: string,
  maxCount: number,
): Promise<SermonEntry[]> {
  const sermon = await fetchDocument(firestore, `sermons/${sermonId}`, sermonSchema);
  if (!sermon?.seriesId) return [];

  const entries = buildOrderedSeriesQuery(firestore, sermon.seriesId);
  return fetchDocuments(
    query(entries, startAfter(getSeriesSortKey(sermon)), limit(maxCount)),
    sermonEntrySchema,
  );
}

/** The series of `sermonId` and its position in it, from 1. `null` if it is in no series. */
export async function fetchSeriesPosition(firestore: Firestore, sermonId: string) {
  const sermon = await fetchDocument(firestore, `sermons/${sermonId}`, sermonSchema);
  if (!sermon?.seriesId) return null;

  const entries = query(
    buildOrderedSeriesQuery(firestore, sermon.seriesId),
    limit(MAX_SERMON_COUNT),
  );
  const [series, partNumber, partCount] = await Promise.all([
    fetchDocument(firestore, `series/${sermon.seriesId}`, seriesSchema),
    fetchCount(query(entries, endAt(getSeriesSortKey(sermon)))),
    fetchCount(entries),
  ]);
  return series && { series, partNumber, partCount };
}
