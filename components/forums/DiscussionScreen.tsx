import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { ScreenList, StackScreen } from '@/components/navigation';
import { Button, EmptyState, QueryContent, Section, SkeletonRows } from '@/components/ui';
import type { Discussion } from '@/domain/forums/discussion';
import type { Message } from '@/domain/forums/schemas';
import type { ComposerCallbacks } from '@/hooks/forums/useComposer';
import { useMessages } from '@/hooks/forums/useMessages';
import { useLocale } from '@/hooks/useLocale';

import { Composer } from './Composer';
import { ListenerBanner } from './ListenerBanner';
import { MessageView } from './MessageView';

const MIN_MESSAGES_FOR_SHORTCUT = 8;

interface DiscussionScreenProps extends Pick<ComposerCallbacks, 'confirmSend'> {
  discussion: Discussion;
  title: string;
  /** Controls at the end of the screen's header bar. */
  actions?: ReactNode;
  /** What is being discussed. It scrolls with the messages. */
  header: ReactNode;
  /** Replaces the default heading of the messages. */
  heading?: string;
  isReadOnly?: boolean;
}

/** The screen of a thread's posts or a report's comments: a live list above the composer. */
export function DiscussionScreen({
  discussion,
  title,
  actions,
  header,
  heading,
  isReadOnly,
  confirmSend,
}: DiscussionScreenProps) {
  const { collectionName } = discussion;
  const { t } = useLocale();
  const messages = useMessages(discussion);
  const listRef = useRef<FlashListRef<Message>>(null);
  const [sentMessageId, setSentMessageId] = useState<string>();
  const isLong = (messages.data?.length ?? 0) >= MIN_MESSAGES_FOR_SHORTCUT;

  // The listener can deliver a message before or after its send resolves.
  const deliveredMessageId = messages.data?.find(({ id }) => id === sentMessageId)?.id;
  useEffect(() => {
    if (deliveredMessageId) listRef.current?.scrollToEnd();
  }, [deliveredMessageId]);

  return (
    <StackScreen
      title={title}
      actions={actions}
      accessory={<ListenerBanner query={messages} />}
      footer={
        !isReadOnly && (
          <Composer discussion={discussion} confirmSend={confirmSend} onSent={setSentMessageId} />
        )
      }
    >
      <ScreenList
        ref={listRef}
        items={messages.data ?? []}
        renderItem={(message) => <MessageView collectionName={collectionName} message={message} />}
        header={
          <>
            {header}
            <Section
              title={heading ?? t(`forums.${collectionName}.heading`)}
              action={
                isLong
                  ? { label: t('forums.goToLatest'), onPress: () => listRef.current?.scrollToEnd() }
                  : undefined
              }
            >
              {(messages.hasNextPage || messages.isLoadingNextPage) && (
                <Button
                  variant="secondary"
                  icon="chevron-up"
                  isCompact
                  label={t(`forums.${collectionName}.showEarlier`)}
                  isBusy={messages.isLoadingNextPage}
                  onPress={messages.loadNextPage}
                />
              )}
            </Section>
          </>
        }
        empty={
          <QueryContent query={messages} skeleton={<SkeletonRows rowCount={3} />}>
            {() => (
              <EmptyState
                icon="chatbubble-ellipses-outline"
                title={t(`forums.${collectionName}.emptyTitle`)}
                message={t(`forums.${collectionName}.emptyMessage`)}
              />
            )}
          </QueryContent>
        }
        onRefresh={messages.refetch}
      />
    </StackScreen>
  );
}
