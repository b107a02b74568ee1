import { useQuery } from '@tanstack/react-query';
import { collection, query, where } from 'firebase/firestore';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { getParentPath, type Discussion } from '@/domain/forums/discussion';
import { threadSchema } from '@/domain/forums/schemas';
import { fetchDocument } from '@/lib/firebase/reads';
import { fetchFlaggedCount, fetchFlaggedMessages } from '@/lib/moderation/flaggedMessages';
import { ACCOUNT_SCOPE } from '@/lib/queries';

import { usePagedQuery } from '../usePagedQuery';

/** The key prefix of the queries that an editor's decision makes stale. */
export function useModerationQueryKey() {
  return [ACCOUNT_SCOPE, useSession().userId, 'moderation'];
}

export function useFlaggedMessages() {
  const { firestore } = useServices();
  return useQuery({
    queryKey: [...useModerationQueryKey(), 'flaggedMessages'],
    queryFn: () => fetchFlaggedMessages(firestore),
    staleTime: 0,
  });
}

/** The number of posts and comments that await an editor's review. */
export function useFlaggedCount() {
  const { firestore } = useServices();
  return useQuery({
    queryKey: [...useModerationQueryKey(), 'flaggedCount'],
    queryFn: () => fetchFlaggedCount(firestore),
    staleTime: 0,
  });
}

export function useHiddenThreads() {
  return usePagedQuery({
    queryKey: [...useModerationQueryKey(), 'hiddenThreads'],
    buildQuery: (firestore) => query(collection(firestore, 'threads'), where('hidden', '==', true)),
    itemSchema: threadSchema,
    order: { field: 'lastActivityAt', direction: 'desc' },
    isSaved: false,
    staleTime: 0,
  });
}

/** The title of the thread or report that a flagged message belongs to. */
export function useDiscussionTitle(discussion: Discussion): string | undefined {
  const { firestore } = useServices();
  const { userId } = useSession();
  const parentPath = getParentPath(discussion);
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, userId, 'discussionTitle', parentPath],
    queryFn: () => fetchDocument(firestore, parentPath, threadSchema.pick({ title: true })),
  }).data?.title;
}
