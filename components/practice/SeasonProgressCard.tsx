import type { PropsWithChildren } from 'react';

import { SeasonCard } from '@/components/hymns/SeasonCard';
import { ProgressRing, Text } from '@/components/ui';
import type { SeasonSummary } from '@/domain/hymns/catalogue';
import { getLocalizedName } from '@/domain/localization';
import { useSeasonProgress } from '@/hooks/hymns/useHymnProgress';
import { useLocale } from '@/hooks/useLocale';

function MemorisedRing({ season }: { season: SeasonSummary }) {
  const { t } = useLocale();
  const progress = useSeasonProgress(season);
  const fraction = progress.memorisedCount / Math.max(1, progress.totalCount);

  return (
    <ProgressRing
      accessible
      aria-label={t('practice.memorisedCount', progress)}
      fraction={fraction}
      size={84}
      strokeWidth={6}
      color="accent"
      trackColor="surfaceMuted"
    >
      <Text
        variant="label"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
      >
        {t('practice.memorisedFraction', progress)}
      </Text>
    </ProgressRing>
  );
}

interface SeasonProgressCardProps {
  season: SeasonSummary;
  label?: string;
}

export function SeasonProgressCard(props: PropsWithChildren<SeasonProgressCardProps>) {
  const { language } = useLocale();
  return (
    <SeasonCard
      {...props}
      title={getLocalizedName(props.season, language)}
      trailing={<MemorisedRing season={props.season} />}
    />
  );
}
