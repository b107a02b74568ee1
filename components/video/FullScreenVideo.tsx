import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { VideoView } from 'expo-video';
import { useRef } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { StreamStatusNotice } from '@/components/playback/StreamStatusNotice';
import { THEMES } from '@/constants/colors';
import { ThemeScope } from '@/contexts/ThemeContext';
import { useLocale } from '@/hooks/useLocale';
import { useControlsVisibility } from '@/hooks/video/useControlsVisibility';
import { useLandscapeOrientation } from '@/hooks/video/useLandscapeOrientation';
import { useVideoPlayback } from '@/hooks/video/useVideoPlayback';
import { showToast } from '@/lib/feedback';
import type { VideoItem } from '@/lib/video/videoController';

import { VideoControls } from './VideoControls';

const SCREEN_OPTIONS = {
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
  // The back swipe would compete with dragging the timeline.
  gestureEnabled: false,
};

/**
 * A screen that plays `item` in landscape. The system's full screen is not used: on Android it
 * suspends JavaScript, so a lost connection would be neither shown nor recovered.
 */
export function FullScreenVideo({ title, item }: { title: string; item: VideoItem }) {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  const videoViewRef = useRef<VideoView>(null);
  const { player, controller, status, handlePictureInPictureStop } = useVideoPlayback(item);
  const controls = useControlsVisibility(status === 'playing');
  useLandscapeOrientation();

  function startPictureInPicture() {
    videoViewRef.current
      ?.startPictureInPicture()
      .catch(() => showToast(t('watch.player.pictureInPictureFailed')));
  }

  return (
    <ThemeScope name="onGradient">
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isFocused && <StatusBar hidden />}
      <View {...controls.touchHandlers} style={styles.screen}>
        <VideoView
          ref={videoViewRef}
          player={player}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          allowsPictureInPicture
          // With this option, Android would keep streaming the video while the phone is locked.
          startsPictureInPictureAutomatically={Platform.OS === 'ios'}
          onPictureInPictureStop={handlePictureInPictureStop}
          style={styles.video}
        />
        <Pressable
          role="button"
          aria-label={t(`watch.player.${controls.isVisible ? 'hideControls' : 'showControls'}`)}
          onPress={controls.toggleVisibility}
          style={[StyleSheet.absoluteFill, controls.isVisible && styles.scrim]}
        />
        <StreamStatusNotice variant="overlay" status={status} onRetry={() => controller.resume()} />
        {controls.isVisible && (
          <VideoControls
            title={title}
            isLive={item.isLive}
            controller={controller}
            status={status}
            onStartPictureInPicture={startPictureInPicture}
          />
        )}
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
  video: { width: '100%', height: '100%' },
  scrim: { backgroundColor: THEMES.dark.colors.backdrop },
});
