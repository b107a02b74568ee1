import {
  collection,
  deleteDoc,
  doc,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  type Firestore,
} from 'firebase/firestore';
import * as z from 'zod';

import { awaitServerResponse } from '../firebase/connection';
import { fetchDocuments } from '../firebase/reads';
import { assertOnline } from '../network';

export interface BlockChange {
  userId: string;
  blockedUserId: string;
  isBlocked: boolean;
}

export async function fetchBlockedUserIds(firestore: Firestore, userId: string): Promise<string[]> {
  const blocks = await fetchDocuments(
    query(collection(firestore, 'users', userId, 'blockedUsers'), orderBy('createdAt', 'desc')),
    z.object({ id: z.string() }),
  );
  return blocks.map((block) => block.id);
}

export async function saveBlock(
  firestore: Firestore,
  { userId, blockedUserId, isBlocked }: BlockChange,
): Promise<void> {
  assertOnline();
  const reference = doc(firestore, 'users', userId, 'blockedUsers', blockedUserId);
  const request = isBlocked
    ? setDoc(reference, { blockedUserId, createdAt: serverTimestamp() })
    : deleteDoc(reference);
  await awaitServerResponse(firestore, request);
}
