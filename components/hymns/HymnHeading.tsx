import type { PropsWithChildren } from 'react';

import type { Hymn } from '@/domain/hymns/schemas';
import { getLocalizedName, getLocalizedTitle } from '@/domain/localization';
import { useSeason } from '@/hooks/hymns/useSeasons';
import { useLocale } from '@/hooks/useLocale';

import { SeasonCard } from './SeasonCard';

export function HymnHeading({ hymn, children }: PropsWithChildren<{ hymn: Hymn }>) {
  const { language } = useLocale();
  const season = useSeason(hymn.seasonId);
  return (
    <SeasonCard
      season={season}
      label={season && getLocalizedName(season, language)}
      title={getLocalizedTitle(hymn, language)}
    >
      {children}
    </SeasonCard>
  );
}
