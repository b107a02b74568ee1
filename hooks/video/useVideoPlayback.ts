import { useFocusEffect } from 'expo-router';
import { useVideoPlayer } from 'expo-video';
import { useCallback, useEffect, useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { usePositions, useStreamNetwork } from '@/contexts/PlaybackContext';
import { VideoController, type VideoItem } from '@/lib/video/videoController';

import { useBackgroundPause } from './useBackgroundPause';

/** Plays a video while the caller is mounted, and pauses it when its screen is covered. */
export function useVideoPlayback({ uri, isLive, movieId }: VideoItem) {
  const player = useVideoPlayer(null);
  const network = useStreamNetwork();
  const positions = usePositions();
  const controller = useMemo(
    () => new VideoController({ uri, isLive, movieId }, { player, network, positions }),
    [uri, isLive, movieId, player, network, positions],
  );

  useEffect(() => controller.open(), [controller]);
  // A layout effect is cleaned up before the effect in which useVideoPlayer releases the player.
  useLayoutEffect(() => () => controller.close(), [controller]);
  useFocusEffect(useCallback(() => () => controller.pause(), [controller]));
  const { handlePictureInPictureStop } = useBackgroundPause(controller);
  const status = useStore(controller.session.store);

  return { player, controller, status, handlePictureInPictureStop };
}
