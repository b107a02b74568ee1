import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { PatternedGradient, pickGradient } from '@/components/brand';
import { NotFoundScreen, ScreenList, StackScreen } from '@/components/navigation';
import {
  Button,
  EmptyState,
  QueryContent,
  SkeletonRows,
  SkeletonText,
  Text,
} from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import { getForumDescription, type Forum } from '@/domain/forums/schemas';
import { getLocalizedTitle } from '@/domain/localization';
import { useRequireMember } from '@/hooks/account/useRequireMember';
import { useForum } from '@/hooks/forums/useForums';
import { useThreads } from '@/hooks/forums/useThreads';
import { useLocale } from '@/hooks/useLocale';

import { ListenerBanner } from './ListenerBanner';
import { ThreadRow } from './ThreadRow';

function ForumHeader({ forumId, forum }: { forumId: string; forum?: Forum }) {
  const { t, language } = useLocale();
  const requireMember = useRequireMember();
  const description = forum && getForumDescription(forum, language);

  return (
    <PatternedGradient gradient={pickGradient(forumId)} style={styles.header}>
      {forum ? (
        <Text variant="headline" role="heading">
          {getLocalizedTitle(forum, language)}
        </Text>
      ) : (
        <SkeletonText lineCount={2} />
      )}
      {Boolean(description) && (
        <Text variant="secondary" color="textMuted">
          {description}
        </Text>
      )}
      <Button
        icon="create-outline"
        isCompact
        label={t('forums.newThread.title')}
        onPress={() => requireMember(() => router.push(`/forums/${forumId}/new-thread`))}
        style={styles.newThreadButton}
      />
    </PatternedGradient>
  );
}

/** The threads of one forum, by latest activity. */
export function ForumScreen({ forumId }: { forumId: string }) {
  const { t } = useLocale();
  const { data: forum, isLoading } = useForum(forumId);
  const threads = useThreads({ forumId });

  if (forum === null) return <NotFoundScreen />;
  return (
    <StackScreen title={t('forums.title')} accessory={<ListenerBanner query={threads} />}>
      <ScreenList
        items={threads.data ?? []}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        header={(forum || isLoading) && <ForumHeader forumId={forumId} forum={forum} />}
        empty={
          <QueryContent query={threads}>
            {() => (
              <EmptyState
                icon="chatbubbles-outline"
                title={t('forums.noThreadsTitle')}
                message={t('forums.noThreadsMessage')}
              />
            )}
          </QueryContent>
        }
        footer={
          <>
            {threads.isLoadingNextPage && <SkeletonRows rowCount={1} />}
            {threads.hasNextPage && (
              <Button
                variant="secondary"
                label={t('common.showMore')}
                onPress={threads.loadNextPage}
              />
            )}
          </>
        }
        onEndReached={threads.loadNextPage}
        onRefresh={threads.refetch}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, padding: spacing.xl, borderRadius: radius.lg },
  newThreadButton: { alignSelf: 'flex-start', marginTop: spacing.md },
});
