// An imported item's id is the digest of its key. `contentKeys/{digest}` lists the other items with
// that key: those from a form or a feed, and those whose key an editor has changed.

import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { ContentRecord, ContentType } from '@/domain/content/contentTypes';
import { getItemKey } from '@/domain/imports/itemKeys';

import { computeDigest } from '../digest';
import type { ContentChange, DocumentWrite } from './projection';

type Fields = Record<string, unknown>;

/** The types that an import finds by key. It finds daily entries by id and the others by name. */
export const KEYED_TYPES: ContentType[] = [
  'sermons',
  'hymns',
  'recordings',
  'scheduleSlots',
  'episodes',
  'movies',
  'newsItems',
  'feeds',
];

export function computeKeyDigest(contentType: ContentType, fields: Fields): string {
  return computeDigest([contentType, getItemKey(contentType, fields)]);
}

export function projectContentKey(
  contentType: ContentType,
  { before, after }: ContentChange<ContentRecord>,
): DocumentWrite[] {
  if (!KEYED_TYPES.includes(contentType)) return [];

  function listWrites(item: ContentRecord, itemIds: FieldValue): DocumentWrite[] {
    const digest = computeKeyDigest(contentType, item);
    if (digest === item.id) return [];
    return [{ operation: 'merge', path: `contentKeys/${digest}`, data: { itemIds } }];
  }

  if (before && after && getItemKey(contentType, before) === getItemKey(contentType, after)) {
    return [];
  }
  return [
    ...(before ? listWrites(before, FieldValue.arrayRemove(before.id)) : []),
    ...(after ? listWrites(after, FieldValue.arrayUnion(after.id)) : []),
  ];
}

/** Returns a function that lists the ids that an item with the key of one of `records` can have. */
export async function loadKeyDirectory(
  firestore: Firestore,
  contentType: ContentType,
  records: Fields[],
): Promise<(record: Fields) => string[]> {
  const digests = new Set(records.map((record) => computeKeyDigest(contentType, record)));
  const references = [...digests].map((digest) => firestore.doc(`contentKeys/${digest}`));
  const snapshots = references.length > 0 ? await firestore.getAll(...references) : [];
  const idsByDigest = new Map<string, string[] | undefined>(
    snapshots.map((snapshot) => [snapshot.id, snapshot.get('itemIds')]),
  );

  return function listCandidateIds(record) {
    const digest = computeKeyDigest(contentType, record);
    return [digest, ...(idsByDigest.get(digest) ?? [])];
  };
}
