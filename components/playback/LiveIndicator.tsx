import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useLocale } from '@/hooks/useLocale';

/** Replaces the timeline, which a live stream does not have. */
export function LiveIndicator({ isPlaying }: { isPlaying: boolean }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const line = <View style={[styles.line, { backgroundColor: colors.border }]} />;

  return (
    <View style={styles.row}>
      {line}
      <Tag
        icon="radio-outline"
        label={t('playback.live')}
        color={isPlaying ? 'accent' : 'textMuted'}
      />
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  line: { flex: 1, height: 2 },
});
