import type { Firestore } from 'firebase-admin/firestore';

import {
  getContentSchema,
  type ContentRecord,
  type ContentType,
} from '@/domain/content/contentTypes';
import { getItemTitles } from '@/domain/content/editorEntry';
import { listReferencesFrom } from '@/domain/content/references';
import { isPublishedReport } from '@/domain/content/validateItem';
import { parseDocuments } from '@/domain/documents';
import { buildExportCsv } from '@/domain/imports/exportFile';

import { loadNameDirectory } from './nameDirectory';

async function readAllItems(
  firestore: Firestore,
  contentType: ContentType,
): Promise<ContentRecord[]> {
  const { docs } = await firestore.collection(contentType).get();
  return parseDocuments(docs, getContentSchema(contentType));
}

/** The names that an import would resolve to the same item, by id. */
async function loadUniqueNames(
  firestore: Firestore,
  contentType: ContentType,
): Promise<Map<unknown, string>> {
  const names = (await readAllItems(firestore, contentType)).map(
    (item) => [item.id, getItemTitles(item).title] as const,
  );
  const findIds = await loadNameDirectory(
    firestore,
    contentType,
    names.map(([, name]) => name),
  );
  return new Map(names.filter(([id, name]) => findIds(name).join() === id));
}

/** Every item of `contentType` as CSV that imports back unchanged. */
export async function exportContent(
  firestore: Firestore,
  contentType: ContentType,
): Promise<string> {
  const items = (await readAllItems(firestore, contentType)).filter(
    (item) => !isPublishedReport(item),
  );
  for (const { field, target } of listReferencesFrom(contentType)) {
    const namesById = await loadUniqueNames(firestore, target);
    for (const item of items) item[field] = namesById.get(item[field]) ?? item[field];
  }
  return buildExportCsv(contentType, items);
}
