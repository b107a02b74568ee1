import { skipToken, useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useSession, useSignOutTask } from '@/contexts/SessionContext';
import { usePersistedStore, useStoreUpdater } from '@/contexts/StorageContext';
import { listUnsentMarks } from '@/domain/hymns/progress';
import {
  getProgress,
  HYMN_PROGRESS_STORE,
  moveGuestMarks,
  removeAccountProgress,
} from '@/lib/hymns/progressStore';
import { pullMarks, pushMarks } from '@/lib/hymns/progressSync';
import { ACCOUNT_SCOPE } from '@/lib/queries';

/** Keeps the signed-in member's marks in step with the server. */
export function useProgressSync(): void {
  const { firestore } = useServices();
  const { userId } = useSession();
  const store = usePersistedStore(HYMN_PROGRESS_STORE);
  const updateProgress = useStoreUpdater(HYMN_PROGRESS_STORE);
  const unsentMarks = listUnsentMarks(useStore(store, (state) => getProgress(state, userId)));

  useLayoutEffect(() => {
    if (userId) updateProgress((state) => moveGuestMarks(state, userId));
  }, [userId, updateProgress]);

  useQuery({
    queryKey: [ACCOUNT_SCOPE, userId, 'hymnProgress', 'pull'],
    queryFn: userId ? () => pullMarks({ firestore, store, userId }).then(() => null) : skipToken,
  });

  // Pushing is idempotent. As a query it is repeated after a failure and on reconnection.
  useQuery({
    queryKey: [ACCOUNT_SCOPE, userId, 'hymnProgress', 'push', unsentMarks],
    queryFn: userId ? () => pushMarks({ firestore, store, userId }).then(() => null) : skipToken,
    enabled: unsentMarks.length > 0,
    gcTime: 0,
  });

  useSignOutTask({
    syncData: (accountId) => pushMarks({ firestore, store, userId: accountId }),
    hasUnsentData: (accountId) => getProgress(store.getState(), accountId).unsentHymnIds.length > 0,
    eraseData: (accountId) => store.updateState((state) => removeAccountProgress(state, accountId)),
  });
}
