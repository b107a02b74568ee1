import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, Touchable } from '@/components/ui';
import { THEMES } from '@/constants/colors';
import { LEFT_TO_RIGHT, radius, spacing } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useAudioController } from '@/contexts/PlaybackContext';
import { ThemeScope, useTheme } from '@/contexts/ThemeContext';
import { usePlayback } from '@/hooks/playback/usePlayback';
import { useLocale } from '@/hooks/useLocale';
import { isLiveItem } from '@/lib/playback/audioItem';
import { isInterrupted } from '@/lib/playback/streamStatus';

import { ItemArtwork } from './ItemArtwork';
import { PlayButton } from './PlayButton';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };

function ProgressLine() {
  const { colors } = useTheme();
  const percent = usePlayback(({ positionSec, durationSec }) =>
    durationSec > 0 ? Math.min(100, Math.round((positionSec / durationSec) * 100)) : 0,
  );
  return (
    <View style={[styles.track, LEFT_TO_RIGHT, { backgroundColor: colors.surfaceMuted }]}>
      <View style={{ width: `${percent}%`, backgroundColor: colors.accent }} />
    </View>
  );
}

/** The bar above the tabs while an item is open. */
export function MiniPlayer() {
  const { t, language, joinDetails } = useLocale();
  const controller = useAudioController();
  const item = usePlayback((state) => state.item);
  const status = usePlayback((state) => state.status);
  if (!item) return null;

  const title = item.title[language];
  const subtitle = isInterrupted(status)
    ? t(`playback.interruptions.${status}.title`)
    : joinDetails(isLiveItem(item) && t('playback.live'), item.subtitle[language]);

  return (
    <ThemeScope name="onGradient">
      <View style={styles.bar}>
        <Touchable
          aria-label={t('playback.openPlayer', { title })}
          accessibilityHint={subtitle}
          onPress={() => router.navigate('/player')}
          style={styles.summary}
        >
          <ItemArtwork item={item} size={42} />
          <View style={styles.texts}>
            <Text {...LINE_PROPS} variant="label">
              {title}
            </Text>
            <Text {...LINE_PROPS} variant="caption" color="accent" aria-live="polite">
              {subtitle}
            </Text>
          </View>
        </Touchable>
        {status === 'unavailable' ? (
          <IconButton
            icon="refresh"
            label={t('playback.retryItem', { title })}
            onPress={() => controller.resume()}
          />
        ) : (
          <PlayButton item={item} variant="plain" hasShortLabel />
        )}
        <IconButton icon="close" label={t('playback.stop')} onPress={() => controller.stop()} />
        {!isLiveItem(item) && <ProgressLine />}
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: spacing.sm,
    marginTop: 0,
    paddingEnd: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: THEMES.light.colors.primary,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingStart: spacing.sm,
  },
  texts: { flex: 1 },
  track: {
    position: 'absolute',
    start: radius.lg,
    end: radius.lg,
    bottom: 2,
    flexDirection: 'row',
    height: 2,
  },
});
