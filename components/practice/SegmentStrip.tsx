import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { Text, Touchable } from '@/components/ui';
import { LEFT_TO_RIGHT, MIN_TOUCH_SIZE, radius, spacing } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import type { LoopSegment } from '@/domain/hymns/schemas';
import { getSegmentKey, isSameSegment } from '@/domain/practice/segments';
import { usePlayback } from '@/hooks/playback/usePlayback';
import { useSegments } from '@/hooks/practice/useSegments';
import { useLocale } from '@/hooks/useLocale';
import { isSameItem } from '@/lib/playback/audioItem';
import type { SegmentPlayer } from '@/lib/practice/segmentPlayer';

interface SegmentProps {
  player: SegmentPlayer;
  /** Unset for the whole recording. */
  segment?: LoopSegment;
}

function PlayedFraction({ player, segment }: SegmentProps) {
  const { colors } = useTheme();
  const percent = usePlayback(({ item, positionSec, durationSec }) => {
    const { startSec, endSec } = segment ?? { startSec: 0, endSec: durationSec };
    if (!isSameItem(item, player.item) || endSec === 0) return 0;
    return Math.max(0, (100 * (positionSec - startSec)) / (endSec - startSec));
  });
  return <View style={[styles.played, { width: `${percent}%`, backgroundColor: colors.accent }]} />;
}

interface SegmentButtonProps extends SegmentProps, Pick<ViewProps, 'onLayout' | 'aria-label'> {
  label: string;
}

function SegmentButton({ player, segment, label, ...viewProps }: SegmentButtonProps) {
  const { colors } = useTheme();
  const isSelected = useStore(player.store, (state) => isSameSegment(state.segment, segment));
  const fill = isSelected
    ? { backgroundColor: colors.accentSurface, borderColor: colors.accent }
    : { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted };

  return (
    <Touchable
      {...viewProps}
      aria-selected={isSelected}
      onPress={() => player.playSegment(segment)}
      style={[styles.target, segment && { flexGrow: segment.endSec - segment.startSec }]}
    >
      <View style={[styles.segment, fill]}>
        {isSelected && <PlayedFraction player={player} segment={segment} />}
        <Text
          variant="captionStrong"
          color={isSelected ? 'text' : 'textMuted'}
          align="center"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One button for each segment, as wide as the segment is long. It scrolls when there are many. */
export function SegmentStrip({ player }: { player: SegmentPlayer }) {
  const { t, formatNumber } = useLocale();
  const { segments, getSegmentName } = useSegments(player.recording);
  const selectedKey = useStore(player.store, (state) => getSegmentKey(state.segment));
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsByKey = useRef(new Map<string, number>());

  useEffect(() => {
    const offset = offsetsByKey.current.get(selectedKey) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - 2 * MIN_TOUCH_SIZE) });
  }, [selectedKey]);

  return (
    <View style={LEFT_TO_RIGHT}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        <SegmentButton
          player={player}
          label={t('practice.all')}
          aria-label={t('practice.wholeHymn')}
        />
        {segments.map((segment, index) => (
          <SegmentButton
            key={getSegmentKey(segment)}
            player={player}
            segment={segment}
            label={formatNumber(index + 1)}
            aria-label={getSegmentName(segment)}
            onLayout={({ nativeEvent }) =>
              offsetsByKey.current.set(getSegmentKey(segment), nativeEvent.layout.x)
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, gap: spacing.xs },
  target: { paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
    overflow: 'hidden',
  },
  played: { position: 'absolute', top: 0, bottom: 0, opacity: 0.4 },
});
