import { router, useLocalSearchParams } from 'expo-router';

import { CopticCross } from '@/components/brand';
import { HymnRow } from '@/components/hymns/HymnRow';
import { SeasonCard } from '@/components/hymns/SeasonCard';
import { SeasonHymnList } from '@/components/hymns/SeasonHymnList';
import { StackScreen } from '@/components/navigation';
import { getLocalizedName } from '@/domain/localization';
import { useSeason } from '@/hooks/hymns/useSeasons';
import { useLocale } from '@/hooks/useLocale';

export default function SeasonScreen() {
  const { t, language } = useLocale();
  const { seasonId } = useLocalSearchParams<{ seasonId: string }>();
  const season = useSeason(seasonId);

  return (
    <StackScreen title={t('hymns.encyclopedia')}>
      <SeasonHymnList
        seasonId={seasonId}
        scope="encyclopedia"
        header={
          season && (
            <SeasonCard
              season={season}
              label={t('hymns.hymnCount', { count: season.hymnCount })}
              title={getLocalizedName(season, language)}
              trailing={<CopticCross size={64} />}
            />
          )
        }
        renderItem={(entry) => (
          <HymnRow entry={entry} onPress={() => router.push(`/hymns/${entry.id}`)} />
        )}
      />
    </StackScreen>
  );
}
