import type { Firestore } from 'firebase-admin/firestore';

import type { ContentType } from '@/domain/content/contentTypes';
import { RefusalError } from '@/domain/content/refusal';
import { resolveItemId } from '@/domain/content/validateItem';
import type { ImportRow } from '@/domain/imports/contract';
import { IMPORT_FORMATS } from '@/domain/imports/formats';
import { getItemDiscriminator } from '@/domain/imports/itemKeys';

import { computeDigest } from '../digest';
import { computeKeyDigest, KEYED_TYPES, loadKeyDirectory } from './contentKeys';
import { computeNameDigest, loadNameDirectory } from './nameDirectory';
import { readContent } from './writeContent';

type IdResolver = (row: ImportRow) => string;

async function createNameResolver(
  firestore: Firestore,
  contentType: ContentType,
  rows: ImportRow[],
): Promise<IdResolver> {
  const [nameField = 'name'] = IMPORT_FORMATS[contentType].keyFields;
  const getName = (row: ImportRow) => String(row.fields[nameField]);
  const findIds = await loadNameDirectory(firestore, contentType, rows.map(getName));

  return (row) => {
    const [id, ...otherIds] = findIds(getName(row));
    if (otherIds.length > 0) throw new RefusalError('ambiguousReference', nameField, getName(row));
    return id ?? computeNameDigest(contentType, getName(row));
  };
}

async function createKeyResolver(
  firestore: Firestore,
  contentType: ContentType,
  rows: ImportRow[],
): Promise<IdResolver> {
  const listCandidateIds = await loadKeyDirectory(
    firestore,
    contentType,
    rows.map((row) => row.fields),
  );
  // Any other row gets its key's digest whether or not that item exists, so it needs no read.
  const contestedIds = rows
    .filter((row) => row.isKeyShared || listCandidateIds(row.fields).length > 1)
    .flatMap((row) => listCandidateIds(row.fields));
  const storedItems = await readContent(firestore, contentType, contestedIds);

  return ({ fields, isKeyShared }) => {
    const candidates = listCandidateIds(fields).flatMap((id) => storedItems.get(id) ?? []);
    const keyDigest = computeKeyDigest(contentType, fields);
    if (!isKeyShared && candidates.length <= 1) return candidates[0]?.id ?? keyDigest;

    const discriminator = getItemDiscriminator(fields);
    const match = candidates.find((item) => getItemDiscriminator(item) === discriminator);
    return match?.id ?? computeDigest([keyDigest, discriminator]);
  };
}

/**
 * Returns a function that gives the id of the item that one of `rows` updates or creates. The
 * references in `rows` must already be ids. The function throws `RefusalError`.
 */
export async function createIdResolver(
  firestore: Firestore,
  contentType: ContentType,
  rows: ImportRow[],
): Promise<IdResolver> {
  if (contentType === 'dailyEntries') {
    return (row) => resolveItemId(contentType, { ...row.fields, id: '' });
  }
  const createResolver = KEYED_TYPES.includes(contentType) ? createKeyResolver : createNameResolver;
  const rowsWithoutId = rows.filter((row) => !row.fields.id);
  const findId = await createResolver(firestore, contentType, rowsWithoutId);
  return (row) => (row.fields.id ? String(row.fields.id) : findId(row));
}
