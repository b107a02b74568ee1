import { router } from 'expo-router';

import { MissingItemScreen } from '@/components/navigation';
import {
  Banner,
  Card,
  IconButton,
  Skeleton,
  SkeletonRows,
  SkeletonText,
  Text,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import type { Thread } from '@/domain/forums/schemas';
import { getLocalizedTitle } from '@/domain/localization';
import { useForum } from '@/hooks/forums/useForums';
import { useThread } from '@/hooks/forums/useThreads';
import { useEditorActions } from '@/hooks/moderation/useEditorActions';
import { useLocale } from '@/hooks/useLocale';
import { DiscussionScreen } from './DiscussionScreen';
import { OpeningPost } from './OpeningPost';

function ThreadDiscussion({ thread }: { thread: Thread }) {
  const { t, language } = useLocale();
  const { isEditor } = useSession();
  const { hideThread, restoreThread, isPending } = useEditorActions();
  const forum = useForum(thread.forumId).data;

  return (
    <DiscussionScreen
      discussion={{ collectionName: 'posts', parentId: thread.id }}
      title={forum ? getLocalizedTitle(forum, language) : t('forums.title')}
      heading={
        thread.replyCount > 0 ? t('forums.replyCount', { count: thread.replyCount }) : undefined
      }
      isReadOnly={thread.hidden}
      actions={
        isEditor &&
        !thread.hidden && (
          <IconButton
            icon="eye-off-outline"
            label={t('moderation.thread.hide')}
            isBusy={isPending}
            onPress={() => hideThread(thread.id)}
          />
        )
      }
      header={
        <>
          {thread.hidden && (
            <Banner
              icon="eye-off-outline"
              title={t('moderation.thread.hiddenTitle')}
              message={t('moderation.thread.hiddenMessage')}
              action={{ label: t('moderation.restore'), onPress: () => restoreThread(thread.id) }}
            />
          )}
          <Text variant="headline" align="content" role="heading">
            {thread.title}
          </Text>
          <OpeningPost threadId={thread.id} />
        </>
      }
    />
  );
}

function ThreadSkeleton() {
  return (
    <>
      <Skeleton width="75%" height={32} />
      <Card>
        <SkeletonText lineCount={4} />
      </Card>
      <SkeletonRows rowCount={3} />
    </>
  );
}

export function ThreadScreen({ threadId }: { threadId: string }) {
  const { t } = useLocale();
  const query = useThread(threadId);

  if (query.data) return <ThreadDiscussion thread={query.data} />;
  return (
    <MissingItemScreen
      title={t('forums.title')}
      query={query}
      skeleton={<ThreadSkeleton />}
      notFound={{
        icon: 'chatbubbles-outline',
        title: t('forums.thread.unavailableTitle'),
        message: t('forums.thread.unavailableMessage'),
        action: { label: t('forums.thread.browse'), onPress: () => router.dismissTo('/forums') },
      }}
    />
  );
}
