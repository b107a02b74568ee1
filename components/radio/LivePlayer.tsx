import { StyleSheet, View } from 'react-native';

import { CopticCross, PatternedGradient } from '@/components/brand';
import { PlayButton } from '@/components/playback/PlayButton';
import { StreamStatusNotice } from '@/components/playback/StreamStatusNotice';
import { ProgressBar, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import { useAudioController } from '@/contexts/PlaybackContext';
import { useItemStatus } from '@/hooks/playback/usePlayback';
import { useOnAir } from '@/hooks/radio/useOnAir';
import { useLocale } from '@/hooks/useLocale';
import type { ListedStation } from '@/lib/radio/stations';

import { LiveBadge } from './LiveBadge';

export function LivePlayer({ station }: { station: ListedStation }) {
  const { t } = useLocale();
  const controller = useAudioController();
  const { item, title, caption, progress } = useOnAir(station);
  const status = useItemStatus(item);

  return (
    <>
      <PatternedGradient gradient={station.gradient} style={styles.player}>
        <View style={styles.row}>
          <LiveBadge />
          <CopticCross size={36} />
        </View>
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text variant="headline" numberOfLines={3}>
              {title}
            </Text>
            <Text variant="secondary" color="accentForeground">
              {status === 'loading' ? t('playback.connecting') : caption}
            </Text>
          </View>
          <PlayButton item={item} size={64} />
        </View>
        {progress !== undefined && <ProgressBar fraction={progress} />}
      </PatternedGradient>
      <StreamStatusNotice status={status} onRetry={() => controller.playItem(item)} />
    </>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.lg, padding: spacing.xl, borderRadius: radius.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  texts: { flex: 1 },
});
