import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import * as z from 'zod';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { fetchBlockedUserIds, saveBlock, type BlockChange } from '@/lib/moderation/blockedUsers';
import { ACCOUNT_SCOPE } from '@/lib/queries';

import { useCachedQuery } from '../useCachedQuery';

function getQueryKey(userId: string | undefined) {
  return [ACCOUNT_SCOPE, userId, 'blockedUsers'];
}

export function useBlockedUserIds() {
  const { userId } = useSession();
  return useCachedQuery<string[]>({
    queryKey: getQueryKey(userId),
    schema: z.array(z.string()),
    fetchResult: async (firestore) => (userId ? fetchBlockedUserIds(firestore, userId) : []),
    enabled: userId !== undefined,
  });
}

/** Returns `undefined` while the block list loads, so that a blocked author never shows briefly. */
export function useWithoutBlockedAuthors<Item extends { userId?: string }>(
  items: Item[] | undefined,
): Item[] | undefined {
  const { status } = useSession();
  const { data: blockedUserIds, isLoading, errorUpdateCount } = useBlockedUserIds();
  const isPending = status === 'loading' || (isLoading && errorUpdateCount === 0);

  return useMemo(() => {
    if (isPending) return undefined;
    return items?.filter(({ userId }) => !userId || !blockedUserIds?.includes(userId));
  }, [items, blockedUserIds, isPending]);
}

export function useSaveBlock() {
  const { firestore } = useServices();
  const queryClient = useQueryClient();

  return async (change: BlockChange) => {
    await saveBlock(firestore, change);
    void queryClient.invalidateQueries({ queryKey: getQueryKey(change.userId) });
  };
}
