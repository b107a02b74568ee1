import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { PatternedGradient, pickGradient } from '@/components/brand';
import { Icon, ListItem } from '@/components/ui';
import { radius } from '@/constants/layout';
import { getLocalizedName } from '@/domain/localization';
import type { FilterEntry } from '@/domain/sermons/schemas';
import { useLocale } from '@/hooks/useLocale';

/** Opens `series` in order, or the Bible teaching when no series is given. */
export function SeriesLink({ series }: { series?: FilterEntry }) {
  const { t, language } = useLocale();
  return (
    <PatternedGradient
      gradient={series ? pickGradient(series.value) : 'annual'}
      style={styles.card}
    >
      {series ? (
        <ListItem
          leading={<Icon name="list-outline" size={28} color="accent" />}
          title={getLocalizedName(series, language)}
          subtitle={t('sermons.series.listenInOrder')}
          onPress={() => router.push(`/series/${series.value}`)}
        />
      ) : (
        <ListItem
          leading={<Icon name="book-outline" size={28} color="accent" />}
          title={t('sermons.bibleTeaching.title')}
          subtitle={t('sermons.bibleTeaching.subtitle')}
          onPress={() => router.push('/series')}
        />
      )}
    </PatternedGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg },
});
