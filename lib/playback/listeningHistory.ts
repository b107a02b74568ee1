import * as z from 'zod';

import type { PersistedStore, StoreDefinition } from '@/lib/storage/deviceStorage';

import { audioItemSchema, excludeItem, getPositionType, type AudioItem } from './audioItem';
import type { SavedPositions } from './positions';

const MAX_RECENT_ITEM_COUNT = 50;

/** The sermons and episodes that were played last, newest first. */
export const RECENT_ITEMS_STORE: StoreDefinition<AudioItem[]> = {
  name: 'recentAudioItems',
  schema: z.array(audioItemSchema),
  initialState: [],
};

function buildPositionUpdate(item: AudioItem, positionSec: number) {
  const itemType = getPositionType(item);
  return itemType && { itemType, itemId: item.id, positionSec, durationSec: item.durationSec ?? 0 };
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

  trackPosition(item: AudioItem, positionSec: number): void {
    const update = buildPositionUpdate(item, positionSec);
    if (update) this.positions.trackPosition(update);
  }

  savePosition(item: AudioItem, positionSec: number): void {
    const update = buildPositionUpdate(item, positionSec);
    if (update) this.positions.savePosition(update);
  }

  markFinished(item: AudioItem): void {
    const update = buildPositionUpdate(item, item.durationSec ?? 0);
    if (update) this.positions.markFinished(update);
  }

  private updateItems(update: (items: AudioItem[]) => AudioItem[]): void {
    // A full phone must not interrupt playback. The change stays in memory for the next write.
    this.recentItemsStore.updateState(update).catch(() => {});
  }
}
