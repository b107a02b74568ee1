import { StyleSheet, View } from 'react-native';

import { LEFT_TO_RIGHT, MIN_TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { WAVEFORM_BAR_COUNT } from '@/lib/media/voiceRecording';

const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 32;

interface WaveformProps {
  /** From 0 to 1. Bars without a level are flat. */
  levels: number[];
  /** The highlighted part, from 0 to 1. */
  fraction: number;
}

export function Waveform({ levels, fraction }: WaveformProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.waveform, LEFT_TO_RIGHT]}>
      {Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(BAR_WIDTH, (levels[index] ?? 0) * MAX_BAR_HEIGHT),
              backgroundColor: colors.accent,
              opacity: index < fraction * WAVEFORM_BAR_COUNT ? 1 : 0.3,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
    minHeight: MIN_TOUCH_SIZE,
    pointerEvents: 'none',
  },
  bar: { flexShrink: 1, width: BAR_WIDTH, borderRadius: BAR_WIDTH },
});
