import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PlayButton } from '@/components/playback/PlayButton';
import { IconButton } from '@/components/ui';
import { LEFT_TO_RIGHT } from '@/constants/layout';
import { isSameSegment } from '@/domain/practice/segments';
import { useCurrentSegment } from '@/hooks/hymns/useCurrentSegment';
import { useSegments } from '@/hooks/practice/useSegments';
import { useLocale } from '@/hooks/useLocale';
import type { SegmentPlayer } from '@/lib/practice/segmentPlayer';

const SKIP_SEC = 5;

interface TransportProps {
  player: SegmentPlayer;
}

function PlayPauseButton({ player }: TransportProps) {
  return (
    <PlayButton
      item={player.item}
      size={60}
      hasShortLabel
      onPress={() => player.togglePlayback()}
    />
  );
}

/** Play between buttons that move by a few seconds. */
export function SkipTransport({ player }: TransportProps) {
  const { t } = useLocale();
  const skipBy = (offsetSec: number) => player.seekTo(player.getPositionSec() + offsetSec);
  return (
    <View style={[styles.transport, LEFT_TO_RIGHT]}>
      <IconButton
        icon="play-back"
        label={t('practice.skipBack')}
        onPress={() => skipBy(-SKIP_SEC)}
      />
      <PlayPauseButton player={player} />
      <IconButton
        icon="play-forward"
        label={t('practice.skipForward')}
        onPress={() => skipBy(SKIP_SEC)}
      />
    </View>
  );
}

/** Play between buttons that move to the adjacent segments. */
export function SegmentTransport({ player }: TransportProps) {
  const { t } = useLocale();
  const { segments } = useSegments(player.recording);
  const segmentAtPosition = useCurrentSegment(player.recording);
  const currentSegment = useStore(player.store, (state) => state.segment) ?? segmentAtPosition;
  const index = segments.findIndex((segment) => isSameSegment(segment, currentSegment));

  return (
    <View style={[styles.transport, LEFT_TO_RIGHT]}>
      <IconButton
        icon="play-skip-back"
        label={t('practice.previousPart')}
        onPress={() => player.playSegment(segments[Math.max(0, index - 1)])}
      />
      <PlayPauseButton player={player} />
      <IconButton
        icon="play-skip-forward"
        label={t('practice.nextPart')}
        disabled={index === segments.length - 1}
        onPress={() => player.playSegment(segments[index + 1])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'space-between',
    minWidth: '50%',
  },
});
