import { useFocusEffect } from 'expo-router';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

function lockOrientation(lock: OrientationLock) {
  // A window that cannot rotate, as in split screen, still shows the video.
  lockAsync(lock).catch((error) => console.warn(`Failed to apply orientation lock ${lock}`, error));
}

function enterLandscape() {
  lockOrientation(OrientationLock.LANDSCAPE);
  return () => lockOrientation(OrientationLock.PORTRAIT_UP);
}

/** Holds the phone in landscape while the caller's screen is in front. */
export function useLandscapeOrientation(): void {
  useFocusEffect(enterLandscape);
}
