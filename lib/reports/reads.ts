// Each read resolves to null when there is no such report. `reportId` may come from a link.
import { collection, query, where, type Firestore, type QueryConstraint } from 'firebase/firestore';
import type * as z from 'zod';

import { idSchema } from '@/domain/fields';
import { publishedReportSchema, reportSchema } from '@/domain/reports/schemas';

import { fetchDocuments } from '../firebase/reads';

/** Unlike a read by path, a query finds nothing where the rules would deny another's document. */
async function findById<Item>(
  firestore: Firestore,
  collectionName: string,
  id: string,
  schema: z.ZodType<Item>,
  ...filters: QueryConstraint[]
): Promise<Item | null> {
  if (!idSchema.safeParse(id).success) return null;
  const source = query(collection(firestore, collectionName), where('id', '==', id), ...filters);
  const [item] = await fetchDocuments(source, schema);
  return item ?? null;
}

export function fetchPublishedReport(firestore: Firestore, reportId: string) {
  const isReport = where('source', '==', 'report');
  return findById(firestore, 'newsItems', reportId, publishedReportSchema, isReport);
}

export function fetchOwnReport(firestore: Firestore, reportId: string, userId: string) {
  return findById(firestore, 'reports', reportId, reportSchema, where('userId', '==', userId));
}

export function fetchReportAsEditor(firestore: Firestore, reportId: string) {
  return findById(firestore, 'reports', reportId, reportSchema);
}
