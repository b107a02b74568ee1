import { useEffect, useMemo } from 'react';

import { useStoredValue } from '@/contexts/StorageContext';
import { fetchHymnDetail, hymnDetailSchema } from '@/lib/hymns/hymnDetail';
import { readHymnFile, SAVED_HYMNS_STORE, writeHymnFile } from '@/lib/hymns/savedHymns';

import { useCachedQuery } from '../useCachedQuery';

export function useIsHymnTextSaved(hymnId: string): boolean {
  return useStoredValue(SAVED_HYMNS_STORE, (entries) => entries.some(({ id }) => id === hymnId));
}

/** A hymn with its recordings. A saved hymn outlasts the query cache and its own deletion. */
export function useHymnDetail(hymnId: string) {
  const { data, failureReason, errorUpdateCount, refetch } = useCachedQuery({
    queryKey: ['hymns', 'detail', hymnId],
    schema: hymnDetailSchema.nullable(),
    fetchResult: (firestore) => fetchHymnDetail(firestore, hymnId),
  });
  const isSaved = useIsHymnTextSaved(hymnId);

  useEffect(() => {
    if (isSaved && data) writeHymnFile(data);
  }, [isSaved, data]);

  const savedCopy = useMemo(
    () => (isSaved && !data ? readHymnFile(hymnId) : undefined),
    [isSaved, data, hymnId],
  );
  return { data: savedCopy ?? data, failureReason, errorUpdateCount, refetch };
}

export type HymnDetailQuery = ReturnType<typeof useHymnDetail>;
