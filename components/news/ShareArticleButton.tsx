import { IconButton } from '@/components/ui';
import type { NewsItem } from '@/domain/news/schemas';
import { useLocale } from '@/hooks/useLocale';
import { shareContent } from '@/lib/share';

/** Shares the title with the source's link, or with the summary of an article that has no link. */
export function ShareArticleButton({ item }: { item: NewsItem }) {
  const { t } = useLocale();

  function shareArticle() {
    const message = `${item.title}\n${item.link ? new URL(item.link).href : item.summary}`.trim();
    shareContent({ message });
  }

  return <IconButton icon="share-outline" label={t('common.share')} onPress={shareArticle} />;
}
