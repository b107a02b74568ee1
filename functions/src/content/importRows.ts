import type { Firestore } from 'firebase-admin/firestore';

import type { ContentItem, ContentType } from '@/domain/content/contentTypes';
import { getNameKey } from '@/domain/content/editorEntry';
import { catchRefusal } from '@/domain/content/refusal';
import { resolveItemId, validateItem } from '@/domain/content/validateItem';
import { idSchema } from '@/domain/fields';
import type { ImportRequest, ImportResult, ImportRow } from '@/domain/imports/contract';

import type { ServerContext } from '../serverContext';
import { getServerFields, haveSameContent } from './compareItems';
import { createIdFromKey, loadNameDirectory } from './nameDirectory';
import { createReferenceResolver, writeMissingItems, type MissingItem } from './referenceResolver';
import { createOverlapCheck } from './scheduleOverlaps';
import { readContent, writeContent } from './writeContent';

/** A row of these types updates the item of the same name, even one that was typed in the app. */
const UNIQUELY_NAMED_TYPES: ContentType[] = [
  'speakers',
  'topics',
  'series',
  'seasons',
  'stations',
  'channels',
  'forums',
];

async function assignIds(firestore: Firestore, contentType: ContentType, rows: ImportRow[]) {
  const names = UNIQUELY_NAMED_TYPES.includes(contentType) ? rows.map((row) => row.key) : [];
  const findIds = await loadNameDirectory(firestore, contentType, names);
  return rows.map((row) => {
    const id = String(
      row.fields.id ?? findIds(row.key)[0] ?? createIdFromKey(getNameKey(contentType, row.key)),
    );
    return { ...row, id: resolveItemId(contentType, { ...row.fields, id }) };
  });
}

/** Checks one batch of rows and, unless it is a dry run, stores those that are new or changed. */
export async function importRows(
  { firestore, acceptedMediaOrigins }: Pick<ServerContext, 'firestore' | 'acceptedMediaOrigins'>,
  { contentType, rows, isDryRun }: ImportRequest,
): Promise<ImportResult> {
  const identifiedRows = await assignIds(firestore, contentType, rows);
  const validIds = identifiedRows
    .map(({ id }) => id)
    .filter((id) => idSchema.safeParse(id).success);
  const [storedItems, resolveReferences, assertNoOverlap] = await Promise.all([
    readContent(firestore, contentType, validIds),
    createReferenceResolver(firestore, contentType, rows),
    createOverlapCheck(firestore, contentType),
  ]);

  const result: ImportResult = {
    newRowNumbers: [],
    changedRowNumbers: [],
    unchangedCount: 0,
    refusals: [],
    addedNames: [],
  };
  const changedItemsById = new Map<string, ContentItem<ContentType>>();
  const missingItemsById = new Map<string, MissingItem>();

  function checkRow(row: ImportRow & { id: string }): void {
    const before = storedItems.get(row.id);
    const { ids, missingItems } = resolveReferences(row);
    const input = {
      ...before,
      ...row.fields,
      ...ids,
      ...getServerFields(contentType, before),
      id: row.id,
    };
    const after = validateItem(contentType, input, acceptedMediaOrigins);
    assertNoOverlap(after);

    for (const item of missingItems)
      missingItemsById.set(item.id, missingItemsById.get(item.id) ?? item);
    if (haveSameContent(before, after)) {
      result.unchangedCount += 1;
    } else {
      changedItemsById.set(row.id, after);
      (before ? result.changedRowNumbers : result.newRowNumbers).push(row.rowNumber);
    }
  }

  for (const row of identifiedRows) {
    const outcome = catchRefusal(() => checkRow(row));
    if ('refusal' in outcome)
      result.refusals.push({ ...outcome.refusal, rowNumber: row.rowNumber });
  }

  const missingItems = [...missingItemsById.values()];
  if (!isDryRun) {
    await writeMissingItems(firestore, missingItems);
    await writeContent(firestore, contentType, [...changedItemsById.values()]);
  }
  return { ...result, addedNames: missingItems.map(({ id, name }) => ({ id, name })) };
}
