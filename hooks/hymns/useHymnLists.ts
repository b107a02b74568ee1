import { collection, query, where } from 'firebase/firestore';

import { usePreferences } from '@/contexts/PreferencesContext';
import { hymnEntrySchema } from '@/domain/hymns/catalogue';
import { buildTokenFilters } from '@/lib/search/tokenFilters';

import { usePagedQuery } from '../usePagedQuery';

const SORT_FIELDS = { ar: 'sortKeyAr', en: 'sortKeyEn' };

// A search entry carries its tokens, which makes it several times the size of a list entry.
const SEARCH_PAGE_SIZE = 15;

export function useSeasonHymns(seasonId: string, scope: 'encyclopedia' | 'course') {
  const { language } = usePreferences();
  const filters = [where('seasonId', '==', seasonId)];
  if (scope === 'course') filters.push(where('inCourse', '==', true));

  return usePagedQuery({
    queryKey: ['hymns', scope, seasonId, language],
    itemSchema: hymnEntrySchema,
    buildQuery: (firestore) => query(collection(firestore, 'hymnListEntries'), ...filters),
    order: { field: SORT_FIELDS[language], direction: 'asc' },
    isSaved: true,
  });
}

export function useHymnSearch(queryTokens: string[]) {
  return usePagedQuery({
    queryKey: ['hymns', 'search', queryTokens],
    itemSchema: hymnEntrySchema,
    buildQuery: (firestore) =>
      query(collection(firestore, 'hymnSearchEntries'), ...buildTokenFilters(queryTokens)),
    pageSize: SEARCH_PAGE_SIZE,
    isSaved: false,
  });
}
