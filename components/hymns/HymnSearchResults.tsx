import { router } from 'expo-router';

import { PagedList } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import { useStoredValue } from '@/contexts/StorageContext';
import { matchesSearchQuery } from '@/domain/search/searchTokens';
import { useHymnSearch } from '@/hooks/hymns/useHymnLists';
import { useSeasonIndex } from '@/hooks/hymns/useSeasons';
import { useLocale } from '@/hooks/useLocale';
import { SAVED_HYMNS_STORE } from '@/lib/hymns/savedHymns';

import { HymnRow } from './HymnRow';

interface HymnSearchResultsProps {
  queryTokens: string[];
  onClear(): void;
}

/** Until the server answers, and so without a connection, it lists the saved hymns that match. */
export function HymnSearchResults({ queryTokens, onClear }: HymnSearchResultsProps) {
  const { t } = useLocale();
  const query = useHymnSearch(queryTokens);
  const { data: index } = useSeasonIndex();
  const savedEntries = useStoredValue(SAVED_HYMNS_STORE, (entries) => entries);
  const entries =
    query.data ??
    savedEntries.filter(({ titleAr, titleEn, incipit }) =>
      matchesSearchQuery(`${titleAr} ${titleEn} ${incipit}`, queryTokens),
    );

  return (
    <PagedList
      query={query}
      items={entries}
      renderItem={(entry) => (
        <HymnRow
          entry={entry}
          season={index?.seasons[entry.seasonId]}
          queryTokens={queryTokens}
          onPress={() => router.push(`/hymns/${entry.id}`)}
        />
      )}
      empty={
        <EmptyState
          icon="search-outline"
          title={t('hymns.search.emptyTitle')}
          message={t('hymns.search.emptyMessage')}
          action={{ label: t('hymns.search.emptyAction'), onPress: onClear }}
        />
      }
    />
  );
}
