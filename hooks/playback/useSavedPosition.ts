import { useStoredValue } from '@/contexts/StorageContext';
import { findPosition, POSITIONS_STORE, type PositionType } from '@/lib/playback/positions';

/** Changes every few seconds while the item plays. */
export function useSavedPosition(itemType: PositionType | undefined, itemId: string) {
  return useStoredValue(POSITIONS_STORE, (positions) => findPosition(positions, itemType, itemId));
}

/**
 * `undefined` for an item that was not started and 0 for a finished one. It is rounded to minutes,
 * so that a list row renders once a minute while its item plays.
 */
export function useRemainingSec(itemType: PositionType | undefined, itemId: string) {
  return useStoredValue(POSITIONS_STORE, (positions) => {
    const position = findPosition(positions, itemType, itemId);
    if (position?.isFinished) return 0;
    if (!position?.positionSec) return undefined;
    return Math.max(1, Math.round((position.durationSec - position.positionSec) / 60)) * 60;
  });
}
