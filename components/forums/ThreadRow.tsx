import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/account/Avatar';
import { Icon, ListItem, Text } from '@/components/ui';
import type { Thread } from '@/domain/forums/schemas';
import { useAuthorName } from '@/hooks/account/useAuthorName';
import { useLocale } from '@/hooks/useLocale';

/** `action` replaces the reply count and the avatar, which leaves the title its width. */
export function ThreadRow({ thread, action }: { thread: Thread; action?: ReactNode }) {
  const { t, formatNumber, formatTimeAgo, joinDetails } = useLocale();
  const authorName = useAuthorName(thread.userId);
  // The time comes first, because the first letter sets the direction of the line.
  const subtitle = joinDetails(formatTimeAgo(thread.lastActivityAt), authorName);
  const replyCountLabel = t('forums.replyCount', { count: thread.replyCount });

  return (
    <ListItem
      title={thread.title}
      titleLineCount={3}
      subtitle={subtitle}
      aria-label={joinDetails(thread.title, subtitle, replyCountLabel)}
      leading={
        !action && <Avatar id={thread.userId ?? thread.id} name={thread.userId && authorName} />
      }
      trailing={
        !action &&
        thread.replyCount > 0 && (
          <View style={styles.replyCount}>
            <Icon name="chatbubble-outline" size={18} color="textMuted" />
            <Text variant="captionStrong" color="textMuted">
              {formatNumber(thread.replyCount)}
            </Text>
          </View>
        )
      }
      action={action}
      onPress={() => router.push(`/threads/${thread.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  replyCount: { alignItems: 'center', minWidth: 24 },
});
