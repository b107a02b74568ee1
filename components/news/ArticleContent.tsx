import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '@/components/navigation';
import { EmptyState, OfflineBanner, QueryContent, Skeleton, SkeletonText } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import type { NewsItem } from '@/domain/news/schemas';
import { useLocale } from '@/hooks/useLocale';

import { Article } from './Article';

/** The body of the article screen in each state of `query`. */
export function ArticleContent({ query }: { query: UseQueryResult<NewsItem | null> }) {
  const { t } = useLocale();
  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton height={140} borderRadius={radius.md} />
      <Skeleton height={28} width="85%" />
      <SkeletonText />
    </View>
  );
  const missingArticle = (
    <EmptyState
      icon="newspaper-outline"
      title={t('news.article.missing.title')}
      message={t('news.article.missing.message')}
      action={{ label: t('news.article.missing.action'), onPress: () => router.dismissTo('/news') }}
    />
  );

  return (
    <ScreenScrollView onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      <QueryContent query={query} skeleton={skeleton}>
        {(item) => (item ? <Article item={item} /> : missingArticle)}
      </QueryContent>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl },
});
