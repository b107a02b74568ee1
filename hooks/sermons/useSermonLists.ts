import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePreferences } from '@/contexts/PreferencesContext';
import { useServices } from '@/contexts/ServicesContext';
import { filterEntrySchema, sermonEntrySchema, type SermonEntry } from '@/domain/sermons/schemas';
import { matchesSermonSearch, type SermonSearch } from '@/domain/sermons/search';
import { useRemainingSec } from '@/hooks/playback/useSavedPosition';
import { useNetwork } from '@/hooks/useNetwork';
import { usePagedQuery, type PagedQueryResult } from '@/hooks/usePagedQuery';
import { fetchCount } from '@/lib/firebase/reads';
import {
  buildFilterEntryQuery,
  buildSermonQuery,
  type FilterEntrySearch,
} from '@/lib/sermons/sermonQueries';

function useNewestSermons({ queryTokens = [], ...facets }: SermonSearch, enabled = true) {
  return usePagedQuery({
    queryKey: ['sermonSearchEntries', 'newest', facets, queryTokens],
    itemSchema: sermonEntrySchema,
    buildQuery: (firestore) => buildSermonQuery(firestore, { ...facets, queryTokens }),
    isSaved: queryTokens.length === 0,
    enabled,
  });
}

/** The number of matches, up to `MAX_DOCUMENT_COUNT`. It costs no read when `list` is complete. */
function useSermonCount(search: SermonSearch, list: PagedQueryResult<SermonEntry>) {
  const { firestore } = useServices();
  const { data: count } = useQuery({
    queryKey: ['sermonSearchEntries', 'count', search],
    queryFn: () => fetchCount(buildSermonQuery(firestore, search)),
    enabled: list.hasNextPage,
  });
  return list.hasNextPage ? count : list.data?.length;
}

/** The matches, newest first. Offline, `sermons` are the matches in the saved first page. */
export function useSermonSearch(search: SermonSearch) {
  const { isOnline } = useNetwork();
  const query = useNewestSermons(search);
  const count = useSermonCount(search, query);
  const { data: savedSermons } = useNewestSermons({}, false);

  const sermons =
    query.data || isOnline
      ? query.data
      : savedSermons?.filter((sermon) => matchesSermonSearch(sermon, search));
  return { query, sermons, count };
}

/** The sermons of a series, first part first. */
export function useSeriesSermons(seriesId: string) {
  const query = usePagedQuery({
    queryKey: ['sermonSearchEntries', 'series', seriesId],
    itemSchema: sermonEntrySchema,
    buildQuery: (firestore) => buildSermonQuery(firestore, { seriesId }),
    order: { field: 'seriesSortKey', direction: 'asc' },
    isSaved: true,
  });

  // A listener who has finished the last loaded part continues on a later page.
  const { data: sermons, hasNextPage, fetchNextPage } = query;
  const lastSermonId = sermons?.at(-1)?.sermonId ?? '';
  const needsNextPage = useRemainingSec('sermon', lastSermonId) === 0 && hasNextPage;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, lastSermonId, fetchNextPage]);

  return { query, count: useSermonCount({ seriesId }, query) };
}

/** The speakers, topics or series of a filter sheet. */
export function useFilterEntries(search: FilterEntrySearch) {
  const { language } = usePreferences();
  const isBrowsing = search.queryTokens.length === 0;
  return usePagedQuery({
    queryKey: ['sermonFilterEntries', search, language],
    itemSchema: filterEntrySchema,
    buildQuery: (firestore) => buildFilterEntryQuery(firestore, search),
    // Ordering a search would need a composite index for every token.
    order: isBrowsing ? { field: `sortKeys.${language}`, direction: 'asc' } : undefined,
    isSaved: isBrowsing,
  });
}
