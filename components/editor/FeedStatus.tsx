import { Banner, Button, FormError } from '@/components/ui';
import type { Feed } from '@/domain/news/schemas';
import { useFetchFeed } from '@/hooks/editor/useFeeds';
import { useLocale } from '@/hooks/useLocale';
import { getErrorMessageKey } from '@/lib/errors';

/** The outcome of a feed's last fetch, and the button that fetches it now. */
export function FeedStatus({ feed }: { feed: Feed }) {
  const { t, formatTimeAgo } = useLocale();
  const { data: result, error, isPending, mutate } = useFetchFeed();

  const feedError = result ? result.error : feed.lastError;
  const lastFetch = feed.lastFetchedAt
    ? t('editor.checkedAgo', { time: formatTimeAgo(feed.lastFetchedAt) })
    : t('editor.feeds.neverFetched');
  const summary = result ? t('editor.feeds.added', { total: result.addedCount }) : lastFetch;

  return (
    <>
      {feedError ? (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={t(`editor.feeds.errors.${feedError}`)}
          message={summary}
        />
      ) : (
        <Banner icon="checkmark-circle-outline" title={summary} />
      )}
      <FormError message={error && t(getErrorMessageKey(error))} />
      <Button
        variant="secondary"
        icon="refresh"
        label={t('editor.feeds.fetchNow')}
        isBusy={isPending}
        onPress={() => mutate(feed.id)}
      />
    </>
  );
}
