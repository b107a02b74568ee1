import { useIsFocused } from 'expo-router';
import { collection, doc, limit, orderBy, query, where, type Firestore } from 'firebase/firestore';
import { useMemo } from 'react';
import * as z from 'zod';

import { useServices } from '@/contexts/ServicesContext';
import { messageSchema, threadSchema } from '@/domain/forums/schemas';
import { PAGE_SIZE } from '@/lib/firebase/paging';
import { fetchDocuments } from '@/lib/firebase/reads';
import { createLiveDocument } from '@/lib/forums/liveDocument';
import { LiveList } from '@/lib/forums/liveList';
import { isFirstAttempt } from '@/lib/queries';
import { useWithoutBlockedAuthors } from '../moderation/useBlockedUsers';
import { useCachedQuery } from '../useCachedQuery';
import { useLiveList, useLiveSource } from './useLiveSource';

function queryVisibleThreads(firestore: Firestore, forumId?: string) {
  const threads = query(collection(firestore, 'threads'), where('hidden', '==', false));
  return forumId === undefined ? threads : query(threads, where('forumId', '==', forumId));
}

/** Visible threads by latest activity, from every forum unless `forumId` is given. */
export function useThreads({
  forumId,
  pageSize = PAGE_SIZE,
}: {
  forumId?: string;
  pageSize?: number;
}) {
  const { firestore } = useServices();
  const list = useMemo(
    () =>
      new LiveList({
        source: queryVisibleThreads(firestore, forumId),
        orderField: 'lastActivityAt',
        itemSchema: threadSchema,
        pageSize,
      }),
    [firestore, forumId, pageSize],
  );
  return useLiveList(list);
}

/** Read once per focus: a tab stays mounted, so a listener would pay for every reply in the app. */
export function useLatestThread() {
  const latestQuery = useCachedQuery({
    queryKey: ['threads', 'latest'],
    schema: z.array(threadSchema),
    fetchResult: (firestore) =>
      fetchDocuments(
        query(queryVisibleThreads(firestore), orderBy('lastActivityAt', 'desc'), limit(1)),
        threadSchema,
      ),
    staleTime: 0,
    enabled: useIsFocused(),
  });
  const thread = useWithoutBlockedAuthors(latestQuery.data)?.[0];
  return { thread, isLoading: isFirstAttempt(latestQuery) };
}

function useLiveDocument<Item>(path: string, schema: z.ZodType<Item>) {
  const { firestore } = useServices();
  return useLiveSource(
    useMemo(() => createLiveDocument(doc(firestore, path), schema), [firestore, path, schema]),
  );
}

export function useThread(threadId: string) {
  return useLiveDocument(`threads/${threadId}`, threadSchema);
}

export function useOpeningPost(threadId: string) {
  return useLiveDocument(`posts/${threadId}`, messageSchema);
}
