import * as z from 'zod';

import type { PersistedStore, StoreDefinition } from '@/lib/storage/deviceStorage';

const SAVE_INTERVAL_SEC = 5;
const MAX_POSITION_COUNT = 500;

// An editor may round the catalogue's duration, so a file can end somewhat before it.
const END_TOLERANCE_SEC = 60;
const END_TOLERANCE_FRACTION = 0.05;

const playbackPositionSchema = z.object({
  itemType: z.enum(['sermon', 'episode', 'movie']),
  itemId: z.string(),
  positionSec: z.int(),
  durationSec: z.number(),
  isFinished: z.boolean(),
});
export type PlaybackPosition = z.infer<typeof playbackPositionSchema>;
export type PositionType = PlaybackPosition['itemType'];
type PositionUpdate = Omit<PlaybackPosition, 'isFinished'>;

/** The most recently played item comes first. */
export const POSITIONS_STORE: StoreDefinition<PlaybackPosition[]> = {
  name: 'playbackPositions',
  schema: z.array(playbackPositionSchema),
  initialState: [],
};

export function findPosition(
  positions: PlaybackPosition[],
  itemType: PositionType | undefined,
  itemId: string,
): PlaybackPosition | undefined {
  return positions.find((position) => position.itemId === itemId && position.itemType === itemType);
}

/** 0 for an item that was finished or never started. */
export function findResumeSec(
  positions: PlaybackPosition[],
  itemType: PositionType | undefined,
  itemId: string,
): number {
  const position = findPosition(positions, itemType, itemId);
  return position && !position.isFinished ? position.positionSec : 0;
}

/** Whether a stream that ended at `positionSec` was complete rather than cut off. */
export function hasReachedEnd(positionSec: number, durationSec: number): boolean {
  const toleranceSec = Math.max(END_TOLERANCE_SEC, durationSec * END_TOLERANCE_FRACTION);
  return durationSec - positionSec <= Math.min(toleranceSec, durationSec / 2);
}

/** Where the user stopped in each sermon, episode and movie. */
export class SavedPositions {
  constructor(private readonly store: PersistedStore<PlaybackPosition[]>) {}

  readonly getResumeSec = (itemType: PositionType | undefined, itemId: string): number =>
    findResumeSec(this.store.getState(), itemType, itemId);

  /** For progress events. It counts media time, because timers stop on a locked Android phone. */
  readonly trackPosition = (update: PositionUpdate): void => {
    const savedSec = this.getResumeSec(update.itemType, update.itemId);
    if (Math.abs(update.positionSec - savedSec) >= SAVE_INTERVAL_SEC) this.savePosition(update);
  };

  readonly savePosition = (update: PositionUpdate): void => {
    const savedSec = this.getResumeSec(update.itemType, update.itemId);
    if (Math.floor(update.positionSec) !== savedSec) this.writePosition(update, false);
  };

  readonly markFinished = (update: PositionUpdate): void => this.writePosition(update, true);

  private writePosition(update: PositionUpdate, isFinished: boolean): void {
    const position = { ...update, positionSec: Math.floor(update.positionSec), isFinished };
    this.store
      .updateState((positions) => {
        const previous = findPosition(positions, update.itemType, update.itemId);
        const others = positions.filter((other) => other !== previous);
        return [position, ...others].slice(0, MAX_POSITION_COUNT);
      })
      // On a full phone the position stays in memory, and the next write includes it.
      .catch(() => {});
  }
}
