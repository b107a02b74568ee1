import { router } from 'expo-router';

import { ListGroup, QueryContent, Section, SkeletonRows } from '@/components/ui';
import { useLatestHeadlines } from '@/hooks/news/useLatestHeadlines';
import { useLocale } from '@/hooks/useLocale';
import { isFirstAttempt } from '@/lib/queries';
import { HeadlineRow } from './HeadlineRow';

/** Daily's news section. It is left out when there is no headline to show or to wait for. */
export function LatestHeadlines() {
  const { t } = useLocale();
  const query = useLatestHeadlines();

  if (!query.data?.length && !isFirstAttempt(query)) return null;

  return (
    <Section
      title={t('news.title')}
      action={{ label: t('common.seeAll'), onPress: () => router.push('/news') }}
    >
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {(headlines) => (
          <ListGroup>
            {headlines.map((headline) => (
              <HeadlineRow key={headline.id} headline={headline} />
            ))}
          </ListGroup>
        )}
      </QueryContent>
    </Section>
  );
}
