import { router } from 'expo-router';

import { ScreenScrollView } from '@/components/navigation';
import { EmptyState, ListGroup, ListItem, OfflineBanner, QueryContent } from '@/components/ui';
import { listSeasons } from '@/domain/hymns/catalogue';
import { getLocalizedName } from '@/domain/localization';
import { useCurrentSeason, useSeasonIndex } from '@/hooks/hymns/useSeasons';
import { useLocale } from '@/hooks/useLocale';
import { SeasonArtwork } from './SeasonArtwork';

/** The seasons that have hymns, the current one first. */
export function SeasonList() {
  const { t, language, joinDetails } = useLocale();
  const query = useSeasonIndex();
  const seasons = query.data
    ? listSeasons(query.data).filter(({ hymnCount }) => hymnCount > 0)
    : [];
  const currentSeason = useCurrentSeason(seasons);
  const otherSeasons = seasons.filter((season) => season !== currentSeason);

  const rows = (currentSeason ? [currentSeason, ...otherSeasons] : seasons).map((season) => (
    <ListItem
      key={season.id}
      leading={<SeasonArtwork season={season} size={48} />}
      title={getLocalizedName(season, language)}
      subtitle={joinDetails(
        season === currentSeason && t('hymns.thisSeason'),
        t('hymns.hymnCount', { count: season.hymnCount }),
      )}
      onPress={() => router.push(`/seasons/${season.id}`)}
    />
  ));

  return (
    <ScreenScrollView onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      <QueryContent query={query}>
        {() =>
          rows.length > 0 ? (
            <ListGroup>{rows}</ListGroup>
          ) : (
            <EmptyState
              icon="musical-notes-outline"
              title={t('hymns.empty.title')}
              message={t('hymns.empty.message')}
              action={{ label: t('common.checkAgain'), onPress: query.refetch }}
            />
          )
        }
      </QueryContent>
    </ScreenScrollView>
  );
}
