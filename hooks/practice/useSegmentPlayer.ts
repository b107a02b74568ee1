import { useEffect, useMemo } from 'react';

import { useAudioController } from '@/contexts/PlaybackContext';
import { usePersistedStore } from '@/contexts/StorageContext';
import type { Hymn, Recording } from '@/domain/hymns/schemas';
import { PRACTICE_STORE } from '@/lib/practice/practiceStore';
import { SegmentPlayer } from '@/lib/practice/segmentPlayer';

/** `undefined` for a hymn without a recording. */
export function useSegmentPlayer(hymn: Hymn, recording: Recording | undefined) {
  const controller = useAudioController();
  const store = usePersistedStore(PRACTICE_STORE);
  const player = useMemo(
    () => recording && new SegmentPlayer(controller, hymn, recording, store.getState),
    [controller, hymn, recording, store],
  );

  useEffect(() => player?.startMonitoring(), [player]);

  return player;
}
