import * as z from 'zod';

import type { PersistedStore, StoreDefinition } from '@/lib/storage/deviceStorage';

import { audioItemSchema, getPositionType, isSameItem, type AudioItem } from './audioItem';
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
    this.recentItemsStore
      .updateState((items) => {
        const others = items.filter((other) => !isSameItem(other, item));
        return [item, ...others].slice(0, MAX_RECENT_ITEM_COUNT);
      })
      // A full phone must not interrupt playback. The item stays in memory for the next write.
      .catch(() => {});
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
}
