import type { ContentRecord, ContentType } from '@/domain/content/contentTypes';
import {
  entryDetailsSchema,
  findText,
  getItemTitles,
  getNameKey,
  type EditorEntry,
} from '@/domain/content/editorEntry';
import { PARENT_FIELDS } from '@/domain/content/references';
import { foldText } from '@/domain/search/foldText';
import { buildTokenMap } from '@/domain/search/searchTokens';

import type { ContentChange, DocumentWrite } from './projection';

const LATEST_TIME_MS = Date.UTC(9999, 0);
const SORT_ORDER_OFFSET = 1e9;

function padNumber(value: number): string {
  return String(value).padStart(15, '0');
}

function getSortKey({ details, title }: Omit<EditorEntry, 'id'>): string {
  const instant = details.publishedAt ?? details.airedAt;
  if (instant) return padNumber(LATEST_TIME_MS - instant.getTime());
  if (details.start) return `${details.weekday} ${details.start}`;
  if (details.sortOrder !== undefined) return padNumber(SORT_ORDER_OFFSET + details.sortOrder);
  return foldText(title).slice(0, 60);
}

function createEntry(contentType: ContentType, item: ContentRecord): EditorEntry {
  const entry = {
    itemId: item.id,
    ...getItemTitles(item),
    parentId: findText(item, PARENT_FIELDS[contentType] ?? ''),
    details: entryDetailsSchema.parse(item),
  };
  return { ...entry, id: `${contentType}_${getSortKey(entry)}_${item.id}` };
}

export function projectEditorEntry(
  contentType: ContentType,
  { before, after }: ContentChange<ContentRecord>,
): DocumentWrite[] {
  if (contentType === 'sermons' || contentType === 'dailyEntries') return [];

  const writes: DocumentWrite[] = [];
  const previousEntry = before && createEntry(contentType, before);
  const entry = after && createEntry(contentType, after);
  if (previousEntry && previousEntry.id !== entry?.id) {
    writes.push({ operation: 'delete', path: `editorSearchEntries/${previousEntry.id}` });
  }
  if (entry) {
    const titles = [entry.title, entry.titleAr, entry.titleEn].filter(
      (title) => title !== undefined,
    );
    const data = {
      ...entry,
      contentType,
      nameKeys: [...new Set(titles.map((title) => getNameKey(contentType, title)))],
      tokens: buildTokenMap(titles),
    };
    writes.push({ operation: 'set', path: `editorSearchEntries/${entry.id}`, data });
  }
  return writes;
}
