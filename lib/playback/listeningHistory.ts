import * as z from 'zod';

import type { PersistedStore, StoreDefinition } from '@/lib/storage/deviceStorage';

import { audioItemSchema, excludeItem, getPositionType, type AudioItem } from './audioItem';
import { getExpectedDurationSec, type PlaybackState } from './playbackState';
import type { SavedPositions } from './positions';

const MAX_RECENT_ITEM_COUNT = 50;

/** The sermons and episodes that were played last, newest first. */
export const RECENT_ITEMS_STORE: StoreDefinition<AudioItem[]> = {
  name: 'recentAudioItems',
  schema: z.array(audioItemSchema),
  initialState: [],
};

function buildPositionUpdate(state: PlaybackState) {
  const { item, positionSec } = state;
  const itemType = item && getPositionType(item);
  if (!itemType) return undefined;
  return { itemType, itemId: item.id, positionSec, durationSec: getExpectedDurationSec(state) };
}

/** Records what "Continue listening" shows. It ignores kinds that have no saved position. */
export class ListeningHistory {
  constructor(
    private readonly positions: SavedPositions,
    private readonly recentItemsStore: PersistedStore<AudioItem[]>,
  ) {}

  getResumeSec(item: AudioItem): number {
    return this.positions.getResumeSec(getPositionType(item), item.id);
  }

  addItem(item: AudioItem): void {
    if (!getPositionType(item)) return;
    this.updateItems((items) =>
      [item, ...excludeItem(items, item)].slice(0, MAX_RECENT_ITEM_COUNT),
    );
  }

  /** The item keeps its saved position. */
  removeItem(item: AudioItem): void {
    this.updateItems((items) => excludeItem(items, item));
  }

  trackPosition(state: PlaybackState): void {
    const update = buildPositionUpdate(state);
    if (update) this.positions.trackPosition(update);
  }

  savePosition(state: PlaybackState): void {
    const update = buildPositionUpdate(state);
    if (update) this.positions.savePosition(update);
  }

  markFinished(state: PlaybackState): void {
    const update = buildPositionUpdate(state);
    if (update) this.positions.markFinished(update);
  }

  private updateItems(update: (items: AudioItem[]) => AudioItem[]): void {
    // A full phone must not interrupt playback. The change stays in memory for the next write.
    this.recentItemsStore.updateState(update).catch(() => {});
  }
}
