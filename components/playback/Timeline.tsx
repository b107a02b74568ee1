import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { LEFT_TO_RIGHT, MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useLocale } from '@/hooks/useLocale';

const ACCESSIBILITY_STEP_SEC = 30;

interface TimelineProps {
  positionSec: number;
  /** 0 while the length is unknown. */
  durationSec: number;
  /** Called once, when the thumb is released. */
  onSeek(positionSec: number): void;
}

export function Timeline({ positionSec, durationSec, onSeek }: TimelineProps) {
  const { t, formatPosition } = useLocale();
  const { colors } = useTheme();
  const [drag, setDrag] = useState<{ startSec: number; thumbSec: number }>();
  const shownSec = drag?.thumbSec ?? positionSec;

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the trait that enables increment and decrement.
      accessibilityRole="adjustable"
      aria-label={t('playback.position')}
      aria-valuetext={t('playback.positionOfDuration', {
        position: formatPosition(shownSec),
        duration: formatPosition(durationSec),
      })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const offsetSec =
          ACCESSIBILITY_STEP_SEC * (nativeEvent.actionName === 'increment' ? 1 : -1);
        onSeek(Math.min(Math.max(0, positionSec + offsetSec), durationSec));
      }}
      style={LEFT_TO_RIGHT}
    >
      <Slider
        testID="timeline-slider"
        importantForAccessibility="no"
        // A value that changes during a drag would pull the thumb from under the finger.
        value={drag?.startSec ?? positionSec}
        maximumValue={Math.max(1, Math.floor(durationSec))}
        step={1}
        tapToSeek
        disabled={durationSec === 0}
        onSlidingStart={() => setDrag({ startSec: positionSec, thumbSec: positionSec })}
        onValueChange={(thumbSec) => setDrag((current) => current && { ...current, thumbSec })}
        onSlidingComplete={(thumbSec) => {
          onSeek(thumbSec);
          setDrag(undefined);
        }}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        thumbSize={16}
        style={styles.slider}
      />
      <View style={styles.times}>
        <Text variant="caption" color="textMuted" style={styles.time}>
          {formatPosition(shownSec)}
        </Text>
        {durationSec > 0 && (
          <Text variant="caption" color="textMuted" style={styles.time}>
            {`−${formatPosition(durationSec - shownSec)}`}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android's SeekBar has its own padding at both ends.
  slider: { height: MIN_TOUCH_SIZE, marginHorizontal: Platform.OS === 'android' ? -spacing.lg : 0 },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
  time: { fontVariant: ['tabular-nums'], writingDirection: 'ltr' },
});
