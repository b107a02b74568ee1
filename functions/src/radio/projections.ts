import { FieldValue } from 'firebase-admin/firestore';

import type { ScheduleSlot, Station } from '@/domain/radio/schemas';
import { getStreamCheckId, type StreamCheck } from '@/domain/radio/streamChecks';
import type { Channel } from '@/domain/watch/schemas';

import type { DocumentWrite, Projection } from '../content/projection';

/** One write for each station of `slots`, which sets each slot's entry to `getValue(slot)`. */
function mergeSlotEntries(
  slots: ScheduleSlot[],
  getValue: (slot: ScheduleSlot) => object,
): DocumentWrite[] {
  const stationIds = new Set(slots.map((slot) => slot.stationId));
  return [...stationIds].map((stationId) => {
    const entries = slots
      .filter((slot) => slot.stationId === stationId)
      .map((slot) => [slot.id, getValue(slot)]);
    return {
      operation: 'merge',
      path: `stationSchedules/${stationId}`,
      data: { slots: Object.fromEntries(entries) },
    };
  });
}

/**
 * Changes only the entries of the changed slots, so concurrent edits of one schedule cannot undo
 * each other. An entry is deleted first, because a merge would keep a field that the edit removed.
 */
const projectSlots: Projection<ScheduleSlot> = async (_firestore, changes) => {
  const previousSlots = changes.flatMap(({ before }) => before ?? []);
  const currentSlots = changes.flatMap(({ after }) => after ?? []);
  return [
    ...mergeSlotEntries(previousSlots, () => FieldValue.delete()),
    ...mergeSlotEntries(currentSlots, (slot) => slot),
  ];
};

function deleteStreamCheck(contentType: StreamCheck['contentType'], itemId: string): DocumentWrite {
  return { operation: 'delete', path: `streamChecks/${getStreamCheckId(contentType, itemId)}` };
}

const projectStations: Projection<Station> = async (_firestore, changes) =>
  changes.flatMap(({ before, after }) => {
    if (!before || before.streamUrl === after?.streamUrl) return [];
    const writes = [deleteStreamCheck('stations', before.id)];
    if (!after) writes.push({ operation: 'delete', path: `stationSchedules/${before.id}` });
    return writes;
  });

const projectChannels: Projection<Channel> = async (_firestore, changes) =>
  changes.flatMap(({ before, after }) => {
    if (!before || (after?.active && before.hlsUrl === after.hlsUrl)) return [];
    return [deleteStreamCheck('channels', before.id)];
  });

export const RADIO_PROJECTIONS = {
  scheduleSlots: projectSlots,
  stations: projectStations,
  channels: projectChannels,
};
