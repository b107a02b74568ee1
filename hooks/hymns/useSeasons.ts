import { getLiturgicalDay } from '@/domain/calendar/liturgicalDay';
import {
  findCurrentSeason,
  listSeasons,
  SEASON_INDEX_PATH,
  seasonIndexSchema,
  type SeasonSummary,
} from '@/domain/hymns/catalogue';
import { fetchDocument } from '@/lib/firebase/reads';

import { useToday } from '../calendar/useToday';
import { useCachedQuery } from '../useCachedQuery';

export function useSeasonIndex() {
  return useCachedQuery({
    queryKey: ['seasons', 'index'],
    schema: seasonIndexSchema,
    fetchResult: async (firestore) =>
      (await fetchDocument(firestore, SEASON_INDEX_PATH, seasonIndexSchema)) ??
      seasonIndexSchema.parse({}),
  });
}

/** `undefined` while the index is loading and for an unknown `seasonId`. */
export function useSeason(seasonId: string): SeasonSummary | undefined {
  const { data: index } = useSeasonIndex();
  return index && listSeasons(index).find((season) => season.id === seasonId);
}

export function useCurrentSeason(seasons: SeasonSummary[]): SeasonSummary | undefined {
  return findCurrentSeason(seasons, getLiturgicalDay(useToday()).season);
}
