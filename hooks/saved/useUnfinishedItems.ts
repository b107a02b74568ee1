import { useShallow } from 'zustand/react/shallow';

import { useStoredValue } from '@/contexts/StorageContext';
import { getPositionType, type AudioItem } from '@/lib/playback/audioItem';
import { RECENT_ITEMS_STORE } from '@/lib/playback/listeningHistory';
import { findResumeSec, POSITIONS_STORE } from '@/lib/playback/positions';

/** The sermons and episodes that can be resumed, the last one played first. */
export function useUnfinishedItems(): AudioItem[] {
  const recentItems = useStoredValue(RECENT_ITEMS_STORE, (items) => items);
  return useStoredValue(
    POSITIONS_STORE,
    useShallow((positions) =>
      recentItems.filter((item) => findResumeSec(positions, getPositionType(item), item.id) > 0),
    ),
  );
}
