import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { MissingItemScreen, ScreenScrollView, StackScreen } from '@/components/navigation';
import { Article, ArticleSkeleton } from '@/components/news/Article';
import { ShareArticleButton } from '@/components/news/ShareArticleButton';
import { ReadingSizeButton } from '@/components/settings/ReadingSizeButton';
import { OfflineBanner } from '@/components/ui';
import { newsItemSchema } from '@/domain/news/schemas';
import { useCachedDocument } from '@/hooks/useCachedQuery';
import { useLocale } from '@/hooks/useLocale';

export default function ArticleScreen() {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedDocument('newsItems', id, newsItemSchema);
  const item = query.data;
  if (!item) {
    return (
      <MissingItemScreen
        title={t('news.title')}
        query={query}
        skeleton={<ArticleSkeleton />}
        notFound={{
          icon: 'newspaper-outline',
          title: t('news.article.missing.title'),
          message: t('news.article.missing.message'),
          action: {
            label: t('news.article.missing.action'),
            onPress: () => router.dismissTo('/news'),
          },
        }}
      />
    );
  }
  if (item.source === 'report') return <Redirect href={`/reports/${id}`} />;

  return (
    <StackScreen
      title={t('news.title')}
      actions={
        <>
          <ReadingSizeButton />
          <ShareArticleButton item={item} />
        </>
      }
    >
      <ScreenScrollView onRefresh={query.refetch}>
        <OfflineBanner query={query} />
        <Article item={item} />
      </ScreenScrollView>
    </StackScreen>
  );
}
