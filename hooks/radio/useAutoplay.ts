import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useAudioController } from '@/contexts/PlaybackContext';
import { buildStationItem } from '@/lib/radio/audioItems';
import type { ListedStation } from '@/lib/radio/stations';

type AutoplayParams = { autoplay?: string };

/** Starts `station` once each time that the route receives the `autoplay` parameter. */
export function useAutoplay(station: ListedStation): void {
  const { autoplay } = useLocalSearchParams<AutoplayParams>();
  // router.setParams would address whichever screen is in front.
  const navigation = useNavigation<{ setParams(params: AutoplayParams): void }>();
  const controller = useAudioController();

  useEffect(() => {
    if (!autoplay) return;
    navigation.setParams({ autoplay: undefined });
    controller.playItem(buildStationItem(station, new Date()));
  }, [autoplay, controller, navigation, station]);
}
