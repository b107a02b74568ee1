import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/ui';
import { SCREEN_MARGIN, spacing } from '@/constants/layout';
import { parseSearchQuery } from '@/domain/search/searchTokens';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLocale } from '@/hooks/useLocale';

import { HymnSearchResults } from './HymnSearchResults';
import { SeasonList } from './SeasonList';

export function HymnEncyclopedia() {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const queryTokens = parseSearchQuery(useDebouncedValue(searchText));

  return (
    <>
      <View style={styles.searchField}>
        <SearchField
          label={t('hymns.search.label')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {queryTokens.length > 0 ? (
        <HymnSearchResults queryTokens={queryTokens} onClear={() => setSearchText('')} />
      ) : (
        <SeasonList />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchField: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
