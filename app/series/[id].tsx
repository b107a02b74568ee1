import { useLocalSearchParams } from 'expo-router';

import { StackScreen } from '@/components/navigation';
import { MissingSeries } from '@/components/sermons/MissingSeries';
import { SeriesParts } from '@/components/sermons/SeriesParts';
import { getLocalizedName } from '@/domain/localization';
import { seriesSchema } from '@/domain/sermons/schemas';
import { useCachedDocument } from '@/hooks/useCachedQuery';
import { useLocale } from '@/hooks/useLocale';

export default function SeriesScreen() {
  const { t, language } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedDocument('series', id, seriesSchema);

  return (
    <StackScreen title={t('sermons.series.title')}>
      {query.data ? (
        <SeriesParts seriesId={id} name={getLocalizedName(query.data, language)} />
      ) : (
        <MissingSeries
          query={query}
          title={t('sermons.series.missing.title')}
          message={t('sermons.series.missing.message')}
        />
      )}
    </StackScreen>
  );
}
