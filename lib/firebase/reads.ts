// Without a network getDoc and getDocs resolve empty, which would replace a good saved copy, so
// every read here goes to the server or fails.
import {
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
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

/** Firestore bills a count of up to this many documents as one read. */
export const MAX_DOCUMENT_COUNT = 1000;

/** The number of matches, up to `MAX_DOCUMENT_COUNT`. */
export async function fetchCount(source: Query): Promise<number> {
  const request = getCountFromServer(query(source, limit(MAX_DOCUMENT_COUNT)));
  const snapshot = await awaitServerResponse(source.firestore, request);
  return snapshot.data().count;
}
