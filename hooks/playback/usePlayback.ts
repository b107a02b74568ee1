import { useStore } from 'zustand';

import { useAudioController } from '@/contexts/PlaybackContext';
import { useStoredValue } from '@/contexts/StorageContext';
import { isSameItem, type AudioItem, type ItemReference } from '@/lib/playback/audioItem';
import { getSavedRate, RATES_STORE } from '@/lib/playback/playbackRates';
import type { PlaybackState } from '@/lib/playback/playbackState';
import type { StreamStatus } from '@/lib/playback/streamStatus';

/** Renders again only when the selected value changes; `select` must not build a new object. */
export function usePlayback<Value>(select: (state: PlaybackState) => Value): Value {
  return useStore(useAudioController().store, select);
}

/** `idle` unless `item` is the current item. */
export function useItemStatus(item: ItemReference | undefined): StreamStatus {
  return usePlayback((state) => (isSameItem(state.item, item) ? state.status : 'idle'));
}

/** The speed at which items of `kind` play, whether or not one is playing. */
export function useRate(kind: AudioItem['kind']): number {
  return useStoredValue(RATES_STORE, (rates) => getSavedRate(rates, kind));
}
