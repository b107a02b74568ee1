import { FieldValue } from 'firebase-admin/firestore';

import { MESSAGE_COLLECTIONS } from '@/domain/forums/discussion';

import type { AdminClients } from '../serverContext';
import { drainQuery } from '../firestore/drainQuery';
import { deleteMessageWithFlags } from './flags';

/**
 * Deletes a user's posts and comments, and removes `userId` from threads, flags, block lists and
 * rate limits. Other members' replies stay. A repeated call finishes an interrupted one.
 */
export async function purgeDiscussions({ firestore }: AdminClients, userId: string): Promise<void> {
  // Threads come first: once its last post is deleted, a trigger deletes the thread.
  await drainQuery(
    firestore.collection('threads').where('userId', '==', userId).select(),
    (batch, thread) => batch.update(thread.ref, { userId: FieldValue.delete() }),
  );
  await drainQuery(
    firestore.collectionGroup('private').where('flaggedBy', 'array-contains', userId).select(),
    (batch, flags) => batch.update(flags.ref, { flaggedBy: FieldValue.arrayRemove(userId) }),
  );
  await drainQuery(
    firestore.collectionGroup('blockedUsers').where('blockedUserId', '==', userId).select(),
    (batch, block) => batch.delete(block.ref),
  );
  for (const collectionName of MESSAGE_COLLECTIONS) {
    await drainQuery(
      firestore.collection(collectionName).where('userId', '==', userId).select('flagged'),
      deleteMessageWithFlags,
    );
  }
  await firestore.doc(`rateLimits/${userId}`).delete();
}
