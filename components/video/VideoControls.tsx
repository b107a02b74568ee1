import { VideoAirPlayButton } from 'expo-video';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { goBack } from '@/components/navigation';
import { SkipControls } from '@/components/playback/SkipControls';
import { Timeline } from '@/components/playback/Timeline';
import { LiveBadge } from '@/components/radio/LiveBadge';
import { IconButton, Text } from '@/components/ui';
import { HEADER_HEIGHT, MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useLocale } from '@/hooks/useLocale';
import { isInterrupted, type StreamStatus } from '@/lib/playback/streamStatus';
import type { VideoController } from '@/lib/video/videoController';

import { PictureInPictureButton } from './PictureInPictureButton';

interface VideoControlsProps {
  title: string;
  isLive?: boolean;
  controller: VideoController;
  status: StreamStatus;
  onStartPictureInPicture(): void;
}

/** The controls over a full-screen video. They leave the centre to a loading or error notice. */
export function VideoControls({
  title,
  isLive,
  controller,
  status,
  onStartPictureInPicture,
}: VideoControlsProps) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const hasPicture = status !== 'idle' && status !== 'loading' && !isInterrupted(status);
  const action = status === 'playing' ? 'pause' : 'play';

  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.topBar}>
        <IconButton icon="close" label={t('watch.player.close')} onPress={goBack} />
        <View style={styles.titles}>
          <Text
            variant="bodyStrong"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {isLive && hasPicture && <LiveBadge />}
        </View>
        {hasPicture && Platform.OS === 'ios' && (
          <VideoAirPlayButton
            tint={colors.text}
            activeTint={colors.accent}
            style={styles.airPlay}
          />
        )}
        {hasPicture && <PictureInPictureButton onPress={onStartPictureInPicture} />}
      </View>
      <View style={styles.center}>
        {hasPicture && (
          <SkipControls onSkip={isLive ? undefined : (offsetSec) => controller.skipBy(offsetSec)}>
            <IconButton
              icon={status === 'ended' ? 'refresh' : action}
              label={t(`playback.${action}`)}
              variant="filled"
              size={72}
              onPress={() => controller.togglePlayback()}
            />
          </SkipControls>
        )}
      </View>
      <View style={styles.bottomBar}>
        {!isLive && !isInterrupted(status) && <VideoTimeline controller={controller} />}
      </View>
    </SafeAreaView>
  );
}

function VideoTimeline({ controller }: { controller: VideoController }) {
  const timeline = useStore(controller.timelineStore);
  return <Timeline {...timeline} onSeek={(positionSec) => controller.seekTo(positionSec)} />;
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: HEADER_HEIGHT,
    paddingHorizontal: spacing.md,
  },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flexShrink: 1 },
  airPlay: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  bottomBar: {
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
});
