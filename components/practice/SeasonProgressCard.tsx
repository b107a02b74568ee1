import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { SeasonCard } from '@/components/hymns/SeasonCard';
import { Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import type { SeasonSummary } from '@/domain/hymns/catalogue';
import { getLocalizedName } from '@/domain/localization';
import { useSeasonProgress } from '@/hooks/hymns/useHymnProgress';
import { useLocale } from '@/hooks/useLocale';

const RING_SIZE = 84;
const CIRCLE = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 38, strokeWidth: 6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

function ProgressRing({ season }: { season: SeasonSummary }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const progress = useSeasonProgress(season);
  const fraction = progress.memorisedCount / Math.max(1, progress.totalCount);

  return (
    <View accessible aria-label={t('practice.memorisedCount', progress)} style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.drawing}>
        <Circle {...CIRCLE} stroke={colors.surfaceMuted} />
        <Circle
          {...CIRCLE}
          stroke={colors.accent}
          strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
        />
      </Svg>
      <Text
        variant="label"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
      >
        {t('practice.memorisedFraction', progress)}
      </Text>
    </View>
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
      trailing={<ProgressRing season={props.season} />}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    padding: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
