import {
  FieldValue,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { User } from '@/domain/account/user';
import type { MessageKey } from '@/domain/moderation/contracts';

import { recountThread } from '../forums/recountThread';
import type { AdminClients } from '../serverContext';

const FLAG_COUNT_TO_HIDE = 3;

/**
 * The document that holds `flaggedBy`. It exists while the message has `flagged` set, and is
 * separate because the rules cannot hide one field of a public document.
 */
function getFlagsReference(message: DocumentSnapshot) {
  return message.ref.collection('private').doc('moderation');
}

async function readMessage(
  firestore: Firestore,
  transaction: Transaction,
  { collectionName, messageId }: MessageKey,
) {
  const message = await transaction.get(firestore.collection(collectionName).doc(messageId));
  if (!message.exists) throw new HttpsError('not-found', `${message.ref.path} does not exist`);
  return message;
}

/** A thread's title is written with its opening post, so flags hide and restore them together. */
function setMessageHidden(transaction: Transaction, message: DocumentSnapshot, hidden: boolean) {
  if (message.get('hidden') === hidden) return;
  transaction.update(message.ref, { hidden });
  if (message.get('threadId') === message.id) {
    transaction.update(message.ref.firestore.doc(`threads/${message.id}`), { hidden });
  }
}

async function recountParentThread(firestore: Firestore, message: DocumentSnapshot) {
  const threadId: string | undefined = message.get('threadId');
  if (threadId) await recountThread(firestore, threadId);
}

export async function flagMessage(
  { firestore }: AdminClients,
  key: MessageKey,
  caller: Pick<User, 'id'>,
): Promise<void> {
  const { message, isHidden } = await firestore.runTransaction(async (transaction) => {
    const message = await readMessage(firestore, transaction, key);
    if (message.get('userId') === caller.id) {
      throw new HttpsError('failed-precondition', `The caller wrote ${message.ref.path}`);
    }

    const flags = await transaction.get(getFlagsReference(message));
    const flaggerIds = new Set<string>(flags.get('flaggedBy')).add(caller.id);
    const isHidden = flaggerIds.size >= FLAG_COUNT_TO_HIDE;
    transaction.set(flags.ref, { flaggedBy: [...flaggerIds] });
    transaction.update(message.ref, { flagged: true, flagCount: flaggerIds.size });
    if (isHidden) setMessageHidden(transaction, message, true);
    return { message, isHidden };
  });
  if (isHidden) await recountParentThread(firestore, message);
}

/** Shows the message again and discards its flags. */
export async function restoreMessage({ firestore }: AdminClients, key: MessageKey): Promise<void> {
  const restoredMessage = await firestore.runTransaction(async (transaction) => {
    const message = await readMessage(firestore, transaction, key);
    transaction.delete(getFlagsReference(message));
    transaction.update(message.ref, { flagged: false, flagCount: FieldValue.delete() });
    setMessageHidden(transaction, message, false);
    return message;
  });
  await recountParentThread(firestore, restoredMessage);
}

/** The deletion triggers remove the flags and recount the thread. */
export async function removeMessage(
  { firestore }: AdminClients,
  { collectionName, messageId }: MessageKey,
): Promise<void> {
  await firestore.collection(collectionName).doc(messageId).delete();
}

export async function deleteFlags(message: DocumentSnapshot): Promise<void> {
  if (message.get('flagged')) await getFlagsReference(message).delete();
}

export function deleteMessageWithFlags(batch: WriteBatch, message: DocumentSnapshot): void {
  batch.delete(message.ref);
  if (message.get('flagged')) batch.delete(getFlagsReference(message));
}
