import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { useAudioController } from '@/contexts/PlaybackContext';
import { useServices } from '@/contexts/ServicesContext';
import type { AudioItem } from '@/lib/playback/audioItem';
import { fetchSeriesCaption } from '@/lib/sermons/followingSermons';

/** Returns a function that plays a sermon from its saved position and opens the player. */
export function usePlaySermon() {
  const controller = useAudioController();
  const queryClient = useQueryClient();
  const { firestore } = useServices();

  async function addCaption(item: AudioItem) {
    const { caption } = await queryClient.fetchQuery({
      queryKey: ['sermonSearchEntries', 'caption', item.id],
      queryFn: async () => ({ caption: await fetchSeriesCaption(firestore, item) }),
    });
    controller.updateItem({ ...item, caption });
  }

  return (item: AudioItem) => {
    Keyboard.dismiss();
    controller.playItem(item);
    router.navigate('/player');
    // The sermon plays without its caption if that cannot be loaded.
    if (item.series) addCaption(item).catch(() => {});
  };
}
