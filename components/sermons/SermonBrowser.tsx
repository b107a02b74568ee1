import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/navigation';
import { EmptyState, SearchField } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useSermonSearch } from '@/hooks/sermons/useSermonLists';
import { useLocale } from '@/hooks/useLocale';
import { useSearchText } from '@/hooks/useSearchText';
import { FilterChips, type SermonFilters } from './FilterChips';
import { SeriesLink } from './SeriesLink';
import { SermonCount } from './SermonCount';
import { SermonRow } from './SermonRow';

export function SermonBrowser() {
  const { t } = useLocale();
  const { searchText, setSearchText, queryTokens } = useSearchText();
  const [filters, setFilters] = useState<SermonFilters>({});
  const { query, sermons, count } = useSermonSearch({
    queryTokens,
    speakerId: filters.speakerId?.value,
    topic: filters.topic?.value,
    seriesId: filters.seriesId?.value,
  });

  const isSearching = queryTokens.length > 0 || Object.values(filters).some(Boolean);
  const isEmpty = sermons?.length === 0;
  const hasSeriesLink = !isSearching || filters.seriesId !== undefined;

  function clearSearch() {
    setSearchText('');
    setFilters({});
  }

  return (
    <PagedList
      query={query}
      items={sermons}
      renderItem={(sermon) => <SermonRow sermon={sermon} queryTokens={queryTokens} />}
      header={
        <View style={styles.header}>
          <SearchField
            label={t('sermons.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <FilterChips filters={filters} onChange={setFilters} />
          {!isEmpty && hasSeriesLink && <SeriesLink series={filters.seriesId} />}
          {!isEmpty && (
            <View style={styles.count}>
              <SermonCount count={count} />
            </View>
          )}
        </View>
      }
      empty={
        isSearching ? (
          <EmptyState
            icon="search-outline"
            title={t('sermons.noMatches.title')}
            message={t('sermons.noMatches.message')}
            action={{ label: t('sermons.showAll'), onPress: clearSearch }}
          />
        ) : (
          <EmptyState
            icon="mic-outline"
            title={t('sermons.empty.title')}
            message={t('sermons.empty.message')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  count: { marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
});
