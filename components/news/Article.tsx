import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/brand';
import {
  CardLabel,
  Icon,
  ListGroup,
  ListItem,
  Skeleton,
  SkeletonText,
  Text,
} from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { listArticleParagraphs } from '@/domain/news/articleParagraphs';
import type { NewsItem } from '@/domain/news/schemas';
import { useLocale } from '@/hooks/useLocale';
import { showToast } from '@/lib/feedback';

const DRAWING_HEIGHT = 140;

export function Article({ item }: { item: NewsItem }) {
  const { t, formatDate, joinDetails } = useLocale();
  const { publishedAt } = item;

  return (
    <View style={styles.article}>
      <Artwork
        id={item.id}
        imageUrl={item.imageUrl}
        style={item.imageUrl ? styles.picture : styles.drawing}
      />
      <View style={styles.heading}>
        <CardLabel label={t(`news.sections.${item.section}`)} />
        <Text variant="headline" align="content" role="heading">
          {item.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(item.sourceName, formatDate(publishedAt), formatDate(publishedAt, 'time'))}
        </Text>
      </View>
      {listArticleParagraphs(item).map((paragraph, index) => (
        <Text key={index} variant="reading" align="content" isResizable selectable>
          {paragraph}
        </Text>
      ))}
      {item.link && <SourceLink link={item.link} />}
    </View>
  );
}

export function ArticleSkeleton({ pictureHeight = DRAWING_HEIGHT }) {
  return (
    <View style={styles.article}>
      <Skeleton height={pictureHeight} borderRadius={radius.md} />
      <Skeleton height={28} width="85%" />
      <SkeletonText />
    </View>
  );
}

function SourceLink({ link }: { link: string }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  // `href` percent-encodes the Arabic letters that many links have in their path.
  const { href, hostname } = new URL(link);

  function openSource() {
    openBrowserAsync(href, {
      toolbarColor: colors.background,
      controlsColor: colors.primary,
    }).catch(() => showToast(t('news.article.browserFailed')));
  }

  return (
    <ListGroup>
      <ListItem
        role="link"
        icon="globe-outline"
        title={t('news.article.openSource')}
        subtitle={hostname.replace(/^www\./, '')}
        trailing={<Icon name="open-outline" size={18} color="textMuted" />}
        onPress={openSource}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.lg },
  picture: { aspectRatio: 16 / 9 },
  drawing: { height: DRAWING_HEIGHT },
  heading: { gap: spacing.sm },
});
