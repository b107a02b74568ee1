import { createContext, useEffect, useState, type PropsWithChildren } from 'react';

import { createPlayback } from '@/lib/playback/createPlayback';

import { useDownloadManager } from './DownloadsContext';
import { useServices } from './ServicesContext';
import { useDeviceStorage } from './StorageContext';
import { useRequiredContext } from './useRequiredContext';

// The value never changes. Components subscribe to the stores inside it through selectors.
const PlaybackContext = createContext<ReturnType<typeof createPlayback> | undefined>(undefined);

export function PlaybackProvider({ children }: PropsWithChildren) {
  const { firestore } = useServices();
  const storage = useDeviceStorage();
  const downloads = useDownloadManager();
  const [playback] = useState(() => createPlayback(firestore, storage, downloads));

  useEffect(() => playback.controller.startMonitoring(), [playback]);

  return <PlaybackContext value={playback}>{children}</PlaybackContext>;
}

function usePlaybackContext() {
  return useRequiredContext(PlaybackContext, 'PlaybackProvider');
}

export function useAudioController() {
  return usePlaybackContext().controller;
}

export function useListeningHistory() {
  return usePlaybackContext().history;
}

export function usePositions() {
  return usePlaybackContext().positions;
}

export function useSeriesQueue() {
  return usePlaybackContext().queue;
}

export function useStreamNetwork() {
  return usePlaybackContext().network;
}
