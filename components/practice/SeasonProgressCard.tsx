import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

import { SeasonCard } from '@/components/hymns/SeasonCard';
import { ProgressRing, Text } from '@/components/ui';
import type { SeasonSummary } from '@/domain/hymns/catalogue';
import { getLocalizedName } from '@/domain/localization';
import { useSeasonProgress } from '@/hooks/hymns/useHymnProgress';
import { useLocale } from '@/hooks/useLocale';

/** In a narrower window the large ring would wrap the label of the card's button. */
const MIN_WIDTH_FOR_LARGE_RING = 360;

function MemorisedRing({ season }: { season: SeasonSummary }) {
  const { t } = useLocale();
  const { width } = useWindowDimensions();
  const progress = useSeasonProgress(season);
  const fraction = progress.memorisedCount / Math.max(1, progress.totalCount);

  return (
    <ProgressRing
      accessible
      aria-label={t('practice.memorisedCount', progress)}
      fraction={fraction}
      size={width >= MIN_WIDTH_FOR_LARGE_RING ? 84 : 64}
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
