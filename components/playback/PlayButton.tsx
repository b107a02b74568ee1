import type { ComponentProps } from 'react';

import { IconButton } from '@/components/ui';
import { useAudioController } from '@/contexts/PlaybackContext';
import { useItemStatus } from '@/hooks/playback/usePlayback';
import { useLocale } from '@/hooks/useLocale';
import type { AudioItem } from '@/lib/playback/audioItem';
import { isPlayRequested } from '@/lib/playback/streamStatus';

interface PlayButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant' | 'size'> {
  item: AudioItem;
  /** Leaves the title out of the label, for a player that shows only one item. */
  hasShortLabel?: boolean;
  /** By default a press plays or pauses `item`. */
  onPress?(): void;
}

export function PlayButton({
  item,
  variant = 'filled',
  size,
  hasShortLabel,
  onPress,
}: PlayButtonProps) {
  const { t, language } = useLocale();
  const controller = useAudioController();
  const status = useItemStatus(item);
  const action = isPlayRequested(status) ? 'pause' : 'play';

  return (
    <IconButton
      icon={action}
      label={
        hasShortLabel
          ? t(`playback.${action}`)
          : t(`playback.${action}Item`, { title: item.title[language] })
      }
      variant={variant}
      size={size}
      isBusy={status === 'loading'}
      onPress={onPress ?? (() => controller.toggleItem(item))}
    />
  );
}
