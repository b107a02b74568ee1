import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Artwork } from '@/components/brand';
import { PlayButton } from '@/components/playback/PlayButton';
import { Card, ProgressBar, Skeleton, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import { getLocalizedName } from '@/domain/localization';
import { useOnAir } from '@/hooks/radio/useOnAir';
import { useLocale } from '@/hooks/useLocale';
import type { ListedStation } from '@/lib/radio/stations';

import { openAndPlayStation } from './openAndPlayStation';

const ARTWORK_SIZE = 84;
const NARROW_ARTWORK_SIZE = 60;
const MAX_NARROW_WINDOW_WIDTH = 340;

export function StationCard({ station }: { station: ListedStation }) {
  const { language } = useLocale();
  const { item, title, caption, progress } = useOnAir(station);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale <= MAX_NARROW_WINDOW_WIDTH;
  const hasShow = progress !== undefined;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openAndPlayStation(station.id)} style={styles.link}>
        <Artwork
          id={station.id}
          gradient={station.gradient}
          size={isNarrow ? NARROW_ARTWORK_SIZE : ARTWORK_SIZE}
        />
        <View style={styles.texts}>
          {hasShow && (
            <Text variant="captionStrong" color="accentForeground" numberOfLines={1}>
              {getLocalizedName(station, language)}
            </Text>
          )}
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.caption}>
            {caption}
          </Text>
          {hasShow && <ProgressBar fraction={progress} />}
        </View>
      </Touchable>
      <PlayButton item={item} />
    </Card>
  );
}

export function StationCardSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width={ARTWORK_SIZE} height={ARTWORK_SIZE} borderRadius={radius.md} />
      <View style={[styles.texts, styles.skeletonTexts]}>
        <Skeleton height={12} width="40%" />
        <Skeleton height={16} width="70%" />
        <Skeleton height={12} width="50%" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  caption: { marginBottom: 6 },
  skeletonTexts: { gap: spacing.sm },
});
