import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { MessageView } from '@/components/forums/MessageView';
import { Button, Icon, ListGroup, Tag, TagRow, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useEditorActions } from '@/hooks/moderation/useEditorActions';
import { useDiscussionTitle } from '@/hooks/moderation/useFlaggedMessages';
import { useLocale } from '@/hooks/useLocale';
import type { FlaggedMessage } from '@/lib/moderation/flaggedMessages';

const PARENT_LINKS = {
  posts: { routePrefix: '/threads', icon: 'chatbubbles-outline' },
  comments: { routePrefix: '/reports', icon: 'newspaper-outline' },
} as const;

export function FlaggedMessageCard({ message }: { message: FlaggedMessage }) {
  const { collectionName, parentId } = message;
  const { t } = useLocale();
  const { restoreMessage, removeMessage, isPending } = useEditorActions();
  const parentTitle = useDiscussionTitle(message);
  const { routePrefix, icon } = PARENT_LINKS[collectionName];
  const messageKey = { collectionName, messageId: message.id };

  return (
    <ListGroup>
      <Touchable onPress={() => router.push(`${routePrefix}/${parentId}`)} style={styles.parent}>
        <Icon name={icon} size={18} color="accentForeground" />
        <Text
          variant="captionStrong"
          color="accentForeground"
          numberOfLines={1}
          style={styles.fill}
        >
          {parentTitle ?? t(`moderation.flagged.openParent.${collectionName}`)}
        </Text>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Touchable>
      <MessageView
        collectionName={collectionName}
        message={message}
        footer={
          <>
            <TagRow>
              <Tag
                icon="flag"
                label={t('moderation.flagged.count', { count: message.flagCount })}
              />
              {message.hidden && (
                <Tag icon="eye-off-outline" color="danger" label={t('moderation.flagged.hidden')} />
              )}
            </TagRow>
            <View style={styles.buttons}>
              <Button
                variant="secondary"
                isCompact
                label={t(message.hidden ? 'moderation.restore' : 'moderation.flagged.keep')}
                disabled={isPending}
                onPress={() => restoreMessage(messageKey)}
                style={styles.fill}
              />
              <Button
                variant="destructive"
                isCompact
                label={t('common.remove')}
                disabled={isPending}
                onPress={() => removeMessage(messageKey)}
                style={styles.fill}
              />
            </View>
          </>
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  parent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
});
