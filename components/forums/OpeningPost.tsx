import { useMemo } from 'react';

import { Card, ListGroup, QueryContent, SkeletonText, Tag, Text } from '@/components/ui';
import { useOpeningPost } from '@/hooks/forums/useThreads';
import { useWithoutBlockedAuthors } from '@/hooks/moderation/useBlockedUsers';
import { useLocale } from '@/hooks/useLocale';

import { MessageView } from './MessageView';

export function OpeningPost({ threadId }: { threadId: string }) {
  const { t } = useLocale();
  const query = useOpeningPost(threadId);
  const post = query.data;
  const visiblePosts = useWithoutBlockedAuthors(useMemo(() => (post ? [post] : []), [post]));

  return (
    <QueryContent
      query={{ ...query, data: post === undefined ? undefined : visiblePosts }}
      skeleton={
        <Card>
          <SkeletonText lineCount={3} />
        </Card>
      }
    >
      {([visiblePost]) =>
        visiblePost ? (
          <ListGroup>
            <MessageView
              collectionName="posts"
              message={visiblePost}
              footer={
                visiblePost.hidden && (
                  <Tag
                    icon="eye-off-outline"
                    color="danger"
                    label={t('moderation.flagged.hidden')}
                  />
                )
              }
            />
          </ListGroup>
        ) : (
          <Card>
            <Text variant="secondary" color="textMuted">
              {t(post ? 'forums.thread.openingPostBlocked' : 'forums.thread.openingPostRemoved')}
            </Text>
          </Card>
        )
      }
    </QueryContent>
  );
}
