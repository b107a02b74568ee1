import { deleteDoc, doc, type Firestore } from 'firebase/firestore';

import type { MessageKey } from '@/domain/moderation/contracts';

import { awaitServerResponse } from '../firebase/connection';
import { assertOnline } from '../network';

export async function deleteOwnMessage(
  firestore: Firestore,
  { collectionName, messageId }: MessageKey,
): Promise<void> {
  assertOnline();
  await awaitServerResponse(firestore, deleteDoc(doc(firestore, collectionName, messageId)));
}
