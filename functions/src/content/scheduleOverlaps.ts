import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { ContentRecord, ContentType } from '@/domain/content/contentTypes';
import { RefusalError } from '@/domain/content/refusal';
import { parseDocuments } from '@/domain/documents';
import { findOverlappingSlot } from '@/domain/radio/overlap';
import { scheduleSlotSchema, type ScheduleSlot } from '@/domain/radio/schemas';

/**
 * Returns a function that throws `RefusalError` for a slot that overlaps a stored one, or one that
 * the function accepted before. It accepts every item of another content type.
 */
export async function createOverlapCheck(
  firestore: Firestore,
  contentType: ContentType,
  transaction?: Transaction,
): Promise<(item: ContentRecord) => void> {
  if (contentType !== 'scheduleSlots') return () => {};

  const collection = firestore.collection('scheduleSlots');
  const { docs } = await (transaction ? transaction.get(collection) : collection.get());
  const slotsById = new Map<string, ScheduleSlot>(
    parseDocuments(docs, scheduleSlotSchema).map((slot) => [slot.id, slot]),
  );

  return (item) => {
    const slot = scheduleSlotSchema.parse(item);
    const overlappingSlot = findOverlappingSlot(slot, [...slotsById.values()]);
    if (overlappingSlot) throw new RefusalError('overlappingSlot', 'start', overlappingSlot.title);
    slotsById.set(slot.id, slot);
  };
}
