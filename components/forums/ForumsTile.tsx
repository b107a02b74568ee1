import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card, CardLabel, SkeletonText, Text } from '@/components/ui';
import { useLatestThread } from '@/hooks/forums/useThreads';
import { useLocale } from '@/hooks/useLocale';

export function ForumsTile() {
  const { t } = useLocale();
  const { thread, isLoading } = useLatestThread();

  return (
    <Card onPress={() => router.push('/forums')} style={styles.tile}>
      <CardLabel label={t('forums.title')} />
      {isLoading && <SkeletonText lineCount={3} />}
      {thread && (
        <>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {thread.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('forums.replyCount', { count: thread.replyCount })}
          </Text>
        </>
      )}
      {!thread && !isLoading && (
        <Text variant="secondary" color="textMuted">
          {t('forums.invitation')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  title: { flexGrow: 1 },
});
