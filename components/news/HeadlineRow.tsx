import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/brand';
import { Skeleton, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import type { Headline } from '@/domain/news/schemas';
import { useLocale } from '@/hooks/useLocale';

import { openHeadline } from './openHeadline';

const THUMBNAIL_SIZE = 56;
const FEATURED_PICTURE_HEIGHT = 140;

interface HeadlineRowProps {
  headline: Headline;
  /** Puts a wide picture above the title instead of a thumbnail beside it. */
  isFeatured?: boolean;
  /** What the subtitle names before the time. A list of one section names the source. */
  detail?: 'section' | 'source';
}

export function HeadlineRow({ headline, isFeatured, detail = 'section' }: HeadlineRowProps) {
  const { t, formatTimeAgo, joinDetails } = useLocale();
  const { id, imageUrl, section, sourceName, publishedAt } = headline;
  const origin = detail === 'section' ? t(`news.sections.${section}`) : sourceName;

  return (
    <Touchable onPress={() => openHeadline(headline)} style={styles.container}>
      {isFeatured && <Artwork id={id} imageUrl={imageUrl} style={styles.featuredPicture} />}
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {headline.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(origin, formatTimeAgo(publishedAt))}
          </Text>
        </View>
        {!isFeatured && <Artwork id={id} imageUrl={imageUrl} size={THUMBNAIL_SIZE} />}
      </View>
    </Touchable>
  );
}

export function FeaturedHeadlineSkeleton() {
  return (
    <View style={styles.container}>
      <Skeleton height={FEATURED_PICTURE_HEIGHT} borderRadius={radius.md} />
      <Skeleton height={16} width="85%" />
      <Skeleton height={12} width="40%" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  featuredPicture: { height: FEATURED_PICTURE_HEIGHT, marginTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
