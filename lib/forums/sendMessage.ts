import {
  doc,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';

import { getParentPath, MESSAGE_TYPES, type Discussion } from '@/domain/forums/discussion';

import { getErrorCode } from '../errors';
import { awaitServerResponse } from '../firebase/connection';
import { assertOnline } from '../network';

/** An existing discussion, or the forum in which the message opens a thread. */
export type Destination = Discussion | { forumId: string };

interface OutgoingMessage {
  destination: Destination;
  messageId: string;
  userId: string;
  title?: string;
  text: string;
}

/** `earlierVersionSent`: an attempt that seemed to fail had stored other content under this id. */
type SendResult = 'sent' | 'earlierVersionSent';

export class SendRefusedError extends Error {
  constructor(readonly reason: 'closed' | 'tooFast') {
    super(`The rules refused the message: ${reason}`);
  }
}

export function getDestinationPath(destination: Destination): string {
  return 'forumId' in destination ? `forums/${destination.forumId}` : getParentPath(destination);
}

async function writeMessage(
  firestore: Firestore,
  transaction: Transaction,
  { destination, messageId, userId, title, text }: OutgoingMessage,
): Promise<SendResult> {
  const isNewThread = 'forumId' in destination;
  const { collectionName, parentId }: Discussion = isNewThread
    ? { collectionName: 'posts', parentId: messageId }
    : destination;
  const messageReference = doc(firestore, collectionName, messageId);
  const threadReference = doc(firestore, 'threads', messageId);

  const storedMessage = await transaction.get(messageReference);
  if (storedMessage.exists()) {
    const storedThread = isNewThread ? await transaction.get(threadReference) : undefined;
    const isIdentical = storedMessage.get('text') === text && storedThread?.get('title') === title;
    return isIdentical ? 'sent' : 'earlierVersionSent';
  }

  const sharedFields = { userId, hidden: false, createdAt: serverTimestamp() };
  if (isNewThread) {
    transaction.set(threadReference, {
      ...sharedFields,
      forumId: destination.forumId,
      title,
      replyCount: 0,
      lastActivityAt: serverTimestamp(),
    });
  }
  transaction.set(messageReference, {
    ...sharedFields,
    [MESSAGE_TYPES[collectionName].parentField]: parentId,
    text,
    flagged: false,
  });
  transaction.set(doc(firestore, 'rateLimits', userId), {
    messagePath: messageReference.path,
    postedAt: serverTimestamp(),
  });
  return 'sent';
}

/** The rules give no reason. While the destination is readable, it is the rate limit. */
async function findRefusalReason(firestore: Firestore, destination: Destination) {
  try {
    const request = getDocFromServer(doc(firestore, getDestinationPath(destination)));
    return (await awaitServerResponse(firestore, request)).exists() ? 'tooFast' : 'closed';
  } catch (error) {
    if (getErrorCode(error) === 'permission-denied') return 'closed';
    throw error;
  }
}

/**
 * Stores a message at most once per `messageId`. It uses a transaction because Firestore queues a
 * plain write, which could publish a message long after the member was told that it had failed.
 */
export async function sendMessage(
  firestore: Firestore,
  message: OutgoingMessage,
): Promise<SendResult> {
  assertOnline();
  try {
    const request = runTransaction(
      firestore,
      (transaction) => writeMessage(firestore, transaction, message),
      { maxAttempts: 1 },
    );
    return await awaitServerResponse(firestore, request);
  } catch (error) {
    if (getErrorCode(error) !== 'permission-denied') throw error;
    throw new SendRefusedError(await findRefusalReason(firestore, message.destination));
  }
}
