import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';

import { Waveform } from '@/components/media/Waveform';
import { PlayButton } from '@/components/playback/PlayButton';
import { StreamStatusNotice } from '@/components/playback/StreamStatusNotice';
import { Card, Text, Touchable } from '@/components/ui';
import { LEFT_TO_RIGHT, spacing } from '@/constants/layout';
import { useAudioController } from '@/contexts/PlaybackContext';
import { useItemStatus, usePlayback } from '@/hooks/playback/usePlayback';
import { useLocale } from '@/hooks/useLocale';
import { buildLocalizedText, isSameItem, type AudioItem } from '@/lib/playback/audioItem';

interface AudioClipProps {
  uri: string;
  durationSec?: number;
  levels?: number[];
  action?: ReactNode;
}

export function AudioClip({ uri, durationSec = 0, levels = [], action }: AudioClipProps) {
  const { t, formatPosition } = useLocale();
  const controller = useAudioController();
  const [waveformWidth, setWaveformWidth] = useState(1);

  // The lock screen shows these texts, so they do not name the report.
  const item: AudioItem = {
    kind: 'clip',
    id: uri,
    url: uri,
    title: buildLocalizedText((lng) => t('reports.media.audioTitle', { lng })),
    subtitle: buildLocalizedText((lng) => t('common.appName', { lng })),
  };
  const status = useItemStatus(item);
  const positionSec = usePlayback((state) =>
    isSameItem(state.item, item) && state.status !== 'ended' ? state.positionSec : undefined,
  );

  // The file may be private or about to be deleted, so it must not stay in the mini player.
  useEffect(
    () => () => {
      if (controller.store.getState().item?.url === uri) controller.stop();
    },
    [controller, uri],
  );

  function playFromPoint({ nativeEvent }: GestureResponderEvent) {
    const fraction = nativeEvent.locationX / waveformWidth || 0;
    controller.playItem(item, { startSec: Math.min(1, Math.max(0, fraction)) * durationSec });
  }

  return (
    <>
      <Card style={[styles.card, LEFT_TO_RIGHT]}>
        <PlayButton item={item} />
        <Touchable
          aria-label={t('reports.media.seek')}
          onLayout={(event) => setWaveformWidth(event.nativeEvent.layout.width)}
          onPress={playFromPoint}
          style={styles.waveform}
        >
          <Waveform
            levels={levels}
            fraction={positionSec === undefined ? 1 : positionSec / durationSec}
          />
        </Touchable>
        <Text variant="secondary" color="textMuted" align="center" style={styles.time}>
          {formatPosition(positionSec ?? durationSec)}
        </Text>
        {action}
      </Card>
      <StreamStatusNotice variant="banner" status={status} onRetry={() => controller.resume()} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: spacing.md,
  },
  waveform: { flex: 1, flexDirection: 'row', marginHorizontal: spacing.md },
  time: { minWidth: 36 },
});
