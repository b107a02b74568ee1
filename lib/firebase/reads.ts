// Without a network getDoc and getDocs resolve empty, which would replace a good saved copy, so
// every read here goes to the server or fails.
import {
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type * as z from 'zod';

import { parseDocument, parseDocuments } from '@/domain/documents';

import { awaitServerResponse } from './connection';

/** Resolves to `null` when the document is missing or invalid. */
export async function fetchDocument<Item>(
  firestore: Firestore,
  path: string,
  schema: z.ZodType<Item>,
): Promise<Item | null> {
  const snapshot = await awaitServerResponse(firestore, getDocFromServer(doc(firestore, path)));
  return parseDocument(snapshot, schema) ?? null;
}

export async function fetchDocuments<Item>(
  source: Query,
  schema: z.ZodType<Item>,
): Promise<Item[]> {
  const snapshot = await awaitServerResponse(source.firestore, getDocsFromServer(source));
  return parseDocuments(snapshot.docs, schema);
}

/** Billed as one read per 1,000 matches, so give `source` a limit where it can grow. */
export async function fetchCount(source: Query): Promise<number> {
  const snapshot = await awaitServerResponse(source.firestore, getCountFromServer(source));
  return snapshot.data().count;
}
