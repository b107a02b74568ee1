import type { Firestore } from 'firebase/firestore';

import { DATA_USAGE_STORE } from '@/lib/downloads/dataUsage';
import type { DownloadManager } from '@/lib/downloads/downloadManager';
import { fetchFollowingSermons } from '@/lib/sermons/followingSermons';
import type { DeviceStorage } from '@/lib/storage/deviceStorage';

import { AudioController } from './audioController';
import { ListeningHistory, RECENT_ITEMS_STORE } from './listeningHistory';
import { RATES_STORE } from './playbackRates';
import { POSITIONS_STORE, SavedPositions } from './positions';
import { SeriesQueue } from './seriesQueue';
import { createStreamNetwork } from './streamNetwork';

/** Builds the audio controller and the parts that it shares with the screens and with video. */
export function createPlayback(
  firestore: Firestore,
  storage: DeviceStorage,
  downloads: DownloadManager,
) {
  const network = createStreamNetwork(storage.getStore(DATA_USAGE_STORE));
  const positions = new SavedPositions(storage.getStore(POSITIONS_STORE));
  const history = new ListeningHistory(positions, storage.getStore(RECENT_ITEMS_STORE));
  const queue = new SeriesQueue({
    fetchFollowingItems: (item, count) => fetchFollowingSermons(firestore, item, count),
    getDownloadedItems: () => downloads.getDownloadedAudioItems(),
  });
  const ratesStore = storage.getStore(RATES_STORE);
  const controller = new AudioController({ network, downloads, history, queue, ratesStore });
  return { controller, history, network, positions, queue };
}
