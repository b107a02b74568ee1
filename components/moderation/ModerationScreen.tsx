import { useState } from 'react';

import { PagedList, ScreenList, StackScreen } from '@/components/navigation';
import { ThreadRow } from '@/components/forums/ThreadRow';
import { Button, EmptyState, OfflineBanner, QueryContent, SegmentedControl } from '@/components/ui';
import type { Thread } from '@/domain/forums/schemas';
import { useEditorActions } from '@/hooks/moderation/useEditorActions';
import { useFlaggedMessages, useHiddenThreads } from '@/hooks/moderation/useFlaggedMessages';
import { useLocale } from '@/hooks/useLocale';

import { FlaggedMessageCard } from './FlaggedMessageCard';

const SEGMENTS = ['flagged', 'hiddenThreads'] as const;
type Segment = (typeof SEGMENTS)[number];

function FlaggedMessageList() {
  const { t } = useLocale();
  const query = useFlaggedMessages();
  return (
    <ScreenList
      variant="spaced"
      items={query.data ?? []}
      renderItem={(message) => <FlaggedMessageCard message={message} />}
      header={<OfflineBanner query={query} />}
      empty={
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="checkmark-done-outline"
              title={t('moderation.flagged.emptyTitle')}
              message={t('moderation.flagged.emptyMessage')}
            />
          )}
        </QueryContent>
      }
      onRefresh={query.refetch}
    />
  );
}

function HiddenThreadRow({ thread }: { thread: Thread }) {
  const { t } = useLocale();
  const { restoreThread, isPending } = useEditorActions();
  return (
    <ThreadRow
      thread={thread}
      action={
        <Button
          variant="secondary"
          isCompact
          label={t('moderation.restore')}
          isBusy={isPending}
          onPress={() => restoreThread(thread.id)}
        />
      }
    />
  );
}

function HiddenThreadList() {
  const { t } = useLocale();
  const query = useHiddenThreads();
  return (
    <PagedList
      query={query}
      items={query.data}
      renderItem={(thread) => <HiddenThreadRow thread={thread} />}
      empty={
        <EmptyState
          icon="eye-outline"
          title={t('moderation.hiddenThreads.emptyTitle')}
          message={t('moderation.hiddenThreads.emptyMessage')}
        />
      }
    />
  );
}

export function ModerationScreen() {
  const { t } = useLocale();
  const [segment, setSegment] = useState<Segment>('flagged');
  const options = SEGMENTS.map((value) => ({ value, label: t(`moderation.${value}.title`) }));

  return (
    <StackScreen
      title={t('moderation.title')}
      accessory={
        <SegmentedControl<Segment> options={options} value={segment} onChange={setSegment} />
      }
    >
      {segment === 'flagged' ? <FlaggedMessageList /> : <HiddenThreadList />}
    </StackScreen>
  );
}
