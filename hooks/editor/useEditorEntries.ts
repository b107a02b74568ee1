import { collection, query, where } from 'firebase/firestore';

import type { ContentType } from '@/domain/content/contentTypes';
import { editorEntrySchema, type EditorEntry } from '@/domain/content/editorEntry';
import { parseSearchQuery } from '@/domain/search/searchTokens';
import { sermonEntrySchema } from '@/domain/sermons/schemas';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { ACCOUNT_SCOPE } from '@/lib/queries';
import { buildTokenFilters } from '@/lib/search/tokenFilters';

const sermonAsEditorEntrySchema = sermonEntrySchema.transform(
  ({ id, sermonId, title, titleAr, titleEn, publishedAt, durationSec }): EditorEntry => ({
    id,
    itemId: sermonId,
    title,
    titleAr,
    titleEn,
    details: { date: publishedAt, durationSec },
  }),
);

/** The items of one content type that match `searchText` and belong to `parentId`. */
export function useEditorEntries(contentType: ContentType, searchText: string, parentId?: string) {
  const tokens = parseSearchQuery(useDebouncedValue(searchText));

  return usePagedQuery<EditorEntry>({
    queryKey: [ACCOUNT_SCOPE, 'editorEntries', contentType, parentId, tokens],
    itemSchema: contentType === 'sermons' ? sermonAsEditorEntrySchema : editorEntrySchema,
    buildQuery(firestore) {
      const filters = buildTokenFilters(tokens);
      if (contentType === 'sermons')
        return query(collection(firestore, 'sermonSearchEntries'), ...filters);
      if (parentId) filters.push(where('parentId', '==', parentId));
      return query(
        collection(firestore, 'editorSearchEntries'),
        where('contentType', '==', contentType),
        ...filters,
      );
    },
    isSaved: false,
    staleTime: 0,
  });
}
