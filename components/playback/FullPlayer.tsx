import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { pickGradient } from '@/components/brand';
import { ScreenFrame, ScreenScrollView } from '@/components/navigation';
import { FavouriteButton } from '@/components/saved/FavouriteButton';
import { EmptyState, Text } from '@/components/ui';
import { GRADIENTS } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useAudioController } from '@/contexts/PlaybackContext';
import { usePlayback } from '@/hooks/playback/usePlayback';
import { useLocale } from '@/hooks/useLocale';
import { canBeSaved, isLiveItem, type AudioItem } from '@/lib/playback/audioItem';

import { LiveIndicator } from './LiveIndicator';
import { PlayButton } from './PlayButton';
import { PlayerActions } from './PlayerActions';
import { PlayerArtwork } from './PlayerArtwork';
import { PlayerHeader } from './PlayerHeader';
import { SkipControls } from './SkipControls';
import { StreamStatusNotice } from './StreamStatusNotice';
import { Timeline } from './Timeline';

/** Tints the top of the screen with the colour of the artwork. */
function Backdrop({ item }: { item: AudioItem }) {
  const [, color] = GRADIENTS[item.gradient ?? pickGradient(item.id)];
  return <LinearGradient colors={[`${color}66`, `${color}00`]} style={styles.backdrop} />;
}

/** Separate, so that the position renders nothing else. */
function AudioTimeline() {
  const controller = useAudioController();
  const positionSec = usePlayback((state) => state.positionSec);
  const durationSec = usePlayback((state) => Math.floor(state.durationSec));
  return (
    <Timeline
      positionSec={positionSec}
      durationSec={durationSec}
      onSeek={(targetSec) => void controller.seekTo(targetSec)}
    />
  );
}

function PlayerContent({ item }: { item: AudioItem }) {
  const { language } = useLocale();
  const controller = useAudioController();
  const status = usePlayback((state) => state.status);

  return (
    <>
      <PlayerArtwork item={item} />
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="section" role="heading" numberOfLines={3}>
            {item.title[language]}
          </Text>
          <Text variant="secondary" color="accent" numberOfLines={1}>
            {item.subtitle[language]}
          </Text>
        </View>
        {canBeSaved(item) && <FavouriteButton item={item} />}
      </View>
      <StreamStatusNotice status={status} onRetry={() => controller.resume()} />
      {isLiveItem(item) ? <LiveIndicator isPlaying={status === 'playing'} /> : <AudioTimeline />}
      <SkipControls
        onSkip={isLiveItem(item) ? undefined : (offsetSec) => controller.skipBy(offsetSec)}
      >
        <PlayButton item={item} size={76} hasShortLabel />
      </SkipControls>
      <PlayerActions item={item} />
    </>
  );
}

export function FullPlayer() {
  const { t } = useLocale();
  const item = usePlayback((state) => state.item);

  return (
    <ScreenFrame hasMiniPlayer={false}>
      {item && <Backdrop item={item} />}
      <PlayerHeader item={item} />
      <ScreenScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {item ? (
          <PlayerContent item={item} />
        ) : (
          <EmptyState
            icon="headset-outline"
            title={t('playback.empty.title')}
            message={t('playback.empty.message')}
            action={{
              label: t('playback.empty.action'),
              onPress: () => router.dismissTo('/listen'),
            }}
          />
        )}
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, start: 0, end: 0, height: '58%' },
  content: { flexGrow: 1, justifyContent: 'space-evenly', paddingHorizontal: spacing.xxl },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginEnd: -spacing.sm },
  titles: { flex: 1 },
});
