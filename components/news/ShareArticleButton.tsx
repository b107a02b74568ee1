import { Share } from 'react-native';

import { IconButton } from '@/components/ui';
import type { NewsItem } from '@/domain/news/schemas';
import { useLocale } from '@/hooks/useLocale';
import { showToast } from '@/lib/feedback';

/** Shares the title with the source's link, or with the summary of an article that has no link. */
export function ShareArticleButton({ item }: { item: NewsItem }) {
  const { t } = useLocale();

  function shareArticle() {
    // Android drops `url`, so the link is part of the message.
    const message = `${item.title}\n${item.link ? new URL(item.link).href : item.summary}`.trim();
    Share.share({ message }).catch(() => showToast(t('common.unexpectedError')));
  }

  return <IconButton icon="share-outline" label={t('common.share')} onPress={shareArticle} />;
}
