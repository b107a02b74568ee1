import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/account/Avatar';
import { MessageMenuButton } from '@/components/moderation/MessageMenuButton';
import { Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import type { MessageCollection } from '@/domain/forums/discussion';
import type { Message } from '@/domain/forums/schemas';
import { useAuthorName } from '@/hooks/account/useAuthorName';
import { useLocale } from '@/hooks/useLocale';

interface MessageViewProps {
  collectionName: MessageCollection;
  message: Message;
  /** Shown below the text. */
  footer?: ReactNode;
}

/** A post or comment with its author and menu, as a row of a card. */
export function MessageView({ collectionName, message, footer }: MessageViewProps) {
  const { t, formatTimeAgo } = useLocale();
  const authorName = useAuthorName(message.userId);

  return (
    <View style={styles.message}>
      <View style={styles.byline}>
        <Avatar id={message.userId} name={authorName} size={36} />
        <View accessible style={styles.author}>
          <Text variant="label" numberOfLines={1}>
            {authorName ?? '…'}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatTimeAgo(message.createdAt)}
          </Text>
        </View>
        <MessageMenuButton
          messageKey={{ collectionName, messageId: message.id }}
          authorId={message.userId}
          authorName={authorName ?? t('account.member')}
        />
      </View>
      <Text align="content" selectable>
        {message.text}
      </Text>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginEnd: -spacing.sm },
  author: { flex: 1 },
});
