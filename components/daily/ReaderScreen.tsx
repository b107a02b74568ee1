import type { ComponentProps } from 'react';

import { ScreenScrollView, StackScreen } from '@/components/navigation';
import { ReadingSizeButton } from '@/components/settings/ReadingSizeButton';
import { OfflineBanner, SkeletonText } from '@/components/ui';
import type { DailyEntryQuery } from '@/hooks/daily/useDailyEntry';
import { EntryContent } from './EntryContent';
import { NoContentState } from './NoContentState';

interface ReaderFallbackProps {
  title: string;
  query: DailyEntryQuery;
  /** Shown when the entry exists but lacks this screen's part. */
  emptyTitle: string;
}

/** A screen of long text, with the control for its size. */
export function ReaderScreen(props: ComponentProps<typeof StackScreen>) {
  return <StackScreen {...props} actions={<ReadingSizeButton />} />;
}

/** Replaces a `ReaderScreen` whose text is loading, absent or not saved. */
export function ReaderFallback({ title, query, emptyTitle }: ReaderFallbackProps) {
  return (
    <StackScreen title={title}>
      <ScreenScrollView>
        <OfflineBanner query={query} />
        <EntryContent query={query} skeleton={<SkeletonText lineCount={14} />}>
          {() => <NoContentState title={emptyTitle} onCheckAgain={query.refetch} />}
        </EntryContent>
      </ScreenScrollView>
    </StackScreen>
  );
}
