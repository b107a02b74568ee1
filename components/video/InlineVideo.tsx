import { VideoView } from 'expo-video';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/brand';
import { StreamStatusNotice } from '@/components/playback/StreamStatusNotice';
import { Icon, Touchable } from '@/components/ui';
import { THEMES } from '@/constants/colors';
import { LEFT_TO_RIGHT, radius } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { useVideoPlayback } from '@/hooks/video/useVideoPlayback';

interface InlineVideoProps {
  /** An `https:` or `file:` address. */
  uri: string;
  /** Names the video for screen readers. */
  title: string;
  posterUrl?: string;
}

/** A 16:9 player with the system's controls. It uses no data until its poster is pressed. */
export function InlineVideo({ uri, title, posterUrl }: InlineVideoProps) {
  const { t } = useLocale();
  const [startedUri, setStartedUri] = useState<string>();

  if (startedUri === uri) return <StartedVideo uri={uri} title={title} />;
  return (
    <Touchable aria-label={t('playback.playItem', { title })} onPress={() => setStartedUri(uri)}>
      {/* `icon` replaces the cross, which would protrude from behind the play button. */}
      <Artwork id={uri} gradient="annual" icon="play" imageUrl={posterUrl} style={styles.frame}>
        <View style={styles.playIcon}>
          <Icon name="play" size={28} color="onPrimary" />
        </View>
      </Artwork>
    </Touchable>
  );
}

function StartedVideo({ uri, title }: InlineVideoProps) {
  const { player, controller, status } = useVideoPlayback({ uri });
  const [hasFirstFrame, setHasFirstFrame] = useState(false);

  return (
    <View style={styles.frame}>
      <VideoView
        player={player}
        aria-label={title}
        // Android's full screen suspends JavaScript, which could then report no failed start.
        nativeControls={hasFirstFrame}
        onFirstFrameRender={() => setHasFirstFrame(true)}
        // A SurfaceView ignores the rounded corners of its parent.
        surfaceType="textureView"
        style={[styles.video, LEFT_TO_RIGHT]}
      />
      <StreamStatusNotice variant="overlay" status={status} onRetry={() => controller.resume()} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 16 / 9,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: THEMES.dark.colors.border,
    backgroundColor: THEMES.dark.colors.background,
    overflow: 'hidden',
  },
  playIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 60,
    borderRadius: radius.full,
    backgroundColor: THEMES.dark.colors.primary,
  },
  video: { width: '100%', height: '100%' },
});
