import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { DownloadButton } from '@/components/downloads/DownloadButton';
import { Banner, Button, ListGroup, Sheet, SkeletonRows, Text } from '@/components/ui';
import { useAudioController, useSeriesQueue } from '@/contexts/PlaybackContext';
import { useLocale } from '@/hooks/useLocale';
import type { AudioItem } from '@/lib/playback/audioItem';

import { ItemRow } from './ItemRow';

/** The following parts of the series of `item`, the current sermon. */
export function UpNextSheet({ item, onClose }: { item: AudioItem; onClose(): void }) {
  const { t } = useLocale();
  const controller = useAudioController();
  const queue = useSeriesQueue();
  const { items, status } = useStore(queue.store);
  const { series } = item;

  useEffect(() => void queue.loadItems(), [queue, item.id]);

  const seriesButton = series && (
    <Button
      label={t('playback.upNext.openSeries')}
      variant="secondary"
      onPress={() => {
        onClose();
        router.dismissTo(`/series/${series.id}`);
      }}
    />
  );

  return (
    <Sheet isOpen title={t('playback.upNext.title')} footer={seriesButton} onClose={onClose}>
      {status === 'failed' && (
        <Banner
          icon="cloud-offline-outline"
          title={t('playback.upNext.loadFailed')}
          action={{ label: t('common.tryAgain'), onPress: () => void queue.loadItems() }}
        />
      )}
      {items.length === 0 && status === 'loading' && <SkeletonRows rowCount={3} />}
      {items.length === 0 && status === 'loaded' && (
        <Text color="textMuted">
          {t(series ? 'playback.upNext.lastPart' : 'playback.upNext.noSeries')}
        </Text>
      )}
      <ListGroup>
        {items.map((nextItem) => (
          <ItemRow
            key={nextItem.id}
            item={nextItem}
            action={<DownloadButton item={nextItem} />}
            onPress={() => {
              onClose();
              controller.playItem(nextItem);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
