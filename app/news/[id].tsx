import { Redirect, useLocalSearchParams } from 'expo-router';

import { StackScreen } from '@/components/navigation';
import { ArticleContent } from '@/components/news/ArticleContent';
import { ShareArticleButton } from '@/components/news/ShareArticleButton';
import { ReadingSizeButton } from '@/components/settings/ReadingSizeButton';
import { newsItemSchema } from '@/domain/news/schemas';
import { useCachedDocument } from '@/hooks/useCachedQuery';
import { useLocale } from '@/hooks/useLocale';

export default function ArticleScreen() {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedDocument('newsItems', id, newsItemSchema);
  if (query.data?.source === 'report') return <Redirect href={`/reports/${id}`} />;

  const actions = query.data && (
    <>
      <ReadingSizeButton />
      <ShareArticleButton item={query.data} />
    </>
  );
  return (
    <StackScreen title={t('news.title')} actions={actions}>
      <ArticleContent query={query} />
    </StackScreen>
  );
}
