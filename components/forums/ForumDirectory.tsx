import { router } from 'expo-router';

import { Artwork } from '@/components/brand';
import { ScreenScrollView } from '@/components/navigation';
import {
  EmptyState,
  ListGroup,
  ListItem,
  OfflineBanner,
  QueryContent,
  Section,
} from '@/components/ui';
import { getForumDescription, type Forum } from '@/domain/forums/schemas';
import { getLocalizedTitle } from '@/domain/localization';
import { useForums } from '@/hooks/forums/useForums';
import { useThreads } from '@/hooks/forums/useThreads';
import { useLocale } from '@/hooks/useLocale';

import { ThreadRow } from './ThreadRow';

const RECENT_THREAD_COUNT = 5;

function ForumRow({ forum }: { forum: Forum }) {
  const { language } = useLocale();
  return (
    <ListItem
      title={getLocalizedTitle(forum, language)}
      subtitle={getForumDescription(forum, language)}
      leading={<Artwork id={forum.id} icon="chatbubbles-outline" size={48} />}
      onPress={() => router.push(`/forums/${forum.id}`)}
    />
  );
}

function RecentThreads() {
  const { t } = useLocale();
  const threads = useThreads({ pageSize: RECENT_THREAD_COUNT }).data;

  if (!threads?.length) return null;
  return (
    <Section title={t('forums.recent')}>
      <ListGroup>
        {threads.slice(0, RECENT_THREAD_COUNT).map((thread) => (
          <ThreadRow key={thread.id} thread={thread} />
        ))}
      </ListGroup>
    </Section>
  );
}

/** Every forum, and the threads with the latest activity in any of them. */
export function ForumDirectory() {
  const { t } = useLocale();
  const query = useForums();

  return (
    <ScreenScrollView onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      <QueryContent query={query}>
        {(forums) =>
          forums.length === 0 ? (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('forums.emptyTitle')}
              message={t('forums.emptyMessage')}
            />
          ) : (
            <>
              <ListGroup>
                {forums.map((forum) => (
                  <ForumRow key={forum.id} forum={forum} />
                ))}
              </ListGroup>
              <RecentThreads />
            </>
          )
        }
      </QueryContent>
    </ScreenScrollView>
  );
}
