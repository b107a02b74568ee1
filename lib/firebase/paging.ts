import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import * as z from 'zod';

import { parseDocuments } from '@/domain/documents';

import { awaitServerResponse } from './connection';

export const PAGE_SIZE = 30;

const timestampSchema = z
  .object({ seconds: z.number(), nanoseconds: z.number() })
  .transform(({ seconds, nanoseconds }) => new Timestamp(seconds, nanoseconds));

/** The sort values of a page's last document. Unlike a snapshot, they can be saved as JSON. */
export const cursorSchema = z.array(z.union([z.string(), z.number(), timestampSchema])).nullable();
export type Cursor = z.infer<typeof cursorSchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: Cursor;
}

export interface PageOptions<Item> {
  itemSchema: z.ZodType<Item>;
  /** Without it, documents are ordered by id, which needs no composite index. */
  order?: { field: string; direction: 'asc' | 'desc' };
  pageSize?: number;
}

export async function fetchPage<Item>(
  source: Query,
  { itemSchema, order, pageSize = PAGE_SIZE }: PageOptions<Item>,
  cursor: Cursor,
): Promise<Page<Item>> {
  const constraints: QueryConstraint[] = [];
  if (order) constraints.push(orderBy(order.field, order.direction));
  constraints.push(orderBy(documentId(), order?.direction), limit(pageSize));
  if (cursor) constraints.push(startAfter(...cursor));

  const request = getDocsFromServer(query(source, ...constraints));
  const { docs } = await awaitServerResponse(source.firestore, request);
  const items = parseDocuments(docs, itemSchema);

  const lastDocument = docs[pageSize - 1];
  if (!lastDocument) return { items, nextCursor: null };
  const sortValues = order ? [lastDocument.get(order.field)] : [];
  return { items, nextCursor: [...sortValues, lastDocument.id] };
}
