import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { isPlayRequested } from '@/lib/playback/streamStatus';
import type { VideoController } from '@/lib/video/videoController';

/** How soon the app is active after its picture-in-picture window was expanded. */
const MAX_EXPAND_DURATION_MS = 1500;

/**
 * Keeps a video that nobody sees from using data, in the cases that expo-video leaves open: one
 * that is waiting to start, and one whose picture-in-picture window is closed on Android.
 */
export function useBackgroundPause(controller: VideoController) {
  const windowClosedAtRef = useRef(0);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      const isPlaying = controller.session.store.getState() === 'playing';
      const wasExpanded = Date.now() - windowClosedAtRef.current <= MAX_EXPAND_DURATION_MS;
      if (appState === 'background' && !isPlaying) controller.pause();
      if (appState === 'active' && wasExpanded) controller.resume();
    });
    return () => subscription.remove();
  }, [controller]);

  // Android sends the same event, from the background, for a closed window and an expanded one.
  function handlePictureInPictureStop() {
    const status = controller.session.store.getState();
    if (AppState.currentState !== 'background' || !isPlayRequested(status)) return;
    windowClosedAtRef.current = Date.now();
    controller.pause();
  }

  return { handlePictureInPictureStop };
}
