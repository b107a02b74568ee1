import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/ui';
import { SCREEN_MARGIN, spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { useSearchText } from '@/hooks/useSearchText';
import { HymnSearchResults } from './HymnSearchResults';
import { SeasonList } from './SeasonList';

export function HymnEncyclopedia() {
  const { t } = useLocale();
  const { searchText, setSearchText, queryTokens } = useSearchText();

  return (
    <>
      <View style={styles.searchField}>
        <SearchField
          label={t('hymns.search.label')}
          placeholder={t('hymns.search.placeholder')}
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
