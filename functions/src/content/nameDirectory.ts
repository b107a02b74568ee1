import type { Firestore } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@/domain/collections';
import type { ContentType } from '@/domain/content/contentTypes';
import { getNameKey } from '@/domain/content/editorEntry';
import { idSchema } from '@/domain/fields';

import { computeDigest } from '../digest';
import { readContent } from './writeContent';

const MAX_VALUES_PER_FILTER = 30;

/** The id of an item that an import adds under `name`, which makes the import repeatable. */
export function computeNameDigest(contentType: ContentType, name: string): string {
  return computeDigest(getNameKey(contentType, name));
}

/** Returns a function that lists the ids of the items that one of `names` names, or is the id of. */
export async function loadNameDirectory(
  firestore: Firestore,
  contentType: ContentType,
  names: string[],
): Promise<(name: string) => string[]> {
  const uniqueNames = [...new Set(names)];
  const nameKeys = [...new Set(uniqueNames.map((name) => getNameKey(contentType, name)))];
  const snapshots = await Promise.all(
    splitIntoChunks(nameKeys, MAX_VALUES_PER_FILTER).map((keys) =>
      firestore
        .collection('editorSearchEntries')
        .where('nameKeys', 'array-contains-any', keys)
        .select('itemId', 'nameKeys')
        .get(),
    ),
  );

  const idsByKey = new Map<string, Set<string>>();
  for (const entry of snapshots.flatMap((snapshot) => snapshot.docs)) {
    for (const key of entry.get('nameKeys')) {
      idsByKey.set(key, (idsByKey.get(key) ?? new Set<string>()).add(entry.get('itemId')));
    }
  }

  // An imported item keeps the id derived from its first name, so a file still finds it after a rename.
  const getImportedId = (name: string) => computeNameDigest(contentType, name);
  const possibleIds = uniqueNames
    .flatMap((name) => [name, getImportedId(name)])
    .filter((id) => idSchema.safeParse(id).success);
  const itemsById = await readContent(firestore, contentType, possibleIds);

  return function findIds(name) {
    if (itemsById.has(name)) return [name];
    const namedIds = idsByKey.get(getNameKey(contentType, name));
    return namedIds ? [...namedIds] : [getImportedId(name)].filter((id) => itemsById.has(id));
  };
}
