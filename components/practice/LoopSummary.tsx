import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useStoredValue } from '@/contexts/StorageContext';
import { useItemStatus } from '@/hooks/playback/usePlayback';
import { useSegments } from '@/hooks/practice/useSegments';
import { useLocale } from '@/hooks/useLocale';
import { PRACTICE_STORE } from '@/lib/practice/practiceStore';
import type { SegmentPlayer } from '@/lib/practice/segmentPlayer';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };

/** Says which segment plays, which repetition this is, and whose turn it is. */
export function LoopSummary({ player }: { player: SegmentPlayer }) {
  const { t, language, joinDetails } = useLocale();
  const { segment, pass, isFinished } = useStore(player.store);
  const { repeatCount, hasSilenceInterval } = useStoredValue(PRACTICE_STORE, (data) => data);
  const { getSegmentName, formatSegmentRange } = useSegments(player.recording);
  const isRunning = useItemStatus(player.item) !== 'idle' && !isFinished;

  const repetition =
    repeatCount === 'endless'
      ? t('practice.repetition', { number: pass.repetition })
      : t('practice.repetitionOfTotal', {
          number: Math.min(pass.repetition, repeatCount),
          total: repeatCount,
        });

  return (
    <View style={styles.summary}>
      <Text {...LINE_PROPS} variant="bodyStrong">
        {joinDetails(getSegmentName(segment), isRunning && repeatCount !== 1 && repetition)}
      </Text>
      {isRunning && pass.phase === 'silenceInterval' ? (
        <Text {...LINE_PROPS} variant="captionStrong" color="accentForeground" aria-live="polite">
          {t('practice.singBack.now')}
        </Text>
      ) : (
        <Text {...LINE_PROPS} variant="caption" color="textMuted">
          {joinDetails(
            segment ? formatSegmentRange(segment) : player.item.subtitle[language],
            hasSilenceInterval && t('practice.singBack.next'),
          )}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, marginEnd: spacing.xs },
});
