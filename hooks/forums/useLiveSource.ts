import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/ServicesContext';
import { restartConnection } from '@/lib/firebase/connection';
import type { LiveList } from '@/lib/forums/liveList';
import type { LiveSource } from '@/lib/forums/liveSource';

import { useWithoutBlockedAuthors } from '../moderation/useBlockedUsers';

/** Listens while mounted. The result has the members that `QueryContent` reads. */
export function useLiveSource<State>(source: LiveSource<State>) {
  const { firestore } = useServices();
  const state = useStore(
    source.store,
    useShallow((currentState) => currentState),
  );

  useEffect(() => {
    source.startListening();
    return () => source.stopListening();
  }, [source]);

  function restartListening() {
    source.stopListening();
    source.startListening();
    return restartConnection(firestore);
  }

  return { ...state, errorUpdateCount: 0, refetch: restartListening };
}

/** The items of `list`, newest first, without those of authors whom the member has blocked. */
export function useLiveList<Item extends { id: string; userId?: string }>(list: LiveList<Item>) {
  const result = useLiveSource(list);
  const data = useWithoutBlockedAuthors(result.data);
  return { ...result, data, loadNextPage: () => list.loadNextPage() };
}
