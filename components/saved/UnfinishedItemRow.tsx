import type { ReactNode } from 'react';

import { ItemRow } from '@/components/playback/ItemRow';
import { PlayButton } from '@/components/playback/PlayButton';
import { useStoredValue } from '@/contexts/StorageContext';
import { useItemStatus } from '@/hooks/playback/usePlayback';
import { useRemainingSec } from '@/hooks/playback/useSavedPosition';
import { useLocale } from '@/hooks/useLocale';
import { getPositionType, type AudioItem } from '@/lib/playback/audioItem';
import { findResumeSec, POSITIONS_STORE } from '@/lib/playback/positions';
import { isRunning } from '@/lib/playback/streamStatus';

/** `action` replaces the play button. */
export function UnfinishedItemRow({ item, action }: { item: AudioItem; action?: ReactNode }) {
  const { t, formatDuration, formatPosition, joinDetails } = useLocale();
  const itemType = getPositionType(item);
  const isPlaying = isRunning(useItemStatus(item));
  const remainingSec = useRemainingSec(itemType, item.id) ?? 0;
  // The row of the playing item shows no position, so that saving one does not render it.
  const resumeSec = useStoredValue(POSITIONS_STORE, (positions) =>
    isPlaying ? 0 : findResumeSec(positions, itemType, item.id),
  );

  return (
    <ItemRow
      item={item}
      subtitle={joinDetails(
        isPlaying
          ? t('saved.nowPlaying')
          : t('saved.resumeAt', { position: formatPosition(resumeSec) }),
        t('saved.remaining', { duration: formatDuration(remainingSec) }),
      )}
      action={action ?? <PlayButton item={item} variant="tinted" />}
    />
  );
}
