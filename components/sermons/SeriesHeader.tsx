import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CopticCross, PatternedGradient, pickGradient } from '@/components/brand';
import { Button, Text } from '@/components/ui';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/layout';
import { useStoredValue } from '@/contexts/StorageContext';
import { findPartToContinue } from '@/domain/sermons/findPartToContinue';
import type { SermonEntry } from '@/domain/sermons/schemas';
import { usePlaySermon } from '@/hooks/sermons/usePlaySermon';
import { useLocale } from '@/hooks/useLocale';
import { POSITIONS_STORE } from '@/lib/playback/positions';
import { buildSermonItem } from '@/lib/sermons/buildSermonItem';

import { SermonCount } from './SermonCount';

interface SeriesHeaderProps {
  seriesId: string;
  name: string;
  /** The loaded parts, in order. */
  sermons: SermonEntry[];
  count: number | undefined;
}

/** `children` go beside the play button. */
export function SeriesHeader({
  seriesId,
  name,
  sermons,
  count,
  children,
}: PropsWithChildren<SeriesHeaderProps>) {
  return (
    <PatternedGradient gradient={pickGradient(seriesId)} style={styles.card}>
      <View style={styles.titleRow}>
        <View style={styles.texts}>
          <Text variant="headline" role="heading">
            {name}
          </Text>
          <SermonCount count={count} />
        </View>
        <CopticCross size={56} />
      </View>
      <View style={styles.buttons}>
        <PlaySeriesButton sermons={sermons} />
        {children}
      </View>
    </PatternedGradient>
  );
}

function PlaySeriesButton({ sermons }: { sermons: SermonEntry[] }) {
  const { t } = useLocale();
  const playSermon = usePlaySermon();
  const sermonIds = sermons.map((sermon) => sermon.sermonId);
  const partIndex = useStoredValue(POSITIONS_STORE, (positions) =>
    findPartToContinue(
      sermonIds,
      positions.filter((position) => position.itemType === 'sermon'),
    ),
  );

  const sermon = sermons[partIndex ?? 0];
  if (!sermon) return null;
  return (
    <Button
      isCompact
      icon="play"
      label={
        partIndex === undefined
          ? t('sermons.series.start')
          : t('sermons.series.continue', { partNumber: partIndex + 1 })
      }
      onPress={() => playSermon(buildSermonItem(sermon))}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radius.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
});
