import { isDeepStrictEqual } from 'node:util';

import type { ContentRecord, ContentType } from '@/domain/content/contentTypes';

/** Fields that the server maintains, whatever an editor sends. */
const SERVER_FIELDS = ['source', 'lastFetchedAt', 'lastError'];

function toComparable(item: ContentRecord | null | undefined): unknown {
  if (!item) return null;
  const fields = Object.entries(item).filter(([field]) => !SERVER_FIELDS.includes(field));
  return JSON.parse(JSON.stringify(Object.fromEntries(fields)));
}

export function haveSameContent(
  first: ContentRecord | null | undefined,
  second: ContentRecord | null | undefined,
): boolean {
  return isDeepStrictEqual(toComparable(first), toComparable(second));
}

/** The values of the server's fields after an editor changes `storedItem`. */
export function getServerFields(contentType: ContentType, storedItem: ContentRecord | undefined) {
  const fields = Object.fromEntries(SERVER_FIELDS.map((field) => [field, storedItem?.[field]]));
  return contentType === 'dailyEntries' ? { ...fields, source: 'editor' } : fields;
}
