import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { THEMES } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useLocale } from '@/hooks/useLocale';

/** Marks a live stream. It is drawn over artwork or video, in the `onGradient` theme. */
export function LiveBadge() {
  const { t } = useLocale();
  return (
    <View style={styles.badge}>
      <View style={styles.dot} />
      <Text variant="captionStrong" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {t('playback.live')}
      </Text>
    </View>
  );
}

const { colors } = THEMES.onGradient;

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: colors.backdrop,
  },
  dot: { width: 7, height: 7, borderRadius: radius.full, backgroundColor: colors.danger },
});
