import { router } from 'expo-router';

import { Text, Tile } from '@/components/ui';
import { useLatestThread } from '@/hooks/forums/useThreads';
import { useLocale } from '@/hooks/useLocale';

export function ForumsTile() {
  const { t } = useLocale();
  const { thread, isLoading } = useLatestThread();

  return (
    <Tile
      label={t('forums.title')}
      title={thread?.title}
      hint={t('forums.invitation')}
      isLoading={isLoading}
      onPress={() => router.push('/forums')}
    >
      {thread && (
        <Text variant="caption" color="textMuted">
          {t('forums.replyCount', { count: thread.replyCount })}
        </Text>
      )}
    </Tile>
  );
}
