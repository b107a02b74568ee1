import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/brand';
import { Skeleton, SkeletonText, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import type { Headline } from '@/domain/news/schemas';
import { useLocale } from '@/hooks/useLocale';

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
  const path = headline.source === 'report' ? `/reports/${id}` : `/news/${id}`;
  const origin = detail === 'section' ? t(`news.sections.${section}`) : sourceName;

  return (
    <Touchable onPress={() => router.push(path)} style={styles.container}>
      {isFeatured && <Artwork id={id} imageUrl={imageUrl} style={styles.featuredPicture} />}
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="bodyStrong" align="content" numberOfLines={3}>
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

export function HeadlineSkeleton({ isFeatured }: Pick<HeadlineRowProps, 'isFeatured'>) {
  return (
    <View style={styles.container}>
      {isFeatured && (
        <View style={styles.featuredPicture}>
          <Skeleton height="100%" borderRadius={radius.md} />
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.texts}>
          <SkeletonText lineCount={2} />
        </View>
        {!isFeatured && <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  featuredPicture: { height: FEATURED_PICTURE_HEIGHT, marginTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
