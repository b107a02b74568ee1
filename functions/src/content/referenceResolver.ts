import type { Firestore } from 'firebase-admin/firestore';

import { CHURCH_SEASONS } from '@/domain/calendar/churchSeason';
import type { ContentType } from '@/domain/content/contentTypes';
import { listReferencesFrom } from '@/domain/content/references';
import { RefusalError } from '@/domain/content/refusal';
import { toLookupKey } from '@/domain/csv/findHeader';
import { titleSchema } from '@/domain/fields';
import type { ImportRow } from '@/domain/imports/contract';

import { computeNameDigest, loadNameDirectory } from './nameDirectory';
import { writeContent } from './writeContent';

/** The types whose items need only a name, so that an import can add them. */
const NAME_ONLY_TYPES = ['speakers', 'topics', 'series', 'seasons'] as const;

export interface MissingItem {
  contentType: ContentType;
  id: string;
  name: string;
}

/** Returns a function that replaces the names in a row by ids. It throws `RefusalError`. */
export async function createReferenceResolver(
  firestore: Firestore,
  contentType: ContentType,
  rows: ImportRow[],
) {
  const references = await Promise.all(
    listReferencesFrom(contentType).map(async ({ field, target }) => {
      const names = rows.map((row) => row.fields[field]).filter((name) => typeof name === 'string');
      return { field, target, findIds: await loadNameDirectory(firestore, target, names) };
    }),
  );

  return function resolveReferences(row: ImportRow) {
    const ids: Record<string, string> = {};
    const missingItems: MissingItem[] = [];
    for (const { field, target, findIds } of references) {
      const name = row.fields[field];
      if (typeof name !== 'string') continue;

      const [existingId, ...otherIds] = findIds(name);
      if (otherIds.length > 0) throw new RefusalError('ambiguousReference', field, name);
      ids[field] = existingId ?? computeNameDigest(target, name);
      if (existingId) continue;

      if (!NAME_ONLY_TYPES.some((type) => type === target))
        throw new RefusalError('unknownReference', field, name);
      if (!titleSchema.safeParse(name).success) throw new RefusalError('tooLong', field, name);
      missingItems.push({ contentType: target, id: ids[field], name });
    }
    return { ...row, fields: { ...row.fields, ...ids }, missingItems };
  };
}

function createSeason({ id, name }: MissingItem) {
  const index = CHURCH_SEASONS.findIndex((season) => toLookupKey(season) === toLookupKey(name));
  const sortOrder = index === -1 ? CHURCH_SEASONS.length : index;
  return { id, nameAr: name, nameEn: name, sortOrder, churchSeason: CHURCH_SEASONS[index] };
}

export async function writeMissingItems(
  firestore: Firestore,
  missingItems: MissingItem[],
): Promise<void> {
  for (const contentType of NAME_ONLY_TYPES) {
    const items = missingItems.filter((item) => item.contentType === contentType);
    await writeContent(
      firestore,
      contentType,
      contentType === 'seasons' ? items.map(createSeason) : items,
    );
  }
}
