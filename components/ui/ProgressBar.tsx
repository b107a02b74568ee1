import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Leave it out where text beside the bar already states the progress. */
  label?: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible={label !== undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radius.full },
  fill: { height: 4, borderRadius: radius.full },
});
