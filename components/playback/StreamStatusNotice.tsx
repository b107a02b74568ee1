import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner, Button, Icon, Text } from '@/components/ui';
import { THEMES } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { ThemeScope } from '@/contexts/ThemeContext';
import { useLocale } from '@/hooks/useLocale';
import { isInterrupted, type StreamStatus } from '@/lib/playback/streamStatus';

const INTERRUPTION_ICONS = {
  noConnection: 'cloud-offline-outline',
  unavailable: 'alert-circle-outline',
  waitingForWifi: 'wifi-outline',
} as const;

interface StreamStatusNoticeProps {
  status: StreamStatus;
  onRetry(): void;
  /** An `overlay` covers a video, and also shows that it is loading. */
  variant?: 'banner' | 'overlay';
}

/** Says why a stream is silent. It renders nothing while the stream plays or is paused. */
export function StreamStatusNotice({
  status,
  onRetry,
  variant = 'banner',
}: StreamStatusNoticeProps) {
  const { t } = useLocale();

  if (status === 'loading' && variant === 'overlay') {
    return (
      <ThemeScope name="dark">
        <View style={[StyleSheet.absoluteFill, styles.overlay, styles.loading]}>
          <ActivityIndicator size="large" color={THEMES.dark.colors.accent} />
          <Text variant="label" align="center" aria-live="polite">
            {t('playback.connecting')}
          </Text>
        </View>
      </ThemeScope>
    );
  }
  if (!isInterrupted(status)) return null;

  const icon = INTERRUPTION_ICONS[status];
  const title = t(`playback.interruptions.${status}.title`);
  const message = t(`playback.interruptions.${status}.message`);
  const action = { label: t('common.retry'), onPress: onRetry };
  if (variant === 'banner') {
    const tone = status === 'unavailable' ? 'error' : 'notice';
    return <Banner icon={icon} title={title} message={message} tone={tone} action={action} />;
  }

  return (
    <ThemeScope name="dark">
      <View style={[StyleSheet.absoluteFill, styles.overlay, styles.interrupted]}>
        <Icon name={icon} size={24} color="accent" />
        <View accessible role="alert" aria-live="polite">
          <Text variant="bodyStrong" align="center" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {title}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {message}
          </Text>
        </View>
        <Button {...action} icon="refresh" isCompact />
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  loading: { backgroundColor: THEMES.dark.colors.backdrop, pointerEvents: 'none' },
  interrupted: { backgroundColor: THEMES.dark.colors.background },
});
