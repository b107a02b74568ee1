import type { ScheduleSlot } from './schemas';
import { coversTime } from './slotTimes';

/**
 * The first of `otherSlots` that shares a minute with `slot`. Slots of other stations, and an
 * earlier version of `slot` itself, are ignored.
 */
export function findOverlappingSlot(
  slot: ScheduleSlot,
  otherSlots: readonly ScheduleSlot[],
): ScheduleSlot | undefined {
  return otherSlots.find(
    (other) =>
      other.id !== slot.id &&
      other.stationId === slot.stationId &&
      (coversTime(other, slot.weekday, slot.start) || coversTime(slot, other.weekday, other.start)),
  );
}
