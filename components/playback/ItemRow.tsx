import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListItem } from '@/components/ui';
import { useAudioController } from '@/contexts/PlaybackContext';
import { useLocale } from '@/hooks/useLocale';
import type { DownloadItem } from '@/lib/downloads/downloadRecords';

import { ItemArtwork } from './ItemArtwork';

interface ItemRowProps {
  item: DownloadItem;
  /** By default the item's subtitle and length. */
  subtitle?: string;
  action: ReactNode;
  /** By default audio plays in the full player and a map opens its hymn. */
  onPress?(): void;
}

export function ItemRow({ item, subtitle, action, onPress }: ItemRowProps) {
  const { language, formatDuration, joinDetails } = useLocale();
  const controller = useAudioController();
  const durationSec = item.kind === 'hymnMap' ? undefined : item.durationSec;

  function openItem() {
    if (item.kind !== 'hymnMap') {
      controller.playItem(item);
      router.navigate('/player');
    } else if (item.route) {
      router.navigate(item.route);
    }
  }

  return (
    <ListItem
      title={item.title[language]}
      titleLineCount={2}
      subtitle={
        subtitle ??
        joinDetails(
          item.subtitle[language],
          durationSec !== undefined && formatDuration(durationSec),
        )
      }
      leading={<ItemArtwork item={item} />}
      action={action}
      onPress={onPress ?? openItem}
    />
  );
}
