import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { getSourcePath, type LectionaryFileType } from '@/domain/lectionary/sources';

export function parseSourceRows<Row>(
  snapshot: DocumentSnapshot | undefined,
  rowSchema: z.ZodType<Row>,
): Row[] {
  return z.array(rowSchema).parse(snapshot?.get('rows') ?? []);
}

/** The rows of each of `documentIds`. A document that was not imported has none. */
export async function readSources<Row>(
  firestore: Firestore,
  fileType: LectionaryFileType,
  documentIds: string[],
  rowSchema: z.ZodType<Row>,
): Promise<Map<string, Row[]>> {
  const ids = [...new Set(documentIds)];
  if (ids.length === 0) return new Map();

  const references = ids.map((id) => firestore.doc(getSourcePath(fileType, id)));
  const snapshots = await firestore.getAll(...references);
  return new Map(ids.map((id, index) => [id, parseSourceRows(snapshots[index], rowSchema)]));
}
